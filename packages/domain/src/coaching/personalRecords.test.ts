import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aTrip, detailsWith } from '../../test/aTrip.ts';
import { NO_RECORDS, recordsAfterWeek } from './personalRecords.ts';

const recordsOf = (...weeks) =>
  weeks.reduce(
    (records, trips, week) => recordsAfterWeek(records, week, trips.map(aTrip)),
    NO_RECORDS,
  );
const distracted = (scores) => scores.map((distractionScore) => ({ distractionScore }));

test('phone use ends a streak, and its best stays', () => {
  const { streaks } = recordsOf(distracted([10, 10, 10, 9.9, 10]));

  expect(streaks.phoneFree).toEqual({ current: 1, best: 3 });
});

test('with no known limit, a trip is not one without speeding', () => {
  const { streaks } = recordsOf([{ details: detailsWith({ speeding: null }) }]);

  expect(streaks).toMatchObject({ withinLimit: { best: 0 }, smooth: { best: 1 } });
});

test('neither the turn of a week nor a trip that was not measured changes a streak', async () => {
  const weeks = fc.array(fc.array(fc.constantFrom(10, 10, 4, null)));

  await fc.assert(
    fc.property(weeks, (scores) => {
      const measured = distracted(scores.flat().filter((score) => score !== null));

      expect(recordsOf(...scores.map(distracted)).streaks.phoneFree).toEqual(
        recordsOf(measured).streaks.phoneFree,
      );
    }),
  );
});

test('a week is a personal best if it beats all before it', () => {
  const { bestWeeks } = recordsOf(...[6, 4, 8].map((safetyScore) => [{ safetyScore }]));

  expect(bestWeeks.safetyScore.map(({ value }) => value)).toEqual([6, 8]);
});

test('driving as well but further is no personal best', () => {
  const { bestWeeks } = recordsOf([{ distanceKm: 20 }], [{ distanceKm: 900 }]);

  expect(bestWeeks.safetyScore).toHaveLength(1);
});

test('a week of which only two kilometres were measured is no personal best', () => {
  const { bestWeeks } = recordsOf([{ distanceKm: 2 }, { distanceKm: 90, safetyScore: null }]);

  expect(bestWeeks.safetyScore).toEqual([]);
});
