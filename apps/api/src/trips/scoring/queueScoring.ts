import { sql, type Expression } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { addJob } from '../../platform/jobs/addJob.ts';

export const SCORE_TRIP = 'score_trip';

/** A longer backlog is not counted to its end. */
const LAST_PLACE = 1000;
/** Behind every place in a backlog, since those trips' drivers are waiting. */
export const BULK_PRIORITY = 10_000;

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const HIGHEST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/**
 * A trip that has scores keeps them until new ones are stored, and keeps the driver's marks.
 *
 * A job's priority is its place in its driver's backlog, so drivers take turns. A named queue for
 * each driver would instead stay locked behind a killed worker.
 */
export async function queueScoring(db: Db, { userId, tripId }: TripKey): Promise<void> {
  const spec = { jobKey: jobKey(userId, tripId), priority: backlogOf(userId) };
  await addJob(db, SCORE_TRIP, { userId, tripId }, spec);
}

/** The same for many trips of one driver, for which nobody is waiting. */
export async function queueBulkScoring(db: Db, trips: TripKey[]): Promise<void> {
  const jobs = trips.map(({ userId, tripId }, place) => ({
    identifier: SCORE_TRIP,
    payload: { userId, tripId },
    job_key: jobKey(userId, tripId),
    priority: BULK_PRIORITY + Math.min(place, LAST_PLACE),
  }));
  await sql`
    select from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobs)}))
    )
  `.execute(db);
}

/** A range of keys, unlike a pattern, is found through the queue's index. */
function backlogOf(userId: string): Expression<number> {
  return sql`(
    select count(*)::integer from (
      select from graphile_worker.jobs
      where key between ${jobKey(userId, LOWEST_ID)} and ${jobKey(userId, HIGHEST_ID)}
        and priority < ${BULK_PRIORITY}
      limit ${LAST_PLACE}
    ) as backlog
  )`;
}

function jobKey(userId: string, tripId: string): string {
  return `${SCORE_TRIP}:${userId}:${tripId}`;
}
