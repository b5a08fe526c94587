import { sql } from 'kysely';
import type { Db } from './database.ts';

/**
 * Runs long work in one process at a time. The lock belongs to a transaction with no time limits,
 * since a pooler would pass a session's lock on to another client.
 */
export function withAdvisoryLock(
  db: Db,
  name: string,
  work: (trx: Db) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await sql`
      set local lock_timeout = 0;
      set local statement_timeout = 0;
      set local idle_in_transaction_session_timeout = 0
    `.execute(trx);
    await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(trx);
    await work(trx);
  });
}
