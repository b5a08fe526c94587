import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { toUpload } from '../../../dev/uploadDrive.ts';
import { countStalledQueries } from '../../../test/countStalledQueries.ts';
import { createTestDatabase } from '../../../test/createTestDatabase.ts';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { pauseWithLock } from '../../../test/pauseWithLock.ts';
import { addDriver } from '../../../test/people.ts';
import { startDatabaseRelay } from '../../../test/startDatabaseRelay.ts';
import { startProduction } from '../../../test/startProduction.ts';
import { uploadOverHttp } from '../../../test/uploadOverHttp.ts';
import { withUserLock } from '../../people/withUserLock.ts';

// These wait out the real timeouts.
vi.setConfig({ testTimeout: 150_000 });
const PATIENTLY = { timeout: 70_000, interval: 250 };

const [chunk] = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period()).chunks;
const anEdit = (phone) => phone.delete(`/trips/${randomUUID()}`);

async function aProduction() {
  const { db, url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const relay = await startDatabaseRelay(url);
  onTestFinished(relay.stop);
  const production = await startProduction({ DATABASE_URL: relay.url, PGAPPNAME: 'fleet' });
  const { api, worker, settings } = production;
  onTestFinished(() => Promise.all([api.kill(), worker.kill()]).then(production.stop));

  const driver = await addDriver(db);
  const phone = await production.signedInClient(driver.email);
  return {
    ...production,
    db,
    relay,
    driver,
    phone,
    statusOfTrip: async (id) => (await phone.get(`/trips/${id}`)).body.status,
    probe: async (port, path) => (await fetch(`http://127.0.0.1:${settings[port]}${path}`)).status,
  };
}

test('a driver whose lock is held is told to try later', async () => {
  const { db, driver, phone } = await aProduction();

  const replies = await withUserLock(db, driver.id, () =>
    Promise.all([phone.post(`/trips/${randomUUID()}/chunks?seq=0`, chunk), anEdit(phone)]),
  );

  expect(replies.map(({ status }) => status)).toEqual([500, 500]);
});

test('calls that have waited long behind a driver’s other calls are not run', async () => {
  const { db, driver, phone } = await aProduction();

  const replies = await withUserLock(db, driver.id, () =>
    Promise.all(Array.from({ length: 20 }, () => anEdit(phone))),
  );

  expect(replies.map(({ body }) => body)).toContainEqual({
    code: 'server_error',
    message: expect.stringContaining('earlier calls'),
  });
});

test('a colleague is served while all of a driver’s calls wait for a lock', async () => {
  const { db, driver, phone, signedInClient } = await aProduction();
  const colleague = await signedInClient((await addDriver(db)).email);

  await withUserLock(db, driver.id, async () => {
    void Promise.allSettled(Array.from({ length: 30 }, () => anEdit(phone)));
    await expect.poll(() => countStalledQueries(db), PATIENTLY).toBeGreaterThan(1);

    expect(await colleague.get('/me')).toMatchObject({ status: 200 });
    expect(await countStalledQueries(db)).toBeLessThanOrEqual(2);
  });
});

test('a paused worker loses the driver’s lock, and scores the trip when it goes on', async () => {
  const { db, worker, phone, statusOfTrip } = await aProduction();
  let tripId;
  await pauseWithLock(db, { child: worker.child, name: 'fleet' }, async () => {
    tripId = await uploadOverHttp(phone, SHORT_DRIVE);
  });

  await expect.poll(() => anEdit(phone), PATIENTLY).toMatchObject({ status: 200 });

  worker.child.kill('SIGCONT');
  await expect.poll(() => statusOfTrip(tripId), PATIENTLY).toBe('scored');
});

test('metrics are served while the queue cannot be read', async () => {
  const { db, probe } = await aProduction();

  await db.transaction().execute(async (trx) => {
    await sql`lock table graphile_worker.jobs`.execute(trx);

    expect(await probe('METRICS_PORT', '/metrics')).toBe(200);
  });
});

test('a worker whose connections go silent says that it is not ready, and recovers', async () => {
  const { relay, settings, phone, statusOfTrip } = await aProduction();
  const readiness = `http://127.0.0.1:${settings.WORKER_METRICS_PORT}/health/ready`;
  const health = async () => (await fetch(readiness)).json();

  relay.silence();

  await expect.poll(health, PATIENTLY).not.toEqual({ status: 'ready' });
  await expect.poll(health, PATIENTLY).toEqual({ status: 'ready' });
  const tripId = await vi.waitFor(() => uploadOverHttp(phone, SHORT_DRIVE), PATIENTLY);
  await expect.poll(() => statusOfTrip(tripId), PATIENTLY).toBe('scored');
});

test('a worker that hears nothing from its queue is not ready, though the database answers', async () => {
  const { db, probe } = await aProduction();

  await db.transaction().execute(async (trx) => {
    await sql`lock table graphile_worker.jobs`.execute(trx);

    await expect.poll(() => probe('WORKER_METRICS_PORT', '/health/ready'), PATIENTLY).toBe(503);
  });
});
