import { FLEET_MIN_DRIVERS, type FleetAverages, type IsoDate } from '@fleet/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from '../db/database.ts';
import { countHealthyDrivers } from '../recordingHealth/countHealthyDrivers.ts';
import { readEventRates } from './readEventRates.ts';
import { meanScore } from './scoreAggregates.ts';

export async function readFleetAverages(
  db: Db,
  companyId: string,
  weekStarts: IsoDate[],
  now: Date,
): Promise<FleetAverages> {
  const weeks = await readWeeks(db, companyId, weekStarts);
  // A hidden week would show in how the rates moved on the day that it joined them.
  const shownWeeks = weeks
    .filter((week) => week.safetyScore !== null || week.distractionScore !== null)
    .map((week) => week.weekStart);
  return {
    weeks,
    ...(await readEventRates(db, companyId, shownWeeks)),
    recording: await countHealthyDrivers(db, companyId, now),
  };
}

async function readWeeks(
  db: Db,
  companyId: string,
  weekStarts: IsoDate[],
): Promise<FleetAverages['weeks']> {
  const driven = await db
    .selectFrom('driverWeeks')
    .select(({ ref }) => [
      'weekStart',
      anonymousMean(ref('safetyScore'), ref('safetyKm')).as('safetyScore'),
      anonymousMean(ref('distractionScore'), ref('distractionKm')).as('distractionScore'),
    ])
    .where('companyId', '=', companyId)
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
): RawBuilder<number | null> {
  const mean = sql`round(${meanScore(score, distanceKm)}::numeric, 1)::float8`;
  return sql`case when count(${score}) >= ${FLEET_MIN_DRIVERS} then ${mean} end`;
}
