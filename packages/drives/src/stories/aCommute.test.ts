import { MINUTE_MS } from '@fleet/domain';
import { expect, test } from 'vitest';
import { aCommute } from './aCommute.ts';

test.each([1, 2, 3])('a commute lasts about as long as asked (seed %s)', (seed) => {
  const { startAt, endAt } = aCommute({ seed, minutes: 20 }).period();

  expect((endAt - startAt) / MINUTE_MS).toSatisfy((minutes) => minutes >= 20 && minutes < 23);
});

test('a commute starts and ends standing', () => {
  const { gps } = aCommute().samples();

  expect([gps[0].speedMps, gps.at(-1).speedMps]).toEqual([0, 0]);
});

test('a distracted driver unlocks the phone more often than a calm one', () => {
  const unlocks = (style) =>
    aCommute({ minutes: 180, style })
      .samples()
      .screen.filter((state) => state.unlocked).length;

  expect(unlocks('distracted')).toBeGreaterThan(unlocks('calm'));
});
