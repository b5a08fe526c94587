import { sql } from 'kysely';
import type { Db } from './database.ts';

/** Runs long work in one process at a time, with no transaction open. A killed one frees the lock. */
export function withAdvisoryLock(db: Db, name: string, work: () => Promise<void>): Promise<void> {
  return db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(hashtext(${name}))`.execute(connection);
    try {
      await work();
    } finally {
      await sql`select pg_advisory_unlock(hashtext(${name}))`.execute(connection);
    }
  });
}
