import { withDispute } from '@fleet/domain';
import type { EditRow, RouteRow } from './rows';

/** The route and its events as they will be once the server has this edit. */
export function editRoute(route: RouteRow, { edit }: EditRow): RouteRow {
  if (edit.type !== 'disputeEvent' || edit.tripId !== route.id) return route;
  const { eventId, reason } = edit;
  const isDisputed = route.events.some((event) => event.id === eventId && event.dispute);
  if (isDisputed) return route;
  return { ...route, events: withDispute(route.events, eventId, { reason, status: 'waiting' }) };
}
