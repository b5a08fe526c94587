import { sql } from 'kysely';
import { APPLY_RETENTION } from '../../account/applyRetention.ts';
import type { Task } from '../../platform/jobs/Task.ts';
import { CLOSE_WEEKS } from '../../progress/fleet/closeWeeks.ts';

export const FREE_STALLED_JOBS = 'free_stalled_jobs';

const TRIED_APART_SEC = 20;
/** They visit every driver. If their worker is killed, their next scheduled run does the work. */
const LONG_TASKS = [APPLY_RETENTION, CLOSE_WEEKS];

/**
 * Every other job takes seconds, so a worker that has held one for minutes was killed. Left alone,
 * the queue would wait four hours before giving its jobs to another.
 */
export const freeStalledJobs: Task = ({ db }) =>
  db.transaction().execute(async (trx) => {
    const { rows: stalledWorkers } = await sql<{ id: string; jobIds: string[] }>`
      select locked_by as id, array_agg(id::text) as job_ids
      from graphile_worker.jobs
      where task_identifier <> all(${LONG_TASKS}) and locked_by is not null
      group by locked_by
      having min(locked_at) < now() - interval '2 minutes'
    `.execute(trx);

    for (const { id, jobIds } of stalledWorkers) {
      await sql`select graphile_worker.force_unlock_workers(${[id]})`.execute(trx);
      // One of these jobs may be what killed it. Tried together again, they would all fail.
      for (const [turn, jobId] of jobIds.entries()) {
        const runAt = sql`now() + make_interval(secs => ${turn * TRIED_APART_SEC})`;
        await sql`select graphile_worker.reschedule_jobs(${[jobId]}, ${runAt})`.execute(trx);
      }
    }
  });
