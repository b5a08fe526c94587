import type { Way } from '@fleet/analysis';
import { WALKING_MPS } from '@fleet/domain';
import type { Line } from '../lines/line.ts';
import { NETWORK_RADIUS_M } from '../matching/matchTrack.ts';
import type { Fix } from '../matching/steadyFixes.ts';
import { gridDistanceM, METRES_PER_Y, metresPerX, pointBetween } from '../roads/grid.ts';
import type { RoadNetwork, RoadSource } from '../roads/RoadNetwork.ts';
import { metresToLine, metresToRoad, NEAR_M, type Spot } from './nearby.ts';

/** The last fix before a ferry or a train hides the sky lies within this of its mapped line. */
const TERMINAL_M = NETWORK_RADIUS_M;
/** A way through a gap strays from the straight line by up to a quarter of its length. */
const BEND_SHARE = 1 / 4;
const WIDEST_BEND_M = 1000;
/** This far from its quay, a ship may be anywhere. */
const OUT_AT_SEA_M = 2000;
/** The stations of a subway are at least this far apart. */
const BETWEEN_STATIONS_M = 400;

export type FixOnWay = Fix & { way: Way };

/** The last fix before a silence, and the first after it. */
type Gap = [FixOnWay, FixOnWay];

interface Trip {
  /** Holds the ways around its fixes. */
  network: RoadNetwork;
  roads: RoadSource;
  isSeenDriving: boolean;
}

export async function wayThroughGap(gap: Gap, trip: Trip): Promise<Way> {
  const { network, roads } = trip;
  const carrier = carrierThrough(gap, network);
  if (carrier && gap.every(({ way }) => way === carrier)) return carrier;
  if (carrier && !(await hasRoadThrough(gap, roads))) return carrier;
  const mayBeSubway =
    lengthM(gap) >= BETWEEN_STATIONS_M && gap.some((end) => isOverSubway(end, network));
  return mayBeSubway ? subwayOrRoad(gap, trip) : wayByEnds(gap, network);
}

/** Where a road runs the same way, a subway takes a stop at each end, and a trip that is not seen to drive. */
async function subwayOrRoad(gap: Gap, { network, roads, isSeenDriving }: Trip): Promise<Way> {
  if (await hasRoadThrough(gap, roads)) {
    if (isSeenDriving) return wayByEnds(gap, network);
    if (gap.some(({ speedMps }) => speedMps >= WALKING_MPS)) return 'doubtful';
  }
  const asStation = (end: FixOnWay): FixOnWay =>
    isOverSubway(end, network) ? { ...end, way: 'railway' } : end;
  return wayByEnds([asStation(gap[0]), asStation(gap[1])], network);
}

/** The ferry or car train that could have crossed a gap, since there are no fixes on a car deck. */
function carrierThrough(gap: Gap, network: RoadNetwork): Way | undefined {
  const radiusM = Math.min(bendM(gap), TERMINAL_M);
  const isAtSea = (end: FixOnWay): boolean =>
    lengthM(gap) >= OUT_AT_SEA_M && end.way === 'unmapped';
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
  const ways = gap.map(({ way }) => way);
  const isByRails = (end: FixOnWay): boolean =>
    end.way === 'railway' ||
    isBeside('railway', end, end.way === 'road' ? NEAR_M : TERMINAL_M, network);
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

/** Over a tunnel and with no heading from satellites, as at a station. */
function isOverSubway(fix: Fix, network: RoadNetwork): boolean {
  return !fix.direction && isBeside('railway_tunnel', fix, NEAR_M, network);
}

function isBeside(line: Line, { point }: Fix, radiusM: number, network: RoadNetwork): boolean {
  const lines = network.linesNear([point], radiusM);
  return metresToLine(line, { point, direction: null }, radiusM, lines) < Infinity;
}

function bendM(gap: Gap): number {
  return Math.min(Math.max(lengthM(gap) * BEND_SHARE, NEAR_M), WIDEST_BEND_M);
}

function lengthM([from, to]: Gap): number {
  return gridDistanceM(from.point, to.point);
}
