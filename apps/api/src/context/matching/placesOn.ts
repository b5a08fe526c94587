import { hypotenuse, METRES_PER_Y, metresPerX } from '../roads/grid.ts';
import type { Edge } from '../roads/RoadTile.ts';
import type { Segment } from '../roads/PieceIndex.ts';
import type { Fix } from './steadyFixes.ts';

/** The spot on an edge that is nearest to a fix. */
export interface Place<On extends Segment = Edge> {
  edge: On;
  /** From the beginning of the edge. */
  alongM: number;
  /** From the fix. */
  awayM: number;
  /** How far the fix lies before the edge's beginning or past its end. */
  beyondM: number;
  /** The cosine of the angle between edge and heading, or 1 where the heading is unknown. */
  alignment: number;
}

interface Search {
  radiusM: number;
  leastAlignment: number;
}

export function placesOn<On extends Segment>(
  edges: On[],
  { point, direction }: Pick<Fix, 'point' | 'direction'>,
  { radiusM, leastAlignment }: Search,
): Place<On>[] {
  const xScale = metresPerX(point.y);
  const places: Place<On>[] = [];
  for (const edge of edges) {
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
    const awayM = hypotenuse(asideM, beyondM);
    if (awayM <= radiusM) places.push({ edge, alongM, awayM, beyondM, alignment });
  }
  return places;
}
