import { expect, test } from 'vitest';
import { aRoad, positionOf, type Spot } from '../../../test/madeUpRoads.ts';
import { useRealContext } from '../../../test/useRealContext.ts';
import { toGridPoint } from './grid.ts';
import { RoadCache } from './RoadCache.ts';

const { db, addRoads } = await useRealContext();

test('the way across the border of two tiles is found in both directions', async () => {
  const spots: Spot[] = [-15, -5, 5, 15].map((eastM) => [eastM, 300]);
  await addRoads([aRoad('primary', '50', spots)]);
  const [west, , , east] = spots.map((spot) => toGridPoint(positionOf(spot)));

  const network = await new RoadCache(db).networkAround([west, east], 0);

  expect(network.metresBetween(west, east, 50)).toBeCloseTo(30, 0);
  expect(network.metresBetween(east, west, 50)).toBeCloseTo(30, 0);
});
