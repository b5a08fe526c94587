import { hash, randomBytes } from 'node:crypto';
import type pg from 'pg';
import { pino } from 'pino';
import { devDatabaseUrl, siblingDatabaseUrl } from '../dev/databaseUrl.ts';
import { createMarkedDatabase, findDatabase, onDevServer } from '../dev/devDatabases.ts';
import { openDatabase } from '../src/platform/db/database.ts';
import { migrate, readMigrations } from '../src/platform/db/migrate.ts';

const MAX_CONNECTIONS = 6;

const level = process.env.TEST_LOG_LEVEL;
export const testLog = level ? pino({ level }) : pino({ level: 'silent' }, { write() {} });

/** A database of the caller's own. `drop()` closes and removes it. */
export async function createTestDatabase({ migrated = true } = {}) {
  const name = `fleet_test_${randomBytes(8).toString('hex')}`;
  await onServer(async (server) => {
    const template = migrated ? await migratedTemplate(server) : 'template0';
    await createMarkedDatabase(server, name, template);
  });
  const database = open(name);
  async function drop() {
    await database.pool.end();
    await onServer((server) => server.query(`drop database ${name} with (force)`));
  }
  return { ...database, url: urlOf(name), drop };
}

/** Named after the migrations, so that checkouts with different ones can share a server. */
async function migratedTemplate(server: pg.Client) {
  const digest = hash('sha256', JSON.stringify(await readMigrations()));
  const template = `fleet_template_${digest.slice(0, 16)}`;
  await server.query('select pg_advisory_lock(hashtext($1))', [template]);
  if (!(await findDatabase(server, template))) await buildTemplate(server, template);
  await server.query('select pg_advisory_unlock_all()');
  return template;
}

/** It gets its name last, so that an interrupted build is never taken for a whole one. */
async function buildTemplate(server: pg.Client, template: string) {
  const draft = `${template}_draft`;
  await server.query(`drop database if exists ${draft} with (force)`);
  await createMarkedDatabase(server, draft);
  const database = open(draft);
  await migrate(database).finally(() => database.pool.end());
  await server.query(`alter database ${draft} rename to ${template}`);
}

function onServer(work: (server: pg.Client) => Promise<unknown>) {
  return onDevServer(devDatabaseUrl(), work);
}

function open(name: string) {
  return openDatabase(
    { connectionString: urlOf(name), max: MAX_CONNECTIONS, options: '-c synchronous_commit=off' },
    testLog,
  );
}

function urlOf(name: string) {
  return siblingDatabaseUrl(devDatabaseUrl(), name);
}
