import type { Db } from '../../db/database.ts';
import { addJob } from '../../jobs/addJob.ts';
import type { TripKey } from '../tables.ts';

export const SCORE_TRIP = 'score_trip';

/** A trip that has scores keeps them until new ones are stored, and keeps the driver's marks. */
export function queueScoring(
  db: Db,
  { userId, tripId }: TripKey,
  { priority }: { priority?: number } = {},
): Promise<void> {
  const jobKey = `${SCORE_TRIP}:${userId}:${tripId}`;
  return addJob(db, SCORE_TRIP, { userId, tripId }, { jobKey, priority });
}
