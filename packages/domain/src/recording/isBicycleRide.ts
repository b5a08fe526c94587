import type { ActivityReading, ActivityType, Period } from '../samples/samples.ts';
import { SECOND_MS } from '../time/units.ts';
import type { TrackPoint } from '../track/trackPoint.ts';
import { speedRuns } from './speedRuns.ts';

const MOTOR_SPEED = { kmh: 35, forMs: 30 * SECOND_MS };

/** The system mostly calls it cycling, and it never holds a speed that takes a motor. */
export function isBicycleRide(
  track: TrackPoint[],
  activity: ActivityReading[],
  period: Period,
): boolean {
  const isMostlyCycling =
    timeSpentMs('cycling', activity, period) > timeSpentMs('driving', activity, period);
  return isMostlyCycling && speedRuns(track, MOTOR_SPEED).length === 0;
}

function timeSpentMs(type: ActivityType, activity: ActivityReading[], period: Period): number {
  return activity.reduce((total, reading, index) => {
    if (reading.type !== type) return total;
    const from = Math.max(reading.t, period.startAt);
    const until = Math.min(activity.at(index + 1)?.t ?? Infinity, period.endAt);
    return total + Math.max(0, until - from);
  }, 0);
}
