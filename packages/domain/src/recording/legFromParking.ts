import { DAY_MS, HOUR_MS, KMH_PER_MPS } from '../time/units.ts';
import { estimatedKm, isWithinReach, type EstimatedLeg } from '../track/estimatedLeg.ts';
import { metresBetween } from '../track/position.ts';
import type { Drive } from './drive.ts';
import { VEHICLE_MOVEMENT } from './movingPeriod.ts';
import { LONGEST_UNSEEN_WALK_M } from './parkingPlace.ts';
import { wholeSecond } from './wholeSecond.ts';

/** From one shift to the next. The geofence shows that the phone stayed there, but not for ever. */
const OLDEST_PARKING_MS = DAY_MS;
/** The leg is timed at the speed of the first fix, kept between side streets and the open road. */
const LIKELY_KMH = { least: 30, most: 100 };
/** Further than two fixes of one place lie apart. */
const SHORTEST_LEG_M = 20;

type Opening = Pick<Drive, 'parkedAt' | 'wokeAt' | 'from' | 'startAt'>;

/** What was driven before the phone woke. Null unless the parking place is recent and within reach. */
export function legFromParking({ parkedAt, wokeAt, from, startAt }: Opening): EstimatedLeg | null {
  if (!parkedAt || startAt - parkedAt.t > OLDEST_PARKING_MS) return null;

  const firstKmh = from.speedMps * KMH_PER_MPS;
  const unseenM = Math.min(metresBetween(parkedAt, wokeAt), metresBetween(parkedAt, from));
  // A vehicle that is first seen standing may have been walked to.
  if (unseenM < (firstKmh >= VEHICLE_MOVEMENT.kmh ? SHORTEST_LEG_M : LONGEST_UNSEEN_WALK_M)) {
    return null;
  }

  const line = {
    from: { lat: parkedAt.lat, lon: parkedAt.lon },
    to: { lat: from.lat, lon: from.lon },
  };
  const likelyKmh = Math.min(Math.max(firstKmh, LIKELY_KMH.least), LIKELY_KMH.most);
  const likelyMs = (estimatedKm([line]) / likelyKmh) * HOUR_MS;
  const durationMs = wholeSecond(Math.min(likelyMs, startAt - parkedAt.t));
  const leg = { ...line, startAt: startAt - durationMs, endAt: startAt };
  return isWithinReach(leg) ? leg : null;
}
