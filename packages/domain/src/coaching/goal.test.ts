import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aTrip, detailsWith, someTrips } from '../../test/aTrip.ts';
import { KM_PER_UNIT } from '../locale/distanceUnits.ts';
import { goalStanding, setGoal } from './goal.ts';

const BRAKE = { type: 'harsh_brake' };
const LAST_WEEK = { weekStart: '2026-12-28', startAt: '2026-12-30T10:00:00.000Z' };
const fiveIn100Km = someTrips(5, { ...LAST_WEEK, events: [BRAKE] });

const goalAfter = (...trips) => setGoal(trips.flat(), 'harsh_brake', '2027-01-04');

test('a goal is a fifth below the usual rate', () => {
  expect(goalAfter(fiveIn100Km)).toMatchObject({ usualPer100Km: 5, mostPer100Km: 4 });
});

test('the week’s own trips count towards the goal, and do not move it', () => {
  expect(goalAfter(fiveIn100Km, aTrip({ events: [BRAKE, BRAKE] }))).toMatchObject({
    mostPer100Km: 4,
    events: 2,
    distanceKm: 20,
  });
});

test('a new driver’s first five trips do not count against the goal that they set', () => {
  expect(goalAfter(someTrips(5, { events: [BRAKE] }))).toMatchObject({ events: 0, distanceKm: 0 });
});

test('a weakness that began this week gets a goal that is not missed already', () => {
  const goal = goalAfter(someTrips(5, LAST_WEEK), aTrip({ distanceKm: 100, events: [BRAKE] }));

  expect(goal).toMatchObject({ mostPer100Km: 0.4, events: 0 });
});

test.each([
  ['a trip that could not show braking', { details: detailsWith({ harsh_brake: null }) }, 0],
  ['an estimated leg', { details: { ...detailsWith(), estimated: { distanceKm: 5 } } }, 15],
  ['an accepted dispute', { events: [{ ...BRAKE, dispute: { status: 'accepted' } }] }, 20],
])('%s counts for nothing', (_what, fields, distanceKm) => {
  expect(goalAfter(fiveIn100Km, aTrip(fields))).toMatchObject({ events: 0, distanceKm });
});

test.each([
  ['km', { most: 6, rate: 4 }],
  ['miles', { most: 10, rate: 6.4 }],
])('a goal is a round figure in %s', (unit, figures) => {
  const goal = { mostPer100Km: 6.2, events: 2, distanceKm: 50 };

  expect(goalStanding(goal, unit)).toEqual({ ...figures, verdict: 'within' });
});

test('a week off neither meets nor misses a goal', () => {
  expect(goalStanding({ mostPer100Km: 4, events: 0, distanceKm: 0 }, 'km').verdict).toBe(
    'undriven',
  );
});

test('one event misses a goal of none, however far the driver went', () => {
  expect(goalStanding({ mostPer100Km: 0, events: 1, distanceKm: 5000 }, 'km').verdict).toBe(
    'above',
  );
});

test('rounding never lifts a goal above the usual rate', async () => {
  const cases = [fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 600 })];

  await fc.assert(
    fc.property(...cases, fc.constantFrom('km', 'miles'), (brakes, distanceKm, unit) => {
      const goal = goalAfter(someTrips(5, { distanceKm, events: Array(brakes).fill(BRAKE) }));

      const usual = goal.usualPer100Km * KM_PER_UNIT[unit];
      expect(goalStanding(goal, unit).most).toBeLessThanOrEqual(Number(usual.toFixed(1)));
    }),
  );
});
