import { expect, test } from 'vitest';
import { aTrip, someTrips } from '../../test/aTrip.ts';
import { contextStats } from './contextStats.ts';

test('each known context has the mean of its own trips', () => {
  const trips = [
    ...someTrips(3, { safetyScore: 9 }),
    ...someTrips(3, { safetyScore: 5, isNight: true }),
  ];

  expect(contextStats(trips)).toMatchObject([
    { context: 'day', safetyScore: 9 },
    { context: 'night', safetyScore: 5 },
    { context: 'weekday', safetyScore: 7 },
  ]);
});

test('a context with fewer than three scored trips is hidden', () => {
  expect(contextStats([...someTrips(2), aTrip({ status: 'excluded' })])).toEqual([]);
});
