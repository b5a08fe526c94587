import { addDays, countTowards, type Goal } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import type { TipRow } from '../../platform/db/tables/coaching.ts';
import type { TripRow } from '../../platform/db/tables/trips.ts';
import { coachDriver, tipWeekAt, withdrawUnreadTip } from './coachDriver.ts';
import { readCoachedTrips } from './readCoachedTrips.ts';

/** Brings this week's tip, and the goals of these trips' weeks, up to date with a change to them. */
export async function recountCoaching(
  trx: Db,
  userId: string,
  changed: TripRow[],
  now: Date,
): Promise<void> {
  const thisWeek = tipWeekAt(now);
  const changedWeeks = changed.map(({ weekStart }) => weekStart);
  const tips = await trx
    .selectFrom('coachingTips')
    .selectAll()
    .where('userId', '=', userId)
    .where('weekStart', 'in', [thisWeek, ...changedWeeks])
    .execute();

  const current = tips.find(({ weekStart }) => weekStart === thisWeek);
  const isOutdated = current?.readAt === null && changed.some((trip) => hasMissed(current, trip));
  if (isOutdated) await withdrawUnreadTip(trx, userId, now);
  if (isOutdated || !current) await coachDriver(trx, userId, now);

  const kept = isOutdated ? tips.filter((tip) => tip !== current) : tips;
  for (const { weekStart, goal } of kept) {
    if (goal && changedWeeks.includes(weekStart)) await recountGoal(trx, userId, goal);
  }
}

export async function recountGoal(trx: Db, userId: string, goal: Goal): Promise<void> {
  const { weekStart } = goal;
  const weekInAnyZone = { from: addDays(weekStart, -2), to: addDays(weekStart, 9) };
  await trx
    .updateTable('coachingTips')
    .set({ goal: countTowards(goal, await readCoachedTrips(trx, userId, weekInAnyZone)) })
    .where((eb) => eb.and({ userId, weekStart }))
    .execute();
}

/** Nothing tells of the trips that wait on a phone with no network, until they arrive. */
function hasMissed({ createdAt }: TipRow, { endAt, receivedAt }: TripRow): boolean {
  return endAt < createdAt && createdAt <= receivedAt;
}
