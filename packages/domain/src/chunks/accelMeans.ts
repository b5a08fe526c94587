import { MPS2_PER_G, type AccelSeries } from '../samples/samples.ts';

/** Events are judged on one-second means, for which ten values a second are enough. */
export const ACCEL_STEP_MS = 100;

/** No phone's accelerometer reads further than this. */
const SENSOR_RANGE_MPS2 = 16 * MPS2_PER_G;

interface Run {
  step: number;
  rows: number[];
}

/** One mean for each tenth of a second that has sound readings, stamped with its middle. */
export function accelMeans(accel: AccelSeries): AccelSeries {
  const means: AccelSeries = { t: [], x: [], y: [], z: [] };
  for (const { step, rows } of runsInOneStep(accel.t)) {
    const [x, y, z] = [accel.x, accel.y, accel.z].map(
      (column) => rows.reduce((sum, row) => sum + column[row], 0) / rows.length,
    );
    const isInRange = [x, y, z].every((mps2) => Math.abs(mps2) <= SENSOR_RANGE_MPS2);
    if (!isInRange || !Number.isFinite(step)) continue;
    means.t.push((step + 0.5) * ACCEL_STEP_MS);
    means.x.push(x);
    means.y.push(y);
    means.z.push(z);
  }
  return means;
}

function runsInOneStep(times: number[]): Run[] {
  const runs: Run[] = [];
  times.forEach((t, row) => {
    const step = Math.floor(t / ACCEL_STEP_MS);
    const run = runs.at(-1);
    if (run?.step === step) run.rows.push(row);
    else runs.push({ step, rows: [row] });
  });
  return runs;
}
