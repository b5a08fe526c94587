import { isRide, type ExcludedReason, type Trip } from '@fleet/domain';
import { readVehicle } from '../people/vehicles/vehicles.ts';
import { withUserLock } from '../people/withUserLock.ts';
import type { Db } from '../platform/db/database.ts';
import type { TripKey, TripRow } from '../platform/db/tables/trips.ts';
import { ApiError } from '../platform/http/ApiError.ts';
import { withdrawUnreadTip } from '../progress/coaching/coachDriver.ts';
import { changeTrip, revisionOfEdit } from './changeTrip.ts';
import { hasAllChunks } from './hasAllChunks.ts';
import { readTrip, selectTrip } from './readTrip.ts';
import { recountTrips } from './recountTrips.ts';
import { queueScoring } from './scoring/queueScoring.ts';
import { vehicleTypeOfTrip } from './scoring/vehicleTypeOfTrip.ts';
import { settleDrive } from './settleDrive.ts';

export function assignVehicle(
  db: Db,
  key: TripKey,
  vehicleId: string,
  now: Date,
  asOf?: number,
): Promise<Trip> {
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await readTrip(trx, key);
    if (asOf !== undefined && asOf <= trip.vehicleRevision && trip.vehicleId) return trip;
    const vehicle = await readVehicle(trx, { userId: key.userId, id: vehicleId });
    const before = await selectTrip(trx, key).select(vehicleTypeOfTrip).executeTakeFirstOrThrow();
    await changeTrip(trx, key, {
      vehicleId,
      vehicleRevision: await revisionOfEdit(trx, key, asOf),
    });
    // Speed limits depend on the type of vehicle.
    const isOtherType = vehicle.type !== before.vehicleType;
    if (isOtherType && (await canBeScoredAgain(trx, key))) await scoreAgain(trx, trip, now);
    return readTrip(trx, key);
  });
}

/** Marks a drive as "not a driver", or with `null` has it count, in this recording. */
export function setExclusion(
  db: Db,
  key: TripKey,
  excludedReason: ExcludedReason | null,
  now: Date,
  asOf?: number,
): Promise<Trip> {
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await readTrip(trx, key);
    const isSoAlready = trip.excludedReason === excludedReason && !trip.transitReason;
    if (asOf === undefined ? isSoAlready : asOf <= trip.choiceRevision) return trip;
    const choiceRevision = await revisionOfEdit(trx, key, asOf);
    await changeTrip(trx, key, { choice: excludedReason ?? 'driving', choiceRevision });
    await withdrawUnreadTip(trx, key.userId, now);
    await recountTrips(trx, await settleDrive(trx, trip, now), now);
    return readTrip(trx, key);
  });
}

/** Has the stretches count that were left out of a drive as rides on trains or ferries. */
export function denyRides(db: Db, key: TripKey, now: Date): Promise<Trip> {
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await readTrip(trx, key);
    if (!trip.details?.leftOut?.some(isRide)) return trip;
    if (!(await canBeScoredAgain(trx, key))) {
      throw new ApiError('conflict', 'This trip is too old to be scored again');
    }
    await changeTrip(trx, key, { isAllDriven: true });
    await scoreAgain(trx, trip, now);
    return readTrip(trx, key);
  });
}

async function canBeScoredAgain(trx: Db, key: TripKey): Promise<boolean> {
  return (await selectTrip(trx, key).where(hasAllChunks).executeTakeFirst()) !== undefined;
}

/** The driver has said that its scores are wrong, so it counts for nothing until it has new ones. */
async function scoreAgain(trx: Db, trip: TripRow, now: Date): Promise<void> {
  const key = { userId: trip.userId, tripId: trip.id };
  await changeTrip(trx, key, { analysisStatus: 'analysing' });
  await withdrawUnreadTip(trx, trip.userId, now);
  await recountTrips(trx, [trip], now);
  await queueScoring(trx, key);
}

/** A trip whose analysis has not failed is left as it is. */
export function retryAnalysis(db: Db, key: TripKey): Promise<Trip> {
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await readTrip(trx, key);
    if (trip.analysisStatus !== 'failed') return trip;
    await changeTrip(trx, key, { analysisStatus: 'analysing' });
    await queueScoring(trx, key);
    return readTrip(trx, key);
  });
}
