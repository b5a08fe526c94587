import { setTimeout as sleep } from 'node:timers/promises';
import { FREE_STALLED_JOBS } from '../apps/api/src/app/jobs/freeStalledJobs.ts';
import type { Database } from '../apps/api/src/platform/db/database.ts';
import { addJob } from '../apps/api/src/platform/jobs/addJob.ts';
import { SCORE_TRIP } from '../apps/api/src/trips/scoring/queueScoring.ts';

export async function scoringJobs({ pool }: Database) {
  const { rows } = await pool.query(
    `select attempts, locked_at is not null as "isHeld"
     from graphile_worker.jobs where task_identifier = $1 and attempts < max_attempts`,
    [SCORE_TRIP],
  );
  return rows;
}

/** Waits for the workers to finish the scoring jobs that are picked, or all of them. */
export async function untilScored(database: Database, isPicked: (job) => boolean = () => true) {
  while ((await scoringJobs(database)).some(isPicked)) {
    await skipWaits(database);
    await sleep(250);
  }
}

/** As if five minutes had passed for each job that failed, or whose worker has gone quiet. */
export async function skipWaits({ db, pool }: Database) {
  await pool.query(
    `update graphile_worker._private_jobs
     set run_at = run_at - interval '5 minutes', locked_at = locked_at - interval '5 minutes'
     where id in (
       select id from graphile_worker._private_jobs
       where attempts > 0 and (locked_at is null or locked_at < now() - interval '3 seconds')
       for update skip locked
     )`,
  );
  await addJob(db, FREE_STALLED_JOBS, {});
}
