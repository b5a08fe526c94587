import { z } from 'zod';
import { addDays, type IsoDate } from '../time/calendar.ts';
import { weekStartSchema } from '../trips/trip.ts';
import { contextStatSchema } from './contextStats.ts';
import { tripTotals, tripTotalsSchema, type TripFigures } from './tripTotals.ts';

export const TREND_WEEKS = 12;

const weeklyStatSchema = tripTotalsSchema.extend({ weekStart: weekStartSchema });
export type WeeklyStat = z.infer<typeof weeklyStatSchema>;

/** Twelve weeks, oldest first, and the contexts of the trips in all twelve. */
export const weeklyReportSchema = z.object({
  weeks: z.array(weeklyStatSchema),
  contexts: z.array(contextStatSchema),
});
export type WeeklyReport = z.infer<typeof weeklyReportSchema>;

/** The Mondays of the twelve weeks that end with the given one, oldest first. */
export function trendWeeks(lastWeekStart: IsoDate): IsoDate[] {
  return Array.from({ length: TREND_WEEKS }, (_week, index) =>
    addDays(lastWeekStart, (index + 1 - TREND_WEEKS) * 7),
  );
}

export function weeklyStats(
  trips: (TripFigures & { weekStart: IsoDate })[],
  weekStarts: IsoDate[],
): WeeklyStat[] {
  return weekStarts.map((weekStart) => ({
    weekStart,
    ...tripTotals(trips.filter((trip) => trip.weekStart === weekStart)),
  }));
}
