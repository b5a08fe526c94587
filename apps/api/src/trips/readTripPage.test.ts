import { expect, test } from 'vitest';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { changeTrip } from './changeTrip.ts';
import { CHANGES_PER_PAGE } from './readTripPage.ts';

const backend = await useTestBackend();

async function aDriverWithTrips(count: number) {
  const driver = await backend.addDriver();
  const phone = backend.as(driver);
  const tripIds = [];
  while (tripIds.length < count) tripIds.push((await backend.addScoredTrip(driver)).id);
  return { driver, phone, tripIds, page: (since = '') => phone.read(`/trips?since=${since}`) };
}

test('a sync with nothing new is empty and keeps its cursor', async () => {
  const { page } = await aDriverWithTrips(2);
  const { cursor } = await page();

  expect(await page(cursor)).toEqual({
    trips: [],
    deletedTripIds: [],
    deletions: [],
    lastKeptRevision: Number(cursor),
    cursor,
    hasMore: false,
  });
});

test('a page carries only what changed or was deleted after its cursor', async () => {
  const { phone, page, tripIds } = await aDriverWithTrips(3);
  const { cursor } = await page();

  await phone.put(`/trips/${tripIds[0]}/exclusion`, { reason: 'other' });
  await phone.delete(`/trips/${tripIds[1]}`);

  expect(await page(cursor)).toMatchObject({
    trips: [{ id: tripIds[0] }],
    deletedTripIds: [tripIds[1]],
  });
});

test('a long history comes in pages that hold each change once', async () => {
  const { phone, page, tripIds } = await aDriverWithTrips(CHANGES_PER_PAGE + 2);
  await phone.delete(`/trips/${tripIds[0]}`);

  const first = await page();
  const second = await page(first.cursor);

  expect([...first.trips, ...second.trips].map(({ id }) => id)).toEqual(tripIds.slice(1));
  expect([first, second]).toMatchObject([
    { hasMore: true, deletedTripIds: [] },
    { hasMore: false, deletedTripIds: [tripIds[0]] },
  ]);
});

test('a change that is slow to commit is not skipped', async () => {
  const { driver, page, tripIds } = await aDriverWithTrips(2);
  const [slowKey, quickKey] = tripIds.map((tripId) => ({ userId: driver.id, tripId }));
  const slow = await backend.db.startTransaction().execute();
  await changeTrip(slow, slowKey, { weather: 'rain' });
  const quick = changeTrip(backend.db, quickKey, { weather: 'snow' });

  const { cursor } = await page();
  await Promise.all([slow.commit().execute(), quick]);

  expect((await page(cursor)).trips).toMatchObject([{ weather: 'rain' }, { weather: 'snow' }]);
});

test('a phone that is ahead of a restored backup still gets new trips', async () => {
  const { driver, page } = await aDriverWithTrips(3);
  const { cursor } = await page();
  await backend.db.deleteFrom('trips').where('userId', '=', driver.id).execute();
  await backend.db
    .updateTable('users')
    .set({ tripRevision: driver.tripRevision })
    .where('id', '=', driver.id)
    .execute();

  const { id } = await backend.addScoredTrip(driver);

  expect((await page(cursor)).trips).toMatchObject([{ id }]);
});

test('a time is not taken for a cursor', async () => {
  const { phone } = await aDriverWithTrips(0);

  expect((await phone.get('/trips?since=2027-01-01T00:00:00Z')).status).toBe(400);
});
