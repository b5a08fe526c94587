import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mph, NO_LIMIT } from './countryLimits.ts';
import { mappedKmh } from './limitAt.ts';
import { roadFromTags } from './roadFromTags.ts';
import type { Tags } from './tags.ts';

const PARIS = { lat: 48.86, lon: 2.35 };
const COVENTRY = { lat: 52.41, lon: -1.51 };
const FRANKFURT = { lat: 50.11, lon: 8.68 };

const road = (tags: Tags, position = PARIS) =>
  roadFromTags({ highway: 'primary', ...tags }, position);
const carLimit = (tags: Tags, position = PARIS) => mappedKmh(road(tags, position).forward);

test.each([{ highway: 'footway' }, { highway: undefined }, { area: 'yes' }])(
  '%o is not a road',
  (tags) => {
    expect(road(tags)).toBeNull();
  },
);

test('each direction has its own limit', () => {
  expect(road({ maxspeed: '50', 'maxspeed:backward': '70' })).toMatchObject({
    forward: { car: { kmh: 50 } },
    backward: { car: { kmh: 70 } },
  });
});

test('a limit in one direction says nothing of the other', () => {
  expect(carLimit({ 'maxspeed:backward': '70' })).toBeNull();
});

test.each([{ oneway: 'yes' }, { highway: 'motorway' }, { junction: 'roundabout' }])(
  '%o is one-way',
  (tags) => {
    expect(road(tags)?.backward).toBeNull();
  },
);

test('oneway=-1 runs against the order of its points', () => {
  expect(road({ oneway: '-1', maxspeed: '50' })).toMatchObject({
    forward: null,
    backward: { car: { kmh: 50 } },
  });
});

test('a reversible motorway can be driven both ways', () => {
  expect(road({ highway: 'motorway', oneway: 'reversible' })?.backward).not.toBeNull();
});

test('the fastest lane counts', () => {
  expect(carLimit({ maxspeed: '80', 'maxspeed:lanes': '100||60' })).toBe(100);
});

test('a lane with no limit of any kind leaves the limit unknown', () => {
  expect(carLimit({ 'maxspeed:lanes': '|60' })).toBeNull();
});

test.each(['maxspeed:type', 'source:maxspeed'])('%s stands in for a missing maxspeed', (key) => {
  expect(carLimit({ [key]: 'DE:urban' })).toBe(50);
});

test("a direction's own implicit value can raise the one for both", () => {
  expect(road({ 'maxspeed:type': 'DE:urban', 'maxspeed:type:forward': 'DE:rural' })).toMatchObject({
    forward: { car: { kmh: 100 } },
    backward: { car: { kmh: 50 } },
  });
});

test.each([
  { oneway: 'yes' },
  { lanes: '4' },
  { lanes: '4;5' },
  { 'lanes:forward': '2' },
  { motorroad: 'yes' },
])('the rural default is that of a dual carriageway with %o', (tags) => {
  expect(carLimit({ maxspeed: 'DE:rural', ...tags })).toBe(NO_LIMIT);
});

test('the rural default holds with one lane each way', () => {
  expect(carLimit({ maxspeed: 'DE:rural', lanes: '2' })).toBe(100);
});

test.each([
  'maxspeed:motorcar',
  'maxspeed:motor_vehicle:forward',
  'maxspeed:variable:max',
  'maxspeed:seasonal:summer',
  'maxspeed:night',
])('a higher %s counts', (key) => {
  expect(carLimit({ maxspeed: '80', [key]: '120' })).toBe(120);
});

test.each([
  { 'maxspeed:variable': 'yes' },
  { 'maxspeed:variable': 'peak_traffic;weather' },
  { 'maxspeed:variable:forward': 'yes' },
  { 'maxspeed:variable:lanes': 'no|yes' },
  { 'maxspeed:variable': 'yes', 'maxspeed:variable:max:backward': '110' },
])('with %o, the signs may show more than the mapped limit, so it is unknown', (tags) => {
  expect(carLimit({ maxspeed: '110', ...tags })).toBeNull();
});

test.each([
  { 'maxspeed:variable': 'no' },
  { 'maxspeed:variable': 'school_zone' },
  { 'maxspeed:variable': 'yes', 'maxspeed:variable:max': '110' },
  { 'maxspeed:variable:backward': 'yes' },
])('with %o, the mapped limit holds', (tags) => {
  expect(carLimit({ maxspeed: '110', ...tags })).toBe(110);
});

test.each([
  ['70 mph', mph(70), COVENTRY],
  ['none', NO_LIMIT, FRANKFURT],
])(
  "under variable signs, %s holds where it is the country's highest",
  (maxspeed, kmh, position) => {
    expect(carLimit({ maxspeed, 'maxspeed:variable': 'yes' }, position)).toBe(kmh);
  },
);

test("variable signs put a truck's own limit in doubt too", () => {
  const tags = { maxspeed: '60', 'maxspeed:hgv': '60', 'maxspeed:variable': 'yes' };

  expect(road(tags)?.forward?.truck).toBeUndefined();
});

test('in Germany, variable signs may lift any limit', () => {
  expect(carLimit({ maxspeed: '130', 'maxspeed:variable': 'yes' }, FRANKFURT)).toBeNull();
});

test('a sign with no figure is not replaced by the implicit value', () => {
  expect(carLimit({ 'maxspeed:type': 'sign', 'source:maxspeed': 'DE:urban' })).toBeNull();
});

test('an unknown implicit value is not replaced by a known one beside it', () => {
  expect(carLimit({ 'maxspeed:type': 'NO:trunk', 'source:maxspeed': 'NO:urban' })).toBeNull();
});

test('a note on where the limit was seen does not hide an implicit value', () => {
  expect(carLimit({ 'maxspeed:type': 'DE:urban', 'source:maxspeed': 'survey:2019' })).toBe(50);
});

test('a maxspeed that cannot be read is not replaced by the implicit value', () => {
  expect(carLimit({ maxspeed: 'signals', 'maxspeed:type': 'DE:urban' })).toBeNull();
});

test('a motorway being built is a motorway with an unknown limit', () => {
  expect(road({ highway: 'construction', construction: 'motorway', maxspeed: '30' })).toMatchObject(
    {
      roadClass: { highway: 'motorway' },
      forward: { car: { kmh: null } },
    },
  );
});

test('a figure for cars counts as mapped, whatever lane, direction or time it is for', async () => {
  const keyParts = fc.tuple(
    fc.constantFrom('maxspeed', 'maxspeed:motorcar', 'maxspeed:motor_vehicle'),
    fc.constantFrom('', ':lanes'),
    fc.constantFrom('', ':forward'),
    fc.constantFrom('', ':conditional', ':summer', ':night'),
  );
  await fc.assert(
    fc.property(keyParts, (parts) => {
      expect(road({ [parts.join('')]: '120' })?.forward?.isMapped).toBe(true);
    }),
  );
});
