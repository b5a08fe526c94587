import { feature } from '@rapideditor/country-coder';
import { expect, test } from 'vitest';
import { UNITED_STATES } from './countries/unitedStates.ts';
import { NO_LIMIT } from './countryLimits.ts';
import { COUNTRY_TABLE } from './countryTable.ts';
import { stateLawsIn } from './stateLawsIn.ts';

const codesWhere = (holds) =>
  [...COUNTRY_TABLE].filter(([code, law]) => holds(law, code)).map(([code]) => code);

test('every code begins with that of a country or territory', () => {
  expect(codesWhere((_law, code) => !feature(code.slice(0, 2)))).toEqual([]);
});

test('every American state has its borders', () => {
  expect(stateLawsIn([-180, 0, 0, 90])).toEqual(Object.values(UNITED_STATES));
});

test.each([
  ['livingStreet', 'urban'],
  ['urban', 'urbanMain'],
  ['urban', 'rural'],
  ['rural', 'ruralMain'],
  ['rural', 'dual'],
  ['dual', 'motorway'],
  ['motorroad', 'motorway'],
])('%s is nowhere above %s', (slower, faster) => {
  expect(codesWhere(({ car }) => car[slower] > car[faster])).toEqual([]);
});

test('a van or a truck has figures only for roads on which a car has one', () => {
  expect(
    codesWhere(({ car, van, truck }) =>
      Object.keys({ ...van, ...truck }).some((kind) => !car[kind]),
    ),
  ).toEqual([]);
});

test('only Germany has roads with no limit', () => {
  expect(codesWhere(({ car }) => Object.values(car).includes(NO_LIMIT))).toEqual(['DE']);
});
