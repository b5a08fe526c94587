import { MINUTE_MS } from '@fleet/domain';
import { expect, test } from 'vitest';
import { shiftToFreeTime } from './shiftToFreeTime.ts';

const minutes = ([from, to]) => ({ startAt: from * MINUTE_MS, endAt: to * MINUTE_MS });

/** The minute at which a drive of ten minutes starts, if it is replayed at minute 100. */
function startOfReplay(...taken) {
  return shiftToFreeTime(minutes([0, 10]), taken.map(minutes), 100 * MINUTE_MS) / MINUTE_MS;
}

test('a replay ends now if that time is free', () => {
  expect(startOfReplay([70, 90])).toBe(90);
});

test('a replay goes before a trip that is in its way', () => {
  expect(startOfReplay([85, 95])).toBe(75);
});

test('a replay passes over a gap that is too short', () => {
  expect(startOfReplay([60, 80], [85, 95])).toBe(50);
});
