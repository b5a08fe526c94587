import Flatbush from 'flatbush';
import { gridDistanceM, numberInTile, type GridBox, type GridPoint } from './grid.ts';
import type { Limits, RoadClass } from '../limits/road.ts';
import { readPieces } from './tileFormat.ts';

/** Half of Flatbush's default, which suits searches that find only a few edges. */
const INDEX_NODE_SIZE = 8;

/** A straight segment of road, in one direction of travel. Edges join where their ends are equal. */
export interface Edge {
  from: GridPoint;
  to: GridPoint;
  lengthM: number;
  roadClass: RoadClass;
  limits: Limits;
}

/** The edges of one stored tile, indexed by where they lie. */
export class RoadTile {
  readonly edges: Edge[];
  readonly #index: Flatbush;
  readonly #edgesByStart: Map<number, Edge[]>;

  constructor(bytes: Uint8Array) {
    this.edges = readEdges(bytes);
    this.#edgesByStart = Map.groupBy(this.edges, (edge) => numberInTile(edge.from));
    this.#index = new Flatbush(this.edges.length, INDEX_NODE_SIZE, Int32Array);
    for (const { from, to } of this.edges) {
      this.#index.add(
        Math.min(from.x, to.x),
        Math.min(from.y, to.y),
        Math.max(from.x, to.x),
        Math.max(from.y, to.y),
      );
    }
    this.#index.finish();
  }

  /** The point must lie in this tile. */
  edgesLeaving(point: GridPoint): Edge[] {
    return this.#edgesByStart.get(numberInTile(point)) ?? [];
  }

  edgesIn({ minX, minY, maxX, maxY }: GridBox): Edge[] {
    return this.#index.search(minX, minY, maxX, maxY).map((index) => this.edges[index]);
  }
}

function readEdges(bytes: Uint8Array): Edge[] {
  const edges: Edge[] = [];
  for (const { road, points } of readPieces(bytes)) {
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
