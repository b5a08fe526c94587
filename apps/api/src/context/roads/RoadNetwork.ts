import { splitWhere } from '@fleet/domain';
import FlatQueue from 'flatqueue';
import {
  boxOf,
  gridDistanceM,
  tileAt,
  tilesIn,
  widen,
  type GridBox,
  type GridPoint,
} from './grid.ts';
import type { PieceIndex, Segment } from './PieceIndex.ts';
import type { Edge, LineSegment, RoadTile } from './RoadTile.ts';
import { MAX_SEGMENT_M } from './tileFormat.ts';

interface Arrival {
  point: GridPoint;
  metres: number;
}

export interface RoadSource {
  /** A network that holds every road and line within `radiusM` of any of the points. */
  networkAround(points: GridPoint[], radiusM: number): Promise<RoadNetwork>;
}

/** The tiles that can hold a segment passing within `radiusM` of any of the points. */
export function tilesAround(points: GridPoint[], radiusM: number): Set<number> {
  const runs = splitWhere(points, (last, next) => tileAt(last) !== tileAt(next));
  return new Set(runs.flatMap((run) => tilesReaching(widen(boxOf(run), radiusM))));
}

function tilesReaching(box: GridBox): number[] {
  return tilesIn(widen(box, MAX_SEGMENT_M));
}

/** The roads around one trip. */
export class RoadNetwork {
  readonly #tiles: Map<number, RoadTile>;
  /** One fix after another asks the way through the same junctions. */
  readonly #edgesByStart = new Map<GridPoint, Edge[]>();

  constructor(tiles: Map<number, RoadTile>) {
    this.#tiles = tiles;
  }

  /** Every edge that passes within `radiusM` of any of the points, and some that pass further off. */
  edgesNear(points: GridPoint[], radiusM: number): Edge[] {
    return this.#within(widen(boxOf(points), radiusM), (tile) => tile.edges);
  }

  linesNear(points: GridPoint[], radiusM: number): LineSegment[] {
    return this.#within(widen(boxOf(points), radiusM), (tile) => tile.lines);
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

  #within<Item extends Segment>(
    box: GridBox,
    indexOf: (tile: RoadTile) => PieceIndex<Item>,
  ): Item[] {
    let found: Item[] = [];
    for (const number of tilesReaching(box)) {
      const tile = this.#tiles.get(number);
      if (tile) found = found.concat(indexOf(tile).within(box));
    }
    return found;
  }

  #edgesLeaving(point: GridPoint): Edge[] {
    let edges = this.#edgesByStart.get(point);
    if (!edges) {
      edges = this.edgesNear([point], 0).filter(({ from }) => isSamePoint(from, point));
      this.#edgesByStart.set(point, edges);
    }
    return edges;
  }
}

function isSamePoint(first: GridPoint, second: GridPoint): boolean {
  return first.x === second.x && first.y === second.y;
}
