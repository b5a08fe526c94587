import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { roundSmoothShare, smoothDistance, smoothShare } from './smoothDistance.ts';

const at = (km) => [km, km];

test.each([
  ['one event spoils its kilometre', [at(3.4)], 9.5],
  ['two events in one kilometre spoil it once', [at(3.1), at(3.9)], 9.5],
  ['a long event spoils each kilometre that it touches', [[2.9, 6.1]], 5.5],
  ['an event at the very end spoils the last part', [at(10.5)], 10],
])('%s', (_rule, events, smoothKm) => {
  expect(smoothDistance(events, 10.5)).toEqual({ smoothKm, measuredKm: 10.5 });
});

test('a long trip weighs more than a short one', () => {
  const trips = [
    { smoothKm: 90, measuredKm: 90 },
    { smoothKm: 0, measuredKm: 10 },
  ];

  expect(smoothShare(trips)).toBe(0.9);
});

test('there is no share of nothing measured', () => {
  expect(smoothShare([smoothDistance([], 0), {}])).toBeNull();
});

const km = fc.double({ min: 0.05, max: 900, noNaN: true });
const stretch = fc.tuple(km, km).map((ends) => ends.sort((first, second) => first - second));

test('trips with no event are exactly all smooth', async () => {
  await fc.assert(
    fc.property(fc.array(km, { minLength: 1 }), (distances) => {
      expect(smoothShare(distances.map((each) => smoothDistance([], each)))).toBe(1);
    }),
  );
});

test('one more event never adds smooth distance, and never leaves all of it', async () => {
  await fc.assert(
    fc.property(fc.array(stretch), stretch, km, (events, another, measuredKm) => {
      const { smoothKm } = smoothDistance([...events, another], measuredKm);

      expect(smoothKm).toBeLessThanOrEqual(smoothDistance(events, measuredKm).smoothKm);
      expect(smoothKm).toBeLessThan(measuredKm);
    }),
  );
});

test('one event in 500 km is not rounded away', () => {
  expect([499 / 500, 1].map(roundSmoothShare)).toEqual([0.99, 1]);
});
