import { toGridPoint, type GridPoint } from '../roads/grid.ts';
import type { OsmNode } from './OsmFile.ts';

/** Further west than any longitude. */
const NOT_SEEN = -(2 ** 31);

/**
 * The positions of the nodes that roads use, at 16 bytes each. A country has tens of millions,
 * which is more than a Map can hold.
 */
export class NodePositions {
  readonly #ids: Float64Array;
  readonly #xs: Int32Array;
  readonly #ys: Int32Array;

  constructor(sortedIds: Float64Array) {
    this.#ids = sortedIds;
    this.#xs = new Int32Array(this.#ids.length).fill(NOT_SEEN);
    this.#ys = new Int32Array(this.#ids.length);
  }

  /** Ignores a node that no road uses. */
  note(node: OsmNode): void {
    const index = this.#indexOf(node.id);
    if (index === -1) return;
    const { x, y } = toGridPoint(node);
    this.#xs[index] = x;
    this.#ys[index] = y;
  }

  /** Null for a node that lies outside the extract. */
  get(id: number): GridPoint | null {
    const index = this.#indexOf(id);
    if (index === -1 || this.#xs[index] === NOT_SEEN) return null;
    return { x: this.#xs[index], y: this.#ys[index] };
  }

  #indexOf(id: number): number {
    let low = 0;
    let high = this.#ids.length - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.#ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    return this.#ids[low] === id ? low : -1;
  }
}
