import type { Period } from '../samples/samples.ts';
import { KMH_PER_MPS, SECOND_MS } from '../time/units.ts';
import { metresBetween } from '../track/position.ts';
import type { TrackPoint } from '../track/trackPoint.ts';
import { speedRuns, type Run } from './speedRuns.ts';
import { wholeSecond } from './wholeSecond.ts';

/** Faster than a walk, for longer than a GPS glitch. */
export const VEHICLE_MOVEMENT = { kmh: 10, forMs: 5 * SECOND_MS };
/** Further than two poor fixes of one place lie apart. */
const SHORTEST_UNSEEN_STRETCH_M = 200;
/** A receiver at rest reports up to about this much. */
const STANDING_MPS = 0.5;
/** Pulling away and rolling to a halt are brief. Longer slow movement is the walk to or from the car. */
const LONGEST_ROLL_MS = 20 * SECOND_MS;

/** From the vehicle's first movement to its last, on whole seconds. Null if it never moved. */
export function movingPeriod(track: TrackPoint[]): Period | null {
  const runs = vehicleRuns(track);
  if (runs.length === 0) return null;
  return periodOf(track, { first: runs[0].first, last: Math.max(...runs.map((run) => run.last)) });
}

/** In order of their starts. They can overlap. */
export function vehicleRuns(track: TrackPoint[]): Run[] {
  const runs = [...speedRuns(track, VEHICLE_MOVEMENT), ...unseenStretches(track)];
  return runs.sort((one, other) => one.first - other.first);
}

/** With the pulling away before the run and the rolling to a halt after it, on whole seconds. */
export function periodOf(
  track: TrackPoint[],
  run: Run,
  isWalking?: (point: TrackPoint) => boolean,
): Period {
  function endOfRoll(from: number, direction: 1 | -1): number {
    const isInRoll = (point?: TrackPoint): boolean =>
      point !== undefined &&
      Math.abs(point.t - track[from].t) <= LONGEST_ROLL_MS &&
      !isWalking?.(point);
    let index = from;
    while (track[index].speedMps > STANDING_MPS && isInRoll(track[index + direction])) {
      index += direction;
    }
    return wholeSecond(track[index].t);
  }

  return { startAt: endOfRoll(run.first, -1), endAt: endOfRoll(run.last, 1) + SECOND_MS };
}

export function isWalkingPace({ speedMps }: { speedMps: number }): boolean {
  return speedMps > STANDING_MPS && speedMps * KMH_PER_MPS < VEHICLE_MOVEMENT.kmh;
}

/** Gaps in the track that were crossed faster than on foot, though both ends may be at rest. */
function unseenStretches(track: TrackPoint[]): Run[] {
  const stretches: Run[] = [];
  for (let last = 1; last < track.length; last++) {
    const gapMs = track[last].t - track[last - 1].t;
    if (gapMs < VEHICLE_MOVEMENT.forMs) continue;
    const metres = metresBetween(track[last - 1], track[last]);
    const kmh = (metres / (gapMs / SECOND_MS)) * KMH_PER_MPS;
    if (metres >= SHORTEST_UNSEEN_STRETCH_M && kmh >= VEHICLE_MOVEMENT.kmh) {
      stretches.push({ first: last - 1, last });
    }
  }
  return stretches;
}
