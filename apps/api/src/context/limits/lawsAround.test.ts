import { expect, test } from 'vitest';
import { mph } from './countryLimits.ts';
import { lawsAround } from './lawsAround.ts';
import { limitAt } from './limitAt.ts';

const namesAround = (position) =>
  lawsAround(position)
    .map(({ name }) => name)
    .sort();
const offTheMap = (position, vehicle = 'car') => limitAt({ ...position, t: 0 }, undefined, vehicle);

test.each([
  ['France', { lat: 48.86, lon: 2.35 }],
  ['Scotland', { lat: 57, lon: -4 }],
  ['Colorado', { lat: 39.74, lon: -104.99 }],
  ['Alaska', { lat: 61.22, lon: -149.9 }],
  ['Tasmania', { lat: -42, lon: 146.6 }],
  ['Puerto Rico', { lat: 18.4, lon: -66.06 }],
  ['Bonaire', { lat: 12.15, lon: -68.27 }],
  ['Kingdom of the Netherlands', { lat: 52.09, lon: 5.12 }],
])('%s has its own law alone', (name, position) => {
  expect(namesAround(position)).toEqual([name]);
});

test.each([
  ['Wales', 'United Kingdom', { lat: 52.3, lon: -3.8 }],
  ['Tenerife', 'Spain', { lat: 28.46, lon: -16.25 }],
  ['Guadeloupe', 'France', { lat: 16.24, lon: -61.53 }],
])('%s has the law of its country, %s', (_place, name, position) => {
  expect(namesAround(position)).toEqual([name]);
});

test.each([
  ['Geneva', ['France', 'Switzerland'], { lat: 46.2, lon: 6.15 }],
  ['the Øresund bridge', ['Kingdom of Denmark', 'Sweden'], { lat: 55.575, lon: 12.83 }],
  ['Kansas City', ['Kansas', 'Missouri'], { lat: 39.1, lon: -94.6 }],
])('near a border either law may hold: %s', (_place, names, position) => {
  expect(namesAround(position)).toEqual(names);
});

test('in Canada the law of any province or territory may hold', () => {
  expect(lawsAround({ lat: 53.55, lon: -113.49 })).toHaveLength(13);
});

test('Rome keeps its law beside the Vatican, which the table lacks', () => {
  expect(namesAround({ lat: 41.9, lon: 12.49 })).toEqual(['Italy']);
});

test.each([
  ['a car in Paris', 130, { lat: 48.86, lon: 2.35 }, 'car'],
  ['a car in Coventry', mph(70), { lat: 52.41, lon: -1.51 }, 'car'],
  ['a car in Geneva, as in France,', 130, { lat: 46.2, lon: 6.15 }, 'car'],
  [
    'a car in Stockholm, where signs may show more than the law,',
    140,
    { lat: 59.33, lon: 18.07 },
    'car',
  ],
  ['a truck in Frankfurt', 80, { lat: 50.11, lon: 8.68 }, 'truck'],
])('off the map, %s has at most %d km/h', (_who, kmh, position, vehicle) => {
  expect(offTheMap(position, vehicle)).toEqual({ kmh, source: 'highest_legal' });
});

test.each([
  ['in Germany', { lat: 50.11, lon: 8.68 }],
  ['beside Germany', { lat: 48.57, lon: 7.79 }],
  ['on the Isle of Man', { lat: 54.23, lon: -4.55 }],
  ['in a territory with laws of its own that the table lacks', { lat: 32.29, lon: -64.78 }],
  ['at sea', { lat: 45, lon: -40 }],
])('off the map, no speed is sure to be illegal %s', (_place, position) => {
  expect(offTheMap(position)).toBeNull();
});
