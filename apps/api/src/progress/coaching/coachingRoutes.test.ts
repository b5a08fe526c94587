import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { anEvent } from '../../../test/factories.ts';
import { TEST_NOW, useTestBackend } from '../../../test/useTestBackend.ts';
import { addJob } from '../../platform/jobs/addJob.ts';
import { COACH_ALL_DRIVERS, DRIVERS_PER_JOB } from './coachAllDrivers.ts';

const backend = await useTestBackend();

const NEXT_MONDAY = '2027-01-11T03:00:00.000Z';

async function aDriverWithTrips(count: number, fields = {}) {
  const driver = await backend.addDriver(fields);
  const phone = backend.as(driver);
  const drive = (events = [anEvent()]) => backend.addScoredTrip(driver, { events });
  for (let trips = 0; trips < count; trips++) await drive();
  return { driver, phone, drive, tips: () => phone.read('/coaching/tips') };
}

async function runWeeklyJob(now: string) {
  backend.setClock(now);
  await addJob(backend.db, COACH_ALL_DRIVERS, {});
  await backend.finishJobs();
}

test('the first tip comes with the fifth scored trip', async () => {
  const { drive, tips } = await aDriverWithTrips(4);
  expect(await tips()).toEqual([]);

  await drive();

  expect(await tips()).toMatchObject([{ focus: 'braking', readAt: null }]);
});

test.each([
  ['locale=fr-CA&region=CA', /freinages brusques sur 100\skm/],
  ['locale=en-US&region=US', /hard stops in 62\smiles/],
  ['locale=de-DE&region=DE', /\d\.\d per 100\skm/],
  ['locale=not_a_tag&region=nowhere', /hard stops in 100\skm/],
])('a tip that is read with %s is worded for it', async (query, words) => {
  const { phone } = await aDriverWithTrips(5);

  const [tip] = await phone.read(`/coaching/tips?${query}`);

  expect(tip.text).toMatch(words);
});

test('neither more trips nor the job bring a second tip in one week', async () => {
  const { tips } = await aDriverWithTrips(7);

  await runWeeklyJob('2027-01-10T23:00:00Z');

  expect(await tips()).toHaveLength(1);
});

test('the next week brings a tip with other words, even from the same trips', async () => {
  const { tips } = await aDriverWithTrips(5);

  await runWeeklyJob(NEXT_MONDAY);

  const [latest, earlier] = await tips();
  expect(latest.createdAt).toBe(NEXT_MONDAY);
  expect(latest.text).not.toBe(earlier.text);
});

test('trips older than four weeks bring no new tip', async () => {
  const { tips } = await aDriverWithTrips(5);

  await runWeeklyJob('2027-02-08T03:00:00Z');

  expect(await tips()).toHaveLength(1);
});

test('the weekly job reaches the drivers beyond its first batch', async () => {
  await Promise.all(Array.from({ length: DRIVERS_PER_JOB }, () => backend.addDriver()));
  const { tips } = await aDriverWithTrips(5, { id: 'ffffffff-ffff-4fff-bfff-ffffffffffff' });

  await runWeeklyJob(NEXT_MONDAY);

  expect(await tips()).toHaveLength(2);
});

test('an unread tip stops blaming the driver for a ride as a passenger', async () => {
  const { phone, drive, tips } = await aDriverWithTrips(4);
  const ride = await drive(Array(9).fill(anEvent({ type: 'phone_handling' })));
  await drive();
  expect(await tips()).toMatchObject([{ focus: 'phone' }]);

  await phone.put(`/trips/${ride.id}/exclusion`, { reason: 'passenger' });

  expect(await tips()).toMatchObject([{ focus: 'braking' }]);
});

test('an unread tip stops blaming the driver for a truck’s limits, once the trip is a car’s', async () => {
  const limitFor = (type) => ({ kmh: type === 'truck' ? 50 : 100, source: 'road' });
  backend.setContext({ speedLimits: async (track, type) => track.map(() => limitFor(type)) });
  const { driver, phone, drive, tips } = await aDriverWithTrips(0);
  await backend.addVehicle(driver, { type: 'truck' });
  const car = await backend.addVehicle(driver, { type: 'car' });
  const trip = await backend.addDrive(driver, aDrive().cruise({ kmh: 80, minutes: 4 }));
  backend.setClock('2027-01-07T12:00Z');
  for (let count = 0; count < 4; count++) await drive([]);
  expect(await tips()).toMatchObject([{ focus: 'speeding' }]);

  await phone.put(`/trips/${trip.id}/vehicle`, { vehicleId: car.id });
  await backend.finishJobs();

  expect(await tips()).toMatchObject([{ focus: null }]);
});

test('a tip that is written again days later keeps its goal', async () => {
  const driver = await backend.addDriver();
  const goal = async () => (await backend.as(driver).read('/coaching/tips'))[0].goal.mostPer100Km;
  for (const day of [10, 21, 22, 23, 24, 25]) {
    const events = Array(day === 10 ? 9 : 1).fill(anEvent());
    await backend.addScoredTrip(driver, { startAt: `2026-12-${day}T10:00Z`, events });
  }
  const wednesdaysGoal = await goal();
  backend.setClock('2027-01-09T12:00Z');

  await backend.as(driver).delete(`/trips/${(await backend.addScoredTrip(driver)).id}`);

  expect(await goal()).toBe(wednesdaysGoal);
});

test('a tip keeps the time at which it was first read', async () => {
  const { phone, tips } = await aDriverWithTrips(5);
  const [{ id }] = await tips();
  await phone.put(`/coaching/tips/${id}/read`);
  backend.setClock(NEXT_MONDAY);

  expect((await phone.put(`/coaching/tips/${id}/read`)).body.readAt).toBe(TEST_NOW);
});
