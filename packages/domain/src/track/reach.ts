import { secondsBetween, type GpsFix } from '../samples/samples.ts';
import { metresBetween } from './position.ts';
import { WORST_ACCURACY_M, type TrackPoint } from './trackPoint.ts';

/** Over the ground, with a jet stream behind it. */
export const AIRLINER_MPS = 360;

/** The pace along a straight line that a vehicle may keep unseen, and how its seen speed raises that. */
interface UnseenPace {
  leastMps: number;
  ofSeenSpeed: number;
}
/** 162 km/h. */
const TOP_PACE: UnseenPace = { leastMps: 45, ofSeenSpeed: 1.5 };
/** 54 km/h. */
const LIKELY_PACE: UnseenPace = { leastMps: 15, ofSeenSpeed: 1.2 };
/** A fast road through a tunnel between two red lights gains this much on the likely pace. */
const LEAST_HURRY_M = 1000;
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
  return metresBeyond(TOP_PACE, from, to);
}

/** Whether the vehicle would have had to go much faster between two fixes than it was seen to. */
export function isHurried(from: PacedFix, to: PacedFix): boolean {
  return metresBeyond(LIKELY_PACE, from, to) > LEAST_HURRY_M;
}

/** Whether two neighbouring points of a clean track lie far beyond the reach of a drive. */
export function isFlown(from: TrackPoint, to: TrackPoint): boolean {
  const [departure, arrival] = withPaces([from, to]);
  return metresOutOfReach(departure, arrival) > LEAST_FLIGHT_GAIN_M;
}

/** The slower end sets the pace, so that a false fix cannot vouch for itself. */
function metresBeyond({ leastMps, ofSeenSpeed }: UnseenPace, from: PacedFix, to: PacedFix): number {
  const seenMps = Math.min(from.arrivingMps, to.leavingMps);
  const mps = Math.max(leastMps, Math.min(seenMps * ofSeenSpeed, AIRLINER_MPS));
  const reachM = 2 * WORST_ACCURACY_M + mps * secondsBetween(from.fix, to.fix);
  return Math.max(0, metresBetween(from.fix, to.fix) - reachM);
}
