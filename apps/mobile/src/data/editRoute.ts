import type { EditRow, RouteRow } from './rows';

/** The route and its events as they will be once the server has this edit. */
export function editRoute(route: RouteRow, { edit }: EditRow): RouteRow {
  if (edit.type !== 'disputeEvent' || edit.tripId !== route.id) return route;
  const { eventId, reason, mayGoToAdministrators } = edit;
  const events = route.events.map((event) => {
    if (event.id !== eventId || event.dispute?.mayGoToAdministrators) return event;
    const dispute = event.dispute ?? ({ reason, status: 'waiting' } as const);
    return { ...event, dispute: { ...dispute, mayGoToAdministrators } };
  });
  return { ...route, events };
}
