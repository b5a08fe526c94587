import type { TaskSpec } from 'graphile-worker';
import { sql, type Expression } from 'kysely';
import type { Db } from '../db/database.ts';

interface JobSpec extends Pick<TaskSpec, 'jobKey' | 'maxAttempts' | 'queueName' | 'runAt'> {
  /** A lower one runs sooner. */
  priority?: number | Expression<number>;
}

/** Given a transaction, the job exists only if that commits. */
export async function addJob(
  db: Db,
  task: string,
  payload: object,
  spec: JobSpec = {},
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
