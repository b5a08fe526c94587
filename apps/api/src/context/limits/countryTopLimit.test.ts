import { featuresIn } from '@rapideditor/country-coder';
import { expect, test } from 'vitest';
import { COUNTRY_LIMITS } from './countryLimits.ts';
import { countryTopLimit } from './countryTopLimit.ts';

test.each([
  ['Paris', 130, { lat: 48.86, lon: 2.35 }],
  ['Coventry', 112.65, { lat: 52.41, lon: -1.51 }],
  ['Jersey', 64.37, { lat: 49.21, lon: -2.15 }],
  ['Denver', 136.79, { lat: 39.74, lon: -104.99 }],
  ['Edmonton', 120, { lat: 53.55, lon: -113.49 }],
  ['Bern', 120, { lat: 46.95, lon: 7.45 }],
])('the highest limit in %s is %d km/h', (_place, kmh, position) => {
  expect(countryTopLimit(position)).toBeCloseTo(kmh, 1);
});

test('near a border the higher limit holds: Geneva has that of France', () => {
  expect(countryTopLimit({ lat: 46.2, lon: 6.15 })).toBe(130);
});

test('on a bridge between two countries the higher limit holds', () => {
  expect(countryTopLimit({ lat: 55.575, lon: 12.83 })).toBe(130);
});

test.each([
  ['in Germany', { lat: 50.11, lon: 8.68 }],
  ['beside Germany', { lat: 48.57, lon: 7.79 }],
  ['on the Isle of Man', { lat: 54.23, lon: -4.55 }],
  ['in a country that the table lacks', { lat: -23.7, lon: 133.88 }],
  ['at sea', { lat: 45, lon: -40 }],
])('no speed is sure to be illegal %s', (_place, position) => {
  expect(countryTopLimit(position)).toBeNull();
});

test('the table has every country of Europe', () => {
  const countries = featuresIn('Europe')
    .filter((feature) => feature.geometry)
    .map(({ properties }) => properties.country ?? properties.id);

  expect(Object.keys(COUNTRY_LIMITS)).toEqual(expect.arrayContaining(countries));
});
