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
  expect(tripsIn(sleptThrough(1), { kmh: 30, minutes: 2.5 })).toHaveLength(1);
});

test('a guessed time does not make a trip of a two-minute drive', () => {
  expect(tripsIn(sleptThrough(1.2, 10), { kmh: 30, minutes: 0.25 })).toEqual([]);
});

test('guessed bends do not make a trip of 950 metres', () => {
  expect(tripsIn(sleptThrough(0.35), { kmh: 12, minutes: 3 })).toEqual([]);
});

test('the trip begins where the last one ended, and not at the door that the driver walked to', () => {
  const toDoor = [{ kmh: 5, minutes: 3, seen: 'walking' }, atLights];
  const [first, second] = recordings(fiveKm, atLights, ...toDoor, sleptThrough(1, 60), fiveKm);
  const van = first.gps.find(({ speedMps }) => speedMps === 0);

  expect(tripsInRecordings([first, second])[1].estimatedLegs[0].from.lat).toBe(van.lat);
});

test('a vehicle that is first seen at a red light has its leg', () => {
  expect(tripsIn(sleptThrough(1), atLights, fiveKm)[0].estimatedLegs).toHaveLength(1);
});

test.each([
  ['a walk to the vehicle', [sleptThrough(0.3), atLights]],
  ['a way too long for the time that has passed', [sleptThrough(3, 1)]],
  ['a way too long for any late wake-up', [sleptThrough(40, 120)]],
  ['a way of 8 km to a vehicle that is first seen standing', [sleptThrough(8, 60), atLights]],
  ['the way from where the phone was last seen on foot', [{ kmh: 5, minutes: 1 }, sleptThrough(1)]],
])('%s is no leg', (_name, legs) => {
  expect(tripsIn(...legs, fiveKm)[0].estimatedLegs).toEqual([]);
});

test.each([
  [0.7, 1],
  [2, 0],
])('a parking place from %d days ago gives %i legs', (days, count) => {
  const [, late] = recordings(sleptThrough(1), fiveKm);
  const parkedAt = { ...late.parkedAt, t: START - days * DAY_MS };

  expect(tripsInRecordings([{ ...late, parkedAt }])[0].estimatedLegs).toHaveLength(count);
});

test('the leg counts towards the six hours of a trip', () => {
  const [first] = tripsIn(sleptThrough(1), { kmh: 80, minutes: 400, fixEverySec: 4 });

  expect(first.endAt - first.startAt).toBe(MAX_TRIP_MS);
});
