import {
  KMH_PER_MPS,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  SECOND_MS,
  type Position,
  type TrackPoint,
} from '@fleet/domain';
import type { Tags } from '../src/context/limits/tags.ts';
import type { OsmNode } from '../src/context/roadImport/OsmFile.ts';
import { headerBlock, nodeBlock, wayBlock } from './osmExtract.ts';

/** In the middle of France, where four tiles meet. */
export const ORIGIN = { lat: 47, lon: 2 };

/** Metres east and north of an origin. */
export type Spot = [number, number];

export interface MadeUpRoad {
  tags: Tags;
  spots: Spot[];
}

export function aRoad(highway: string, maxspeed: string | null, spots: Spot[], tags: Tags = {}) {
  return { tags: { highway, ...(maxspeed && { maxspeed }), ...tags }, spots };
}

/** A straight line of 2 km that runs east, this far north of the origin. */
export function eastward(northM = 0): Spot[] {
  return [-1000, 1000].map((eastM) => [eastM, northM]);
}

export function positionOf([eastM, northM]: Spot, origin: Position = ORIGIN) {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: origin.lon + eastM / METRES_PER_DEGREE / Math.cos(origin.lat * RADIANS_PER_DEGREE),
  };
}

/** The bytes of an .osm.pbf file. Roads join where they name the same spot. */
export function extractOf(roads: MadeUpRoad[], origin = ORIGIN) {
  const nodes = new Map<string, OsmNode>();
  function nodeIdAt(spot: Spot) {
    const node = nodes.get(spot.join()) ?? { id: nodes.size + 1, ...positionOf(spot, origin) };
    nodes.set(spot.join(), node);
    return node.id;
  }
  const ways = roads.map(({ tags, spots }, id) => ({ id, tags, refs: spots.map(nodeIdAt) }));
  return Buffer.concat([headerBlock(), nodeBlock([...nodes.values()]), wayBlock(ways)]);
}

/** A perfect fix every second, at a steady speed from spot to spot. */
export function trackAlong(spots: Spot[], kmh: number, origin = ORIGIN) {
  const speedMps = kmh / KMH_PER_MPS;
  const track: TrackPoint[] = [];
  let drivenM = 0;
  for (const [index, [east, north]] of spots.slice(0, -1).entries()) {
    const [eastM, northM] = [spots[index + 1][0] - east, spots[index + 1][1] - north];
    const legM = Math.hypot(eastM, northM);
    const headingDeg = (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
    for (; drivenM < legM; drivenM += speedMps) {
      const share = drivenM / legM;
      const position = positionOf([east + eastM * share, north + northM * share], origin);
      const t = track.length * SECOND_MS;
      track.push({ t, ...position, speedMps, isSpeedMeasured: true, headingDeg, accuracyM: 5 });
    }
    drivenM -= legM;
  }
  return track;
}
