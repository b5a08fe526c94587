import { expect, test } from 'vitest';
import { sumTallies } from './sumTallies.ts';
import { ALL_DRIVING } from './topics.ts';

/** Ten hours of driving, in which each of these drivers made a call. */
function aTally(teamId, callers) {
  const all = { topic: ALL_DRIVING, driven: 10, held: 10, sums: { call: [callers.length, 600] } };
  return { teamId, topics: [all], driversWith: new Map([['call', [...callers]]]) };
}

test('callers in a part of a rated team do not hide the one caller of another', () => {
  const north = [aTally('North', 'abc'), aTally('North', 'de')];

  expect(sumTallies([...north, aTally('South', 'f')])).toEqual({ all: { call: [5, 1200] } });
});
