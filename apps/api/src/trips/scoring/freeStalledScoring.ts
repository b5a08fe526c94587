import { sql } from 'kysely';
import type { Task } from '../../jobs/tasks.ts';
import { SCORE_TRIP } from './queueScoring.ts';

/**
 * Scoring takes seconds, so a worker that has held a trip for minutes was killed. Left alone, the
 * queue would wait four hours before giving its jobs to another.
 */
export const freeStalledScoring: Task = async ({ db }) => {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where task_identifier = ${SCORE_TRIP} and locked_at < now() - interval '2 minutes'
  `.execute(db);
};
