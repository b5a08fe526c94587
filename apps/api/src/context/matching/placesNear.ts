import { METRES_PER_Y, metresPerX } from '../roads/grid.ts';
import type { RoadNetwork } from '../roads/RoadNetwork.ts';
import type { Edge } from '../roads/RoadTile.ts';
import type { Fix } from './steadyFixes.ts';

/** The spot on an edge that is nearest to a fix. */
export interface Place {
  edge: Edge;
  /** From the beginning of the edge. */
  alongM: number;
  /** From the fix. */
  awayM: number;
  /** How far the fix lies before the edge's beginning or past its end. */
  beyondM: number;
  /** The cosine of the angle between edge and heading, or 1 where the heading is unknown. */
  alignment: number;
}

export function placesNear(
  fix: Fix,
  { radiusM, leastAlignment }: { radiusM: number; leastAlignment: number },
  network: RoadNetwork,
): Place[] {
  const { point, direction } = fix;
  const xScale = metresPerX(point.y);
  const places: Place[] = [];
  for (const edge of network.edgesNear(point, radiusM)) {
    const { from, to, lengthM } = edge;
    const east = ((to.x - from.x) * xScale) / lengthM;
    const north = ((to.y - from.y) * METRES_PER_Y) / lengthM;
    const alignment = direction ? direction.east * east + direction.north * north : 1;
    if (alignment < leastAlignment) continue;

    const fixEastM = (point.x - from.x) * xScale;
    const fixNorthM = (point.y - from.y) * METRES_PER_Y;
    const aheadM = fixEastM * east + fixNorthM * north;
    const asideM = fixEastM * north - fixNorthM * east;
    const alongM = Math.min(Math.max(aheadM, 0), lengthM);
    const beyondM = Math.abs(aheadM - alongM);
    const awayM = Math.hypot(asideM, beyondM);
    if (awayM <= radiusM) places.push({ edge, alongM, awayM, beyondM, alignment });
  }
  return places;
}
