import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { aDriverReadyToDrive, backend } from '../../../test/backend';
import { aShortDrive } from '../../../test/drives';
import { aPhoneSignedInAs, aPhoneWithAnUnsentTrip } from '../../../test/TestPhone';
import { PRUNE_ABOVE_BYTES } from './dropSentData';
import { STORAGE_LIMIT_BYTES, WARN_ABOVE_BYTES } from './makeRoom';

/** Gives a trip fifty uploaded chunks, of a megabyte in all. */
function addChunks({ db }, { id, startAt }) {
  const rows = Array.from({ length: 50 }, (_row, seq) => ({
    id: `${id}.${seq}`,
    tripId: id,
    tripStartAt: startAt,
    seq,
    packedBase64: 'A'.repeat(20_000),
    uploaded: true,
  }));
  return db.write(() => [db.chunks.prepareSave(rows)]);
}

/** Has the recorder report a journal that brings all the phone's data to this size. */
async function fillStoreTo(phone, totalBytes) {
  const journalBytes = totalBytes - (await phone.db.sizeInBytes());
  phone.recorder.getStatus = async () => ({ state: 'idle', problem: 'none', journalBytes });
  await phone.sync();
}

async function aPhoneWithTwoSentTrips() {
  const driver = await aDriverReadyToDrive();
  const newer = await backend.addScoredTrip(driver, { startAt: '2027-01-05T09:00:00Z' });
  const older = await backend.addScoredTrip(driver, { startAt: '2027-01-04T09:00:00Z' });
  const phone = await aPhoneSignedInAs(driver);
  await addChunks(phone, newer);
  await addChunks(phone, older);
  return { phone, newer };
}

test('nothing is dropped while there is room', async () => {
  const { phone } = await aPhoneWithTwoSentTrips();

  await phone.sync();

  expect(await phone.db.chunks.count()).toBe(100);
});

test('the oldest uploaded chunks go first', async () => {
  const { phone, newer } = await aPhoneWithTwoSentTrips();

  await fillStoreTo(phone, PRUNE_ABOVE_BYTES + 500_000);

  const tripIds = (await phone.db.chunks.list()).map((chunk) => chunk.tripId);
  expect(new Set(tripIds)).toEqual(new Set([newer.id]));
  expect(await phone.db.routes.count()).toBe(2);
});

test('the chunks of a round that is no trip yet are never dropped', async () => {
  const { phone, newer } = await aPhoneWithTwoSentTrips();
  const sent = await phone.db.chunks.find(`${newer.id}.0`);
  const unsent = { ...sent, id: 'round.0', tripId: 'round', uploaded: false };
  await phone.db.write(() => [phone.db.chunks.prepareSave([unsent])]);

  await fillStoreTo(phone, WARN_ABOVE_BYTES);

  expect(await phone.db.chunks.ids()).toEqual(['round.0']);
});

test('dropping chunks makes the file smaller', async () => {
  const { phone } = await aPhoneWithTwoSentTrips();
  const [file] = readdirSync(phone.folder);

  await fillStoreTo(phone, STORAGE_LIMIT_BYTES);

  expect(statSync(join(phone.folder, file)).size).toBeLessThan(500_000);
});

test('a route that was dropped can be fetched again', async () => {
  const driver = await aDriverReadyToDrive();
  const trip = await backend.addDrive(driver, aShortDrive());
  const phone = await aPhoneSignedInAs(driver);
  await fillStoreTo(phone, STORAGE_LIMIT_BYTES);
  expect(await phone.db.routes.find(trip.id)).toBeNull();

  await phone.account.pullRoute(trip.id);

  expect((await phone.db.routes.find(trip.id)).polyline).toBe(trip.routePolyline);
});

test("uploaded chunks stay until the server has acknowledged their trip's end", async () => {
  const { phone, tripId } = await aPhoneWithAnUnsentTrip();
  await addChunks(phone, await phone.db.trips.find(tripId));

  await fillStoreTo(phone, STORAGE_LIMIT_BYTES);

  expect(await phone.db.chunks.count()).toBe(50);
});

test('the driver is warned once, before the store is full', async () => {
  const { phone } = await aPhoneWithAnUnsentTrip();

  await fillStoreTo(phone, WARN_ABOVE_BYTES + 1);
  await phone.relaunch();

  expect(phone.notifications.shown).toMatchObject([{ title: 'Trips are waiting to be sent' }]);
});

test('the journal may use only what the database leaves of the limit', async () => {
  const { phone } = await aPhoneWithTwoSentTrips();
  const startDetection = jest.spyOn(phone.recorder, 'startDetection');

  await phone.sync();

  const [{ journalLimitBytes }] = startDetection.mock.lastCall;
  expect(journalLimitBytes + (await phone.db.sizeInBytes())).toBe(50_000_000);
});
