import { gridDistanceM, pointBetween, tileAt, type GridPoint } from '../roads/grid.ts';
import type { TilePart } from '../roads/regions.ts';
import { MAX_SEGMENT_M, writePieces, type Piece } from '../roads/tileFormat.ts';

export function cutIntoTiles(ways: Piece[]): TilePart[] {
  const piecesByTile = Map.groupBy(ways.flatMap(cutAtTiles), (piece) => tileAt(piece.points[0]));
  return Array.from(piecesByTile, ([tile, pieces]) => ({ tile, bytes: writePieces(pieces) }));
}

/** Each piece ends at its first point in another tile, where the next piece begins. */
function cutAtTiles(way: Piece): Piece[] {
  const points = withShortSegments(way.points);
  const pieces: Piece[] = [];
  let start = 0;
  for (let end = 1; end < points.length; end++) {
    if (tileAt(points[end]) === tileAt(points[start]) && end < points.length - 1) continue;
    pieces.push({ ...way, points: points.slice(start, end + 1) });
    start = end;
  }
  return pieces;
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
