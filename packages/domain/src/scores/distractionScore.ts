import { scoreAfter } from './score.ts';

const POINTS_PER_MINUTE_AN_HOUR = 2;
const POINTS_PER_UNLOCK_AN_HOUR = 0.5;

/** Counted above 10 km/h only. */
export interface PhoneUse {
  /** Minutes unlocked or in a call, counted once where the two overlap. */
  phoneUseMin: number;
  unlocks: number;
}

export function distractionScore(use: PhoneUse, durationMin: number): number {
  return scoreAfter(distractionCost(use, durationMin));
}

/** The points that this use costs in a trip of that length, which must be above zero. */
export function distractionCost({ phoneUseMin, unlocks }: PhoneUse, durationMin: number): number {
  const points = phoneUseMin * POINTS_PER_MINUTE_AN_HOUR + unlocks * POINTS_PER_UNLOCK_AN_HOUR;
  return (points * 60) / durationMin;
}
