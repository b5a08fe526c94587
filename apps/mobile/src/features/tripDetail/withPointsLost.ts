import { BEST_SCORE } from '@fleet/domain';
import type { DrivingEvent, Trip } from '../../replies';
import { roundScore } from '../../strings/formatScore';
import { SCORE_NAMES, scoreLoweredBy } from '../../ui/score/scoreNames';

export interface ShownEvent extends DrivingEvent {
  /** In whole tenths. Null where the trip has no such score. */
  pointsLost: number | null;
}

/**
 * Shares what each score shows as lost among its events, by their costs. The costs themselves would
 * not add up, since a score stops at zero and each figure is rounded.
 */
export function withPointsLost(
  scores: Pick<Trip, 'safetyScore' | 'distractionScore'>,
  events: DrivingEvent[],
): ShownEvent[] {
  const points = new Map<DrivingEvent, number>();
  for (const name of SCORE_NAMES) {
    const score = scores[`${name}Score`];
    if (score === null) continue;
    const causes = events.filter(({ type }) => scoreLoweredBy(type) === name);
    const lostTenths = Math.round((BEST_SCORE - roundScore(score)) * 10);
    const shares = shareOut(
      lostTenths,
      causes.map(({ cost }) => cost * 10),
    );
    causes.forEach((event, index) => points.set(event, shares[index] / 10));
  }
  return events.map((event) => ({
    ...event,
    pointsLost:
      event.type === 'unknown'
        ? roundScore(Math.min(BEST_SCORE, event.cost))
        : (points.get(event) ?? null),
  }));
}

/** Whole shares in proportion to the claims. What rounding leaves goes to the largest remainders. */
function shareOut(whole: number, claims: number[]): number[] {
  const claimed = sum(claims);
  if (claimed === 0) return claims;
  // The rest was lost to kinds of event that this app does not know.
  const total = Math.min(whole, Math.ceil(claimed));
  const exact = claims.map((claim) => (claim * total) / claimed);
  const shares = exact.map(Math.floor);
  const byRemainder = [...exact.keys()].sort((one, other) => (exact[other] % 1) - (exact[one] % 1));
  for (const index of byRemainder.slice(0, total - sum(shares))) shares[index]++;
  return shares;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
