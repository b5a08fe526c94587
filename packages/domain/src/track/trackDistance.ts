import { distance } from '@turf/distance';
import type { Position, TrackPoint } from './trackPoint.ts';

/** A stretch with no fixes, such as a tunnel, counts as the straight line across it. */
export function trackDistanceKm(track: TrackPoint[]): number {
  let metres = 0;
  for (let index = 1; index < track.length; index++) {
    metres += metresBetween(track[index - 1], track[index]);
  }
  return metres / 1000;
}

export function metresBetween(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]) * 1000;
}
