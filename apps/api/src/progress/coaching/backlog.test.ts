import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { toUpload } from '../../../dev/uploadDrive.ts';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { anEvent } from '../../../test/factories.ts';
import { TEST_NOW, useTestBackend } from '../../../test/useTestBackend.ts';
import { storeChunk } from '../../trips/upload/storeChunk.ts';
import { coachDriver } from './coachDriver.ts';

const backend = await useTestBackend();

async function aDriver() {
  const driver = await backend.addDriver();
  return {
    driver,
    tips: () => backend.as(driver).read('/coaching/tips'),
    async addFiveCleanTrips() {
      for (let trips = 0; trips < 5; trips++) await backend.addScoredTrip(driver);
    },
  };
}

test('a tip waits for a trip that is still to be scored', async () => {
  const { driver, tips, addFiveCleanTrips } = await aDriver();
  await backend.sendDrive(driver, SHORT_DRIVE);
  await addFiveCleanTrips();
  expect(await tips()).toEqual([]);

  await backend.finishJobs();

  expect(await tips()).toMatchObject([{ focus: 'braking' }]);
});

test('a tip comes when the trip that it waited for fails', async () => {
  const { driver, tips, addFiveCleanTrips } = await aDriver();
  await backend.sendDrive(driver, SHORT_DRIVE);
  await addFiveCleanTrips();
  backend.setContext({ ways: () => Promise.reject(new Error('No map')) });

  await backend.finishJobs();

  expect(await tips()).toHaveLength(1);
});

test('a tip waits for a trip that is half sent', async () => {
  const { driver, tips, addFiveCleanTrips } = await aDriver();
  const [packed] = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period()).chunks;
  const key = { userId: driver.id, tripId: randomUUID() };
  await storeChunk(backend.db, { ...key, seq: 0, packed, receivedAt: new Date(TEST_NOW) });

  await addFiveCleanTrips();

  expect(await tips()).toEqual([]);
});

test('a tip waits a day at most for the trips that a phone has announced', async () => {
  const { driver, tips, addFiveCleanTrips } = await aDriver();
  await backend.addDrive(driver, SHORT_DRIVE, { hasTripsBehind: true });
  await addFiveCleanTrips();
  expect(await tips()).toEqual([]);

  await coachDriver(backend.db, driver.id, new Date('2027-01-07T12:01Z'));

  expect(await tips()).toHaveLength(1);
});

test('a clean tip is written again when an earlier trip arrives unannounced', async () => {
  const { driver, tips, addFiveCleanTrips } = await aDriver();
  await addFiveCleanTrips();
  expect(await tips()).toMatchObject([{ focus: null }]);

  await backend.addDrive(driver, SHORT_DRIVE);

  expect(await tips()).toMatchObject([{ focus: 'braking' }]);
});

test('a later trip leaves the tip, and counts towards its goal', async () => {
  const { driver, tips, addFiveCleanTrips } = await aDriver();
  await addFiveCleanTrips();
  backend.setClock('2027-01-07T12:00Z');

  await backend.addScoredTrip(driver, { events: [anEvent()] });

  expect(await tips()).toMatchObject([{ focus: null, goal: { events: 1, distanceKm: 20 } }]);
});

test('a trip that arrives after its week still counts towards that week’s goal', async () => {
  const { driver, tips, addFiveCleanTrips } = await aDriver();
  await addFiveCleanTrips();
  backend.setClock('2027-01-12T12:00Z');

  await backend.addScoredTrip(driver, { startAt: '2027-01-10T20:00Z', events: [anEvent()] });

  expect((await tips()).map(({ goal }) => goal.events)).toEqual([0, 1]);
});
