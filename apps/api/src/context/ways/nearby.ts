import { highestKmh } from '../limits/limitAt.ts';
import type { Line } from '../lines/line.ts';
import { placesOn, type Place } from '../matching/placesOn.ts';
import type { Fix } from '../matching/steadyFixes.ts';
import type { RoadNetwork } from '../roads/RoadNetwork.ts';
import type { LineSegment } from '../roads/RoadTile.ts';

/** A fix further than this from a road or a railway is not on it. */
export const NEAR_M = 60;
/** Most fixes are this close to their road, and so small a search meets few others. */
const USUALLY_WITHIN_M = 10;
/** The cosine of 45°. A way at a wider angle is being crossed, not followed. */
export const LEAST_ALIGNMENT = 0.7;

export type Spot = Pick<Fix, 'point' | 'direction'>;

/** To the nearest that runs the same way. Infinity if there is none within the radius. */
export function metresToRoad(spot: Spot, radiusM: number, network: RoadNetwork): number {
  const nearestWithin = (metres: number): number => nearestM(roadsAlongside(spot, metres, network));
  const closeM = nearestWithin(Math.min(USUALLY_WITHIN_M, radiusM));
  return closeM < Infinity ? closeM : nearestWithin(radiusM);
}

/** Likewise. A line is stored in one direction and travelled in both. */
export function metresToLine(
  line: Line,
  spot: Spot,
  radiusM: number,
  among: LineSegment[],
): number {
  if (among.length === 0) return Infinity;
  const segments = among.filter((each) => each.line === line);
  const places = placesOn(segments, spot, { radiusM, leastAlignment: -Infinity });
  return nearestM(places.filter(({ alignment }) => Math.abs(alignment) >= LEAST_ALIGNMENT));
}

/** The most that a car may do on any road close by that runs the same way. */
export function fastestRoadKmh(spot: Spot, network: RoadNetwork): number {
  const places = roadsAlongside(spot, NEAR_M, network);
  return Math.max(...places.map(({ edge }) => highestKmh(edge.limits.car) ?? Infinity));
}

function roadsAlongside(spot: Spot, radiusM: number, network: RoadNetwork): Place[] {
  const edges = network.edgesNear([spot.point], radiusM);
  return placesOn(edges, spot, { radiusM, leastAlignment: LEAST_ALIGNMENT });
}

function nearestM(places: { awayM: number }[]): number {
  return places.reduce((leastM, { awayM }) => Math.min(leastM, awayM), Infinity);
}
