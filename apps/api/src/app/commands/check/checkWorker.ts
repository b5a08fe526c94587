import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import { isWorkerRunning } from '../../../platform/jobs/isWorkerRunning.ts';
import { BULK_PRIORITY, SCORE_TRIP } from '../../../trips/scoring/queueScoring.ts';
import type { Finding } from './Finding.ts';

export async function checkWorker(db: Db): Promise<Finding> {
  if (!(await isWorkerRunning(db))) {
    return { fix: 'None takes jobs, so no trip is scored: start one with `npm run worker`.' };
  }
  const { rows: lateTrips } = await sql`
    select from graphile_worker.jobs
    where task_identifier = ${SCORE_TRIP} and priority < ${BULK_PRIORITY}
      and run_at < now() - interval '5 minutes' and attempts < max_attempts
    limit 1
  `.execute(db);
  return lateTrips.length > 0
    ? { fix: 'Trips have waited over five minutes for their scores: start another worker.' }
    : { ok: 'It takes jobs, and keeps up.' };
}
