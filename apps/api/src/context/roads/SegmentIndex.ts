import Flatbush from 'flatbush';
import type { GridBox, GridPoint } from './grid.ts';

/** Half of Flatbush's default, which suits searches that find only a few segments. */
const INDEX_NODE_SIZE = 8;

export interface Segment {
  from: GridPoint;
  to: GridPoint;
  lengthM: number;
}

/** Straight segments, found by where they lie. */
export class SegmentIndex<Item extends Segment> {
  readonly #segments: Item[];
  /** Flatbush cannot be empty. */
  readonly #index: Flatbush | undefined;

  constructor(segments: Item[]) {
    this.#segments = segments;
    if (segments.length === 0) return;
    this.#index = new Flatbush(segments.length, INDEX_NODE_SIZE, Int32Array);
    for (const { from, to } of segments) {
      this.#index.add(
        Math.min(from.x, to.x),
        Math.min(from.y, to.y),
        Math.max(from.x, to.x),
        Math.max(from.y, to.y),
      );
    }
    this.#index.finish();
  }

  within({ minX, minY, maxX, maxY }: GridBox): Item[] {
    return this.#index?.search(minX, minY, maxX, maxY).map((index) => this.#segments[index]) ?? [];
  }
}
