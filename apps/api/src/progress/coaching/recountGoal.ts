import { addDays, countTowards, type IsoDate } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import { readCoachedTrips } from './readCoachedTrips.ts';

/** Brings the goal of a week, if it has one, up to date with that week's trips. */
export async function recountGoal(trx: Db, userId: string, weekStart: IsoDate): Promise<void> {
  const tip = await trx
    .selectFrom('coachingTips')
    .select('goal')
    .where((eb) => eb.and({ userId, weekStart }))
    .executeTakeFirst();
  if (!tip?.goal) return;

  const weekInAnyZone = { from: addDays(weekStart, -2), to: addDays(weekStart, 9) };
  await trx
    .updateTable('coachingTips')
    .set({ goal: countTowards(tip.goal, await readCoachedTrips(trx, userId, weekInAnyZone)) })
    .where((eb) => eb.and({ userId, weekStart }))
    .execute();
}
