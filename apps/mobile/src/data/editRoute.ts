import type { EditRow, RouteRow } from './rows';

/** The route and its events as they will be once the server has this edit. */
export function editRoute(route: RouteRow, { edit }: EditRow): RouteRow {
  if (edit.type !== 'disputeEvent' || edit.tripId !== route.id) return route;
  const dispute = { reason: edit.reason, status: 'waiting' } as const;
  const events = route.events.map((event) =>
    event.id === edit.eventId && !event.dispute ? { ...event, dispute } : event,
  );
  return { ...route, events };
}
