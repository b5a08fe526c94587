import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { ownDisputeSchema, type OwnDispute } from '../replies';
import type { LocalDatabase } from './LocalDatabase';
import type { RouteRow, TripRow } from './rows';

/** Latest event first. */
export function observeOwnDisputes(db: LocalDatabase): Observable<OwnDispute[]> {
  return db.observe([db.ownDisputes], () => db.ownDisputes.list(Q.sortBy('at', Q.desc)));
}

/** They are kept apart from the route, which may be dropped for room. The schema leaves places out. */
export function ownDisputesOn(trip: TripRow, { events }: RouteRow): OwnDispute[] {
  const { id: tripId, status: tripStatus, timeZone } = trip;
  return events
    .filter(({ dispute }) => dispute)
    .map((event) => ownDisputeSchema.parse({ ...event, tripId, tripStatus, timeZone }));
}
