import type { IsoDate } from '../time/calendar.ts';
import { tripTotals, type TripFigures } from './tripTotals.ts';

/** The figures by which weeks are compared. Higher is better for each. */
export const WEEK_FIGURES = ['safetyScore', 'distractionScore', 'smoothShare'] as const;
export type WeekFigure = (typeof WEEK_FIGURES)[number];

/** A smaller change is called steady. */
const LEAST_CHANGE: Record<WeekFigure, number> = {
  safetyScore: 0.3,
  distractionScore: 0.3,
  smoothShare: 0.03,
};
const MOST_WEEKS_A_SIDE = 4;

export interface Trend {
  /** How many of the latest weeks with driving are set against as many before them. */
  weeks: number;
  /** The figure that moved most. Null if all are steady. */
  change: { figure: WeekFigure; before: number; after: number } | null;
}

/** Null until two weeks have scored trips. Weeks off are passed over. */
export function trendOf(trips: (TripFigures & { weekStart: IsoDate })[]): Trend | null {
  const scored = trips.filter(({ status }) => status === 'scored');
  const driven = [...new Set(scored.map(({ weekStart }) => weekStart))].sort();
  const weeks = Math.min(MOST_WEEKS_A_SIDE, Math.floor(driven.length / 2));
  if (weeks === 0) return null;

  const [earlier, lately] = [driven.slice(-2 * weeks, -weeks), driven.slice(-weeks)].map((side) =>
    tripTotals(scored.filter(({ weekStart }) => side.includes(weekStart))),
  );
  const changes = WEEK_FIGURES.flatMap((figure) => {
    const [before, after] = [earlier[figure], lately[figure]];
    if (before === null || after === null) return [];
    const size = Math.abs(after - before) / LEAST_CHANGE[figure];
    return size < 1 ? [] : { figure, before, after, size };
  });
  return { weeks, change: changes.sort((first, second) => second.size - first.size).at(0) ?? null };
}
