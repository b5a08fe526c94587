import { MPS2_PER_G, type AccelSeries } from '../samples/samples.ts';

/** Events are judged on one-second means, for which ten values a second are enough. */
export const ACCEL_STEP_MS = 100;

/** No phone's accelerometer reads further than this. */
const SENSOR_RANGE_MPS2 = 16 * MPS2_PER_G;

/** One mean for each tenth of a second that has sound readings, stamped with its middle. */
export function accelMeans(accel: AccelSeries): AccelSeries {
  const means: AccelSeries = { t: [], x: [], y: [], z: [] };
  let start = 0;
  for (let end = 1; end <= accel.t.length; end++) {
    const step = stepOf(accel.t[start]);
    if (end < accel.t.length && stepOf(accel.t[end]) === step) continue;
    const x = mean(accel.x, start, end);
    const y = mean(accel.y, start, end);
    const z = mean(accel.z, start, end);
    start = end;

    if (!isPossibleReading(x, y, z) || !Number.isFinite(step)) continue;
    means.t.push((step + 0.5) * ACCEL_STEP_MS);
    means.x.push(x);
    means.y.push(y);
    means.z.push(z);
  }
  return means;
}

export function isPossibleReading(x: number, y: number, z: number): boolean {
  return Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) <= SENSOR_RANGE_MPS2;
}

function stepOf(t: number): number {
  return Math.floor(t / ACCEL_STEP_MS);
}

/** Of the rows from `start` up to, but not including, `end`. */
function mean(column: number[], start: number, end: number): number {
  let sum = 0;
  for (let row = start; row < end; row++) sum += column[row];
  return sum / (end - start);
}
