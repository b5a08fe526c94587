import type { ActivityReading, ActivityType, Period } from '../samples/samples.ts';
import { SECOND_MS } from '../time/units.ts';
import type { TrackPoint } from '../track/trackPoint.ts';
import { speedRuns } from './speedRuns.ts';

/** A car reaches this between two junctions. It overrules the system, which can take a car for a bicycle. */
const MOTOR_SPEED = { kmh: 35, forMs: 10 * SECOND_MS };

/** Less than a half, because the system says "unknown" or "still" for much of any ride. */
const MIN_UNMOTORISED_SHARE = 1 / 3;

/** The system mostly calls it cycling or going on foot, and it never holds a motor's speed. */
export function isUnmotorised(
  track: TrackPoint[],
  activity: ActivityReading[],
  period: Period,
): boolean {
  const share = (type: ActivityType): number =>
    timeSpentMs(type, activity, period) / (period.endAt - period.startAt);
  const isMostlyUnmotorised =
    share('cycling') + share('walking') > Math.max(share('driving'), MIN_UNMOTORISED_SHARE);
  return isMostlyUnmotorised && speedRuns(track, MOTOR_SPEED).length === 0;
}

function timeSpentMs(type: ActivityType, activity: ActivityReading[], period: Period): number {
  return activity.reduce((total, reading, index) => {
    if (reading.type !== type) return total;
    const from = Math.max(reading.t, period.startAt);
    const until = Math.min(activity.at(index + 1)?.t ?? Infinity, period.endAt);
    return total + Math.max(0, until - from);
  }, 0);
}
