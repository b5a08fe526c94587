import type { IsoDate } from '@fleet/domain';
import type { Db } from '../db/database.ts';
import { meanScore, measuredKm } from './scoreAggregates.ts';

export async function recountDriverWeek(
  trx: Db,
  userId: string,
  weekStart: IsoDate,
): Promise<void> {
  const figures = await trx
    .selectFrom('trips')
    .select(({ ref }) => [
      meanScore(ref('safetyScore'), ref('distanceKm')).as('safetyScore'),
      measuredKm(ref('safetyScore'), ref('distanceKm')).as('safetyKm'),
      meanScore(ref('distractionScore'), ref('distanceKm')).as('distractionScore'),
      measuredKm(ref('distractionScore'), ref('distanceKm')).as('distractionKm'),
    ])
    .where((eb) => eb.and({ userId, weekStart, status: 'scored' }))
    .executeTakeFirstOrThrow();

  const companyId = trx.selectFrom('users').select('companyId').where('id', '=', userId);
  await trx
    .insertInto('driverWeeks')
    .values({ userId, weekStart, companyId, ...figures })
    .onConflict((conflict) => conflict.columns(['userId', 'weekStart']).doUpdateSet(figures))
    .execute();
}
