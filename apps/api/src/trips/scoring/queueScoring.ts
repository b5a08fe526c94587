import type { Db } from '../../platform/db/database.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { addJob } from '../../platform/jobs/addJob.ts';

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
