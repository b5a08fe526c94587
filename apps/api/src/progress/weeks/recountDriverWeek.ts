import type { IsoDate } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import { disputesOfTrip, withDisputes } from '../../platform/db/withDisputes.ts';
import { weekFigures } from './weekFigures.ts';

export async function recountDriverWeek(
  trx: Db,
  userId: string,
  weekStart: IsoDate,
): Promise<void> {
  const trips = await trx
    .selectFrom('trips')
    .select(['distanceKm', 'durationMin', 'safetyScore', 'distractionScore'])
    .select(['isNight', 'isWeekend', 'weather', 'traffic'])
    .select(['smoothKm', 'measuredKm', 'events', disputesOfTrip])
    .where((eb) => eb.and({ userId, weekStart, status: 'scored' }))
    .execute();
  const figures = weekFigures(trips.map(withDisputes));

  const companyId = trx.selectFrom('users').select('companyId').where('id', '=', userId);
  await trx
    .insertInto('driverWeeks')
    .values({ userId, weekStart, companyId, ...figures })
    .onConflict((conflict) => conflict.columns(['userId', 'weekStart']).doUpdateSet(figures))
    .execute();
}
