import type { EventType, IsoDate } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import { weekFigures } from './weekFigures.ts';

/** The SQL form of `isCounted`, which spares fetching each event's trace. */
const countedEventTypes = sql<EventType[]>`
  jsonb_path_query_array(events, '$[*] ? (!(@.dispute.status == "accepted")).type')`;

export async function recountDriverWeek(
  trx: Db,
  userId: string,
  weekStart: IsoDate,
): Promise<void> {
  const trips = await trx
    .selectFrom('trips')
    .select(['distanceKm', 'durationMin', 'safetyScore', 'distractionScore'])
    .select(['isNight', 'isWeekend', 'weather', 'traffic'])
    .select(countedEventTypes.as('eventTypes'))
    .where((eb) => eb.and({ userId, weekStart, status: 'scored' }))
    .execute();
  const figures = weekFigures(trips);

  const companyId = trx.selectFrom('users').select('companyId').where('id', '=', userId);
  await trx
    .insertInto('driverWeeks')
    .values({ userId, weekStart, companyId, ...figures })
    .onConflict((conflict) => conflict.columns(['userId', 'weekStart']).doUpdateSet(figures))
    .execute();
}
