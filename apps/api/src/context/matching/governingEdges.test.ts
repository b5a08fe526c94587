import { expect, test } from 'vitest';
import { aRoad, eastward, trackAlong, type Spot } from '../../../test/madeUpRoads.ts';
import { useRealContext } from '../../../test/useRealContext.ts';

const { addRoads, limitsAlong } = await useRealContext();

const STREET = aRoad('residential', '30', eastward(0));

test.each([0, 5, 15, 30, 45])(
  'fast fixes squarely on a street are held to the motorway %d m from it',
  async (apartM) => {
    await addRoads([STREET, aRoad('motorway', '130', eastward(apartM + 0.5))]);

    expect(await limitsAlong(trackAlong(STREET.spots, 120))).toEqual([130]);
  },
);

test('slow traffic on a motorway is not speeding on the street beside it', async () => {
  await addRoads([STREET, aRoad('motorway', '130', eastward(20))]);

  expect(await limitsAlong(trackAlong(STREET.spots, 35))).toEqual([130]);
});

test('beside a motorway with no mapped limit, its legal limit holds', async () => {
  await addRoads([STREET, aRoad('motorway', null, eastward(30))]);

  expect(await limitsAlong(trackAlong(STREET.spots, 120))).toEqual([130]);
});

test.each([
  { maxspeed: '120', 'maxspeed:variable': 'yes' },
  { maxspeed: 'signals' },
  { maxspeed: '5;120' },
  { 'maxspeed:lanes': '120|120|' },
])('beside a lesser road whose limit is in doubt, the limit is unknown: %o', async (tags) => {
  await addRoads([
    aRoad('primary', '100', eastward(0)),
    aRoad('residential', null, eastward(20), tags),
  ]);

  expect(await limitsAlong(trackAlong(eastward(0), 118))).toEqual(['unknown']);
});

test.each([
  { 'maxspeed:conditional': '120 @ dry' },
  { 'maxspeed:night': '120' },
  { 'maxspeed:motorcar': '120' },
  { 'maxspeed:variable': 'yes', 'maxspeed:variable:max': '120' },
])('beside a lesser road that may allow more, that limit holds: %o', async (tags) => {
  await addRoads([STREET, aRoad('service', null, eastward(20), tags)]);

  expect(await limitsAlong(trackAlong(STREET.spots, 60))).toEqual([120]);
});

test('a lit street beside a main road with no mapped limit is not held to its legal limit', async () => {
  await addRoads([
    aRoad('residential', null, eastward(0), { lit: 'yes' }),
    aRoad('primary', null, eastward(30)),
  ]);

  expect(await limitsAlong(trackAlong(eastward(0), 80))).toEqual(['unknown']);
});

test('a motorway that the map lacks does not take the limit of the street beside it', async () => {
  await addRoads([STREET]);

  expect(await limitsAlong(trackAlong(eastward(15), 120))).toEqual(['unknown']);
});

test('a lawful drive on the street beside a motorway has the limit of the street', async () => {
  await addRoads([STREET, aRoad('motorway', '130', eastward(30))]);

  expect(await limitsAlong(trackAlong(STREET.spots, 28))).toEqual([30]);
});

test('wild speeding on a lone street is held to its limit', async () => {
  await addRoads([STREET]);

  expect(await limitsAlong(trackAlong(STREET.spots, 100))).toEqual([30]);
});

test('a motorway that crosses overhead does not excuse speeding', async () => {
  const northward: Spot[] = [-500, 500].map((northM) => [0, northM]);
  await addRoads([STREET, aRoad('motorway', '130', northward)]);

  expect(await limitsAlong(trackAlong(STREET.spots, 60))).toEqual([30]);
});

test.each([
  {},
  { maxspeed: '5 mph' },
  { maxspeed: '5 mph', 'maxspeed:type': 'sign' },
  { 'maxspeed:conditional': '5 @ (Mo-Fr; Sa); 8 @ Su' },
  { 'maxspeed:hgv': '20' },
  { 'maxspeed:advisory': '20' },
  { 'source:maxspeed': 'survey' },
])('a service road alongside does not excuse speeding: %o', async (tags) => {
  await addRoads([aRoad('primary', '50', eastward(0)), aRoad('service', null, eastward(15), tags)]);

  expect(await limitsAlong(trackAlong(eastward(0), 80))).toEqual([50]);
});

test("an unknown limit alongside does not bring a limit down to the country's highest", async () => {
  await addRoads([
    aRoad('motorway', '150', eastward(0)),
    aRoad('tertiary', 'signals', eastward(40)),
  ]);

  expect(await limitsAlong(trackAlong(eastward(0), 157))).toEqual([150]);
});

test("a road with no known limit takes that of a motorway signed above the country's highest", async () => {
  await addRoads([aRoad('secondary', null, eastward(0)), aRoad('motorway', '150', eastward(20))]);

  expect(await limitsAlong(trackAlong(eastward(0), 148))).toEqual([150]);
});

test('a truck is held to the higher of the limits for trucks', async () => {
  await addRoads([
    aRoad('primary', '110', eastward(0), { 'maxspeed:hgv': '60' }),
    aRoad('primary', '90', eastward(30)),
  ]);

  expect(await limitsAlong(trackAlong(eastward(0), 85), 'truck')).toEqual([90]);
});
