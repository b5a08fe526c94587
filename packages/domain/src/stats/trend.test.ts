import { expect, test } from 'vitest';
import { aTrip } from '../../test/aTrip.ts';
import { addDays } from '../time/calendar.ts';
import { trendOf } from './trend.ts';

/** One trip a week. Null is a week off. */
const trendOver = (...weeks) =>
  trendOf(
    weeks.flatMap((fields, week) =>
      fields ? aTrip({ ...fields, weekStart: addDays('2026-10-05', week * 7) }) : [],
    ),
  );

test('one week is no trend', () => {
  expect(trendOver({}, { status: 'excluded' })).toBeNull();
});

test('the last four weeks are set against the four before', () => {
  const weeks = [0, 5, 5, 5, 5, 6, 7, 8, 9].map((safetyScore) => ({ safetyScore }));

  expect(trendOver(...weeks)).toMatchObject({ weeks: 4, change: { before: 5, after: 7.5 } });
});

test('a week off is passed over', () => {
  expect(trendOver({ safetyScore: 4 }, null, {}, null).change).toMatchObject({
    before: 4,
    after: 10,
  });
});

test('a small change is steady', () => {
  expect(trendOver({ safetyScore: 9.9 }, {}).change).toBeNull();
});

test('smooth distance leads where safety stays at zero', () => {
  const [before, after] = [10, 16].map((smoothKm) => ({
    safetyScore: 0,
    smoothKm,
    measuredKm: 20,
  }));

  expect(trendOver(before, after).change.figure).toBe('smoothShare');
});
