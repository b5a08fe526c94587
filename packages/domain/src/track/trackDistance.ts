import { SECOND_MS } from '../time/units.ts';
import { metresBetween } from './position.ts';
import { TOP_SPEED_MPS, USUAL_ACCURACY_M, type TrackPoint } from './trackPoint.ts';

/** A stretch with no fixes, such as a tunnel, counts as the straight line across it. */
export function trackDistanceKm(track: TrackPoint[]): number {
  let totalM = 0;
  let lastCounted = track[0];
  for (const point of track) {
    const stepM = metresBetween(lastCounted, point);
    // The position of a standing vehicle wanders, which would add up over a long wait.
    const isWander = stepM < 2 * (point.accuracyM ?? USUAL_ACCURACY_M);
    if (isWander && point !== track[track.length - 1]) continue;

    const isDrivable = stepM <= (TOP_SPEED_MPS * (point.t - lastCounted.t)) / SECOND_MS;
    if (isDrivable) totalM += stepM;
    lastCounted = point;
  }
  return totalM / 1000;
}
