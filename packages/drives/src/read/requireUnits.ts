import {
  metresBetween,
  MPS2_PER_G,
  secondsBetween,
  type AccelSeries,
  type GpsFix,
} from '@fleet/domain';
import { DriveFileError } from './driveFile.ts';

/** Fast enough for positions to give a fair speed. */
const DRIVING_MPS = 5;
const LEAST_DRIVING_FIXES = 30;
/** A speed in knots is 1.9 times the one in m/s, in mph 2.2 times and in km/h 3.6 times. */
const OTHER_UNIT_RATIO = 1.7;

/** Many logging apps write g, or take gravity out. */
export function requireGravityInMps2(file: string, { t, x, y, z }: AccelSeries): void {
  let nearOneG = 0;
  for (const row of t.keys()) {
    if (Math.round(Math.hypot(x[row], y[row], z[row]) / MPS2_PER_G) === 1) nearOneG += 1;
  }
  if (nearOneG < t.length / 2) {
    const cause = 'most readings are far from 9.8, but must be in m/s² with gravity included';
    throw new DriveFileError({ file }, cause);
  }
}

/** Speeds in km/h would turn gentle driving into harsh. */
export function requireSpeedsInMps(file: string, fixes: GpsFix[]): void {
  const ratios = fixes.slice(1).flatMap((fix, index) => {
    const movedMps = metresBetween(fixes[index], fix) / secondsBetween(fixes[index], fix);
    return fix.speedMps && movedMps > DRIVING_MPS ? [fix.speedMps / movedMps] : [];
  });
  const tooHigh = ratios.filter((ratio) => ratio > OTHER_UNIT_RATIO);
  if (ratios.length >= LEAST_DRIVING_FIXES && tooHigh.length > ratios.length / 2) {
    const cause = 'most speeds are far above what the positions show, but must be in m/s';
    throw new DriveFileError({ file }, cause);
  }
}
