import Flatbush from 'flatbush';
import type { GridBox, GridPoint } from './grid.ts';

/** Half of Flatbush's default, which suits searches that find only a few pieces. */
const INDEX_NODE_SIZE = 8;

export interface Segment {
  from: GridPoint;
  to: GridPoint;
  lengthM: number;
}

/** Where a piece lies on the map, and where it begins in its tile's bytes. */
export interface Outline {
  box: GridBox;
  offset: number;
}

/**
 * Finds straight segments by where they lie. A trip passes few of a tile's pieces, and segments take
 * far more memory than their bytes, so a piece is cut into them only once a search reaches it.
 */
export class PieceIndex<Item extends Segment> {
  readonly #pieces: { offset: number; segments: Item[] | null }[];
  readonly #segmentsAt: (offset: number) => Item[];
  /** Flatbush cannot be empty. */
  readonly #index: Flatbush | undefined;

  constructor(outlines: Outline[], segmentsAt: (offset: number) => Item[]) {
    this.#pieces = outlines.map(({ offset }) => ({ offset, segments: null }));
    this.#segmentsAt = segmentsAt;
    if (outlines.length === 0) return;
    this.#index = new Flatbush(outlines.length, INDEX_NODE_SIZE, Int32Array);
    for (const { box } of outlines) this.#index.add(box.minX, box.minY, box.maxX, box.maxY);
    this.#index.finish();
  }

  within(box: GridBox): Item[] {
    const found: Item[] = [];
    for (const index of this.#index?.search(box.minX, box.minY, box.maxX, box.maxY) ?? []) {
      const piece = this.#pieces[index];
      piece.segments ??= this.#segmentsAt(piece.offset);
      for (const segment of piece.segments) if (mayTouch(segment, box)) found.push(segment);
    }
    return found;
  }
}

function mayTouch({ from, to }: Segment, { minX, minY, maxX, maxY }: GridBox): boolean {
  return (
    Math.max(from.x, to.x) >= minX &&
    Math.min(from.x, to.x) <= maxX &&
    Math.max(from.y, to.y) >= minY &&
    Math.min(from.y, to.y) <= maxY
  );
}
