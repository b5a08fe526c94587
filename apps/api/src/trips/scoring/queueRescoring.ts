import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import { hasAllChunks } from '../hasAllChunks.ts';
import { BULK_PRIORITY, queueBulkScoring, SCORE_TRIP } from './queueScoring.ts';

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
    tripCount += await queueRescoringOf(db, { userId: user.id });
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

/** As `queueRescoring`, for one driver's trips, or for those in one of their vehicles. */
export async function queueRescoringOf(db: Db, owner: TripOwner): Promise<number> {
  const trips = await db
    .selectFrom('trips')
    .select(['userId', 'id as tripId'])
    .where((eb) => eb.and(owner))
    // Through the chunks, so that older trips are not read.
    .where(
      'id',
      'in',
      db.selectFrom('tripChunks').select('tripId').where('userId', '=', owner.userId),
    )
    .where(hasAllChunks)
    // One that awaits its scores keeps its place in the queue.
    .where('analysisStatus', '!=', 'analysing')
    .execute();
  await queueBulkScoring(db, trips);
  return trips.length;
}
