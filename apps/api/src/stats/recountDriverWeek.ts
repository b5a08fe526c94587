import type { IsoDate } from '@fleet/domain';
import type { Db } from '../db/database.ts';
import { meanScore, measuredKm } from './scoreAggregates.ts';
import { tallyEvents } from './tallyEvents.ts';

export async function recountDriverWeek(
  trx: Db,
  userId: string,
  weekStart: IsoDate,
): Promise<void> {
  const scores = await trx
    .selectFrom('trips')
    .select(({ ref }) => [
      meanScore(ref('safetyScore'), ref('distanceKm')).as('safetyScore'),
      measuredKm(ref('safetyScore'), ref('distanceKm')).as('safetyKm'),
      meanScore(ref('distractionScore'), ref('distanceKm')).as('distractionScore'),
      measuredKm(ref('distractionScore'), ref('distanceKm')).as('distractionKm'),
    ])
    .where((eb) => eb.and({ userId, weekStart, status: 'scored' }))
    .executeTakeFirstOrThrow();
  const figures = { ...scores, ...(await tallyEvents(trx, userId, weekStart)) };

  const companyId = trx.selectFrom('users').select('companyId').where('id', '=', userId);
  await trx
    .insertInto('driverWeeks')
    .values({ userId, weekStart, companyId, ...figures })
    .onConflict((conflict) => conflict.columns(['userId', 'weekStart']).doUpdateSet(figures))
    .execute();
}
