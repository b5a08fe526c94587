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
  const rowsOf = Map.groupBy(await readRows(db, drivers, weekStart), ({ userId }) => userId);
  return drivers.flatMap(
    (driver) => rowsOf.get(driver.id)?.map((row) => toTrip(driver, row)) ?? [],
  );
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
    contexts: tripContexts(row),
  };
}
