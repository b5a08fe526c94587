import type { Limits, RoadClass } from '../limits/road.ts';
import type { Line } from '../lines/line.ts';
import { boxOf, gridDistanceM } from './grid.ts';
import { PieceIndex, type Outline, type Segment } from './PieceIndex.ts';
import { readPieceAt, readPieces, type Piece } from './tileFormat.ts';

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
  readonly storedBytes: number;
  readonly edges: PieceIndex<Edge>;
  readonly lines: PieceIndex<LineSegment>;

  constructor(bytes: Uint8Array) {
    const roads: Outline[] = [];
    const lines: Outline[] = [];
    for (const { piece, offset } of readPieces(bytes)) {
      ('road' in piece ? roads : lines).push({ box: boxOf(piece.points), offset });
    }
    this.storedBytes = bytes.length;
    this.edges = new PieceIndex(roads, (offset) => edgesOf(readPieceAt(bytes, offset)));
    this.lines = new PieceIndex(lines, (offset) => lineSegmentsOf(readPieceAt(bytes, offset)));
  }
}

function edgesOf(piece: Piece): Edge[] {
  if (!('road' in piece)) return [];
  const { roadClass, forward, backward } = piece.road;
  const edges: Edge[] = [];
  for (let index = 1; index < piece.points.length; index++) {
    const from = piece.points[index - 1];
    const to = piece.points[index];
    const lengthM = gridDistanceM(from, to);
    if (forward) edges.push({ from, to, lengthM, roadClass, limits: forward });
    if (backward) edges.push({ from: to, to: from, lengthM, roadClass, limits: backward });
  }
  return edges;
}

function lineSegmentsOf(piece: Piece): LineSegment[] {
  if (!('line' in piece)) return [];
  const { line, points } = piece;
  return points.slice(1).map((to, index) => {
    const from = points[index];
    return { from, to, lengthM: gridDistanceM(from, to), line };
  });
}
