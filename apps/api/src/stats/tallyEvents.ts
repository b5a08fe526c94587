import {
  EVENT_TYPES,
  TRIP_CONTEXTS,
  tripContexts,
  type EventType,
  type IsoDate,
} from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database.ts';
import type { EventTallies } from './tables.ts';

/** The SQL form of `isCounted`, which spares fetching each event's trace. */
const countedEventTypes = sql<EventType[]>`
  jsonb_path_query_array(events, '$[*] ? (!(@.dispute.status == "accepted")).type')`;

export async function tallyEvents(
  db: Db,
  userId: string,
  weekStart: IsoDate,
): Promise<EventTallies> {
  const trips = await db
    .selectFrom('trips')
    .select(['durationMin', 'isNight', 'isWeekend', 'weather', 'traffic'])
    .select(countedEventTypes.as('eventTypes'))
    .where((eb) => eb.and({ userId, weekStart, status: 'scored' }))
    .execute();

  const minutesOf = (some: typeof trips): number =>
    some.reduce((sum, trip) => sum + trip.durationMin, 0);
  const eventsOf = (some: typeof trips): EventType[] => some.flatMap((trip) => trip.eventTypes);
  const tripsByContext = TRIP_CONTEXTS.map((context) =>
    trips.filter((trip) => tripContexts(trip).includes(context)),
  );
  return {
    drivingMin: minutesOf(trips),
    eventsByType: EVENT_TYPES.map((type) => eventsOf(trips).filter((one) => one === type).length),
    eventsByContext: tripsByContext.map((some) => eventsOf(some).length),
    drivingMinByContext: tripsByContext.map(minutesOf),
  };
}
