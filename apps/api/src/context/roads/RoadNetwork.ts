import FlatQueue from 'flatqueue';
import { boxAround, gridDistanceM, tileAt, tilesIn, type GridPoint } from './grid.ts';
import type { Edge, LineSegment, RoadTile } from './RoadTile.ts';
import type { Segment, SegmentIndex } from './SegmentIndex.ts';
import { MAX_SEGMENT_M } from './tileFormat.ts';

interface Arrival {
  point: GridPoint;
  metres: number;
}

export interface RoadSource {
  /** A network that holds every road and line within `radiusM` of any of the points. */
  networkAround(points: GridPoint[], radiusM: number): Promise<RoadNetwork>;
}

/** The tiles that can hold an edge passing within `radiusM` of the point. */
export function tilesNear(point: GridPoint, radiusM: number): number[] {
  return tilesIn(boxAround(point, radiusM + MAX_SEGMENT_M));
}

/** The roads around one trip. */
export class RoadNetwork {
  readonly #tiles: Map<number, RoadTile>;

  constructor(tiles: Map<number, RoadTile>) {
    this.#tiles = tiles;
  }

  /** Every edge that passes within `radiusM`, and some that pass a little further off. */
  edgesNear(point: GridPoint, radiusM: number): Edge[] {
    return this.#near(point, radiusM, (tile) => tile.edges);
  }

  linesNear(point: GridPoint, radiusM: number): LineSegment[] {
    return this.#near(point, radiusM, (tile) => tile.lines);
  }

  /** The length of the shortest way by road, found by A*. Infinity if it is over `withinM`. */
  metresBetween(start: GridPoint, goal: GridPoint, withinM: number): number {
    if (isSamePoint(start, goal)) return 0;
    if (gridDistanceM(start, goal) > withinM) return Infinity;

    const driven = new Set<Edge>();
    const queue = new FlatQueue<Arrival>();
    for (let at: Arrival | undefined = { point: start, metres: 0 }; at; at = queue.pop()) {
      for (const edge of this.#edgesLeaving(at.point)) {
        const metres = at.metres + edge.lengthM;
        if (isSamePoint(edge.to, goal)) return metres;
        const leastTotalM = metres + gridDistanceM(edge.to, goal);
        if (leastTotalM > withinM || driven.has(edge)) continue;
        driven.add(edge);
        queue.push({ point: edge.to, metres }, leastTotalM);
      }
    }
    return Infinity;
  }

  #near<Item extends Segment>(
    point: GridPoint,
    radiusM: number,
    indexOf: (tile: RoadTile) => SegmentIndex<Item>,
  ): Item[] {
    const box = boxAround(point, radiusM);
    const found: Item[] = [];
    for (const number of tilesNear(point, radiusM)) {
      const tile = this.#tiles.get(number);
      if (tile) found.push(...indexOf(tile).within(box));
    }
    return found;
  }

  #edgesLeaving(point: GridPoint): Edge[] {
    return this.#tiles.get(tileAt(point))?.edgesLeaving(point) ?? [];
  }
}

function isSamePoint(first: GridPoint, second: GridPoint): boolean {
  return first.x === second.x && first.y === second.y;
}
