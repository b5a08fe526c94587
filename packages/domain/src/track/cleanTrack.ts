import { byTime, type GpsFix } from '../samples/samples.ts';
import { dropStrays } from './dropStrays.ts';
import { fillSpeeds } from './fillSpeeds.ts';
import { TOP_SPEED_MPS, type TrackPoint } from './trackPoint.ts';

/** Satellites do better than this. A worse fix comes from Wi-Fi or a cell tower. */
const WORST_ACCURACY_M = 50;

/** The fixes that can be trusted, in time order, each with a speed. Takes them in any order. */
export function cleanTrack(fixes: GpsFix[]): TrackPoint[] {
  const inOrder = fixes
    .filter(hasUsablePosition)
    .map(forgetImpossibleValues)
    .sort(byTime)
    .filter((fix, index, sorted) => index === 0 || fix.t > sorted[index - 1].t);
  return fillSpeeds(dropStrays(inOrder));
}

function hasUsablePosition({ t, lat, lon, accuracyM }: GpsFix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return Number.isFinite(t) && isOnEarth && (accuracyM ?? 0) <= WORST_ACCURACY_M;
}

function forgetImpossibleValues(fix: GpsFix): GpsFix {
  return {
    ...fix,
    speedMps: upTo(TOP_SPEED_MPS, fix.speedMps),
    headingDeg: upTo(360, fix.headingDeg),
    accuracyM: upTo(WORST_ACCURACY_M, fix.accuracyM),
  };
}

function upTo(most: number, value: number | null): number | null {
  return value !== null && value >= 0 && value <= most ? value : null;
}
