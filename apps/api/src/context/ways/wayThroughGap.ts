import type { Way } from '@fleet/analysis';
import type { Line } from '../lines/line.ts';
import type { Fix } from '../matching/steadyFixes.ts';
import { gridDistanceM, METRES_PER_Y, metresPerX, pointBetween } from '../roads/grid.ts';
import type { RoadNetwork, RoadSource } from '../roads/RoadNetwork.ts';
import { metresToLine, metresToRoad, NEAR_M, type Spot } from './nearby.ts';
import { wayAt } from './wayAt.ts';

/** The last fix before a ferry or a train hides the sky lies within this of its mapped line. */
export const TERMINAL_M = 250;
/** A way through a gap strays from the straight line by up to a quarter of its length. */
const BEND_SHARE = 1 / 4;
const WIDEST_BEND_M = 1000;
/** This far from its quay, a ship may be anywhere. */
const OUT_AT_SEA_M = 2000;
/** The stations of a subway are at least this far apart. */
const BETWEEN_STATIONS_M = 400;

/** The last fix before a silence, and the first after it. */
type Gap = [Fix, Fix];

/** `network` holds the ways around the gap's ends. */
export async function wayThroughGap(
  gap: Gap,
  network: RoadNetwork,
  roads: RoadSource,
): Promise<Way> {
  const carrier = carrierThrough(gap, network);
  if (!carrier) return wayByEnds(gap, network);
  if (gap.every((end) => wayAt(end, network) === carrier)) return carrier;
  return (await hasRoadThrough(gap, roads)) ? wayByEnds(gap, network) : carrier;
}

/** The ferry or car train that could have crossed a gap, since there are no fixes on a car deck. */
function carrierThrough(gap: Gap, network: RoadNetwork): Way | undefined {
  const radiusM = Math.min(bendM(gap), TERMINAL_M);
  const isAtSea = (end: Fix): boolean =>
    lengthM(gap) >= OUT_AT_SEA_M && wayAt(end, network) === 'unmapped';
  if (gap.every((end) => isBeside('car_train', end, radiusM, network))) return 'car_train';
  const offRoute = gap.filter((end) => !isBeside('ferry', end, radiusM, network));
  return offRoute.length < gap.length && offRoute.every(isAtSea) ? 'ferry' : undefined;
}

/** Whether a bridge or a tunnel runs the same way. */
async function hasRoadThrough(gap: Gap, roads: RoadSource): Promise<boolean> {
  const middle = middleOf(gap);
  const network = await roads.networkAround([middle.point], bendM(gap));
  return metresToRoad(middle, bendM(gap), network) < Infinity;
}

/** A gap was crossed by rail if one end is on the rails, and the other at least beside them. */
function wayByEnds(gap: Gap, network: RoadNetwork): Way {
  const mayBeSubway = lengthM(gap) >= BETWEEN_STATIONS_M;
  const ways = gap.map((end) =>
    mayBeSubway && isAtSubwayStation(end, network) ? 'railway' : wayAt(end, network),
  );
  const isByRails = (end: Fix, index: number): boolean =>
    ways[index] === 'railway' ||
    isBeside('railway', end, ways[index] === 'road' ? NEAR_M : TERMINAL_M, network);
  if (gap.every(isByRails)) return ways.includes('railway') ? 'railway' : 'doubtful';
  return ways.includes('road') ? 'road' : 'unmapped';
}

function middleOf(gap: Gap): Spot {
  const [{ point: from }, { point: to }] = gap;
  const east = ((to.x - from.x) * metresPerX(from.y)) / lengthM(gap);
  const north = ((to.y - from.y) * METRES_PER_Y) / lengthM(gap);
  const direction = lengthM(gap) > NEAR_M ? { east, north } : null;
  return { point: pointBetween(from, to, 0.5), direction };
}

/** Over a tunnel and with no heading from satellites, unlike a car in the street above. */
function isAtSubwayStation(fix: Fix, network: RoadNetwork): boolean {
  return !fix.direction && isBeside('railway_tunnel', fix, NEAR_M, network);
}

function isBeside(line: Line, { point }: Fix, radiusM: number, network: RoadNetwork): boolean {
  return metresToLine(line, { point, direction: null }, radiusM, network) < Infinity;
}

function bendM(gap: Gap): number {
  return Math.min(Math.max(lengthM(gap) * BEND_SHARE, NEAR_M), WIDEST_BEND_M);
}

function lengthM([from, to]: Gap): number {
  return gridDistanceM(from.point, to.point);
}
