import { roundSmoothShare, type EventType, type FleetScores } from '@fleet/domain';
import type { Measure, Sum, TopicSums } from '../../platform/db/tables/closedWeeks.ts';

const MINUTES_IN_100_HOURS = 100 * 60;

export const SCORE_MEASURES = ['safety', 'distraction', 'smooth'] as const;

export function addSums(sums: Sum[]): Sum {
  const all: Sum = [0, 0];
  for (const sum of sums) {
    all[0] += sum[0];
    all[1] += sum[1];
  }
  return all;
}

/** Over one topic's sums from any weeks and teams. Null if none has the measure. */
export function meanOf(parts: TopicSums[], measure: Measure): number | null {
  const [total, weight] = addSums(parts.map((part) => part[measure] ?? [0, 0]));
  return weight > 0 ? total / weight : null;
}

export function scoresOf(parts: TopicSums[]): FleetScores {
  const smoothShare = meanOf(parts, 'smooth');
  return {
    safetyScore: toOneDecimal(meanOf(parts, 'safety')),
    distractionScore: toOneDecimal(meanOf(parts, 'distraction')),
    smoothShare: smoothShare === null ? null : roundSmoothShare(smoothShare),
  };
}

/** Whole events of these types for each 100 hours. Null if none of them has a figure. */
export function rateOf(parts: TopicSums[], types: readonly EventType[]): number | null {
  const perMinute = types.map((type) => meanOf(parts, type)).filter((rate) => rate !== null);
  if (perMinute.length === 0) return null;
  return Math.round(perMinute.reduce((all, rate) => all + rate) * MINUTES_IN_100_HOURS);
}

/** Rates that can be compared, since a type that one of them lacks is left out of them all. */
export function ratesOfSameTypes(
  sides: TopicSums[][],
  types: readonly EventType[],
): (number | null)[] {
  const rated = sides.filter((parts) => rateOf(parts, types) !== null);
  const shared = types.filter((type) => rated.every((parts) => meanOf(parts, type) !== null));
  return sides.map((parts) => rateOf(parts, shared));
}

function toOneDecimal(score: number | null): number | null {
  return score === null ? null : Math.round(score * 10) / 10;
}
