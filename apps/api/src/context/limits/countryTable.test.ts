import { feature, featuresIn, roadSpeedUnit } from '@rapideditor/country-coder';
import { expect, test } from 'vitest';
import { mph, NO_DEFAULT, NO_LIMIT } from './countryLimits.ts';
import { COUNTRY_TABLE, implicitValuesOf } from './countryTable.ts';
import { parseLimit } from './parseLimit.ts';

const EUROPE_M49 = '150';
const NORTH_AMERICA_M49 = '003';

const COUNTRIES = Object.keys(COUNTRY_TABLE);
const IMPLICIT = new Map(
  COUNTRIES.flatMap(implicitValuesOf).filter(([, kmh]) => kmh !== NO_DEFAULT),
);

/** The names of the implicit values for which this holds. */
function namesWhere(holds: (name: string, kmh: number) => boolean) {
  return [...IMPLICIT].filter(([name, kmh]) => holds(name, kmh)).map(([name]) => name);
}

function signedFigures(country: string) {
  // The United Kingdom has no one unit, since Gibraltar and Bermuda count as part of it.
  const unitKmh = country === 'GB' || roadSpeedUnit(country) === 'mph' ? mph(1) : 1;
  return [COUNTRY_TABLE[country].top, ...implicitValuesOf(country).map(([, kmh]) => kmh)]
    .filter((kmh) => kmh !== NO_LIMIT && kmh !== NO_DEFAULT)
    .map((kmh) => Number((kmh / unitKmh).toFixed(2)));
}

test('every code is that of a country or territory', () => {
  expect(COUNTRIES.filter((code) => feature(code)?.properties.id !== code)).toEqual([]);
});

test('of Europe and North America, the table lacks only four territories', () => {
  const lands = [EUROPE_M49, NORTH_AMERICA_M49].flatMap((continent) => featuresIn(continent));

  const missing = lands
    .map((land) => land.properties)
    .filter(({ iso1A2 }) => iso1A2 && !COUNTRY_TABLE[iso1A2])
    .map(({ nameEn }) => nameEn);

  // Two of these go by their country's code, and two have no cars.
  expect(missing.sort()).toEqual([
    'Canary Islands',
    'Clipperton Island',
    'Metropolitan France',
    'Sark',
  ]);
});

test.each([
  ['the fifty states, the District of Columbia and two territories', 'US', 53],
  ['the ten provinces and three territories', 'CA', 13],
])('the table has %s', (_regions, country, count) => {
  expect(Object.keys(COUNTRY_TABLE[country].regions)).toHaveLength(count);
});

test.each(['urban', 'rural'])('every country, state and province has an entry for %s', (kind) => {
  const places = [
    ...COUNTRIES.filter((code) => feature(code).properties.iso1A2),
    ...['US', 'CA'].flatMap((country) =>
      Object.keys(COUNTRY_TABLE[country].regions).map((region) => `${country}-${region}`),
    ),
  ];
  const values = new Map(COUNTRIES.flatMap(implicitValuesOf));

  expect(places.filter((place) => !values.has(`${place}:${kind}`))).toEqual([]);
});

test("every figure is a multiple of five in the unit of its country's signs", () => {
  const faulty = COUNTRIES.filter((country) =>
    signedFigures(country).some((figure) => figure % 5 !== 0),
  );

  expect(faulty).toEqual([]);
});

test('no implicit value is above the highest limit of its country', () => {
  expect(namesWhere((name, kmh) => kmh > COUNTRY_TABLE[name.slice(0, 2)].top)).toEqual([]);
});

test("no region's value is above the one for its whole country", () => {
  expect(namesWhere((name, kmh) => kmh > IMPLICIT.get(name.replace(/-\w+/, '')))).toEqual([]);
});

test.each([
  ['living_street', 'urban'],
  ['urban', 'rural'],
  ['rural', 'trunk'],
  ['rural', 'motorway'],
  ['trunk', 'motorway'],
])('%s is nowhere above %s', (slower, faster) => {
  expect(namesWhere((name, kmh) => kmh > IMPLICIT.get(name.replace(slower, faster)))).toEqual([]);
});

test('every implicit value is read from a map under its name', () => {
  const twoWay = { isSignedInMph: false, mayBeDual: false };

  expect(namesWhere((name, kmh) => parseLimit(name, twoWay) !== kmh)).toEqual([]);
});
