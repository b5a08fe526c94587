import {
  tripContexts,
  type EventType,
  type IsoDate,
  type SmoothDistance,
  type TripConditions,
  type TripContext,
} from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { TripRow } from '../../../platform/db/tables/trips.ts';
import { countsTrip, whatIsShown } from './entries.ts';
import type { Member } from './pools.ts';
import type { Driver } from './readDrivers.ts';

/** A row takes several times the memory of its trip, so a large team's are not held all at once. */
const DRIVERS_PER_QUERY = 200;

const COUNTED_EVENT_TYPES = sql<EventType[]>`(
  select coalesce(json_agg(found -> 'type'), '[]') from jsonb_array_elements(events) as found
  where not exists (
    select from disputes
    where user_id = trips.user_id and trip_id = trips.id
      and event_id::text = found ->> 'id' and disputes.status = 'accepted'
  )
)`;

type Figures = 'startAt' | 'distanceKm' | 'durationMin' | 'safetyScore' | 'distractionScore';

export interface WeekTrip extends Member, Pick<TripRow, Figures>, SmoothDistance {
  driver: Driver;
  eventTypes: EventType[];
  contexts: TripContext[];
}

type Row = Omit<WeekTrip, keyof Member | 'contexts'> &
  TripConditions &
  Pick<TripRow, 'userId' | 'receivedAt'>;

export async function readTrips(
  db: Db,
  drivers: Driver[],
  weekStart: IsoDate,
): Promise<WeekTrip[]> {
  const trips: WeekTrip[] = [];
  for (let first = 0; first < drivers.length; first += DRIVERS_PER_QUERY) {
    const some = drivers.slice(first, first + DRIVERS_PER_QUERY);
    const rowsOf = Map.groupBy(await readRows(db, some, weekStart), ({ userId }) => userId);
    for (const driver of some) {
      for (const row of rowsOf.get(driver.id) ?? []) trips.push(toTrip(driver, row));
    }
  }
  return trips;
}

function readRows(db: Db, drivers: Driver[], weekStart: IsoDate): Promise<Row[]> {
  return db
    .selectFrom('trips')
    .select(['userId', 'startAt', 'receivedAt', 'distanceKm', 'durationMin'])
    .select(['safetyScore', 'distractionScore', 'smoothKm', 'measuredKm'])
    .select(['isNight', 'isWeekend', 'weather', 'traffic', COUNTED_EVENT_TYPES.as('eventTypes')])
    .where('userId', '=', sql<string>`any(${drivers.map(({ id }) => id)})`)
    .where((eb) => eb.and({ weekStart, status: 'scored' }))
    .execute();
}

function toTrip(driver: Driver, row: Row): WeekTrip {
  const entries = driver.entries.filter((entry) => countsTrip(entry, row));
  return {
    driver,
    shown: driver.isKnown ? null : whatIsShown(entries),
    startAt: row.startAt,
    distanceKm: row.distanceKm,
    durationMin: row.durationMin,
    safetyScore: row.safetyScore,
    distractionScore: row.distractionScore,
    smoothKm: row.smoothKm,
    measuredKm: row.measuredKm,
    eventTypes: row.eventTypes,
    // A filtered array keeps room to grow, which adds up over a week of trips. A copy has none.
    contexts: [...tripContexts(row)],
  };
}
