import { metresBetween } from '../track/position.ts';
import type { LastFix, ParkingPlace, Stretch } from './drive.ts';
import { isWalkingPace } from './movingPeriod.ts';

/** To the geofence, and on for the three minutes that a wake-up can take. */
export const LONGEST_UNSEEN_WALK_M = 400;

/** Where these drives left the vehicle. */
export function placeAfter(drives: Stretch[]): ParkingPlace | undefined {
  const last = drives.at(-1);
  return last && { t: last.endAt, lat: last.to.lat, lon: last.to.lon };
}

/** Where the last drive ended, if the phone was last seen near it. Else the phone's place, unless on foot. */
export function parkingPlace(lastFix?: LastFix, leftAt?: ParkingPlace): ParkingPlace | undefined {
  if (!lastFix) return undefined;
  if (leftAt && metresBetween(leftAt, lastFix) <= LONGEST_UNSEEN_WALK_M) {
    return { ...leftAt, t: Math.max(leftAt.t, lastFix.t) };
  }
  return isWalkingPace(lastFix) ? undefined : lastFix;
}
