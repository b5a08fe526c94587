import type { Period } from '../samples/samples.ts';
import { SECOND_MS } from '../time/units.ts';
import type { TrackPoint } from '../track/trackPoint.ts';
import { speedRuns } from './speedRuns.ts';

/** Faster than a walk, for longer than a GPS glitch. */
const VEHICLE_MOVEMENT = { kmh: 10, forMs: 5 * SECOND_MS };
/** A receiver at rest reports up to about this much. */
const STANDING_MPS = 0.5;
/** Pulling away and rolling to a halt are brief. Longer slow movement is the walk to or from the car. */
const LONGEST_ROLL_MS = 20 * SECOND_MS;

/** From the vehicle's first movement to its last, on whole seconds. Null if it never moved. */
export function movingPeriod(track: TrackPoint[]): Period | null {
  const runs = speedRuns(track, VEHICLE_MOVEMENT);
  if (runs.length === 0) return null;
  const first = endOfRoll(track, runs[0].first, -1);
  const last = endOfRoll(track, runs[runs.length - 1].last, 1);
  return { startAt: wholeSecond(first.t), endAt: wholeSecond(last.t) + SECOND_MS };
}

function endOfRoll(track: TrackPoint[], from: number, direction: 1 | -1): TrackPoint {
  const isInReach = (point?: TrackPoint): boolean =>
    point !== undefined && Math.abs(point.t - track[from].t) <= LONGEST_ROLL_MS;
  let index = from;
  while (track[index].speedMps > STANDING_MPS && isInReach(track[index + direction])) {
    index += direction;
  }
  return track[index];
}

function wholeSecond(t: number): number {
  return Math.floor(t / SECOND_MS) * SECOND_MS;
}
