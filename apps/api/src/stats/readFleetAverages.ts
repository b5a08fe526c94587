import { FLEET_MIN_DRIVERS, type FleetAverages, type IsoDate } from '@fleet/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from '../db/database.ts';
import { meanScore } from './scoreAggregates.ts';

export async function readFleetAverages(
  db: Db,
  companyId: string,
  weekStarts: IsoDate[],
): Promise<FleetAverages> {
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

  const weeks = weekStarts.map((weekStart) => {
    const undriven = { weekStart, safetyScore: null, distractionScore: null };
    return driven.find((week) => week.weekStart === weekStart) ?? undriven;
  });
  return { weeks };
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
