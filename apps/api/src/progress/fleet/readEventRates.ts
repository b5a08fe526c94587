import {
  EVENT_TYPES,
  FLEET_MIN_DRIVERS,
  TRIP_CONTEXTS,
  type EventType,
  type FleetAverages,
  type FleetRate,
  type IsoDate,
  type TripContext,
} from '@fleet/domain';
import { sql } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';

const MINUTES_IN_100_HOURS = 100 * 60;

interface Totals<Name> {
  name: Name;
  events: number;
  drivingMin: number;
}

/**
 * Rates, and no counts or totals: from those, a manager could get the figures of the one driver who
 * works nights by subtracting the day's.
 */
export async function readEventRates(
  db: Db,
  manager: Account,
  weekStarts: IsoDate[],
): Promise<Pick<FleetAverages, 'eventTypes' | 'contexts'>> {
  return {
    eventTypes: commonestFirst(await totalsByEventType(db, manager, weekStarts)),
    contexts: commonestFirst(await totalsByContext(db, manager, weekStarts)),
  };
}

/** Leaves out a type that too few colleagues had. */
async function totalsByEventType(
  db: Db,
  manager: Account,
  weekStarts: IsoDate[],
): Promise<Totals<EventType>[]> {
  const { rows } = await sql<Totals<EventType>>`
    with drivers as (
      select name, place, user_id,
        sum((events_by_type -> name)::integer) as events,
        sum(driving_min) as driving_min
      from driver_weeks, unnest(${EVENT_TYPES}::text[]) with ordinality as type (name, place)
      where company_id = ${manager.companyId} and week_start = any(${weekStarts})
      group by name, place, user_id
    )
    select name, sum(events)::bigint as events, sum(driving_min) as driving_min
    from drivers
    group by name, place
    having count(*) filter (where user_id <> ${manager.id} and events > 0) >= ${FLEET_MIN_DRIVERS}
    order by place
  `.execute(db);
  return rows;
}

/**
 * Leaves out a week in which too few colleagues drove in the context. So too where just a few drove
 * outside it, since its difference from the rate of all driving would be theirs alone. Each week is
 * judged alone, since its part shows in how a rate moves on the day that it joins.
 */
async function totalsByContext(
  db: Db,
  manager: Account,
  weekStarts: IsoDate[],
): Promise<Totals<TripContext>[]> {
  const isColleague = sql`user_id <> ${manager.id}`;
  const minutesInside = sql`coalesce((driving_min_by_context -> name)::float8, 0)`;
  const { rows } = await sql<Totals<TripContext>>`
    with weeks as (
      select name, place,
        sum((events_by_context -> name)::integer) as events,
        sum(${minutesInside}) as driving_min,
        count(*) filter (where ${isColleague} and ${minutesInside} > 0) as inside,
        -- Less than a minute is only rounding.
        count(*) filter (where ${isColleague} and driving_min - ${minutesInside} >= 1) as outside
      from driver_weeks, unnest(${TRIP_CONTEXTS}::text[]) with ordinality as context (name, place)
      where company_id = ${manager.companyId} and week_start = any(${weekStarts})
      group by name, place, week_start
    )
    select name, sum(events)::bigint as events, sum(driving_min) as driving_min
    from weeks
    where inside >= ${FLEET_MIN_DRIVERS} and (outside = 0 or outside >= ${FLEET_MIN_DRIVERS})
    group by name, place
    order by place
  `.execute(db);
  return rows;
}

function commonestFirst<Name>(totals: Totals<Name>[]): FleetRate<Name>[] {
  return totals
    .map(({ name, events, drivingMin }) => ({
      name,
      eventsPer100Hours: Math.round((events * MINUTES_IN_100_HOURS) / drivingMin),
    }))
    .sort((first, second) => second.eventsPer100Hours - first.eventsPer100Hours);
}
