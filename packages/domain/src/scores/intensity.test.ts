import { expect, test } from 'vitest';
import { harshIntensity, phoneIntensity, speedingIntensity } from './intensity.ts';

test.each([
  ['harsh_brake', 0.399, 'low'],
  ['harsh_brake', 0.4, 'medium'],
  ['harsh_accel', 0.499, 'medium'],
  ['harsh_accel', 0.5, 'high'],
  ['harsh_turn', 0.449, 'low'],
  ['harsh_turn', 0.45, 'medium'],
  ['harsh_turn', 0.55, 'high'],
])('a %s that peaks at %s g is %s', (type, peakG, intensity) => {
  expect(harshIntensity(type, peakG)).toBe(intensity);
});

test.each([
  [59.9, 'low'],
  [60, 'medium'],
  [64.9, 'medium'],
  [65, 'high'],
])('%s km/h where the limit is 50 is %s', (peakKmh, intensity) => {
  expect(speedingIntensity(peakKmh, 50)).toBe(intensity);
});

test.each([
  [9.9, 'low'],
  [10, 'medium'],
  [59.9, 'medium'],
  [60, 'high'],
])('%s seconds on the phone are %s', (seconds, intensity) => {
  expect(phoneIntensity(seconds)).toBe(intensity);
});
