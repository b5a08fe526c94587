import type { AccelSeries } from './samples.ts';

/** The readings at these indexes, in the order given. */
export function pickRows({ t, x, y, z }: AccelSeries, rows: number[]): AccelSeries {
  return { t: pick(t, rows), x: pick(x, rows), y: pick(y, rows), z: pick(z, rows) };
}

/** A loop, because `map` takes several times as long on the columns of a trip. */
function pick(column: number[], rows: number[]): number[] {
  const picked = Array<number>(rows.length);
  for (let index = 0; index < rows.length; index++) picked[index] = column[rows[index]];
  return picked;
}
