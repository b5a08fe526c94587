import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { BULK_PRIORITY, queueScoring, SCORE_TRIP } from './queueScoring.ts';

interface TripOwner {
  userId: string;
  vehicleId?: string;
}

/** Has the workers score again every trip whose chunks are still kept, and counts those trips. */
export async function queueRescoring(
  db: Db,
  onProgress?: (shareDone: number) => void,
): Promise<number> {
  const users = await db.selectFrom('users').select('id').execute();
  let tripCount = 0;
  for (const [index, user] of users.entries()) {
    tripCount += await db
      .transaction()
      .execute((trx) => queueRescoringOf(trx, { userId: user.id }));
    onProgress?.((index + 1) / users.length);
  }
  return tripCount;
}

/** Those that wait or are under way. */
export async function countRescorings(db: Db): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from graphile_worker.jobs
    where task_identifier = ${SCORE_TRIP} and priority >= ${BULK_PRIORITY} and attempts < max_attempts
  `.execute(db);
  return rows[0].count;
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
