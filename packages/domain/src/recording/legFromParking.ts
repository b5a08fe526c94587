import { DAY_MS, HOUR_MS, KMH_PER_MPS } from '../time/units.ts';
import {
  estimatedKm,
  isWithinReach,
  LONGEST_LEG_MS,
  type EstimatedLeg,
} from '../track/estimatedLeg.ts';
import { metresBetween } from '../track/position.ts';
import type { Drive } from './drive.ts';
import { VEHICLE_MOVEMENT } from './movingPeriod.ts';
import { wholeSecond } from './wholeSecond.ts';

/** A weekend. The geofence shows that the phone stayed there, but not for ever. */
const OLDEST_PARKING_MS = 3 * DAY_MS;
/** The leg is timed at the speed of the first fix, kept between side streets and the open road. */
const LIKELY_KMH = { least: 30, most: 100 };
/** Further than two fixes of one place lie apart. */
const SHORTEST_LEG_M = 20;
/** A vehicle that is first seen standing may have been walked to, from up to this far. */
const LONGEST_UNSEEN_WALK_M = 400;

type Opening = Pick<Drive, 'parkedAt' | 'wokeAt' | 'from' | 'startAt'>;

/** What was driven before the phone woke. Null unless the parking place is recent and within reach. */
export function legFromParking({ parkedAt, wokeAt, from, startAt }: Opening): EstimatedLeg | null {
  if (!parkedAt || startAt - parkedAt.t > OLDEST_PARKING_MS) return null;

  const firstKmh = from.speedMps * KMH_PER_MPS;
  const unseenM = Math.min(metresBetween(parkedAt, wokeAt), metresBetween(parkedAt, from));
  if (unseenM < (firstKmh >= VEHICLE_MOVEMENT.kmh ? SHORTEST_LEG_M : LONGEST_UNSEEN_WALK_M)) {
    return null;
  }

  const line = {
    from: { lat: parkedAt.lat, lon: parkedAt.lon },
    to: { lat: from.lat, lon: from.lon },
  };
  const likelyKmh = Math.min(Math.max(firstKmh, LIKELY_KMH.least), LIKELY_KMH.most);
  const likelyMs = (estimatedKm([line]) / likelyKmh) * HOUR_MS;
  const durationMs = wholeSecond(Math.min(likelyMs, startAt - parkedAt.t, LONGEST_LEG_MS));
  const leg = { ...line, startAt: startAt - durationMs, endAt: startAt };
  return isWithinReach(leg) ? leg : null;
}
