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
  return hypotenuse(eastM, northM);
}

/** `Math.hypot` guards against overflow, which makes it many times slower. */
export function hypotenuse(first: number, second: number): number {
  return Math.sqrt(first * first + second * second);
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

export function boxOf(points: GridPoint[]): GridBox {
  const [first] = points;
  const box = { minX: first.x, minY: first.y, maxX: first.x, maxY: first.y };
  for (const { x, y } of points) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  return box;
}

export function widen({ minX, minY, maxX, maxY }: GridBox, byM: number): GridBox {
  const byX = Math.ceil(byM / metresPerX(Math.max(-minY, maxY)));
  const byY = Math.ceil(byM / METRES_PER_Y);
  return { minX: minX - byX, minY: minY - byY, maxX: maxX + byX, maxY: maxY + byY };
}

export function tileAt({ x, y }: GridPoint): number {
  return tileNumber(tileIndex(y), tileIndex(x));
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
