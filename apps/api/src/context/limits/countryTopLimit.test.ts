import { featuresContaining, featuresIn, type RegionFeature } from '@rapideditor/country-coder';
import { expect, test } from 'vitest';
import { mph, NO_LIMIT } from './countryLimits.ts';
import { countryTopLimit } from './countryTopLimit.ts';

const EUROPE_M49 = '150';
const NORTH_AMERICA_M49 = '003';

test.each([
  ['Paris', 130, { lat: 48.86, lon: 2.35 }],
  ['Coventry', 112.65, { lat: 52.41, lon: -1.51 }],
  ['Jersey', 64.37, { lat: 49.21, lon: -2.15 }],
  ['Denver', 136.79, { lat: 39.74, lon: -104.99 }],
  ['Edmonton', 120, { lat: 53.55, lon: -113.49 }],
  ['Bern', 120, { lat: 46.95, lon: 7.45 }],
  ['Tbilisi', 120, { lat: 41.72, lon: 44.79 }],
  ['Astana', 140, { lat: 51.17, lon: 71.45 }],
  ['Nicosia', 100, { lat: 35.17, lon: 33.36 }],
  ['Kyrenia', 100, { lat: 35.33, lon: 33.32 }],
  ['Guatemala City', 120, { lat: 14.63, lon: -90.51 }],
  ['Kingston', 110, { lat: 18.01, lon: -76.79 }],
])('the highest limit in %s is %d km/h', (_place, kmh, position) => {
  expect(countryTopLimit(position)).toBeCloseTo(kmh, 1);
});

test.each([
  ['Puerto Rico', mph(70), { lat: 18.4, lon: -66.06 }],
  ['the Cayman Islands', mph(50), { lat: 19.29, lon: -81.37 }],
  ['Guadeloupe', 110, { lat: 16.24, lon: -61.53 }],
  ['Aruba', 100, { lat: 12.57, lon: -70.03 }],
  ['Bonaire', 80, { lat: 12.15, lon: -68.27 }],
  ['Bermuda', 50, { lat: 32.29, lon: -64.78 }],
  ['Greenland', 80, { lat: 64.18, lon: -51.72 }],
  ['Svalbard', 80, { lat: 78.22, lon: 15.63 }],
])('a territory with its own law has its own highest limit: %s', (_place, kmh, position) => {
  expect(countryTopLimit(position)).toBe(kmh);
});

test("a territory that the table lacks has its country's: Tenerife has that of Spain", () => {
  expect(countryTopLimit({ lat: 28.46, lon: -16.25 })).toBe(120);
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
  expect(countryTopLimit(position)).toBe(NO_LIMIT);
});

test('in Europe and North America, only three lands have no highest limit', () => {
  const lands = [...featuresIn(EUROPE_M49), ...featuresIn(NORTH_AMERICA_M49)];

  const withoutLimit = lands
    .filter(
      (land) =>
        land.geometry &&
        positionsIn(land).every((position) => countryTopLimit(position) === NO_LIMIT),
    )
    .map((land) => land.properties.nameEn);

  expect(withoutLimit.sort()).toEqual(['Dominica', 'Germany', 'Isle of Man']);
});

/** The middle of each three neighbouring corners of the land's outline, where that lies inside it. */
function positionsIn(land: RegionFeature) {
  const corners: number[][] = land.geometry.coordinates.flat(2);
  return corners
    .slice(2)
    .map((_corner, index) => corners.slice(index, index + 3))
    .map(([first, second, third]) => ({
      lon: (first[0] + second[0] + third[0]) / 3,
      lat: (first[1] + second[1] + third[1]) / 3,
    }))
    .filter(({ lat, lon }) => featuresContaining([lon, lat]).includes(land));
}
