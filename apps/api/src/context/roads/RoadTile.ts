import { gridDistanceM, numberInTile, type GridBox, type GridPoint } from './grid.ts';
import type { Limits, RoadClass } from '../limits/road.ts';
import { SegmentIndex, type Segment } from './SegmentIndex.ts';
import { readPieces, type RoadPiece } from './tileFormat.ts';

/** A straight segment of road, in one direction of travel. Edges join where their ends are equal. */
export interface Edge extends Segment {
  roadClass: RoadClass;
  limits: Limits;
}

/** The edges of one stored tile, indexed by where they lie. */
export class RoadTile {
  readonly edges: Edge[];
  readonly #index: SegmentIndex<Edge>;
  readonly #edgesByStart: Map<number, Edge[]>;

  constructor(bytes: Uint8Array) {
    this.edges = readEdges(readPieces(bytes).filter((piece) => 'road' in piece));
    this.#edgesByStart = Map.groupBy(this.edges, (edge) => numberInTile(edge.from));
    this.#index = new SegmentIndex(this.edges);
  }

  /** The point must lie in this tile. */
  edgesLeaving(point: GridPoint): Edge[] {
    return this.#edgesByStart.get(numberInTile(point)) ?? [];
  }

  edgesIn(box: GridBox): Edge[] {
    return this.#index.within(box);
  }
}

function readEdges(pieces: RoadPiece[]): Edge[] {
  const edges: Edge[] = [];
  for (const { road, points } of pieces) {
    const { roadClass, forward, backward } = road;
    for (let index = 1; index < points.length; index++) {
      const from = points[index - 1];
      const to = points[index];
      const lengthM = gridDistanceM(from, to);
      if (forward) edges.push({ from, to, lengthM, roadClass, limits: forward });
      if (backward) edges.push({ from: to, to: from, lengthM, roadClass, limits: backward });
    }
  }
  return edges;
}
