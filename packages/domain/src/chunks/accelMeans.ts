import { MPS2_PER_G, type AccelSeries } from '../samples/samples.ts';

/** Events are judged on one-second means, for which ten values a second are enough. */
export const ACCEL_STEP_MS = 100;

/** No phone's accelerometer reads further than this. */
const SENSOR_RANGE_MPS2 = 16 * MPS2_PER_G;

/** One mean for each tenth of a second that has sound readings, stamped with its middle. */
export function accelMeans(accel: AccelSeries): AccelSeries {
  const means: AccelSeries = { t: [], x: [], y: [], z: [] };
  const steps = accel.t.map((t) => Math.floor(t / ACCEL_STEP_MS));
  let firstRow = 0;
  for (const [row, step] of steps.entries()) {
    if (steps[row + 1] === step) continue;
    const [x, y, z] = [accel.x, accel.y, accel.z].map((axis) =>
      mean(axis.slice(firstRow, row + 1)),
    );
    firstRow = row + 1;

    const isInRange = [x, y, z].every((mps2) => Math.abs(mps2) <= SENSOR_RANGE_MPS2);
    if (!isInRange || !Number.isFinite(step)) continue;
    means.t.push((step + 0.5) * ACCEL_STEP_MS);
    means.x.push(x);
    means.y.push(y);
    means.z.push(z);
  }
  return means;
}

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
