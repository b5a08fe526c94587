import { isFlown, isGap, KMH_PER_MPS, secondsBetween, TOP_SPEED_MPS } from '@fleet/domain';
import type { SpeedLimit } from '../context/speedLimit.ts';
import type { Move } from './moves.ts';

/** Above the 250 km/h to which makers limit their fast cars. */
const HIGH_SPEED_TRAIN_KMH = 260;
/** Longer than an error of the position lasts. */
const LEAST_FAST_SEC = 120;

export type Limit = Pick<SpeedLimit, 'kmh'> | null;

/** Whether the trip holds a flight or a ride on a high-speed train. Takes a limit for each move. */
export function isTooFastToDrive(moves: Move[], limits: Limit[]): boolean {
  const fastSec = moves
    .filter((move) => isTooFast(move, limits[move.index]))
    .reduce((sum, { from, to }) => sum + secondsBetween(from, to), 0);
  return fastSec >= LEAST_FAST_SEC;
}

/** A few cars are as fast as a train. On a road, or where no limit forbids it, this may be one. */
function isTooFast({ from, to, mps, way }: Move, limit: Limit): boolean {
  if (mps > TOP_SPEED_MPS || (isGap(from, to) && isFlown(from, to))) return true;
  const mayBeCar = way === 'road' || !Number.isFinite(limit?.kmh);
  return !mayBeCar && mps * KMH_PER_MPS > HIGH_SPEED_TRAIN_KMH;
}
