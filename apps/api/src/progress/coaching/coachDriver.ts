import {
  addDays,
  COACHING_WINDOW_DAYS,
  DAY_MS,
  localDate,
  mondayOf,
  reviewDriving,
  setGoal,
  type IsoDate,
} from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import { chooseTip } from './chooseTip.ts';
import { isBacklogArriving } from './isBacklogArriving.ts';
import { readCoachedTrips } from './readCoachedTrips.ts';
import { listTips } from './tips.ts';

/** Writes this week's tip and goal, once the driver has enough trips and no more are on their way. */
export async function coachDriver(trx: Db, userId: string, now: Date): Promise<void> {
  const earlierTips = await listTips(trx, userId);
  const weekStart = tipWeekAt(now);
  if (earlierTips.some((tip) => tip.weekStart >= weekStart)) return;

  const daysFromNow = (days: number): string =>
    new Date(now.getTime() + days * DAY_MS).toISOString();
  // A goal's four weeks end on Monday, so that it holds still if the tip is written again.
  const from = new Date(addDays(weekStart, -COACHING_WINDOW_DAYS)).toISOString();
  if (await isBacklogArriving(trx, userId, from, now)) return;
  // Up to tomorrow, because a phone's clock may run fast.
  const trips = await readCoachedTrips(trx, userId, { from, to: daysFromNow(1) });
  const reviewedFrom = daysFromNow(-COACHING_WINDOW_DAYS);
  const reviewed = trips.filter(({ startAt }) => startAt >= reviewedFrom);
  const review = reviewDriving(reviewed, now);
  if (!review) return;

  const goal = setGoal(trips, review.weakness?.eventType ?? null, weekStart);
  await trx
    .insertInto('coachingTips')
    .values({ ...chooseTip(review, earlierTips), goal, userId, weekStart, createdAt: now })
    .execute();
}

/** So that a tip does not blame the driver for a trip that they have since disowned. */
export async function withdrawUnreadTip(trx: Db, userId: string, now: Date): Promise<void> {
  await trx
    .deleteFrom('coachingTips')
    .where((eb) => eb.and({ userId, weekStart: tipWeekAt(now) }))
    .where('readAt', 'is', null)
    .execute();
}

export function tipWeekAt(now: Date): IsoDate {
  return mondayOf(localDate(now.getTime(), 'UTC'));
}
