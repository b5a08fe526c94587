import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { lineChart, roundTop } from './lineChart.ts';

function lineOf(values) {
  const series = [{ kind: 'now', values }];
  return lineChart({ description: '', top: 10, gridlines: [], ticks: [], series }).lines[0];
}

test('zero is at the bottom, and the top of the scale at the top', () => {
  expect(lineOf([0, 5, 10]).path).toBe('M0 100L50 50L100 0');
});

test('a missing value leaves a gap in the line', () => {
  expect(lineOf([5, 5, null, 5, 5]).path).toBe('M0 50L25 50M75 50L100 50');
});

test('a value between two gaps is a dot, even in a long line', () => {
  const values = [...Array(19).fill(5), null, 8];

  expect(lineOf(values).dots).toEqual([{ x: 100, y: 20 }]);
});

test('a scale holds every value, and the highest reaches halfway up it', async () => {
  await fc.assert(
    fc.property(fc.double({ min: 0.2, max: 1e6, noNaN: true }), (value) => {
      const top = roundTop([null, value], 0.2);
      expect(top).toBeGreaterThanOrEqual(value);
      expect(top).toBeLessThanOrEqual(2 * value);
    }),
  );
});
