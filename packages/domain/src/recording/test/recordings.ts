import type { ActivityType } from '../../samples/samples.ts';
import { KMH_PER_MPS, MINUTE_MS, SECOND_MS } from '../../time/units.ts';
import { METRES_PER_DEGREE } from '../../track/position.ts';
import type { Recording } from '../drivesIn.ts';

export const START = Date.parse('2027-01-05T11:00:00Z');

interface Leg {
  /** Negative for the way back. */
  kmh: number;
  minutes: number;
  seen?: ActivityType;
  hasGps?: boolean;
  fixEverySec?: number;
  /** The recorder is off. The recording that follows has the leg's start as its parking place. */
  isAsleep?: boolean;
}

/** Legs at steady speeds along a straight road. */
export function recordings(...legs: Leg[]): Recording[] {
  const made: Recording[] = [{ gps: [], activity: [], vehicleId: 'van' }];
  let [t, lat] = [START, 40];
  for (const { kmh, minutes, seen, isAsleep, hasGps = !isAsleep, fixEverySec = 1 } of legs) {
    if (isAsleep) {
      const speedMps = made[made.length - 1].gps.at(-1)?.speedMps ?? 0;
      made.push({
        gps: [],
        activity: [],
        vehicleId: 'van',
        parkedAt: { t, lat, lon: 0, speedMps },
      });
    }
    const { gps, activity } = made[made.length - 1];
    const motion = { speedMps: Math.abs(kmh) / KMH_PER_MPS, headingDeg: kmh < 0 ? 180 : 0 };
    if (seen) activity.push({ t, type: seen, confidence: 100 });
    for (const endAt = t + minutes * MINUTE_MS; t < endAt; t += fixEverySec * SECOND_MS) {
      if (hasGps) gps.push({ t, lat, lon: 0, ...motion, accuracyM: 5 });
      lat += ((kmh / KMH_PER_MPS) * fixEverySec) / METRES_PER_DEGREE;
    }
  }
  return made;
}
