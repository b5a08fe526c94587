import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { INTENSITIES } from '../trips/drivingEvent.ts';
import { safetyScore, weightedEventsPer100Km } from './safetyScore.ts';

test.each([
  ['low', 9.5],
  ['medium', 9],
  ['high', 8],
])('one %s event in 100 km scores %s', (intensity, score) => {
  expect(safetyScore([{ intensity }], 100)).toBe(score);
});

test('two medium events in 20 km score zero', () => {
  expect(safetyScore([{ intensity: 'medium' }, { intensity: 'medium' }], 20)).toBe(0);
});

test('the rate does not stop at ten', () => {
  expect(weightedEventsPer100Km([{ intensity: 'high' }], 1)).toBe(200);
});

test('the score is always from 0 to 10', async () => {
  const events = fc.array(fc.record({ intensity: fc.constantFrom(...INTENSITIES) }));

  await fc.assert(
    fc.property(events, fc.double({ min: 0.001, max: 2000, noNaN: true }), (some, km) => {
      expect(safetyScore(some, km)).toSatisfy((score) => score >= 0 && score <= 10);
    }),
  );
});
