import { expect, test } from 'vitest';
import { aTrip } from '../../test/aTrip.ts';
import { trendWeeks, weeklyStats } from './weeklyStats.ts';

test('the trend is twelve Mondays that end with the chosen one', () => {
  const weeks = trendWeeks('2027-01-04');

  expect([weeks.length, weeks[0], weeks.at(-1)]).toEqual([12, '2026-10-19', '2027-01-04']);
});

test('a week with no trip has no score', () => {
  expect(
    weeklyStats([aTrip({ weekStart: '2027-01-04' })], ['2026-12-28', '2027-01-04']),
  ).toMatchObject([
    { trips: 0, safetyScore: null },
    { trips: 1, safetyScore: 10 },
  ]);
});
