import { existsSync } from 'node:fs';
import { ACCEL_STEP_MS, emptySamples, type AccelSeries } from '@fleet/domain';
import { DriveFileError } from './driveFile.ts';
import { readTable } from './readTable.ts';
import { requireGravityInMps2 } from './requireUnits.ts';

/** Six hours at 200 Hz make 4.3 million readings. */
const MOST_READINGS = 5_000_000;
/** Readings in time order make 864,000 means in 24 hours. */
const MOST_MEANS = 900_000;
const AXES = ['x', 'y', 'z'] as const;

export interface ReadOptions {
  /** Keeps only what an upload would: each tenth of a second's mean, at its first reading's time. */
  accelMeansOnly?: boolean;
}

export async function readAccel(
  file: string,
  { accelMeansOnly }: ReadOptions,
): Promise<AccelSeries> {
  const { accel } = emptySamples();
  if (!existsSync(file)) return accel;

  let [lastStep, readingsInMean] = [NaN, 0];
  await readTable({ file, columns: ['t', ...AXES], mostRows: MOST_READINGS }, (row) => {
    const t = row.time('t');
    const step = Math.floor(t / ACCEL_STEP_MS);
    if (accelMeansOnly && step === lastStep) {
      readingsInMean += 1;
      for (const axis of AXES) addToLastMean(accel[axis], row.number(axis), readingsInMean);
    } else if (accelMeansOnly && accel.t.length === MOST_MEANS) {
      throw new DriveFileError({ file }, 'more than a day of readings, or not in time order');
    } else {
      [lastStep, readingsInMean] = [step, 1];
      accel.t.push(t);
      for (const axis of AXES) accel[axis].push(row.number(axis));
    }
  });
  requireGravityInMps2(file, accel);
  return accel;
}

function addToLastMean(means: number[], reading: number, readingsInMean: number): void {
  const last = means.length - 1;
  means[last] += (reading - means[last]) / readingsInMean;
}
