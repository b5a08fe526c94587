import { addDays, daysBetween, TREND_WEEKS, type IsoDate } from '@fleet/domain';

export function addWeeks(weekStart: IsoDate, weeks: number): IsoDate {
  return addDays(weekStart, weeks * 7);
}

export function weeksBetween(from: IsoDate, to: IsoDate): number {
  return daysBetween(from, to) / 7;
}

export function sundayOf(weekStart: IsoDate): IsoDate {
  return addDays(weekStart, 6);
}

/** The chart turns back twelve weeks at a time, so that it stays still while one of its weeks is picked. */
export function lastChartedWeek(pickedWeek: IsoDate, thisWeek: IsoDate): IsoDate {
  const turns = Math.floor(weeksBetween(pickedWeek, thisWeek) / TREND_WEEKS);
  return addWeeks(thisWeek, -turns * TREND_WEEKS);
}
