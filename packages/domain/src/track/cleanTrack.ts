import { possibleFixes } from '../samples/possibleFixes.ts';
import { byTime, type GpsFix } from '../samples/samples.ts';
import { dropStrays } from './dropStrays.ts';
import { fillSpeeds } from './fillSpeeds.ts';
import type { TrackPoint } from './trackPoint.ts';

/** Satellites do better than this. A worse fix comes from Wi-Fi or a cell tower. */
const WORST_ACCURACY_M = 50;

/** The fixes that can be trusted, in time order, each with a speed. Takes them in any order. */
export function cleanTrack(fixes: GpsFix[]): TrackPoint[] {
  const inOrder = possibleFixes(fixes)
    .filter((fix) => (fix.accuracyM ?? 0) <= WORST_ACCURACY_M)
    .sort(byTime)
    .filter((fix, index, sorted) => index === 0 || fix.t > sorted[index - 1].t);
  return fillSpeeds(dropStrays(inOrder));
}
