import { PbfWriter } from 'pbf';
import { gridDistanceM, pointBetween, tileAt, type GridPoint } from '../roads/grid.ts';
import { MAX_SEGMENT_M, writePiece, type RoadPiece } from '../roads/tileFormat.ts';

/** Roads cut into tiles, waiting to be stored. */
export class TileBatch {
  readonly #writers = new Map<number, PbfWriter>();
  #byteCount = 0;

  get byteCount(): number {
    return this.#byteCount;
  }

  add({ road, points: roadPoints }: RoadPiece): void {
    const points = withShortSegments(roadPoints);
    let start = 0;
    for (let end = 1; end < points.length; end++) {
      const tile = tileAt(points[start]);
      if (tileAt(points[end]) === tile && end < points.length - 1) continue;
      this.#write(tile, { road, points: points.slice(start, end + 1) });
      start = end;
    }
  }

  /** Hands over what was added, and starts afresh. */
  take(): { tile: number; pieces: Uint8Array }[] {
    const tiles = Array.from(this.#writers, ([tile, writer]) => ({
      tile,
      pieces: writer.finish(),
    }));
    this.#writers.clear();
    this.#byteCount = 0;
    return tiles;
  }

  #write(tile: number, piece: RoadPiece): void {
    const writer = this.#writers.get(tile) ?? new PbfWriter();
    this.#writers.set(tile, writer);
    const before = writer.pos;
    writePiece(writer, piece);
    this.#byteCount += writer.pos - before;
  }
}

function withShortSegments(points: GridPoint[]): GridPoint[] {
  const result = [points[0]];
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const parts = Math.ceil(gridDistanceM(from, to) / MAX_SEGMENT_M);
    for (let part = 1; part < parts; part++) result.push(pointBetween(from, to, part / parts));
    result.push(to);
  }
  return result;
}
