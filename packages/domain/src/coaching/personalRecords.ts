import { z } from 'zod';
import { BEST_SCORE } from '../scores/score.ts';
import type { TripWithEvents } from '../stats/eventRate.ts';
import type { IsoDate } from '../time/calendar.ts';
import { weekStartSchema } from '../trips/trip.ts';
import { WEEK_FIGURES, type WeekFigure } from '../stats/trend.ts';
import { tripTotals, type TripFigures } from '../stats/tripTotals.ts';

export const STREAKS = ['phoneFree', 'smooth', 'withinLimit'] as const;
export type StreakName = (typeof STREAKS)[number];

/** A week's figure is a mean, so more driving does not raise it. Below this it is luck. */
export const BEST_WEEK_MIN_KM = 20;

const streakSchema = z.object({ current: z.int(), best: z.int() });
type Streak = z.infer<typeof streakSchema>;

/** Each week that beat all before it, oldest first. The last may still be under way. */
const bestWeeksSchema = z.array(z.object({ weekStart: weekStartSchema, value: z.number() }));

export const personalRecordsSchema = z.object({
  streaks: z.object({ phoneFree: streakSchema, smooth: streakSchema, withinLimit: streakSchema }),
  bestWeeks: z.object({
    safetyScore: bestWeeksSchema,
    distractionScore: bestWeeksSchema,
    smoothShare: bestWeeksSchema,
  }),
});
export type PersonalRecords = z.infer<typeof personalRecordsSchema>;

const NO_STREAK = { current: 0, best: 0 };
export const NO_RECORDS: PersonalRecords = {
  streaks: { phoneFree: NO_STREAK, smooth: NO_STREAK, withinLimit: NO_STREAK },
  bestWeeks: { safetyScore: [], distractionScore: [], smoothShare: [] },
};

type ScoredTrip = TripFigures & Pick<TripWithEvents, 'details'>;

/** A streak is of trips that lost nothing of this score. */
export const SCORE_OF_STREAK: Record<StreakName, (trip: ScoredTrip) => number | null> = {
  phoneFree: (trip) => trip.distractionScore,
  smooth: (trip) => trip.safetyScore,
  withinLimit: (trip) => trip.details?.subScores.speeding ?? null,
};

/** The records after one more week, whose scored trips are given oldest first. */
export function recordsAfterWeek(
  before: PersonalRecords,
  weekStart: IsoDate,
  trips: ScoredTrip[],
): PersonalRecords {
  const streaks = { ...before.streaks };
  for (const name of STREAKS) {
    streaks[name] = trips.map(SCORE_OF_STREAK[name]).reduce(streakAfter, streaks[name]);
  }
  const bestWeeks = { ...before.bestWeeks };
  for (const figure of WEEK_FIGURES) {
    const value = contendingValue(figure, trips);
    const best = bestWeeks[figure].at(-1)?.value ?? 0;
    if (value > best) bestWeeks[figure] = [...bestWeeks[figure], { weekStart, value }];
  }
  return { streaks, bestWeeks };
}

function streakAfter(streak: Streak, score: number | null): Streak {
  if (score === null) return streak;
  const current = score === BEST_SCORE ? streak.current + 1 : 0;
  return { current, best: Math.max(streak.best, current) };
}

/** Zero, which is nobody's best, if too little of the figure was measured. */
function contendingValue(figure: WeekFigure, trips: ScoredTrip[]): number {
  const measured = tripTotals(trips.filter((trip) => tripTotals([trip])[figure] !== null));
  return measured.distanceKm < BEST_WEEK_MIN_KM ? 0 : (measured[figure] ?? 0);
}
