import {
  isGap,
  KMH_PER_MPS,
  metresBetween,
  secondsBetween,
  type Period,
  type TrackPoint,
} from '@fleet/domain';
import { stepAt, stepCount, unknownSignal, type Signal } from '../signals/signal.ts';

/** A vehicle that crosses a tunnel faster than this on average can hardly have stood in it. */
const SURELY_MOVING_KMH = 30;

/** The speed that the vehicle surely had at each step: between two fixes of a part, the lower of theirs. */
export function sureSpeedKmh(parts: TrackPoint[][], period: Period): Signal {
  const speedKmh = unknownSignal(stepCount(period));
  for (const track of parts) {
    for (let index = 1; index < track.length; index++) {
      const from = track[index - 1];
      const to = track[index];
      speedKmh.fill(kmhBetween(from, to), stepAt(period, from.t), stepAt(period, to.t));
    }
  }
  return speedKmh;
}

function kmhBetween(from: TrackPoint, to: TrackPoint): number {
  if (!isGap(from, to)) return Math.min(from.speedMps, to.speedMps) * KMH_PER_MPS;
  const meanKmh = (metresBetween(from, to) / secondsBetween(from, to)) * KMH_PER_MPS;
  return meanKmh >= SURELY_MOVING_KMH ? meanKmh : NaN;
}
