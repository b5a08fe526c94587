import { FLEET_MIN_DRIVERS, type FleetAverages, type IsoDate } from '@fleet/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';
import { countHealthyDrivers } from '../recordingHealth/countHealthyDrivers.ts';
import { meanScore } from '../scoreAggregates.ts';
import { readEventRates } from './readEventRates.ts';

/** The manager who asks knows their own figures, so they are never one of the five drivers. */
export async function readFleetAverages(
  db: Db,
  manager: Account,
  weekStarts: IsoDate[],
  now: Date,
): Promise<FleetAverages> {
  const weeks = await readWeeks(db, manager, weekStarts);
  // A hidden week would show in how the rates moved on the day that it joined them.
  const shownWeeks = weeks
    .filter((week) => week.safetyScore !== null || week.distractionScore !== null)
    .map((week) => week.weekStart);
  return {
    weeks,
    ...(await readEventRates(db, manager, shownWeeks)),
    recording: await countHealthyDrivers(db, manager, now),
  };
}

async function readWeeks(
  db: Db,
  manager: Account,
  weekStarts: IsoDate[],
): Promise<FleetAverages['weeks']> {
  const driven = await db
    .selectFrom('driverWeeks')
    .select(({ ref }) => [
      'weekStart',
      anonymousMean(ref('safetyScore'), ref('safetyKm'), manager.id).as('safetyScore'),
      anonymousMean(ref('distractionScore'), ref('distractionKm'), manager.id).as(
        'distractionScore',
      ),
    ])
    .where('companyId', '=', manager.companyId)
    .where('weekStart', 'in', weekStarts)
    .groupBy('weekStart')
    .execute();

  return weekStarts.map((weekStart) => {
    const undriven = { weekStart, safetyScore: null, distractionScore: null };
    return driven.find((week) => week.weekStart === weekStart) ?? undriven;
  });
}

/**
 * Null where so few drivers contributed that a manager could work out one driver's score. It has
 * one decimal, since more would show the effect of each late upload or excluded trip.
 */
function anonymousMean(
  score: Expression<number | null>,
  distanceKm: Expression<number>,
  managerId: string,
): RawBuilder<number | null> {
  const mean = sql`round(${meanScore(score, distanceKm)}::numeric, 1)::float8`;
  const colleagues = sql`count(${score}) filter (where user_id <> ${managerId})`;
  return sql`case when ${colleagues} >= ${FLEET_MIN_DRIVERS} then ${mean} end`;
}
