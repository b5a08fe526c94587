import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { migrate } from '../src/platform/db/migrate.ts';
import { createTestDatabase } from './createTestDatabase.ts';

/**
 * A database of the caller's own, as a release in `fixtures/` left it, with any `changes` in
 * SQL, and then migrated.
 */
export async function restoreReleasedDatabase(release: string, changes = '') {
  const dump = new URL(`../../../fixtures/${release}/server/dump.sql`, import.meta.url);
  const database = await createTestDatabase({ migrated: false });
  try {
    await restore(database.url, (await readFile(dump, 'utf8')) + changes);
    await migrate(database);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}

/** Not through the pool, because a dump empties the search path of its connection. */
async function restore(databaseUrl: string, dump: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(dump).finally(() => client.end());
}
