import { standsUnder, type EventType, type ReviewedTrip, type Trip } from '@fleet/domain';
import { sql } from 'kysely';
import { companyRulesOf } from '../../people/companyRulesOf.ts';
import type { Db } from '../../platform/db/database.ts';

type CoachedTrip = ReviewedTrip & Pick<Trip, 'weekStart'>;

/** Scored trips, oldest first, without the events that the company has since stopped counting. */
export async function readCoachedTrips(
  db: Db,
  userId: string,
  started: { from: string; to: string },
): Promise<CoachedTrip[]> {
  // Only their types are read, since events' traces are most of a trip's size.
  const countedTypes = sql<EventType[]>`array_to_json(array(
    select event ->> 'type' from jsonb_array_elements(events) as event
    where (trips.id, event ->> 'id') not in (
      select trip_id, event_id::text from disputes where user_id = ${userId} and status = 'accepted'
    )
  ))`.as('countedTypes');
  const trips = await db
    .selectFrom('trips')
    .select(['status', 'startAt', 'weekStart', 'distanceKm', 'details', countedTypes])
    .select(['isNight', 'isWeekend', 'weather', 'traffic', companyRulesOf(userId)])
    .where((eb) => eb.and({ userId, status: 'scored' }))
    .where((eb) => eb.between('startAt', started.from, started.to))
    .orderBy('startAt')
    .execute();
  return trips.map(({ countedTypes, companyRules, ...trip }) => ({
    ...trip,
    events: countedTypes
      .filter((type) => standsUnder(companyRules, type, trip.details?.rules ?? companyRules))
      .map((type) => ({ type })),
  }));
}
