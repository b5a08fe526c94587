import { randomUUID } from 'node:crypto';
import { MINUTE_MS, sliceSamples } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { describe, expect, test } from 'vitest';
import { toUpload, uploadDrive } from '../../dev/uploadDrive.ts';
import { aContest, AFTER_THE_END } from '../../test/aContest.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

const NOON = Date.parse('2027-01-05T12:00:00Z');

/** A kilometre a minute from noon on. A hard stop in the third minute makes it score zero. */
const DRIVE = aDrive({ startAt: NOON - MINUTE_MS, accelHz: 10 })
  .cruise({ kmh: 60, minutes: 3 })
  .brake({ g: 0.55 })
  .cruise({ kmh: 60, minutes: 11 })
  .samples();
const WHOLE = [0, 12];
const BAD_PART = [0, 4];
const GOOD_PART = [4, 12];
const ALL_OF_IT = { score: 0, distanceKm: expect.closeTo(12, 0), setAsideShare: 0 };

async function aDriverWithTwoPhones() {
  const contest = await aContest(backend);
  async function send([from, to]) {
    const period = { startAt: NOON + from * MINUTE_MS, endAt: NOON + to * MINUTE_MS };
    const upload = toUpload(sliceSamples(DRIVE, period), period);
    return { id: await uploadDrive(backend.services, contest.driver.id, upload) };
  }
  return {
    ...contest,
    send,
    record: (minutes) => send(minutes).finally(backend.finishJobs),
    entry: () => backend.finishJobs().then(contest.entry),
  };
}

/** A truck is speeding all the way, and a car is not. */
function slowDownTrucks() {
  const limitFor = (type) => ({ kmh: type === 'truck' ? 30 : 100, source: 'road' });
  backend.setContext({ speedLimits: async (track, type) => track.map(() => limitFor(type)) });
}

function chunksOf({ id }) {
  return backend.db.selectFrom('tripChunks').select('seq').where('tripId', '=', id).execute();
}

describe('a trip that is deleted before it is scored', () => {
  test('loses its samples at once', async () => {
    const driver = await aDriverWithTwoPhones();
    const trip = await driver.send(WHOLE);

    await driver.delete(trip);

    expect(await chunksOf(trip)).toEqual([]);
  });

  test('is set aside, as a mark would set it', async () => {
    const driver = await aDriverWithTwoPhones();

    await driver.delete(await driver.send(WHOLE));

    expect(await driver.entry()).toMatchObject({ score: null, setAsideShare: 1 });
  });

  test('is set aside for what no other phone recorded', async () => {
    const driver = await aDriverWithTwoPhones();
    await driver.record(GOOD_PART);

    await driver.delete(await driver.send([0, 6]));

    expect((await driver.entry()).setAsideShare).toBeCloseTo(4 / 12, 1);
  });
});

describe('what only a longer copy recorded is set aside, if a deletion erases that copy', () => {
  const AFTER_THE_STOP = [3, 12];

  test('before it is scored', async () => {
    const driver = await aDriverWithTwoPhones();
    const shorter = await driver.record(AFTER_THE_STOP);
    await driver.send(WHOLE);

    await driver.delete(shorter);

    expect((await driver.entry()).setAsideShare).toBeCloseTo(3 / 12, 1);
  });

  test('when it arrives', async () => {
    const driver = await aDriverWithTwoPhones();
    await driver.delete(await driver.record(AFTER_THE_STOP));

    await driver.send(WHOLE);

    expect((await driver.entry()).setAsideShare).toBeCloseTo(3 / 12, 1);
  });
});

describe('a deletion right after an edit that has the trip scored again', () => {
  async function aTripMovedToATruck({ driver, phone, record }) {
    const trip = await record(WHOLE);
    const truck = await backend.addVehicle(driver, { type: 'truck' });
    await phone.put(`/trips/${trip.id}/vehicle`, { vehicleId: truck.id });
    return trip;
  }

  test('must be sent again, and then leaves the entry as it was', async () => {
    const driver = await aDriverWithTwoPhones();
    const trip = await aTripMovedToATruck(driver);

    expect((await driver.delete(trip)).status).toBe(503);
    await backend.finishJobs();
    expect((await driver.delete(trip)).status).toBe(200);

    expect(await driver.entry()).toMatchObject(ALL_OF_IT);
  });

  test('is carried out if no challenge can cover the trip', async () => {
    const driver = await aDriverWithTwoPhones();
    await driver.freeze();
    const trip = await aTripMovedToATruck(driver);

    await driver.delete(trip);

    expect(await chunksOf(trip)).toEqual([]);
  });
});

test.each([
  ['all', WHOLE],
  ['the bad part', BAD_PART],
])('deleting another phone’s copy of %s of a drive changes nothing', async (_name, minutes) => {
  const driver = await aDriverWithTwoPhones();
  await driver.record(WHOLE);

  await driver.delete(await driver.record(minutes));

  expect(await driver.entry()).toMatchObject(ALL_OF_IT);
});

test('deleting a copy that never left its phone changes nothing', async () => {
  const driver = await aDriverWithTwoPhones();
  const { id } = await driver.record(WHOLE);
  const { startAt, endAt, distanceKm } = await driver.phone.read(`/trips/${id}`);

  await driver.phone.call('DELETE', `/trips/${randomUUID()}`, { startAt, endAt, distanceKm });

  expect((await driver.phone.get(`/trips/${id}`)).status).toBe(410);
  expect(await driver.entry()).toMatchObject(ALL_OF_IT);
});

test('a good part that arrives after the bad one was deleted does not count twice', async () => {
  const driver = await aDriverWithTwoPhones();
  await driver.record(WHOLE);
  await driver.delete(await driver.record(BAD_PART));

  await driver.record(GOOD_PART);

  expect(await driver.entry()).toMatchObject(ALL_OF_IT);
});

test('a bad part that arrives after a good one was deleted counts for what it adds', async () => {
  const driver = await aDriverWithTwoPhones();
  await driver.record(GOOD_PART);
  await driver.delete(await driver.record([9, 12]));

  await driver.record([0, 9]);

  const score = expect.closeTo((10 * 8) / 12, 0);
  expect(await driver.entry()).toMatchObject({ ...ALL_OF_IT, score });
});

test('a recording that outlives a deleted part can still be marked', async () => {
  const driver = await aDriverWithTwoPhones();
  const whole = await driver.record(WHOLE);
  await driver.delete(await driver.record(BAD_PART));

  await driver.mark(whole);

  expect(await driver.entry()).toMatchObject({ score: null, setAsideShare: 1 });
});

test('marking one phone’s part of a drive sets aside that part', async () => {
  const driver = await aDriverWithTwoPhones();
  await driver.record(WHOLE);

  await driver.mark(await driver.record(BAD_PART));

  expect(await driver.entry()).toMatchObject({
    score: 10,
    setAsideShare: expect.closeTo(1 / 3, 1),
  });
});

test('after the end, marking that part changes nothing', async () => {
  const driver = await aDriverWithTwoPhones();
  await driver.record(WHOLE);
  const part = await driver.record(BAD_PART);
  backend.setClock(AFTER_THE_END);

  await driver.mark(part);

  expect(await driver.entry()).toMatchObject(ALL_OF_IT);
});

test.each(['mark', 'delete'])(
  'after the end, a driver can %s an older trip only once it is scored',
  async (step) => {
    const driver = await aDriverWithTwoPhones();
    backend.setClock(AFTER_THE_END);
    const trip = await driver.send(WHOLE);

    expect((await driver[step](trip)).status).toBe(503);
    await backend.finishJobs();
    expect((await driver[step](trip)).status).toBe(200);

    expect(await driver.entry()).toMatchObject(ALL_OF_IT);
  },
);

test('after the end, calling a truck a car does not drop a trip that awaits scores', async () => {
  slowDownTrucks();
  const { driver, phone, send, entry } = await aDriverWithTwoPhones();
  const truck = await backend.addVehicle(driver, { type: 'truck' });
  backend.setClock(AFTER_THE_END);
  await send(GOOD_PART);

  await phone.patch(`/vehicles/${truck.id}`, { type: 'car' });

  expect((await entry()).score).toBe(0);
});

test('after the end, calling a truck a car does not undo its speeding', async () => {
  slowDownTrucks();
  const { driver, phone, record, entry } = await aDriverWithTwoPhones();
  const truck = await backend.addVehicle(driver, { type: 'truck' });
  const { id } = await record(GOOD_PART);
  backend.setClock(AFTER_THE_END);

  await phone.patch(`/vehicles/${truck.id}`, { type: 'car' });

  expect((await entry()).score).toBe(0);
  expect((await phone.read(`/trips/${id}`)).safetyScore).toBe(10);
});

test('results wait for a trip that was acknowledged in time, and count it', async () => {
  const { phone, path, send, freeze } = await aDriverWithTwoPhones();
  backend.setClock('2027-01-13T23:59:59Z');
  await send(WHOLE);

  await freeze();
  expect((await phone.read(path)).resultsFinal).toBe(false);
  await backend.finishJobs();
  await freeze();

  expect(await phone.read(path)).toMatchObject({ resultsFinal: true, entry: ALL_OF_IT });
});
