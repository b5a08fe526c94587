import { HOUR_MS, joinSamples, unpackChunk } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import storedRound from '../../../../../fixtures/release-2/openRound.json';
import { aDriverReadyToDrive, tripsOnServer } from '../../../test/backend';
import { aShortDrive } from '../../../test/drives';
import { aPhoneSignedInAs } from '../../../test/TestPhone';

let driver;
let phone;

beforeEach(async () => {
  driver = await aDriverReadyToDrive();
  phone = await aPhoneSignedInAs(driver);
});

test('a trip recorded while no JavaScript ran is collected at the next launch', async () => {
  await phone.relaunch(() => phone.drive(aShortDrive()));

  await phone.settle();

  expect(await phone.tripStatuses()).toEqual(['scored']);
  expect(await phone.recorder.readOutbox(driver.id)).toEqual([]);
});

test('a trip that is noticed late begins where the last one ended, and not at a door nearby', async () => {
  const timeZone = 'Europe/London';
  const first = aShortDrive({ startAt: phone.clock.now() - 2 * HOUR_MS }).samples();
  const van = first.gps.at(-1);
  const door = { t: van.t + HOUR_MS / 2, lat: van.lat, lon: van.lon + 0.002, speedMps: 0 };
  const oneKmOn = { lat: van.lat + 0.009, lon: van.lon };
  const second = aShortDrive({ startAt: van.t + HOUR_MS, from: oneKmOn }).samples();
  phone.network.setAirplaneMode(true);
  await phone.recorder.play(first, { timeZone });
  await phone.settle();

  await phone.recorder.play(second, { timeZone, parkedAt: door });
  await phone.settle();

  const trips = await phone.db.trips.list();
  expect(trips.flatMap((trip) => trip.unmeasured?.estimatedLegs ?? [])).toMatchObject([
    { from: { lat: expect.closeTo(van.lat, 4), lon: expect.closeTo(van.lon, 4) } },
  ]);
});

test('a trip is stored once although every acknowledgement fails at first', async () => {
  const { acknowledge } = phone.recorder;
  const tried = new Set();
  phone.recorder.acknowledge = async (entryId) => {
    if (tried.has(entryId)) return acknowledge(entryId);
    tried.add(entryId);
    throw new Error('The app was killed');
  };
  await phone.drive(aShortDrive());

  while ((await phone.recorder.readOutbox(driver.id)).length > 0) await phone.settle();

  expect(await tripsOnServer(driver)).toMatchObject([{ distanceKm: expect.closeTo(7, 0) }]);
});

test('a trip waits in the journal while the disk is full', async () => {
  phone.storage.disk.isFull = true;
  await phone.drive(aShortDrive());
  await phone.sync();

  phone.storage.disk.isFull = false;
  await phone.settle();

  expect(await phone.tripStatuses()).toEqual(['scored']);
});

test.each(['GMT+01:00', 'Etc/Unknown'])(
  'a trip is scored although the phone calls its time zone "%s"',
  async (timeZone) => {
    phone.handset.timeZone = () => timeZone;
    await phone.drive(aShortDrive());

    await phone.settle();

    expect(await phone.tripStatuses()).toEqual(['scored']);
  },
);

test('a trip that cannot be read holds up no other', async () => {
  await phone.relaunch(async () => {
    await phone.drive(aShortDrive());
    await phone.drive(aShortDrive({ startAt: aShortDrive().period().endAt + HOUR_MS }));
    const [{ tripStarted }] = await phone.recorder.readOutbox(driver.id);
    const { readChunk } = phone.recorder;
    phone.recorder.readChunk = (tripId, seq) =>
      tripId === tripStarted.tripId
        ? Promise.reject(new Error('Unreadable'))
        : readChunk(tripId, seq);
  });

  await phone.settle();

  expect(await phone.tripStatuses()).toEqual(['recording', 'scored']);
});

test('a trip goes on without a chunk that cannot be decoded', async () => {
  const { readChunk } = phone.recorder;
  phone.recorder.readChunk = async (tripId, seq) => (seq === 1 ? 'AQID' : readChunk(tripId, seq));
  await phone.drive(aShortDrive());

  await phone.settle();

  expect(await tripsOnServer(driver)).toMatchObject([{ distanceKm: expect.closeTo(5, 0) }]);
});

describe('a recording whose journal is lost after its first chunk', () => {
  async function loseJournal() {
    await phone.drive(aShortDrive());
    const lostEntries = (await phone.recorder.readOutbox(driver.id)).slice(2);
    for (const { id } of lostEntries) await phone.recorder.acknowledge(id);
  }

  test('is closed with what was stored', async () => {
    await phone.relaunch(loseJournal);

    await phone.settle();

    expect(await tripsOnServer(driver)).toMatchObject([{ distanceKm: expect.closeTo(5, 0) }]);
  });

  test.each([
    { state: 'recording', problem: 'none' },
    { state: 'off', problem: 'storage_full' },
    { state: 'off', problem: 'wake_up_failed' },
  ])('stays open while a recorder that says %j may yet go on with it', async (status) => {
    phone.recorder.getStatus = async () => ({ ...status, journalBytes: 0 });

    await phone.relaunch(loseJournal);

    expect(await phone.tripStatuses()).toEqual(['recording']);
  });
});

test('the system is asked for another wake-up while the journal cannot be read', async () => {
  phone.recorder.readChunk = () => Promise.reject(new Error('The key is locked'));
  phone.recorder.reportSyncFinished = jest.fn();
  await phone.drive(aShortDrive());

  await phone.sync();

  expect(phone.recorder.reportSyncFinished).toHaveBeenLastCalledWith(true);
});

test('what was sensed before and after the trip is not kept', async () => {
  await phone.drive(
    aDrive().stop({ minutes: 7 }).cruise({ kmh: 60, minutes: 6 }).stop({ minutes: 7 }),
  );

  await phone.settle();

  const chunks = await phone.db.chunks.list();
  const { gps } = joinSamples(
    chunks.map((row) => unpackChunk(Buffer.from(row.packedBase64, 'base64'))),
  );
  expect((gps.at(-1).t - gps[0].t) / 60_000).toBeCloseTo(6, 0);
});

test('seven hours of driving make two trips, with all the distance between them', async () => {
  await phone.drive(
    aDrive()
      .cruise({ kmh: 80, minutes: 7 * 60 })
      .stop(),
  );

  await phone.settle();

  const trips = await tripsOnServer(driver);
  expect(trips.map((trip) => Math.round(trip.durationMin / 60)).sort()).toEqual([1, 6]);
  expect(trips[0].distanceKm + trips[1].distanceKm).toBeCloseTo(560, -1);
});

test('a round that was open when the app was updated becomes a trip', async () => {
  const { db } = phone;
  phone.clock.now = () => Date.parse('2027-01-05T12:00:00Z');
  await db.write(() => [
    db.bookmarks.prepareSave([storedRound.bookmark]),
    db.chunks.prepareSave(storedRound.chunks),
  ]);

  await phone.settle();

  expect(await tripsOnServer(driver)).toMatchObject([
    { status: 'scored', distanceKm: expect.closeTo(3.5, 1) },
  ]);
});
