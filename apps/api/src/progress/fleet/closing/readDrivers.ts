import { addDays, DAY_MS, SILENT_PHONE_DAYS, type CoachingTip, type IsoDate } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import { readEntries, type Entry } from './entries.ts';

type Tip = Pick<CoachingTip, 'focus' | 'createdAt'> & { weekStart: IsoDate };

/** Anyone in the company, as a week's closing sees them. */
export interface Driver {
  id: string;
  teamId: string | null;
  /** A manager, or someone who shared this week with one. They hide nobody, and are in no pool. */
  isKnown: boolean;
  /** Active, and had set the app up by the week's end. */
  isOnRoll: boolean;
  isHealthy: boolean;
  hasDriven: boolean;
  entries: Entry[];
  /** This week's and the next's. */
  tips: Tip[];
}

export async function readDrivers(
  db: Db,
  companyId: string,
  weekStart: IsoDate,
  now: Date,
): Promise<Driver[]> {
  const nextWeek = addDays(weekStart, 7);
  const heardSince = new Date(now.getTime() - SILENT_PHONE_DAYS * DAY_MS);
  const hasShared = sql`exists (
    select from help_requests
    where user_id = users.id and first_week <= ${weekStart}
      and (stopped_at is null or stopped_at > ${nextWeek})
  )`;
  const hasDriven = sql<boolean>`exists (
    select from trips where user_id = users.id and week_start = ${weekStart} and status = 'scored'
  )`;
  // Read before the people, or an entrant who was erased in between would seem not to have entered.
  const entriesOf = await readEntries(db, companyId, weekStart);
  const people = await db
    .selectFrom('users')
    .leftJoin('recordingHealth', 'recordingHealth.userId', 'users.id')
    .select([
      'id',
      'teamId',
      sql<boolean>`role = 'manager' or ${hasShared}`.as('isKnown'),
      sql<boolean>`(status = 'active' and onboarded_at < ${nextWeek}) is true`.as('isOnRoll'),
      sql<boolean>`(is_healthy and reported_at > ${heardSince}) is true`.as('isHealthy'),
      hasDriven.as('hasDriven'),
    ])
    .where('companyId', '=', companyId)
    .orderBy('id')
    .execute();
  const tips = await db
    .selectFrom('coachingTips')
    .select(['userId', 'weekStart', 'focus', 'createdAt'])
    .where('userId', 'in', db.selectFrom('users').select('id').where('companyId', '=', companyId))
    .where('weekStart', 'in', [weekStart, nextWeek])
    .execute();

  const tipsOf = Map.groupBy(tips, ({ userId }) => userId);
  return people.map((person) => ({
    ...person,
    entries: entriesOf.get(person.id) ?? [],
    tips: tipsOf.get(person.id) ?? [],
  }));
}
