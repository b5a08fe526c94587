import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../time/units.ts';
import { MAX_TRIP_MS } from '../trips/tripRequests.ts';
import { recordings, START } from './test/recordings.ts';
import { tripsInRecordings } from './tripsInRecordings.ts';

const fiveKm = { kmh: 30, minutes: 10 };
const atLights = { kmh: 0, minutes: 0.5 };
const sleptThrough = (km, minutes = 10) => ({ kmh: (km * 60) / minutes, minutes, isAsleep: true });

const tripsIn = (...legs) => tripsInRecordings(recordings(...legs));

test('the way from the parking place counts as a quarter more than the straight line', () => {
  expect(tripsIn(sleptThrough(1), fiveKm)[0].distanceKm).toBeCloseTo(6.25, 1);
});

test('the trip begins as much earlier as that way takes', () => {
  const [trip] = tripsIn(sleptThrough(1), fiveKm);

  expect((trip.measured[0].startAt - trip.startAt) / MINUTE_MS).toBeCloseTo(2.5, 1);
});

test('it never begins before the phone was seen at the parking place', () => {
  expect(tripsIn(sleptThrough(1, 1), fiveKm)[0].startAt).toBe(START);
});

test('a short trip that was noticed late is kept', () => {
  expect(tripsIn(sleptThrough(1), { kmh: 30, minutes: 1.5 })).toHaveLength(1);
});

test('a vehicle that is first seen at a red light has its leg', () => {
  expect(tripsIn(sleptThrough(1), atLights, fiveKm)[0].estimatedLegs).toHaveLength(1);
});

test.each([
  ['a walk to the vehicle', [sleptThrough(0.3), atLights]],
  ['a way too long for the time that has passed', [sleptThrough(3, 1)]],
  ['a way too long for any late wake-up', [sleptThrough(40, 120)]],
])('%s is no leg', (_name, legs) => {
  expect(tripsIn(...legs, fiveKm)[0].estimatedLegs).toEqual([]);
});

test.each([
  [2.5, 1],
  [4, 0],
])('a parking place from %d days ago gives %i legs', (days, count) => {
  const [, late] = recordings(sleptThrough(1), fiveKm);
  const parkedAt = { ...late.parkedAt, t: START - days * DAY_MS };

  expect(tripsInRecordings([{ ...late, parkedAt }])[0].estimatedLegs).toHaveLength(count);
});

test('the leg counts towards the six hours of a trip', () => {
  const [first] = tripsIn(sleptThrough(1), { kmh: 80, minutes: 400, fixEverySec: 4 });

  expect(first.endAt - first.startAt).toBe(MAX_TRIP_MS);
});
