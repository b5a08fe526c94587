import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Position } from '@fleet/domain';

/** Longitude and latitude in millionths of a degree. A road's points are whole numbers. */
export interface GridPoint {
  x: number;
  y: number;
}

export interface GridBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

const UNITS_PER_DEGREE = 1e6;
/** A hundredth of a degree: about a kilometre. */
const TILE_UNITS = 10_000;
const TILES_A_ROW = (360 * UNITS_PER_DEGREE) / TILE_UNITS;
/** Keeps a fix at a pole, where a degree of longitude has no width, from spanning every tile. */
const NARROWEST = 0.1;

export const METRES_PER_Y = METRES_PER_DEGREE / UNITS_PER_DEGREE;

/** Over the few hundred metres that matching looks at, the earth is flat. */
export function metresPerX(y: number): number {
  const narrowing = Math.cos((y / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE);
  return METRES_PER_Y * Math.max(narrowing, NARROWEST);
}

export function gridDistanceM(from: GridPoint, to: GridPoint): number {
  const eastM = (to.x - from.x) * metresPerX(from.y);
  const northM = (to.y - from.y) * METRES_PER_Y;
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function pointBetween(from: GridPoint, to: GridPoint, share: number): GridPoint {
  return {
    x: Math.round(from.x + (to.x - from.x) * share),
    y: Math.round(from.y + (to.y - from.y) * share),
  };
}

export function toGridPoint({ lat, lon }: Position): GridPoint {
  return { x: Math.round(lon * UNITS_PER_DEGREE), y: Math.round(lat * UNITS_PER_DEGREE) };
}

export function toPosition({ x, y }: GridPoint): Position {
  return { lat: y / UNITS_PER_DEGREE, lon: x / UNITS_PER_DEGREE };
}

export function boxAround({ x, y }: GridPoint, radiusM: number): GridBox {
  const halfWidth = radiusM / metresPerX(y);
  const halfHeight = radiusM / METRES_PER_Y;
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

export function tileAt({ x, y }: GridPoint): number {
  return tileNumber(tileIndex(y), tileIndex(x));
}

/** Differs for any two points of one tile. */
export function numberInTile({ x, y }: GridPoint): number {
  return (y - tileIndex(y) * TILE_UNITS) * TILE_UNITS + (x - tileIndex(x) * TILE_UNITS);
}

export function tilesIn({ minX, minY, maxX, maxY }: GridBox): number[] {
  const tiles: number[] = [];
  for (let row = tileIndex(minY); row <= tileIndex(maxY); row++) {
    for (let column = tileIndex(minX); column <= tileIndex(maxX); column++) {
      tiles.push(tileNumber(row, column));
    }
  }
  return tiles;
}

function tileIndex(units: number): number {
  return Math.floor(units / TILE_UNITS);
}

function tileNumber(row: number, column: number): number {
  return row * TILES_A_ROW + column;
}
