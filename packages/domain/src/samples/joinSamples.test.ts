import { expect, test } from 'vitest';
import { joinSamples } from './joinSamples.ts';
import { emptySamples } from './samples.ts';

const join = (...parts) => joinSamples(parts.map((part) => ({ ...emptySamples(), ...part })));

test('no chunks make no samples', () => {
  expect(join()).toEqual(emptySamples());
});

test('fixes are put in time order', () => {
  expect(join({ gps: [{ t: 1 }, { t: 3 }] }, { gps: [{ t: 2 }] }).gps).toEqual([
    { t: 1 },
    { t: 2 },
    { t: 3 },
  ]);
});

test('accelerometer readings that arrived late keep their own times', () => {
  const onTime = { accel: { t: [10, 30], x: [1, 3], y: [4, 6], z: [7, 9] } };
  const late = { accel: { t: [20], x: [2], y: [5], z: [8] } };

  expect(join(onTime, late).accel).toEqual({
    t: [10, 20, 30],
    x: [1, 2, 3],
    y: [4, 5, 6],
    z: [7, 8, 9],
  });
});
