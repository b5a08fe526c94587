import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';
import { withAdvisoryLock } from './withAdvisoryLock.ts';

const MIGRATIONS_FOLDER = join(import.meta.dirname, 'migrations');

/** Brings the schema up to date. Both migrators let several processes do this at once. */
export async function migrate({ db, pool }: Database): Promise<void> {
  await migrateJobQueue({ pgPool: pool });
  // Kysely takes a session's lock. Within a transaction, a pooler has it freed where it was taken.
  await withAdvisoryLock(db, 'migrate', async (trx) => {
    const migrator = new Migrator({ db: trx, provider: { getMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}

/** Each is run once, in the order of their names. */
export async function readMigrations(): Promise<{ name: string; script: string }[]> {
  const files = (await readdir(MIGRATIONS_FOLDER)).filter((file) => file.endsWith('.sql'));
  return Array.fromAsync(files.sort(), async (file) => ({
    name: basename(file, '.sql'),
    script: await readFile(join(MIGRATIONS_FOLDER, file), 'utf8'),
  }));
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations = await readMigrations();
  return Object.fromEntries(migrations.map(({ name, script }) => [name, migrationFrom(script)]));
}

function migrationFrom(script: string): Migration {
  return {
    async up(db) {
      await sql`savepoint migration`.execute(db);
      try {
        await sql.raw(script).execute(db);
      } catch (error) {
        // In a failed transaction, Kysely could neither free its lock nor report this error.
        await sql`rollback to migration`.execute(db);
        throw error;
      }
    },
  };
}
