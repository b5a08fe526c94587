import type { Db } from '../../platform/db/database.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { queueScoring } from './queueScoring.ts';

interface TripOwner {
  userId: string;
  vehicleId?: string;
}

/** Has the workers score again every trip whose chunks are still kept, and counts those trips. */
export async function queueRescoring(db: Db): Promise<number> {
  let tripCount = 0;
  for (const user of await db.selectFrom('users').select('id').execute()) {
    tripCount += await db
      .transaction()
      .execute((trx) => queueRescoringOf(trx, { userId: user.id }));
  }
  return tripCount;
}

/** The same for one driver's trips, or for those in one of their vehicles. */
export async function queueRescoringOf(db: Db, owner: TripOwner): Promise<number> {
  const trips = await tripsWithAllChunks(db, owner);
  for (const trip of trips) await queueScoring(db, trip, { isBulk: true });
  return trips.length;
}

/** One that awaits its first scores is left out, so that it keeps its place in the queue. */
function tripsWithAllChunks(db: Db, { userId, vehicleId }: TripOwner): Promise<TripKey[]> {
  return db
    .selectFrom('trips')
    .innerJoin('tripChunks as chunks', (join) =>
      join.onRef('chunks.userId', '=', 'trips.userId').onRef('chunks.tripId', '=', 'trips.id'),
    )
    .select(['trips.userId', 'trips.id as tripId'])
    .where((eb) => eb.and({ 'trips.userId': userId, vehicleId }))
    .where('analysisStatus', '!=', 'analysing')
    .groupBy(['trips.userId', 'trips.id'])
    .having(({ eb, fn, ref }) => eb(fn.countAll(), '>=', ref('chunkCount')))
    .execute();
}
