/** Reserves only addresses, not memory. A billion nodes is more than the roads of a continent use. */
const MAX_BYTES = 8 * 1024 ** 3;
const ID_BYTES = Float64Array.BYTES_PER_ELEMENT;

/** Grows in place, because copying a country's ids would double the import's memory. */
export class NodeIdList {
  readonly #ids = new Float64Array(new ArrayBuffer(0, { maxByteLength: MAX_BYTES }));

  add(ids: number[]): void {
    const start = this.#ids.length;
    this.#ids.buffer.resize((start + ids.length) * ID_BYTES);
    this.#ids.set(ids, start);
  }

  sortedDistinct(): Float64Array {
    const ids = this.#ids.sort();
    let count = 0;
    for (let index = 0; index < ids.length; index++) {
      if (count === 0 || ids[index] !== ids[count - 1]) ids[count++] = ids[index];
    }
    ids.buffer.resize(count * ID_BYTES);
    return ids;
  }
}
