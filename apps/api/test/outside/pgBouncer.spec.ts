import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/platform/db/database.ts';
import { SERVICE_TIMEOUTS } from '../../src/platform/db/timeouts.ts';
import { addJob } from '../../src/platform/jobs/addJob.ts';
import { PING } from '../../src/platform/jobs/isWorkerRunning.ts';
import { testLog } from '../createTestDatabase.ts';
import { SHORT_DRIVE } from '../drives.ts';
import { addDriver } from '../people.ts';
import { startProduction } from '../startProduction.ts';
import { uploadOverHttp } from '../uploadOverHttp.ts';
import { aPooledDatabase, migrate } from './pooledDatabase.ts';

async function locksLeftIn(db) {
  const { rows } = await sql`
    select objid from pg_locks join pg_database on pg_database.oid = database
    where locktype = 'advisory' and datname = current_database()`.execute(db);
  return rows;
}

test('migrating leaves no lock behind', async () => {
  const { db, pooledUrl } = await aPooledDatabase();

  expect(await migrate(pooledUrl)).toMatchObject({ exitCode: 0 });
  expect(await locksLeftIn(db)).toEqual([]);
});

test('a migration that fails says why, and leaves no lock behind', async () => {
  const { db, pooledUrl } = await aPooledDatabase();
  await sql`create table vehicles ()`.execute(db);

  expect((await migrate(pooledUrl)).output).toContain('"vehicles" already exists');
  expect(await locksLeftIn(db)).toEqual([]);
});

test('an API and a worker that start together sign a driver in and score a trip', async () => {
  const { db, pooledUrl } = await aPooledDatabase();
  const production = await startProduction({ DATABASE_URL: pooledUrl });
  onTestFinished(production.stop);
  const phone = await production.signedInClient((await addDriver(db)).email);

  const tripId = await uploadOverHttp(phone, SHORT_DRIVE);

  await expect.poll(() => phone.read(`/trips/${tripId}`)).toMatchObject({ status: 'scored' });
});

test('a worker finishes job after job', async () => {
  const { db, pooledUrl } = await aPooledDatabase();
  const production = await startProduction({ DATABASE_URL: pooledUrl });
  onTestFinished(production.stop);

  for (let count = 0; count < 20; count++) await addJob(db, PING, {});

  const pings = sql`select from graphile_worker.jobs where task_identifier = ${PING}`;
  await expect.poll(() => pings.execute(db)).toMatchObject({ rows: [] });
});

test('a service’s transactions have their timeouts, and leave none to other clients', async () => {
  const { pooledUrl } = await aPooledDatabase();
  async function timeoutsOnEachConnection(timeouts) {
    const { db, pool } = openDatabase({ connectionString: pooledUrl }, testLog, timeouts);
    const query = sql`
      select concat_ws(' ', current_setting('lock_timeout'), current_setting('statement_timeout'),
        current_setting('idle_in_transaction_session_timeout')) as timeouts`;
    const results = await Array.fromAsync({ length: 8 }, () =>
      db.transaction().execute((trx) => query.execute(trx)),
    ).finally(() => pool.end());
    return results.map(({ rows }) => rows[0].timeouts);
  }

  expect(await timeoutsOnEachConnection(SERVICE_TIMEOUTS)).toEqual(Array(8).fill('5s 15s 15s'));
  expect(await timeoutsOnEachConnection()).toEqual(Array(8).fill('0 0 0'));
});
