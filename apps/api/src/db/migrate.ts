import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';
import { MIGRATIONS } from './migrations.ts';

/** Brings the schema up to date. Both migrators let several processes do this at once. */
export async function migrate({ db, pool }: Database): Promise<void> {
  await migrateJobQueue({ pgPool: pool });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}

async function getMigrations(): Promise<Record<string, Migration>> {
  return Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, script]) => [name, migrationFrom(script)]),
  );
}

function migrationFrom(script: string): Migration {
  return {
    async up(db) {
      await sql.raw(script).execute(db);
    },
  };
}
