import type { TrackPoint } from '@fleet/domain';
import { seededRandom } from '@fleet/drives';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aRoad, eastward, positionOf, trackAlong, type Spot } from '../../../test/madeUpRoads.ts';
import { useRealContext } from '../../../test/useRealContext.ts';

const { addRoads, limitsAlong, source } = await useRealContext();

const WEST: Spot = [-1000, 0];
const CENTRE: Spot = [0, 0];
const EAST: Spot = [1000, 0];
const NORTH: Spot = [0, 1000];
const SOUTH: Spot = [0, -1000];

function withNoise(track: TrackPoint[], noiseM: number) {
  const random = seededRandom(1);
  return track.map((point) => ({
    ...point,
    ...positionOf([random.noise(noiseM), random.noise(noiseM)], point),
  }));
}

test('the limit changes where the road does', async () => {
  await addRoads([aRoad('primary', '90', [WEST, CENTRE]), aRoad('primary', '50', [CENTRE, EAST])]);

  expect(await limitsAlong(trackAlong([WEST, EAST], 45))).toEqual([90, 50]);
});

test('there and back meets the limit of each direction', async () => {
  await addRoads([aRoad('primary', '50', [WEST, EAST], { 'maxspeed:backward': '70' })]);

  expect(await limitsAlong(trackAlong([WEST, EAST, WEST], 47))).toEqual([50, 70]);
});

test('with no heading, the order of the fixes tells the direction', async () => {
  await addRoads([aRoad('primary', '50', [WEST, EAST], { 'maxspeed:backward': '70' })]);
  const track = trackAlong([EAST, WEST], 45).map((point) => ({ ...point, headingDeg: null }));

  expect(await limitsAlong(track)).toEqual([70]);
});

test('a street that is only crossed never lends its limit', async () => {
  await addRoads([
    aRoad('primary', '70', [WEST, CENTRE, EAST]),
    aRoad('residential', '30', [SOUTH, CENTRE, NORTH]),
  ]);

  expect(await limitsAlong(trackAlong(eastward(8), 20))).toEqual([70]);
});

test('a turn into a street is followed', async () => {
  await addRoads([
    aRoad('primary', '70', [WEST, CENTRE, EAST]),
    aRoad('residential', '30', [CENTRE, NORTH]),
  ]);

  expect(await limitsAlong(trackAlong([WEST, CENTRE, NORTH], 25))).toEqual([70, 30]);
});

test('a nearer road that cannot be reached is not taken', async () => {
  const alongside: Spot[] = [-50, 50].map((eastM) => [eastM, 10]);
  await addRoads([aRoad('primary', '70', [WEST, EAST]), aRoad('service', '30', alongside)]);

  expect(await limitsAlong(trackAlong(eastward(7), 28))).toEqual([70]);
});

test('a nearer one-way road that runs the other way is not taken', async () => {
  await addRoads([
    aRoad('primary', '70', eastward(0), { oneway: 'yes' }),
    aRoad('primary', '50', eastward(12), { oneway: '-1' }),
  ]);

  expect(await limitsAlong(trackAlong(eastward(10), 45))).toEqual([70]);
});

test('noisy fixes stay on their road', async () => {
  await addRoads([aRoad('primary', '70', eastward(0)), aRoad('primary', '50', eastward(20))]);

  expect(await limitsAlong(withNoise(trackAlong(eastward(0), 45), 10))).toEqual([70]);
});

test('past the end of the mapped roads the limit is unknown', async () => {
  await addRoads([aRoad('primary', '50', [WEST, CENTRE])]);

  expect(await limitsAlong(trackAlong([WEST, EAST], 45))).toEqual([50, 'unknown']);
});

test('the route is picked up again after a tunnel', async () => {
  await addRoads([aRoad('primary', '90', [WEST, CENTRE]), aRoad('primary', '50', [CENTRE, EAST])]);

  expect(await limitsAlong(trackAlong([WEST, EAST], 45).toSpliced(40, 80))).toEqual([90, 50]);
});

test('a vehicle that stands still stays on its road', async () => {
  await addRoads([aRoad('primary', '50', [WEST, EAST])]);
  const standing = trackAlong([WEST, EAST], 45).map((point) => ({
    ...point,
    ...positionOf(CENTRE),
    speedMps: 0,
  }));

  expect(await limitsAlong(withNoise(standing, 3))).toEqual([50]);
});

test('roads are found south of the equator and across the prime meridian', async () => {
  const origin = { lat: -0.001, lon: 0.001 };
  await addRoads([aRoad('primary', '50', [WEST, NORTH])], { origin });

  expect(await limitsAlong(trackAlong([WEST, NORTH], 45, origin))).toEqual([50]);
});

test('any track gets one answer a point', async () => {
  await addRoads([aRoad('primary', '50', [WEST, CENTRE, EAST])]);
  const metres = fc.integer({ min: -60, max: 60 });
  const position = fc.oneof(
    fc.tuple(metres, metres).map((spot) => positionOf(spot)),
    fc.record({ lat: fc.constantFrom(-90, 0, 90), lon: fc.constantFrom(-180, 0, 180) }),
  );
  const reading = fc.record({
    speedMps: fc.nat(100),
    isSpeedMeasured: fc.boolean(),
    headingDeg: fc.option(fc.nat(360)),
    accuracyM: fc.option(fc.nat(50)),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(position, reading)), async (points) => {
      const track = points.map(([where, rest], index) => ({ t: index * 1000, ...where, ...rest }));

      const { speedLimits, ways } = await source.roadsAlong(track, 'car');

      expect(speedLimits).toHaveLength(track.length);
      expect(ways).toHaveLength(track.length);
    }),
  );
});
