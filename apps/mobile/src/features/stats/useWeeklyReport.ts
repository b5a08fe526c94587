import {
  contextStats,
  TREND_WEEKS,
  trendWeeks,
  weeklyStats,
  type IsoDate,
  type WeeklyReport,
  type WeeklyStat,
} from '@fleet/domain';
import { useMemo } from 'react';
import { observeTripsOfWeeks } from '../../data/queries';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { addWeeks } from './weeks';

interface LocalReport extends WeeklyReport {
  /** What the first of the twelve weeks is compared with. */
  weekBeforeFirst: WeeklyStat;
}

/** The twelve weeks up to the given one, from the trips on this phone. */
export function useWeeklyReport(lastWeek: IsoDate): LocalReport | undefined {
  const earliestWeek = addWeeks(lastWeek, -TREND_WEEKS);
  const trips = useLocalQuery(observeTripsOfWeeks, earliestWeek, lastWeek);

  return useMemo(() => {
    if (!trips) return undefined;
    const [weekBeforeFirst, ...weeks] = weeklyStats(trips, [earliestWeek, ...trendWeeks(lastWeek)]);
    const contexts = contextStats(trips.filter((trip) => trip.weekStart !== earliestWeek));
    return { weekBeforeFirst, weeks, contexts };
  }, [trips, earliestWeek, lastWeek]);
}
