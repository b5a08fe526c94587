import {
  addDays,
  HOUR_MS,
  LATE_UPLOAD_HOURS,
  localDate,
  mondayOf,
  startOfDay,
  type IsoDate,
} from '@fleet/domain';
import type { Db } from '../platform/db/database.ts';

/** Long enough for late uploads, and for the week to have ended in every time zone. */
const WAIT_MS = LATE_UPLOAD_HOURS * HOUR_MS;

export function weekClosesAt(weekStart: IsoDate, companyZone: string): Date {
  return new Date(startOfDay(addDays(weekStart, 7), companyZone) + WAIT_MS);
}

/** The Monday of the latest week whose time to close has come. */
export function latestDueWeek(now: Date, companyZone: string): IsoDate {
  return addDays(mondayOf(localDate(now.getTime() - WAIT_MS, companyZone)), -7);
}

/** A trip that arrived in time counts in its week, however long the workers were stopped. */
export async function awaitsScores(
  db: Db,
  whose: { companyId: string } | { userId: string },
  weekStart: IsoDate,
  companyZone: string,
): Promise<boolean> {
  const waiting = await db
    .selectFrom('trips')
    .innerJoin('users', 'users.id', 'userId')
    .select('trips.id')
    .where((eb) => eb.and({ ...whose, weekStart, 'trips.status': 'analysing' }))
    .where('receivedAt', '<', weekClosesAt(weekStart, companyZone).toISOString())
    .limit(1)
    .execute();
  return waiting.length > 0;
}

/** The name of the advisory lock that is held while one of a company's weeks closes. */
export function closingLock(companyId: string): string {
  return `close a week of ${companyId}`;
}
