import { expect, test } from 'vitest';
import { aRoad, eastward, trackAlong } from '../../test/madeUpRoads.ts';
import { useRealContext } from '../../test/useRealContext.ts';

const { addRoads, limitsAlong, source } = await useRealContext();

const TRACK = trackAlong(eastward(), 45);

async function firstLimit(track = TRACK) {
  return (await source.roadsAlong(track, 'car')).speedLimits[0];
}

test("with no roads, the limit is the country's highest", async () => {
  expect(await firstLimit()).toEqual({ kmh: 130, source: 'highest_legal' });
});

test("where the map's limit cannot be read, the limit is the country's highest", async () => {
  await addRoads([aRoad('residential', 'signals', eastward())]);

  expect(await firstLimit()).toEqual({ kmh: 130, source: 'highest_legal' });
});

test('a limit changes during a trip, as its hours end', async () => {
  await addRoads([
    aRoad('primary', '70', eastward(), { 'maxspeed:conditional': '50 @ (07:00-19:00)' }),
  ]);
  const startAt = Date.parse('2027-01-06T18:59+01:00');

  expect(await limitsAlong(TRACK.map((point) => ({ ...point, t: startAt + point.t })))).toEqual([
    50, 70,
  ]);
});

test('a British van has its own limit', async () => {
  const origin = { lat: 52.4, lon: -1.5 };
  await addRoads([aRoad('primary', '60 mph', eastward())], { origin });

  expect(await limitsAlong(trackAlong(eastward(), 45, origin), 'van')).toEqual([80]);
});

test('with no roads in Germany, nothing is known', async () => {
  expect(await firstLimit(trackAlong(eastward(), 45, { lat: 51, lon: 10 }))).toBeNull();
});

test('a road with no limit at all is known to have none', async () => {
  await addRoads([aRoad('motorway', 'none', eastward())]);

  expect(await firstLimit()).toEqual({ kmh: Infinity, source: 'road' });
});

test.each([
  ['truck', 60],
  ['van', 90],
  ['motorcycle', 90],
] as const)('where trucks have a limit of their own, a %s has %d', async (vehicleType, kmh) => {
  await addRoads([aRoad('primary', '90', eastward(), { 'maxspeed:hgv': '60' })]);

  expect(await limitsAlong(TRACK, vehicleType)).toEqual([kmh]);
});
