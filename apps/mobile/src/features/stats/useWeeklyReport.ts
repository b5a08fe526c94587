import {
  contextStats,
  historyKey,
  TREND_WEEKS,
  trendOf,
  trendWeeks,
  weeklyStats,
  type IsoDate,
  type Trend,
  type WeeklyReport,
  type WeeklyStat,
} from '@fleet/domain';
import { useCallback, useMemo, useState } from 'react';
import { ALL_HELD } from '../../data/history';
import { observeHeldFrom, observeTripsOfWeeks } from '../../data/queries';
import type { TripRow } from '../../data/rows';
import { useAccount } from '../../runtime/hooks';
import { inAnyZone } from '../../runtime/fetchTrips';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { addWeeks, sundayOf } from './weeks';

interface LocalReport extends WeeklyReport {
  /** What the first of the twelve weeks is compared with. */
  weekBeforeFirst: WeeklyStat;
  /** Those of the twelve weeks. */
  scoredTrips: TripRow[];
  trend: Trend | null;
  /** Whether the phone itself holds every trip from this week on. */
  isHeldFrom(week: WeeklyStat): boolean;
  /** Whether the figures have every trip from this week on. */
  isWholeFrom(week: WeeklyStat): boolean;
  /** Makes them whole. */
  fetchOlderTrips(): Promise<void>;
}

/** The twelve weeks up to the given one. */
export function useWeeklyReport(lastWeek: IsoDate): LocalReport | undefined {
  const earliestWeek = addWeeks(lastWeek, -TREND_WEEKS);
  const onPhone = useLocalQuery(observeTripsOfWeeks, earliestWeek, lastWeek);
  const heldFrom = useLocalQuery(observeHeldFrom);
  const [fetched, fetchOlderTrips] = useFetchedTrips(earliestWeek, lastWeek);

  return useMemo(() => {
    if (!onPhone || heldFrom === undefined) return undefined;
    const isHeld = (key: string): boolean => key >= (heldFrom ?? ALL_HELD);
    const older = fetched?.filter((trip) => !isHeld(historyKey(trip)));
    const trips = older ? layOver(older, onPhone) : onPhone;
    const charted = trendWeeks(lastWeek);
    const [weekBeforeFirst, ...weeks] = weeklyStats(trips, [earliestWeek, ...charted]);
    const scoredTrips = trips.filter(
      ({ status, weekStart }) => status === 'scored' && charted.includes(weekStart),
    );
    const isHeldFrom = ({ weekStart }: WeeklyStat): boolean =>
      isHeld(inAnyZone({ first: weekStart, last: lastWeek }).from);
    return {
      weekBeforeFirst,
      weeks,
      contexts: contextStats(scoredTrips),
      scoredTrips,
      trend: trendOf(scoredTrips),
      isHeldFrom,
      isWholeFrom: (week) => fetched !== undefined || isHeldFrom(week),
      fetchOlderTrips,
    };
  }, [onPhone, heldFrom, fetched, fetchOlderTrips, earliestWeek, lastWeek]);
}

/** The phone's rows have the driver's latest edits, but those of an older app lack some figures. */
function layOver(fetched: TripRow[], onPhone: TripRow[]): TripRow[] {
  const byId = new Map(fetched.map((trip) => [trip.id, trip]));
  for (const trip of onPhone) byId.set(trip.id, { ...byId.get(trip.id), ...trip });
  return [...byId.values()];
}

/** The server's trips of some weeks, which are undefined until the function has fetched them. */
function useFetchedTrips(
  firstWeek: IsoDate,
  lastWeek: IsoDate,
): [TripRow[] | undefined, () => Promise<void>] {
  const { fetchTrips } = useAccount();
  const [byLastWeek, setByLastWeek] = useState<Record<IsoDate, TripRow[] | undefined>>({});
  const fetch = useCallback(async () => {
    const trips = await fetchTrips({ first: firstWeek, last: sundayOf(lastWeek) });
    setByLastWeek((others) => ({ ...others, [lastWeek]: trips }));
  }, [fetchTrips, firstWeek, lastWeek]);
  return [byLastWeek[lastWeek], fetch];
}
