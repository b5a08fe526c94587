import { distance } from '@turf/distance';
import { TOP_SPEED_MPS } from '../samples/possibleFixes.ts';
import { secondsBetween } from '../samples/samples.ts';
import { isGap, USUAL_ACCURACY_M, WALKING_MPS, type TrackPoint } from './trackPoint.ts';

/** A road between two places is seldom more than this much longer than the straight line. */
const LONGEST_DETOUR = 1.25;
/** Further than the fixes of a phone that stands ever lie apart. */
const WIDEST_WANDER_M = 200;
/** Two fixes of one place seldom lie further apart than this many times their accuracy. */
const WANDER_PER_ACCURACY = 3;
/** Noise lifts the speed of a phone that stands above a walk now and then, but not for so many fixes. */
const MOVING_FIXES = 5;
/** Nor ever this high. */
const NOISIEST_MPS = 5;

export function trackDistanceKm(track: TrackPoint[]): number {
  return odometerKm(track).at(-1) ?? 0;
}

/**
 * The distance up to each point, with the stretches that have no fixes, such as tunnels. The position
 * of a standing vehicle wanders, so the less its speed vouches for a point, the further it must lie
 * from the last one counted.
 */
export function odometerKm(track: TrackPoint[]): number[] {
  let totalM = 0;
  let lastCounted = track[0];
  return track.map((point, index) => {
    if (index === 0) return 0;
    const straightM = distance([lastCounted.lon, lastCounted.lat], [point.lon, point.lat]) * 1000;
    const wanderM = isUnderWay(track, index) ? errorM(point) : WIDEST_WANDER_M;
    if (straightM < wanderM && index < track.length - 1) return totalM / 1000;

    const isDrivable = straightM <= TOP_SPEED_MPS * secondsBetween(lastCounted, point);
    if (isDrivable) totalM += metresByRoad(straightM, track[index - 1], point);
    lastCounted = point;
    return totalM / 1000;
  });
}

/** Whether a point's speed is beyond noise, or is one of several in a row above a walk. */
function isUnderWay(track: TrackPoint[], index: number): boolean {
  if (track[index].speedMps > NOISIEST_MPS) return true;
  const recent = track.slice(Math.max(0, index + 1 - MOVING_FIXES), index + 1);
  return recent.every(({ speedMps }) => speedMps >= WALKING_MPS);
}

function errorM({ isSpeedMeasured, accuracyM }: TrackPoint): number {
  return (accuracyM ?? USUAL_ACCURACY_M) * (isSpeedMeasured ? 1 : WANDER_PER_ACCURACY);
}

/** The bends in a gap are unseen, so the speeds at its two ends suggest its length. */
function metresByRoad(straightM: number, from: TrackPoint, to: TrackPoint): number {
  if (!isGap(from, to)) return straightM;
  const bySpeedM = ((from.speedMps + to.speedMps) / 2) * secondsBetween(from, to);
  return Math.max(straightM, Math.min(bySpeedM, straightM * LONGEST_DETOUR));
}
