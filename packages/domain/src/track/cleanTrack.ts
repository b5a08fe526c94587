import type { GpsFix } from '../samples/samples.ts';
import { SECOND_MS } from '../time/units.ts';
import { metresBetween } from './trackDistance.ts';
import type { TrackPoint } from './trackPoint.ts';

const WORST_ACCURACY_M = 50;

/** The fixes that can be trusted, in time order, each with a speed. */
export function cleanTrack(fixes: GpsFix[]): TrackPoint[] {
  return fixes
    .filter((fix) => (fix.accuracyM ?? 0) <= WORST_ACCURACY_M)
    .sort((first, second) => first.t - second.t)
    .filter((fix, index, sorted) => index === 0 || fix.t > sorted[index - 1].t)
    .map((fix, index, kept) => ({
      ...fix,
      speedMps: fix.speedMps ?? (index === 0 ? 0 : speedBetween(kept[index - 1], fix)),
      isSpeedMeasured: fix.speedMps !== null,
    }));
}

function speedBetween(from: GpsFix, to: GpsFix): number {
  return metresBetween(from, to) / ((to.t - from.t) / SECOND_MS);
}
