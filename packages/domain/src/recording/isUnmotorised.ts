import { overlapOf, totalMs } from '../samples/periods.ts';
import type { ActivityReading, ActivityType, Period } from '../samples/samples.ts';
import { SECOND_MS } from '../time/units.ts';
import type { TrackPoint } from '../track/trackPoint.ts';
import { activityPeriods } from './activityPeriods.ts';
import { speedRuns } from './speedRuns.ts';

/** A car reaches this between two junctions. It overrules the system, which can take a car for a bicycle. */
const MOTOR_SPEED = { kmh: 35, forMs: 10 * SECOND_MS };

/** Less than a half, because the system says "unknown" or "still" for much of any ride. */
const MIN_UNMOTORISED_SHARE = 1 / 3;

/** The system mostly calls the hops cycling or going on foot, and none holds a motor's speed. */
export function isUnmotorised(
  track: TrackPoint[],
  activity: ActivityReading[],
  hops: Period[],
): boolean {
  function share(type: ActivityType): number {
    const withinHops = activityPeriods(activity, type).flatMap((period) =>
      hops.flatMap((hop) => overlapOf(period, hop) ?? []),
    );
    return totalMs(withinHops) / totalMs(hops);
  }

  const isMostlyUnmotorised =
    share('cycling') + share('walking') > Math.max(share('driving'), MIN_UNMOTORISED_SHARE);
  return isMostlyUnmotorised && speedRuns(track, MOTOR_SPEED).length === 0;
}
