import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { countStalledQueries } from '../../../test/countStalledQueries.ts';
import { createTestDatabase, testLog } from '../../../test/createTestDatabase.ts';
import { startDatabaseRelay } from '../../../test/startDatabaseRelay.ts';
import { openDatabase } from './database.ts';
import { isDatabaseOutage } from './isDatabaseOutage.ts';
import { SERVICE_TIMEOUTS } from './timeouts.ts';

const PATIENTLY = { timeout: 30_000 };
const AN_OUTAGE = expect.toSatisfy(isDatabaseOutage);

const other = await createTestDatabase();
afterAll(other.drop);

const takeLock = (db) => sql`select pg_advisory_xact_lock(1)`.execute(db);
const ask = (db) => sql`select 1 as one`.execute(db);

function open(timeouts = {}, config = {}) {
  const { db, pool } = openDatabase({ connectionString: other.url, ...config }, testLog, {
    ...SERVICE_TIMEOUTS,
    ...timeouts,
  });
  onTestFinished(() => pool.end());
  return db;
}

test('a wait for a lock times out', async () => {
  const db = open({ lockMs: 50 });

  const waiting = other.db.transaction().execute(async (trx) => {
    await takeLock(trx);
    await db.transaction().execute(takeLock);
  });

  await expect(waiting).rejects.toMatchObject({ code: '55P03' });
  await expect(waiting).rejects.toEqual(AN_OUTAGE);
});

test('a slow statement times out', async () => {
  const db = open({ statementMs: 50 });

  const slow = db.transaction().execute((trx) => sql`select pg_sleep(3600)`.execute(trx));

  await expect(slow).rejects.toMatchObject({ code: '57014' });
  await expect(slow).rejects.toEqual(AN_OUTAGE);
});

test('an idle transaction loses its locks', async () => {
  const db = open({ idleTransactionMs: 500 });

  const idle = db.transaction().execute(async (trx) => {
    await takeLock(trx);
    await takeLock(other.db);
  });

  await expect(idle).rejects.toEqual(AN_OUTAGE);
});

test('a statement outside a transaction is given up, by PostgreSQL too', async () => {
  const db = open({ answerMs: 1000 });

  await other.db.transaction().execute(async (trx) => {
    await takeLock(trx);

    await expect(takeLock(db)).rejects.toEqual(AN_OUTAGE);
    await expect.poll(() => countStalledQueries(other.db), PATIENTLY).toBe(0);
  });
});

test('a connection that went silent is replaced', async () => {
  const relay = await startDatabaseRelay(other.url);
  onTestFinished(relay.stop);
  const db = open({ answerMs: 2000 }, { connectionString: relay.url, max: 1 });
  await ask(db);

  relay.silence();

  await expect(ask(db)).rejects.toEqual(AN_OUTAGE);
  await expect.poll(() => ask(db), PATIENTLY).toMatchObject({ rows: [{ one: 1 }] });
});

test('a full pool is an outage', async () => {
  const db = open({}, { max: 1, connectionTimeoutMillis: 1000 });

  await expect(db.transaction().execute(() => ask(db))).rejects.toEqual(AN_OUTAGE);
});

test('a database that has stopped is an outage', async () => {
  const relay = await startDatabaseRelay(other.url);
  relay.stop();

  await expect(ask(open({}, { connectionString: relay.url }))).rejects.toEqual(AN_OUTAGE);
});

test.each([
  ['a wrong query', () => sql`select 1 / 0`.execute(other.db)],
  ['a bug', async () => undefined.rows],
])('%s is no outage', async (_name, fail) => {
  await expect(fail()).rejects.not.toEqual(AN_OUTAGE);
});
