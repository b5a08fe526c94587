import { rateStoredTrip, type TripAnalysis } from '@fleet/analysis';
import { isCounted, type DrivingEvent } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import type { TripRow } from '../../platform/db/tables/trips.ts';
import { identifyEvents, type KnownEvent } from './identifyEvents.ts';

export type IdentifiedAnalysis = Omit<TripAnalysis, 'events'> & { events: DrivingEvent[] };

/**
 * Carries the ids and disputes of a trip's events over to its new analysis. When an event is no
 * longer found, a waiting dispute is dropped, and a decided one is kept in case the event returns.
 */
export async function keepDisputes(
  trx: Db,
  trip: TripRow,
  analysis: TripAnalysis,
): Promise<IdentifiedAnalysis> {
  const wasScored = trip.details !== null;
  const disputed = wasScored ? await disputedEvents(trx, trip) : [];
  const listed = trip.events.map((event) => ({
    ...event,
    dispute: disputed.find(({ id }) => id === event.id)?.dispute ?? null,
  }));
  const events = identifyEvents(analysis.events, [...listed, ...missingFrom(listed, disputed)]);

  for (const { id: eventId } of missingFrom(events, disputed)) {
    await trx
      .deleteFrom('disputes')
      .where((eb) => eb.and({ userId: trip.userId, tripId: trip.id, eventId, status: 'waiting' }))
      .execute();
  }

  const identified = { ...analysis, events };
  return events.every(isCounted) ? identified : { ...identified, ...rateStoredTrip(identified) };
}

async function disputedEvents(trx: Db, trip: TripRow): Promise<KnownEvent[]> {
  const disputes = await trx
    .selectFrom('disputes')
    .select(['eventId', 'event', 'reason', 'status'])
    .where((eb) => eb.and({ userId: trip.userId, tripId: trip.id }))
    .execute();
  return disputes.map(({ eventId, event, ...dispute }) => ({ ...event, id: eventId, dispute }));
}

function missingFrom(listed: KnownEvent[], events: KnownEvent[]): KnownEvent[] {
  const listedIds = new Set(listed.map(({ id }) => id));
  return events.filter(({ id }) => !listedIds.has(id));
}
