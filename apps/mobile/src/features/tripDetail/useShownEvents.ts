import { isCounted } from '@fleet/domain';
import { useMemo } from 'react';
import type { RouteRow, TripRow } from '../../data/rows';
import { withPointsLost, type ShownEvent } from './withPointsLost';

/** A trip's events: all for its list, and those that count for its map and chart. */
export function useShownEvents(
  { status, safetyScore, distractionScore }: TripRow,
  route: RouteRow | null,
): { listed: ShownEvent[]; marked: ShownEvent[] } {
  return useMemo(() => {
    // Someone else's driving is not this driver's to answer for.
    const events = route && status === 'scored' ? route.events : [];
    const listed = withPointsLost({ safetyScore, distractionScore }, events);
    return { listed, marked: listed.filter(isCounted) };
  }, [status, safetyScore, distractionScore, route]);
}
