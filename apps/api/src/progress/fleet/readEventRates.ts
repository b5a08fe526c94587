import {
  EVENT_TYPES,
  FLEET_MIN_DRIVERS,
  TRIP_CONTEXTS,
  type FleetRate,
  type FleetAverages,
  type IsoDate,
} from '@fleet/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';
import type { WeekFigures } from '../../platform/db/tables/weeks.ts';

const MINUTES_IN_100_HOURS = 100 * 60;

/** One driver's or one week's part in a rate. */
interface Part {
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
  if (weekStarts.length === 0) return { eventTypes: [], contexts: [] };
  return {
    eventTypes: await rateEventTypes(db, manager, weekStarts),
    contexts: await rateContexts(db, manager, weekStarts),
  };
}

async function rateEventTypes(
  db: Db,
  manager: Account,
  weekStarts: IsoDate[],
): Promise<FleetAverages['eventTypes']> {
  const sums = EVENT_TYPES.map((_type, index) => sql`sum(${tally('eventsByType', index)})`);
  const drivers = await db
    .selectFrom('driverWeeks')
    .select(({ fn }) => [
      'userId',
      fn.sum<number>('drivingMin').as('drivingMin'),
      sql<number[]>`json_build_array(${sql.join(sums)})`.as('eventsByType'),
    ])
    .where('companyId', '=', manager.companyId)
    .where('weekStart', 'in', weekStarts)
    .groupBy('userId')
    .execute();

  const colleagues = drivers.filter(({ userId }) => userId !== manager.id);
  return commonestFirst(EVENT_TYPES, (index) => {
    const whoHadIt = colleagues.filter(({ eventsByType }) => eventsByType[index] > 0);
    if (whoHadIt.length < FLEET_MIN_DRIVERS) return [];
    return drivers.map(({ eventsByType, drivingMin }) => ({
      events: eventsByType[index],
      drivingMin,
    }));
  });
}

/** Each week is judged alone, since its part shows in how a rate moves on the day that it joins. */
async function rateContexts(
  db: Db,
  manager: Account,
  weekStarts: IsoDate[],
): Promise<FleetAverages['contexts']> {
  const parts = TRIP_CONTEXTS.map((_context, index) => anonymousPart(index, manager.id));
  const weeks = await db
    .selectFrom('driverWeeks')
    .select(sql<(Part | null)[]>`json_build_array(${sql.join(parts)})`.as('parts'))
    .where('companyId', '=', manager.companyId)
    .where('weekStart', 'in', weekStarts)
    .groupBy('weekStart')
    .execute();
  return commonestFirst(TRIP_CONTEXTS, (index) => weeks.flatMap((week) => week.parts[index] ?? []));
}

/**
 * Null where too few drove in the context. Null too where just a few drove outside it, since its
 * difference from the rate of all driving would be theirs alone.
 */
function anonymousPart(index: number, managerId: string): RawBuilder<Part | null> {
  const events = tally('eventsByContext', index);
  const minutes = tally('drivingMinByContext', index);
  const countColleagues = (condition: RawBuilder<unknown>): RawBuilder<number> =>
    sql`count(*) filter (where user_id <> ${managerId} and ${condition})`;
  const inside = countColleagues(sql`${minutes} > 0`);
  // Less than a minute is only how the two columns were rounded.
  const outside = countColleagues(sql`driving_min - ${minutes} >= 1`);
  return sql`
    case when ${inside} >= ${FLEET_MIN_DRIVERS} and ${outside} not between 1 and ${FLEET_MIN_DRIVERS - 1}
    then json_build_object('events', sum(${events}), 'drivingMin', sum(${minutes})) end`;
}

/** PostgreSQL counts the places of a list from 1. */
function tally(column: keyof WeekFigures, index: number): RawBuilder<number> {
  return sql`${sql.ref(column)}[${sql.lit(index + 1)}]`;
}

/** A name with no parts is left out. */
function commonestFirst<Name>(
  names: readonly Name[],
  partsAt: (index: number) => Part[],
): FleetRate<Name>[] {
  return names
    .map((name, index) => ({ name, parts: partsAt(index) }))
    .filter(({ parts }) => parts.length > 0)
    .map(({ name, parts }) => ({ name, eventsPer100Hours: eventsPer100Hours(parts) }))
    .sort((first, second) => second.eventsPer100Hours - first.eventsPer100Hours);
}

function eventsPer100Hours(parts: Part[]): number {
  const events = parts.reduce((sum, part) => sum + part.events, 0);
  const drivingMin = parts.reduce((sum, part) => sum + part.drivingMin, 0);
  return Math.round((events * MINUTES_IN_100_HOURS) / drivingMin);
}
