import { MPS2_PER_G, type AccelSeries } from '../samples/samples.ts';

/** Events are judged on one-second means, for which ten values a second are enough. */
export const ACCEL_STEP_MS = 100;

/** No phone's accelerometer reads further than this. */
const SENSOR_RANGE_MPS2 = 16 * MPS2_PER_G;

/** One mean for each tenth of a second that has sound readings, stamped with its middle. */
export function accelMeans(accel: AccelSeries): AccelSeries {
  const means: AccelSeries = { t: [], x: [], y: [], z: [] };
  forEachAccelMean(accel, (t, x, y, z) => {
    means.t.push(t);
    means.x.push(x);
    means.y.push(y);
    means.z.push(z);
  });
  return means;
}

/** The same means, for a caller that has its own place to put them. */
export function forEachAccelMean(
  accel: AccelSeries,
  onMean: (t: number, x: number, y: number, z: number) => void,
): void {
  let index = 0;
  while (index < accel.t.length) {
    const step = Math.floor(accel.t[index] / ACCEL_STEP_MS);
    const sum = { x: 0, y: 0, z: 0, count: 0 };
    do {
      sum.x += accel.x[index];
      sum.y += accel.y[index];
      sum.z += accel.z[index];
      sum.count += 1;
      index += 1;
    } while (index < accel.t.length && Math.floor(accel.t[index] / ACCEL_STEP_MS) === step);

    const largestMean = Math.max(Math.abs(sum.x), Math.abs(sum.y), Math.abs(sum.z)) / sum.count;
    if (Number.isFinite(step) && largestMean <= SENSOR_RANGE_MPS2) {
      onMean((step + 0.5) * ACCEL_STEP_MS, sum.x / sum.count, sum.y / sum.count, sum.z / sum.count);
    }
  }
}
