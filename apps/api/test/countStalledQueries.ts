import { sql } from 'kysely';
import type { Db } from '../src/platform/db/database.ts';

/** The queries on this database that are waiting for a lock. */
export async function countStalledQueries(db: Db) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}
