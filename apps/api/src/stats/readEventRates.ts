import {
  EVENT_TYPES,
  FLEET_MIN_DRIVERS,
  TRIP_CONTEXTS,
  type FleetRate,
  type FleetAverages,
  type IsoDate,
} from '@fleet/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database.ts';
import type { EventTallies } from './tables.ts';

const MINUTES_IN_100_HOURS = 100 * 60;

/** One driver's part in a rate. */
interface Part {
  events: number;
  drivingMin: number;
  /** Whether this driver is one of the five that the rate needs. */
  contributes: boolean;
}

/**
 * Rates, and no counts or totals: from those, a manager could get the figures of the one driver who
 * works nights by subtracting the day's.
 */
export async function readEventRates(
  db: Db,
  companyId: string,
  weekStarts: IsoDate[],
): Promise<Pick<FleetAverages, 'eventTypes' | 'contexts'>> {
  const drivers = weekStarts.length > 0 ? await sumByDriver(db, companyId, weekStarts) : [];
  return {
    eventTypes: commonestFirst(EVENT_TYPES, (index) =>
      drivers.map(({ eventsByType, drivingMin }) => ({
        events: eventsByType[index],
        drivingMin,
        contributes: eventsByType[index] > 0,
      })),
    ),
    contexts: commonestFirst(TRIP_CONTEXTS, (index) =>
      drivers.map(({ eventsByContext, drivingMinByContext }) => ({
        events: eventsByContext[index],
        drivingMin: drivingMinByContext[index],
        contributes: drivingMinByContext[index] > 0,
      })),
    ),
  };
}

function sumByDriver(db: Db, companyId: string, weekStarts: IsoDate[]): Promise<EventTallies[]> {
  return db
    .selectFrom('driverWeeks')
    .select(({ fn }) => [
      fn.sum<number>('drivingMin').as('drivingMin'),
      sumEach('eventsByType', EVENT_TYPES).as('eventsByType'),
      sumEach('eventsByContext', TRIP_CONTEXTS).as('eventsByContext'),
      sumEach('drivingMinByContext', TRIP_CONTEXTS).as('drivingMinByContext'),
    ])
    .where('companyId', '=', companyId)
    .where('weekStart', 'in', weekStarts)
    .groupBy('userId')
    .execute();
}

/** Adds lists up place by place. PostgreSQL counts places from 1. */
function sumEach(column: keyof EventTallies, names: readonly string[]): RawBuilder<number[]> {
  const sums = names.map((_name, index) => sql`sum(${sql.ref(column)}[${sql.lit(index + 1)}])`);
  return sql`json_build_array(${sql.join(sums)})`;
}

function commonestFirst<Name>(
  names: readonly Name[],
  partsAt: (index: number) => Part[],
): FleetRate<Name>[] {
  return names
    .map((name, index) => ({ name, parts: partsAt(index) }))
    .filter(({ parts }) => parts.filter((part) => part.contributes).length >= FLEET_MIN_DRIVERS)
    .map(({ name, parts }) => ({ name, eventsPer100Hours: eventsPer100Hours(parts) }))
    .sort((first, second) => second.eventsPer100Hours - first.eventsPer100Hours);
}

function eventsPer100Hours(parts: Part[]): number {
  const events = parts.reduce((sum, part) => sum + part.events, 0);
  const drivingMin = parts.reduce((sum, part) => sum + part.drivingMin, 0);
  return Math.round((events * MINUTES_IN_100_HOURS) / drivingMin);
}
