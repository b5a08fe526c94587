import type { EventType, IsoDate, SmoothDistance, TripConditions } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { TripRow } from '../../../platform/db/tables/trips.ts';
import { countsTrip, whatIsShown } from './entries.ts';
import type { Member } from './pools.ts';
import type { Driver } from './readDrivers.ts';

/** So that no query of a large company nears its time limit. */
const DRIVERS_PER_QUERY = 1000;

const COUNTED_EVENT_TYPES = sql<EventType[]>`array(
  select found ->> 'type' from jsonb_array_elements(events) as found
  where not exists (
    select from disputes
    where user_id = trips.user_id and trip_id = trips.id
      and event_id::text = found ->> 'id' and disputes.status = 'accepted'
  )
)`;

type Figures = 'startAt' | 'distanceKm' | 'durationMin' | 'safetyScore' | 'distractionScore';

export interface WeekTrip extends Member, Pick<TripRow, Figures>, TripConditions, SmoothDistance {
  driver: Driver;
  eventTypes: EventType[];
}

export async function readTrips(
  db: Db,
  drivers: Driver[],
  weekStart: IsoDate,
): Promise<WeekTrip[]> {
  const trips: WeekTrip[] = [];
  for (let first = 0; first < drivers.length; first += DRIVERS_PER_QUERY) {
    const some = drivers.slice(first, first + DRIVERS_PER_QUERY);
    const rows = await db
      .selectFrom('trips')
      .select(['userId', 'startAt', 'receivedAt', 'distanceKm', 'durationMin'])
      .select(['safetyScore', 'distractionScore', 'smoothKm', 'measuredKm'])
      .select(['isNight', 'isWeekend', 'weather', 'traffic', COUNTED_EVENT_TYPES.as('eventTypes')])
      .where('userId', '=', sql<string>`any(${some.map(({ id }) => id)})`)
      .where((eb) => eb.and({ weekStart, status: 'scored' }))
      .execute();
    const rowsOf = Map.groupBy(rows, ({ userId }) => userId);
    for (const driver of some) {
      for (const row of rowsOf.get(driver.id) ?? []) {
        const entries = driver.entries.filter((entry) => countsTrip(entry, row));
        trips.push({ driver, shown: driver.isKnown ? null : whatIsShown(entries), ...row });
      }
    }
  }
  return trips;
}
