import { expect, test } from 'vitest';
import { emptySamples } from './samples.ts';
import { sliceSamples } from './sliceSamples.ts';

const slice = (samples) =>
  sliceSamples({ ...emptySamples(), ...samples }, { startAt: 10, endAt: 20 });

test('a period holds its start but not its end', () => {
  expect(slice({ gps: [{ t: 9 }, { t: 10 }, { t: 19 }, { t: 20 }] }).gps).toEqual([
    { t: 10 },
    { t: 19 },
  ]);
});

test("an accelerometer reading's columns stay together", () => {
  const accel = { t: [5, 15, 25], x: [1, 2, 3], y: [4, 5, 6], z: [7, 8, 9] };

  expect(slice({ accel }).accel).toEqual({ t: [15], x: [2], y: [5], z: [8] });
});

test('the screen state in force at the start is carried in', () => {
  const screen = [
    { t: 5, unlocked: true },
    { t: 1, unlocked: false },
    { t: 15, unlocked: false },
    { t: 25, unlocked: true },
  ];

  expect(slice({ screen }).screen).toEqual([
    { t: 10, unlocked: true },
    { t: 15, unlocked: false },
  ]);
});
