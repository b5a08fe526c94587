import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import { readMigrations } from '../../../platform/db/migrate.ts';
import { SetupError } from '../../../platform/SetupError.ts';

/** Other commands migrate first. A check must not, since older processes may still be running. */
export async function requireCurrentSchema(db: Db): Promise<void> {
  const known = (await readMigrations()).map(({ name }) => name);
  const applied = await appliedMigrations(db);
  if (applied.some((name) => !known.includes(name))) {
    throw new SetupError('A newer version has migrated it: install that version here.');
  }
  if (applied.length < known.length) {
    throw new SetupError('It is not up to date: run `npm run admin -- migrate`.');
  }
}

async function appliedMigrations(db: Db): Promise<string[]> {
  const table = await sql`select where to_regclass('kysely_migration') is not null`.execute(db);
  if (table.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name);
}
