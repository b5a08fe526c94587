import { gridDistanceM, numberInTile, type GridPoint } from './grid.ts';
import type { Limits, RoadClass } from '../limits/road.ts';
import type { Line } from '../lines/line.ts';
import { SegmentIndex, type Segment } from './SegmentIndex.ts';
import { readPieces, type LinePiece, type RoadPiece } from './tileFormat.ts';

/** A straight segment of road, in one direction of travel. Edges join where their ends are equal. */
export interface Edge extends Segment {
  roadClass: RoadClass;
  limits: Limits;
}

export interface LineSegment extends Segment {
  line: Line;
}

/** The edges and lines of one stored tile, indexed by where they lie. */
export class RoadTile {
  readonly segmentCount: number;
  readonly edges: SegmentIndex<Edge>;
  readonly lines: SegmentIndex<LineSegment>;
  readonly #edgesByStart: Map<number, Edge[]>;

  constructor(bytes: Uint8Array) {
    const pieces = readPieces(bytes);
    const edges = readEdges(pieces.filter((piece) => 'road' in piece));
    const lines = pieces.filter((piece) => 'line' in piece).flatMap(segmentsOf);
    this.segmentCount = edges.length + lines.length;
    this.#edgesByStart = Map.groupBy(edges, (edge) => numberInTile(edge.from));
    this.edges = new SegmentIndex(edges);
    this.lines = new SegmentIndex(lines);
  }

  /** The point must lie in this tile. */
  edgesLeaving(point: GridPoint): Edge[] {
    return this.#edgesByStart.get(numberInTile(point)) ?? [];
  }
}

function segmentsOf({ line, points }: LinePiece): LineSegment[] {
  return points.slice(1).map((to, index) => {
    const from = points[index];
    return { from, to, lengthM: gridDistanceM(from, to), line };
  });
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
