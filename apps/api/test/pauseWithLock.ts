import type { ChildProcess } from 'node:child_process';
import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Db } from '../src/platform/db/database.ts';

/**
 * Runs any `upload`, and pauses the worker as it next stores scores, when it holds their driver's
 * lock. `name` is the worker's PGAPPNAME. SIGCONT lets it go on.
 */
export function pauseWithLock(
  db: Db,
  { child, name }: { child: ChildProcess; name: string },
  upload?: () => unknown,
) {
  async function isWaiting() {
    const { rows } = await sql`
      select from pg_locks join pg_stat_activity using (pid)
      where datname = current_database() and application_name = ${name}
        and relation = 'personal_records'::regclass and not granted
    `.execute(db);
    return rows.length > 0;
  }

  return db.transaction().execute(async (trx) => {
    await sql`lock table personal_records in share mode`.execute(trx);
    await upload?.();
    await vi.waitUntil(isWaiting, { timeout: 45_000 });
    child.kill('SIGSTOP');
  });
}
