import { feature, roadSpeedUnit } from '@rapideditor/country-coder';
import { expect, test } from 'vitest';
import { mph, NO_LIMIT } from './countryLimits.ts';
import { COUNTRY_TABLE, implicitValuesOf } from './countryTable.ts';
import { parseLimit } from './parseLimit.ts';

const COUNTRIES = Object.keys(COUNTRY_TABLE);
const IMPLICIT = new Map(COUNTRIES.flatMap(implicitValuesOf));

/** The names of the implicit values for which this holds. */
function namesWhere(holds: (name: string, kmh: number) => boolean) {
  return [...IMPLICIT].filter(([name, kmh]) => holds(name, kmh)).map(([name]) => name);
}

function signedFigures(country: string) {
  // The United Kingdom has no one unit, since Gibraltar and Bermuda count as part of it.
  const unitKmh = country === 'GB' || roadSpeedUnit(country) === 'mph' ? mph(1) : 1;
  return [COUNTRY_TABLE[country].top, ...implicitValuesOf(country).map(([, kmh]) => kmh)]
    .filter((kmh) => kmh !== NO_LIMIT)
    .map((kmh) => Number((kmh / unitKmh).toFixed(2)));
}

test('every code is that of a country or territory', () => {
  expect(COUNTRIES.filter((code) => feature(code)?.properties.id !== code)).toEqual([]);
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
