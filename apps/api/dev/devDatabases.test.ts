import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../test/createTestDatabase.ts';
import { siblingDatabaseUrl } from './databaseUrl.ts';
import { createDatabaseIfMissing, onDevServer } from './devDatabases.ts';
import { startDevBackend } from './startDevBackend.ts';

/** What every test, the fault run and every benchmark does to get a database. */
const TEST_RUN = `
  import { createTestDatabase } from '${new URL('../test/createTestDatabase.ts', import.meta.url)}';
  await (await createTestDatabase()).drop();
  console.log(JSON.stringify(process.env));
`;

async function aDatabase() {
  const database = await createTestDatabase({ migrated: false });
  const name = new URL(database.url).pathname.slice(1);
  onTestFinished(database.drop);
  return { ...database, name };
}

async function anUnmarkedDatabase() {
  const database = await aDatabase();
  await database.pool.query(`comment on database ${database.name} is null`);
  return database;
}

function runTestsBeside(dotEnv, env = {}) {
  const cwd = mkdtempSync(join(tmpdir(), 'fleet-checkout-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  writeFileSync(join(cwd, '.env'), dotEnv);
  return spawnSync(process.execPath, ['--eval', TEST_RUN], { cwd, env, encoding: 'utf8' });
}

test('development makes a missing database, and accepts it the next time', async () => {
  const { url, name, db } = await aDatabase();
  await onDevServer(url, (server) => server.query(`drop database ${name}`));

  await createDatabaseIfMissing(url);
  await createDatabaseIfMissing(url);

  expect(await db.introspection.getTables()).toEqual([]);
});

test('development refuses a database that it did not make, and leaves it empty', async () => {
  const { url, db } = await anUnmarkedDatabase();

  await expect(startDevBackend({ databaseUrl: url })).rejects.toThrow('development did not make');

  expect(await db.introspection.getTables()).toEqual([]);
});

test('the statement in the refusal hands an earlier demo’s database over', async () => {
  const { url, pool } = await anUnmarkedDatabase();
  const refusal = await createDatabaseIfMissing(url).catch(({ message }) => message);

  await pool.query(refusal.split('\n').at(-1));

  await expect(createDatabaseIfMissing(url)).resolves.toBeUndefined();
});

test('tests refuse the server of a database that they did not make', async () => {
  const { url } = await anUnmarkedDatabase();

  expect(runTestsBeside(`DATABASE_URL=${url}`).stderr).toContain('development did not make');
});

test('a production .env is refused even before its database exists', async () => {
  const url = siblingDatabaseUrl((await aDatabase()).url, 'fleet_not_made_yet');

  const { stderr } = runTestsBeside(`DATABASE_URL=${url}\nSIGNING_KEYS=secret`);

  expect(stderr).toContain('names a production server');
});

test('the environment can name another server beside a production .env', async () => {
  const [production, dev] = [await anUnmarkedDatabase(), await aDatabase()];
  const dotEnv = `DATABASE_URL=${production.url}\nSIGNING_KEYS=secret`;

  expect(runTestsBeside(dotEnv, { DATABASE_URL: dev.url }).status).toBe(0);
});

test('only the database’s address is taken from .env', async () => {
  const { url } = await aDatabase();

  const { stdout } = runTestsBeside(`DATABASE_URL=${url}\nMAIL_FROM=fleet@acme.example`);

  expect(JSON.parse(stdout)).not.toHaveProperty('MAIL_FROM');
});
