import { expect, test } from 'vitest';
import { metresBetween } from './position.ts';

test('London to Manchester is within 0.1% of the 262 km of the great circle', () => {
  const metres = metresBetween({ lat: 51.5074, lon: -0.1278 }, { lat: 53.4808, lon: -2.2426 });

  expect(Math.abs(metres / 262_000 - 1)).toBeLessThan(0.001);
});

test('a step across the date line is a short one', () => {
  expect(metresBetween({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111, 0);
});
