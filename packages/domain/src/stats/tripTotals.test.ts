import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aTrip } from '../../test/aTrip.ts';
import { tripTotals } from './tripTotals.ts';

test('a long trip weighs more than a short one', () => {
  const trips = [
    aTrip({ distanceKm: 90, safetyScore: 10 }),
    aTrip({ distanceKm: 10, safetyScore: 0 }),
  ];

  expect(tripTotals(trips).safetyScore).toBe(9);
});

test.each(['pending_upload', 'analysing', 'excluded', 'failed'])(
  'a trip that is %s does not count',
  (status) => {
    expect(tripTotals([aTrip({ status })])).toMatchObject({
      trips: 0,
      distanceKm: 0,
      safetyScore: null,
    });
  },
);

test('a score that was not measured neither raises nor lowers the mean', () => {
  const trips = [aTrip({ distractionScore: 6 }), aTrip({ distractionScore: null })];

  expect(tripTotals(trips)).toMatchObject({ trips: 2, distractionScore: 6 });
});

test('trips that all have one score have exactly that mean', async () => {
  const distances = fc.array(fc.double({ min: 1, max: 900, noNaN: true }), { minLength: 1 });

  await fc.assert(
    fc.property(distances, fc.nat(100), (distancesKm, tenths) => {
      const trips = distancesKm.map((distanceKm) =>
        aTrip({ distanceKm, safetyScore: tenths / 10 }),
      );
      expect(tripTotals(trips).safetyScore).toBe(tenths / 10);
    }),
  );
});
