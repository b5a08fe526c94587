import { aDrive } from '@fleet/drives';
import { beforeEach, describe, expect, test } from 'vitest';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { queueScoring } from './queueScoring.ts';

const backend = await useTestBackend();

const SET_ASIDE = { status: 'excluded', excludedReason: 'transit', transitReason: 'train' };
const COUNTED = { status: 'scored', excludedReason: null, transitReason: null };

function mapAllAs(way) {
  backend.setContext({ ways: async (track) => track.map(() => way) });
}

beforeEach(() => mapAllAs('railway'));

async function anUnscoredRide(drive = SHORT_DRIVE) {
  const driver = await backend.addDriver();
  const tripId = await backend.sendDrive(driver, drive);
  const phone = backend.as(driver);
  return {
    driver,
    mark: (reason) => phone.put(`/trips/${tripId}/exclusion`, { reason }),
    unmark: () => phone.delete(`/trips/${tripId}/exclusion`),
    denyRides: () => phone.delete(`/trips/${tripId}/rides`),
    async scored() {
      await queueScoring(backend.db, { userId: driver.id, tripId });
      await backend.finishJobs();
      return phone.read(`/trips/${tripId}`);
    },
  };
}

test('a train ride is set aside, with the reason', async () => {
  const ride = await anUnscoredRide();

  expect(await ride.scored()).toMatchObject(SET_ASIDE);
});

test('once its driver objects, it counts whole', async () => {
  const ride = await anUnscoredRide();
  await ride.scored();

  expect((await ride.unmark()).body).toMatchObject({ ...COUNTED, details: { leftOut: [] } });
});

test('a rescore keeps the objection', async () => {
  const ride = await anUnscoredRide();
  await ride.scored();
  await ride.unmark();

  expect(await ride.scored()).toMatchObject(COUNTED);
});

test('a rescore that finds a road lifts the mark', async () => {
  const ride = await anUnscoredRide();
  await ride.scored();
  mapAllAs('road');

  expect(await ride.scored()).toMatchObject(COUNTED);
});

test('a rescore leaves a mark that the driver has made their own', async () => {
  const ride = await anUnscoredRide();
  await ride.scored();
  await ride.mark('transit');
  mapAllAs('road');

  expect(await ride.scored()).toMatchObject({ excludedReason: 'transit', transitReason: null });
});

test('a mark made before the first scoring stays', async () => {
  const ride = await anUnscoredRide();
  await ride.mark('passenger');

  expect(await ride.scored()).toMatchObject({ excludedReason: 'passenger', transitReason: null });
});

test('"I was driving", said before the first scoring, stays', async () => {
  const ride = await anUnscoredRide();
  await ride.mark('passenger');
  await ride.unmark();

  expect(await ride.scored()).toMatchObject(COUNTED);
});

test('a second phone does not bring the ride back, though its rails were not found', async () => {
  const ride = await anUnscoredRide();
  await ride.scored();
  mapAllAs('road');

  expect((await backend.addDrive(ride.driver, SHORT_DRIVE)).status).toBe('excluded');
});

test('a road’s limit gives no event where the phone may have been on the rails beside it', async () => {
  backend.setContext({
    ways: async (track) => track.map(() => 'doubtful'),
    speedLimits: async (track) => track.map(() => ({ kmh: 50, source: 'road' })),
  });
  const ride = await anUnscoredRide();

  expect(await ride.scored()).toMatchObject({ ...COUNTED, events: [{ type: 'harsh_brake' }] });
});

describe('a drive whose second half is taken for a train', () => {
  const half = (drive) => drive.cruise({ kmh: 80, km: 4 }).stop({ seconds: 30 });
  const boardedAt = half(aDrive()).period().endAt;

  async function aHalfCountedDrive() {
    backend.setContext({
      ways: async (track) => track.map(({ t }) => (t < boardedAt ? 'road' : 'railway')),
    });
    const ride = await anUnscoredRide(half(half(aDrive())));
    expect((await ride.scored()).details.leftOut).toMatchObject([{ reason: 'train' }]);
    return ride;
  }

  test('counts whole once its driver objects, through every rescore', async () => {
    const drive = await aHalfCountedDrive();
    await drive.denyRides();
    await backend.finishJobs();

    expect(await drive.scored()).toMatchObject({ ...COUNTED, details: { leftOut: [] } });
  });

  test('keeps its ride when "not a driver" is undone', async () => {
    const drive = await aHalfCountedDrive();
    await drive.mark('passenger');
    await drive.unmark();

    expect((await drive.scored()).details.leftOut).toHaveLength(1);
  });

  test('keeps its scores if the objection comes after its chunks are gone', async () => {
    const drive = await aHalfCountedDrive();
    await backend.db.deleteFrom('tripChunks').where('userId', '=', drive.driver.id).execute();

    expect((await drive.denyRides()).status).toBe(409);
    expect(await drive.scored()).toMatchObject(COUNTED);
  });
});
