import type { AccelSeries } from './samples.ts';

/** The readings at these indexes, in the order given. */
export function pickRows({ t, x, y, z }: AccelSeries, rows: number[]): AccelSeries {
  const pick = (column: number[]): number[] => rows.map((row) => column[row]);
  return { t: pick(t), x: pick(x), y: pick(y), z: pick(z) };
}
