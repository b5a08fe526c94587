import type { Period } from '../samples/samples.ts';
import { HOUR_MS, MINUTE_MS } from '../time/units.ts';
import { metresBetween, type Position } from './position.ts';

/** Driving that the phone slept through: from where the vehicle was parked to its first fix. */
export interface EstimatedLeg extends Period {
  from: Position;
  to: Position;
}

/** On the low side: the first minutes of 28 real recordings came to a median of 1.3 times the straight line. */
const USUAL_DETOUR = 1.25;
/** The latest that phones are reported to wake. */
export const LONGEST_LEG_MS = 6 * MINUTE_MS;
/** In a straight line and from a standing start. */
const FASTEST_KMH = 100;

type Line = Pick<EstimatedLeg, 'from' | 'to'>;

export function isWithinReach(leg: EstimatedLeg): boolean {
  const durationMs = leg.endAt - leg.startAt;
  return durationMs >= quickestMs([leg]) && durationMs <= LONGEST_LEG_MS;
}

export function estimatedKm(legs: Line[]): number {
  return straightKm(legs) * USUAL_DETOUR;
}

export function straightKm(legs: Line[]): number {
  return legs.reduce((sum, { from, to }) => sum + metresBetween(from, to), 0) / 1000;
}

export function quickestMs(legs: Line[]): number {
  return (straightKm(legs) / FASTEST_KMH) * HOUR_MS;
}
