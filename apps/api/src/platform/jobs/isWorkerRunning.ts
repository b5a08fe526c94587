import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database.ts';
import { addJob } from './addJob.ts';

/** A job with nothing to do, which shows by going that a worker takes jobs. */
export const PING = 'ping';

const PATIENCE_MS = 10 * SECOND_MS;
const POLL_MS = 100;

/** Asked through the queue, so that workers on any machine count. */
export async function isWorkerRunning(db: Db): Promise<boolean> {
  await addJob(db, PING, {}, { jobKey: PING, priority: -1 });
  const patience = AbortSignal.timeout(PATIENCE_MS);
  while (!patience.aborted) {
    await sleep(POLL_MS);
    const { rows } = await sql`select from graphile_worker.jobs where key = ${PING}`.execute(db);
    if (rows.length === 0) return true;
  }
  return false;
}
