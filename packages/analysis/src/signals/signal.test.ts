import { expect, test } from 'vitest';
import { median, movingMean, shiftEarlier } from './signal.ts';

const meansOfThree = (...values) => [...movingMean(Float32Array.from(values), 0.3)];

test('a moving mean is centred on each step', () => {
  expect(meansOfThree(0, 0, 3, 0, 0)).toEqual([0, 1, 1, 1, 0]);
});

test('a moving mean bridges a short gap', () => {
  expect(meansOfThree(1, 1, NaN, 3, 3)).toEqual([1, 1, 2, 3, 3]);
});

test('a moving mean leaves a long gap unknown', () => {
  expect(meansOfThree(1, 1, NaN, NaN, 3, 3)).toEqual([1, 1, NaN, NaN, 3, 3]);
});

test('a signal that is shifted earlier ends unknown', () => {
  expect(shiftEarlier(Float32Array.of(1, 2, 3), 1)).toEqual(Float32Array.of(2, 3, NaN));
});

test('a median leaves out what is unknown', () => {
  expect(median([10, NaN, 2, NaN, 1])).toBe(2);
});
