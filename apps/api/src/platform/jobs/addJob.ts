import type { TaskSpec } from 'graphile-worker';
import { sql } from 'kysely';
import type { Db } from '../db/database.ts';

/** Given a transaction, the job exists only if that commits. A lower `priority` runs sooner. */
export async function addJob(
  db: Db,
  task: string,
  payload: object,
  spec: Pick<TaskSpec, 'jobKey' | 'maxAttempts' | 'priority' | 'queueName' | 'runAt'> = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${task},
      ${JSON.stringify(payload)},
      job_key => ${spec.jobKey ?? null},
      max_attempts => ${spec.maxAttempts ?? null},
      priority => ${spec.priority ?? null},
      queue_name => ${spec.queueName ?? null},
      run_at => ${spec.runAt ?? null}
    )
  `.execute(db);
}
