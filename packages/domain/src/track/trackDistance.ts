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

/** Includes the stretches with no fixes, such as tunnels. */
export function trackDistanceKm(track: TrackPoint[]): number {
  let totalM = 0;
  let lastCounted = track[0];
  for (let index = 1; index < track.length; index++) {
    const point = track[index];
    const straightM = distance([lastCounted.lon, lastCounted.lat], [point.lon, point.lat]) * 1000;
    if (straightM < wanderM(point) && index < track.length - 1) continue;

    const isDrivable = straightM <= TOP_SPEED_MPS * secondsBetween(lastCounted, point);
    if (isDrivable) totalM += metresByRoad(straightM, track[index - 1], point);
    lastCounted = point;
  }
  return totalM / 1000;
}

/**
 * The position of a standing vehicle wanders, which would add up over a long wait. The less its
 * speed vouches for a point, the further it must lie from the last one counted.
 */
function wanderM({ speedMps, isSpeedMeasured, accuracyM }: TrackPoint): number {
  if (speedMps < WALKING_MPS) return WIDEST_WANDER_M;
  return (accuracyM ?? USUAL_ACCURACY_M) * (isSpeedMeasured ? 1 : WANDER_PER_ACCURACY);
}

/** The bends in a gap are unseen, so the speeds at its two ends suggest its length. */
function metresByRoad(straightM: number, from: TrackPoint, to: TrackPoint): number {
  if (!isGap(from, to)) return straightM;
  const bySpeedM = ((from.speedMps + to.speedMps) / 2) * secondsBetween(from, to);
  return Math.max(straightM, Math.min(bySpeedM, straightM * LONGEST_DETOUR));
}
