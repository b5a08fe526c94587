import {
  defaultPurpose,
  localDate,
  MINUTE_MS,
  mondayOf,
  totalMs,
  type TripEnd,
  type TripStatus,
} from '@fleet/domain';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { spendQuotaOnRow } from '../../people/quota.ts';
import { withUserLock } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import type { ChunkSize, TripKey } from '../../platform/db/tables/trips.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { nextRevision } from '../changeTrip.ts';
import { tripDeleted } from '../readTrip.ts';
import { queueScoring } from '../scoring/queueScoring.ts';
import { refuseOversizedTrip } from '../tripSize.ts';

/** Makes a trip of its chunks and queues its analysis. A repeat only reports the status. */
export function endTrip(db: Db, key: TripKey, end: TripEnd, now: Date): Promise<TripStatus> {
  return withUserLock(db, key.userId, async (trx) => {
    const { isDeleted, status, chunks, workingHours } = await readUpload(trx, key, end.chunkCount);
    if (isDeleted) throw tripDeleted();
    if (status) return status;

    checkChunks(chunks, end.chunkCount);
    await spendQuotaOnRow(trx, key.userId);
    const { purpose = defaultPurpose(end, workingHours) } = end;
    await insertTrip(trx, key, { ...end, purpose }, now);
    await queueScoring(trx, key);
    return 'analysing';
  });
}

function readUpload(trx: Db, key: TripKey, chunkCount: number) {
  const { userId, tripId } = key;
  const trip = trx.selectFrom('trips').where((eb) => eb.and({ userId, id: tripId }));
  const deletion = trx.selectFrom('deletedTrips').where((eb) => eb.and(key));
  const chunks = trx
    .selectFrom('tripChunks')
    .where((eb) => eb.and(key))
    .where('seq', '<', chunkCount);
  return trx
    .selectFrom('users')
    .select(({ exists }) => [
      exists(deletion.select('tripId')).as('isDeleted'),
      trip.select('status').as('status'),
      jsonArrayFrom(chunks.select(['seq', 'size'])).as('chunks'),
      'workingHours',
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

function checkChunks(chunks: { seq: number; size: ChunkSize | null }[], chunkCount: number): void {
  const stored = new Set(chunks.map(({ seq }) => seq));
  const missing = [...Array(chunkCount).keys()].filter((seq) => !stored.has(seq));
  if (missing.length > 0) {
    throw new ApiError('missing_chunks', 'Some chunks of this trip have not arrived', { missing });
  }
  refuseOversizedTrip(chunks.flatMap(({ size }) => size ?? []));
}

async function insertTrip(
  trx: Db,
  { userId, tripId }: TripKey,
  end: TripEnd,
  receivedAt: Date,
): Promise<void> {
  const startAt = Date.parse(end.startAt);
  const stoppedMs = totalMs(end.unmeasured?.stops ?? []);
  await trx
    .with('next', () => nextRevision(trx, userId))
    .insertInto('trips')
    .values(({ selectFrom }) => ({
      ...end,
      userId,
      id: tripId,
      receivedAt,
      revision: selectFrom('next').select('revision'),
      firstRevision: selectFrom('next').select('revision'),
      // A vehicle that is not the user's becomes null. Refusing it would lose the trip.
      vehicleId: selectFrom('vehicles')
        .select('id')
        .where('userId', '=', userId)
        .where('id', '=', end.vehicleId),
      weekStart: mondayOf(localDate(startAt, end.timeZone)),
      unmeasured: end.unmeasured ? JSON.stringify(end.unmeasured) : null,
      durationMin: (Date.parse(end.endAt) - startAt - stoppedMs) / MINUTE_MS,
    }))
    .execute();
}
