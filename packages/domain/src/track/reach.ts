import { secondsBetween, type GpsFix } from '../samples/samples.ts';
import { metresBetween } from './position.ts';
import { WORST_ACCURACY_M, type TrackPoint } from './trackPoint.ts';

/** Over the ground, with a jet stream behind it. */
export const AIRLINER_MPS = 360;

/** 162 km/h in a straight line. A vehicle does more only if it is seen to go fast. */
const UNSEEN_PACE_MPS = 45;
/** How much faster than at its two ends a vehicle may cross a gap. */
const UNSEEN_SPEED_RATIO = 1.5;
/** 216 km/h: an airliner on its take-off run. */
const TAKE_OFF_MPS = 60;
const SHORTEST_FLIGHT_SEC = 600;
/** What the shortest flight gains on a car. */
const LEAST_FLIGHT_GAIN_M = 20_000;

/** A fix with the speed on each side of it, which comes from the positions where it reports none. */
export interface PacedFix {
  fix: GpsFix;
  arrivingMps: number;
  leavingMps: number;
}

export function withPaces(fixes: GpsFix[]): PacedFix[] {
  return fixes.map((fix, index) => ({
    fix,
    arrivingMps: fix.speedMps || (index > 0 ? paceMps(fixes[index - 1], fix) : 0),
    leavingMps: fix.speedMps || (index < fixes.length - 1 ? paceMps(fix, fixes[index + 1]) : 0),
  }));
}

/** The mean speed along the straight line. */
export function paceMps(from: GpsFix, to: GpsFix): number {
  return metresBetween(from, to) / secondsBetween(from, to);
}

/** How much further apart two fixes lie than the vehicle could have gone. */
export function metresOutOfReach(from: PacedFix, to: PacedFix): number {
  const seenMps = (from.arrivingMps + to.leavingMps) / 2;
  const topMps = Math.max(UNSEEN_PACE_MPS, Math.min(seenMps * UNSEEN_SPEED_RATIO, AIRLINER_MPS));
  const reachM = 2 * WORST_ACCURACY_M + topMps * secondsBetween(from.fix, to.fix);
  return Math.max(0, metresBetween(from.fix, to.fix) - reachM);
}

/** A phone in a cabin often has no fix from before the take-off until after the landing. */
export function couldHaveFlown(from: PacedFix, to: PacedFix): boolean {
  const mayBeAloft =
    from.arrivingMps >= TAKE_OFF_MPS || secondsBetween(from.fix, to.fix) >= SHORTEST_FLIGHT_SEC;
  return mayBeAloft && paceMps(from.fix, to.fix) <= AIRLINER_MPS;
}

/** Whether two neighbouring points of a clean track lie far beyond the reach of a drive. */
export function isFlown(from: TrackPoint, to: TrackPoint): boolean {
  const [departure, arrival] = withPaces([from, to]);
  return metresOutOfReach(departure, arrival) > LEAST_FLIGHT_GAIN_M;
}
