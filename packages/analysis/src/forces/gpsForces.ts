import {
  degreesBetween,
  metresBetween,
  MPS2_PER_G,
  RADIANS_PER_DEGREE,
  secondsBetween,
  WALKING_MPS,
  type Period,
  type TrackPoint,
} from '@fleet/domain';
import {
  movingMean,
  stepAt,
  stepCount,
  STEPS_PER_SECOND,
  unknownSignal,
} from '../signals/signal.ts';
import type { Span } from '../signals/spans.ts';
import { FORCE_MEAN_SEC, type Forces } from './forces.ts';

/** One missed fix can be bridged. A longer gap could hide a whole manoeuvre. */
const LONGEST_INTERVAL_SEC = 2.5;

/** The forces that follow from the change of speed and heading between fixes. */
export function gpsForces(track: TrackPoint[], period: Period): Forces {
  const along = unknownSignal(stepCount(period));
  const across = unknownSignal(stepCount(period));
  const gaps: Span[] = [];
  for (let index = 1; index < track.length; index++) {
    const from = track[index - 1];
    const to = track[index];
    const start = stepAt(period, from.t);
    const end = stepAt(period, to.t);
    const seconds = secondsBetween(from, to);
    if (seconds <= LONGEST_INTERVAL_SEC) {
      along.fill((to.speedMps - from.speedMps) / seconds / MPS2_PER_G, start, end);
      across.fill(sidewaysChangeMps(from, to) / seconds / MPS2_PER_G, start, end);
    } else if (metresBetween(from, to) / seconds < WALKING_MPS) {
      // Some phones send no fixes while they stand.
      along.fill(0, start, end);
      across.fill(0, start, end);
    } else {
      gaps.push({ start, end });
    }
  }
  // A receiver is at its worst in the second in which it loses the sky, or finds it again.
  for (const gap of gaps) {
    const start = Math.max(0, gap.start - STEPS_PER_SECOND);
    const end = gap.end + STEPS_PER_SECOND;
    along.fill(NaN, start, end);
    across.fill(NaN, start, end);
  }
  return { along: movingMean(along, FORCE_MEAN_SEC), across: movingMean(across, FORCE_MEAN_SEC) };
}

function sidewaysChangeMps(from: TrackPoint, to: TrackPoint): number {
  // At a walking pace a heading is noise, and nothing is harsh.
  if (Math.min(from.speedMps, to.speedMps) < WALKING_MPS) return 0;
  if (from.headingDeg === null || to.headingDeg === null) return NaN;
  const turnRadians = degreesBetween(from.headingDeg, to.headingDeg) * RADIANS_PER_DEGREE;
  return (turnRadians * (from.speedMps + to.speedMps)) / 2;
}
