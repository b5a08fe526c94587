import type { DrivingEvent, EventDispute } from '@fleet/domain';
import { sql } from 'kysely';
import type { StoredEvent } from './tables/trips.ts';

type DisputesByEventId = Partial<Record<string, EventDispute>>;

export type WithDisputes<Row> = Omit<Row, 'events' | 'disputes'> & { events: DrivingEvent[] };

/** Select this from `trips`, and hand each row to `withDisputes`. */
export const disputesOfTrip = sql<DisputesByEventId>`(
  select coalesce(
    jsonb_object_agg(event_id, jsonb_build_object(
      'reason', reason, 'status', disputes.status, 'mayGoToAdministrators', may_go_to_administrators
    )),
    '{}'
  )
  from disputes
  where disputes.user_id = trips.user_id and disputes.trip_id = trips.id
)`.as('disputes');

/** Puts each dispute on its event, where the rules and the phones look for it. */
export function withDisputes<Row extends { events: StoredEvent[]; disputes: DisputesByEventId }>({
  events,
  disputes,
  ...trip
}: Row): WithDisputes<Row> {
  return {
    ...trip,
    events: events.map((event) => ({ ...event, dispute: disputes[event.id] ?? null })),
  };
}

/** The value of `trips.events`, which holds no disputes. */
export function eventsColumn(events: DrivingEvent[]): string {
  return JSON.stringify(events.map((event) => ({ ...event, dispute: undefined })));
}
