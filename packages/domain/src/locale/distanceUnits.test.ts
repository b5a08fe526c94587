import { expect, test } from 'vitest';
import { distanceUnitFor } from './distanceUnits.ts';

test.each([
  ['US', 'miles'],
  ['GB', 'miles'],
  ['JE', 'miles'],
  ['IE', 'km'],
  ['CA', 'km'],
  ['', 'km'],
])('the automatic unit of region "%s" is %s', (region, unit) => {
  expect(distanceUnitFor('automatic', region)).toBe(unit);
});

test('a chosen unit wins over the region', () => {
  expect(distanceUnitFor('km', 'US')).toBe('km');
});
