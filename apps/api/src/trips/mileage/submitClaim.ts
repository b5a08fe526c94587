import { isDeepStrictEqual } from 'node:util';
import {
  addMonths,
  businessKm,
  CLAIMABLE_PAST_MONTHS,
  countsAsMileage,
  DAY_MS,
  holdsUpClaim,
  localDate,
  monthOf,
  monthOfTrip,
  weeksOfMonth,
  type ClaimedDistance,
  type ClaimLine,
  type ClaimRequest,
  type MileageClaim,
  type Month,
} from '@fleet/domain';
import { spendQuotaOnRow } from '../../people/quota.ts';
import { readVehicle } from '../../people/vehicles/vehicles.ts';
import { withUserLock } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { listClaims } from './listClaims.ts';

interface MonthKey {
  userId: string;
  month: Month;
}

/** Stores just what the driver saw, or nothing. A repeat of the latest claim adds none. */
export function submitClaim(
  db: Db,
  key: MonthKey,
  request: ClaimRequest,
  now: Date,
): Promise<MileageClaim> {
  const { userId, month } = key;
  return withUserLock(db, userId, async (trx) => {
    checkMonth(month, now);
    const latest = (await listClaims(trx, userId)).find((claim) => claim.month === month);
    const lines = await linesToStore(trx, userId, request.lines, latest?.lines ?? []);
    if (latest && isDeepStrictEqual(lines, latest.lines)) return latest;

    if (request.replaces !== (latest?.number ?? 0)) {
      throw new ApiError('conflict', 'This month has been submitted since you last saw it');
    }
    await checkRecordedDistances(trx, key, request.lines);
    if (lines.length === 0) throw new ApiError('invalid_request', 'There is no distance to submit');
    await spendQuotaOnRow(trx, userId);
    return trx
      .insertInto('mileageClaims')
      .values({
        ...key,
        number: request.replaces + 1,
        submittedAt: now,
        lines: JSON.stringify(lines),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** A day's grace at each end allows for the phone's time zone. */
function checkMonth(month: Month, now: Date): void {
  const monthIn = (days: number): Month => monthOf(localDate(now.getTime() + days * DAY_MS, 'UTC'));
  if (month > monthIn(1) || month < addMonths(monthIn(-1), -CLAIMABLE_PAST_MONTHS)) {
    throw new ApiError(
      'invalid_request',
      `Only this month and the ${CLAIMABLE_PAST_MONTHS} before it can be submitted`,
    );
  }
}

/** A vehicle that was claimed for stays, at zero if need be, so that payroll sees it fall. */
async function linesToStore(
  trx: Db,
  userId: string,
  claimed: ClaimedDistance[],
  earlier: ClaimLine[],
): Promise<ClaimLine[]> {
  const lines = new Map<string | null, ClaimLine>();
  for (const line of earlier)
    lines.set(line.vehicleId, { ...line, recordedKm: 0, correctionKm: 0, reason: null });
  for (const line of claimed) {
    if (line.recordedKm === 0 && line.correctionKm === 0) continue;
    const vehicle = line.vehicleId ? await readVehicle(trx, { userId, id: line.vehicleId }) : null;
    lines.set(line.vehicleId, {
      ...line,
      vehicleName: vehicle?.name ?? null,
      plate: vehicle?.plate ?? null,
    });
  }
  return [...lines.values()];
}

async function checkRecordedDistances(
  trx: Db,
  { userId, month }: MonthKey,
  claimed: ClaimedDistance[],
): Promise<void> {
  const around = await trx
    .selectFrom('trips')
    .select(['startAt', 'timeZone', 'vehicleId', 'distanceKm', 'purpose', 'status', 'isCopy'])
    .where('userId', '=', userId)
    .where('purpose', '=', 'business')
    .where((eb) => eb.between('weekStart', ...weeksOfMonth(month)))
    .execute();
  const trips = around.filter((trip) => countsAsMileage(trip) && monthOfTrip(trip) === month);
  if (trips.some(holdsUpClaim)) {
    throw new ApiError('conflict', 'A business trip of this month is still being analysed');
  }

  for (const vehicleId of new Set([...trips, ...claimed].map((each) => each.vehicleId))) {
    const seenKm = claimed.find((line) => line.vehicleId === vehicleId)?.recordedKm ?? 0;
    if (seenKm !== businessKm(trips, vehicleId)) {
      throw new ApiError('conflict', 'The business trips of this month add up to another distance');
    }
  }
}
