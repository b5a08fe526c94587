import { beforeEach, expect, test } from 'vitest';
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

async function anUnscoredRide() {
  const driver = await backend.addDriver();
  const tripId = await backend.sendDrive(driver, SHORT_DRIVE);
  const phone = backend.as(driver);
  return {
    driver,
    mark: (reason) => phone.put(`/trips/${tripId}/exclusion`, { reason }),
    unmark: () => phone.delete(`/trips/${tripId}/exclusion`),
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
