import { expect, onTestFinished, test } from 'vitest';
import { aDisputedDrive } from '../../../test/disputedDrive.ts';
import { startTestBackend } from '../../../test/startTestBackend.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

const streaksOf = async (driver) => (await backend.as(driver).read('/me/overview')).records.streaks;

async function aDriverWith(...trips) {
  const driver = await backend.addDriver();
  const added = await Array.fromAsync(trips, (trip) => backend.addScoredTrip(driver, trip));
  return { driver, trips: added };
}

const JUNE = { startAt: '2026-06-02T10:00Z' };
const PHONE_IN_JULY = { startAt: '2026-07-02T10:00Z', distractionScore: 4 };

test('months off break no streak', async () => {
  const { driver } = await aDriverWith(JUNE, {});

  expect((await streaksOf(driver)).phoneFree).toEqual({ current: 2, best: 2 });
});

test('a trip that arrives late takes its place in the streak', async () => {
  const { driver } = await aDriverWith(JUNE, {}, PHONE_IN_JULY);

  expect((await streaksOf(driver)).phoneFree).toEqual({ current: 1, best: 1 });
});

test('setting a passenger’s trip aside mends the streak', async () => {
  const { driver, trips } = await aDriverWith(JUNE, PHONE_IN_JULY, {});

  await backend.as(driver).put(`/trips/${trips[1].id}/exclusion`, { reason: 'passenger' });

  expect((await streaksOf(driver)).phoneFree.current).toBe(2);
});

test('nothing of a deleted trip stays in the records', async () => {
  const { driver, trips } = await aDriverWith(JUNE);

  await backend.as(driver).delete(`/trips/${trips[0].id}`);

  expect((await streaksOf(driver)).phoneFree).toEqual({ current: 0, best: 0 });
});

test('an accepted dispute mends the streak', async () => {
  const { driver, decide } = await aDisputedDrive(backend);

  await decide('accepted');

  expect((await streaksOf(driver)).smooth.current).toBe(1);
});

test('a trip that is dated years ahead does not hold a streak at zero', async () => {
  const { driver } = await aDriverWith({ ...PHONE_IN_JULY, startAt: '2040-01-02T10:00Z' }, {});

  expect((await streaksOf(driver)).phoneFree.current).toBe(1);
});

test('the first release’s drivers get their records with no step by the operator', async () => {
  const released = await startTestBackend({ release: 'release-1', hasWorker: false });
  onTestFinished(released.stop);

  await released.finishJobs();

  const drivers = (table) =>
    released.db.selectFrom(table).select('userId').distinct().orderBy('userId');
  expect(await drivers('personalRecords').execute()).toEqual(
    await drivers('trips').where('status', '=', 'scored').execute(),
  );
});
