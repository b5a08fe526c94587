import {
  COACHING_WINDOW_DAYS,
  DAY_MS,
  localDate,
  mondayOf,
  reviewDriving,
  standsUnder,
  type DrivingEvent,
  type IsoDate,
  type ScoringRules,
  type Trip,
} from '@fleet/domain';
import { companyRulesOf } from '../../people/companyRulesOf.ts';
import type { Db } from '../../platform/db/database.ts';
import { disputesOfTrip, withDisputes } from '../../platform/db/withDisputes.ts';
import { chooseTip } from './chooseTip.ts';
import { listTips } from './tips.ts';

/** Writes this week's tip, unless the driver has it already or has driven too little. */
export async function coachDriver(trx: Db, userId: string, now: Date): Promise<void> {
  const earlierTips = await listTips(trx, userId);
  const weekStart = weekOf(now);
  const latest = earlierTips.at(0);
  if (latest && weekOf(new Date(latest.createdAt)) >= weekStart) return;

  const daysFromNow = (days: number): string =>
    new Date(now.getTime() + days * DAY_MS).toISOString();
  const trips = await trx
    .selectFrom('trips')
    .select(['status', 'startAt', 'distanceKm', 'events', 'details'])
    .select(['isNight', 'isWeekend', 'weather', 'traffic', disputesOfTrip])
    .where('userId', '=', userId)
    // Up to tomorrow, because a phone's clock may run fast.
    .where((eb) => eb.between('startAt', daysFromNow(-COACHING_WINDOW_DAYS), daysFromNow(1)))
    .execute();
  const rules = await companyRulesOf(trx, userId);
  const coached = trips
    .map(withDisputes)
    .map((trip) => ({ ...trip, events: eventsUnder(rules, trip) }));
  const review = reviewDriving(coached, now);
  if (!review) return;

  await trx
    .insertInto('coachingTips')
    .values({ ...chooseTip(review, earlierTips), userId, weekStart, createdAt: now })
    .execute();
}

/** So that a tip does not blame the driver for a trip that they have since disowned. */
export async function withdrawUnreadTip(trx: Db, userId: string, now: Date): Promise<void> {
  await trx
    .deleteFrom('coachingTips')
    .where((eb) => eb.and({ userId, weekStart: weekOf(now) }))
    .where('readAt', 'is', null)
    .execute();
}

/** So that no tip is about something that the company has since stopped counting. */
function eventsUnder(
  rules: ScoringRules,
  { events, details }: Pick<Trip, 'events' | 'details'>,
): DrivingEvent[] {
  return events.filter(({ type }) => standsUnder(rules, type, details?.rules ?? rules));
}

function weekOf(now: Date): IsoDate {
  return mondayOf(localDate(now.getTime(), 'UTC'));
}
