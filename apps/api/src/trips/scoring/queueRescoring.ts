import type { Db } from '../../platform/db/database.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { queueScoring } from './queueScoring.ts';

/** Behind trips that have just ended, whose drivers are waiting. */
const RESCORE_PRIORITY = 10;

/** Has the workers score again every trip whose chunks are still kept, and counts those trips. */
export async function queueRescoring(db: Db): Promise<number> {
  let tripCount = 0;
  for (const user of await db.selectFrom('users').select('id').execute()) {
    const trips = await tripsWithAllChunks(db, user.id);
    await db.transaction().execute(async (transaction) => {
      for (const trip of trips)
        await queueScoring(transaction, trip, { priority: RESCORE_PRIORITY });
    });
    tripCount += trips.length;
  }
  return tripCount;
}

/** One that awaits its first scores is left out, so that it keeps its place in the queue. */
function tripsWithAllChunks(db: Db, userId: string): Promise<TripKey[]> {
  return db
    .selectFrom('trips')
    .innerJoin('tripChunks as chunks', (join) =>
      join.onRef('chunks.userId', '=', 'trips.userId').onRef('chunks.tripId', '=', 'trips.id'),
    )
    .select(['trips.userId', 'trips.id as tripId'])
    .where('trips.userId', '=', userId)
    .where('analysisStatus', '!=', 'analysing')
    .groupBy(['trips.userId', 'trips.id'])
    .having(({ eb, fn, ref }) => eb(fn.countAll(), '>=', ref('chunkCount')))
    .execute();
}
