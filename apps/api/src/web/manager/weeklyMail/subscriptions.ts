import { type IsoDate, MINUTE_MS } from '@fleet/domain';
import { sql } from 'kysely';
import type { Account } from '../../../people/accounts.ts';
import type { Db } from '../../../platform/db/database.ts';
import { latestClosedWeek } from '../../../progress/fleet/readClosedWeeks.ts';
import { type Reader, readerFor } from '../pages/reader.ts';

/** Longer than a mail server may take to answer, so that no try begins while one is under way. */
const RETRY_MS = 15 * MINUTE_MS;

const hasNewWeek = sql<boolean>`exists (
  select from closed_weeks
  where company_id = users.company_id and team_id is null
    and week_start > coalesce(mailed_week, '-infinity')
)`;

export interface DueMail {
  manager: Account;
  reader: Reader;
  companyName: string;
  stopToken: string;
  mailedWeek: IsoDate | null;
}

/** The first mail is of the next week to close. Choosing it again changes only its language. */
export async function startWeeklyMail(db: Db, manager: Account, locale: string): Promise<void> {
  const mailedWeek = await latestClosedWeek(db, manager.companyId);
  await db
    .insertInto('weeklyMails')
    .values({ userId: manager.id, isOn: true, locale, mailedWeek })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({
        isOn: true,
        locale,
        mailedWeek: sql`case when weekly_mails.is_on then weekly_mails.mailed_week else excluded.mailed_week end`,
      }),
    )
    .execute();
}

export async function stopWeeklyMail(db: Db, userId: string): Promise<void> {
  await db.updateTable('weeklyMails').set({ isOn: false }).where('userId', '=', userId).execute();
}

export function findWeeklyMail(
  db: Db,
  column: 'userId' | 'stopToken',
  value: string,
): Promise<{ userId: string; isOn: boolean; locale: string } | undefined> {
  return db
    .selectFrom('weeklyMails')
    .select(['userId', 'isOn', 'locale'])
    .where(column, '=', value)
    .executeTakeFirst();
}

/** Only for someone who could sign in as a manager now. */
export async function nextDue(db: Db, now: Date): Promise<DueMail | undefined> {
  const row = await db
    .selectFrom('weeklyMails')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['users.id', 'email', 'companyId', 'role', 'teamId', 'managedTeamIds', 'units'])
    .select(['name as companyName', 'timeZone', 'weeklyMails.locale', 'stopToken', 'mailedWeek'])
    .where('role', '=', 'manager')
    .where('users.status', '=', 'active')
    .where('companies.status', '=', 'active')
    .where(mayBeTried(now))
    .where(hasNewWeek)
    .orderBy('triedAt', (order) => order.asc().nullsFirst())
    .limit(1)
    .executeTakeFirst();
  if (!row) return undefined;
  const { locale, units, timeZone, companyName, stopToken, mailedWeek, ...manager } = row;
  const reader = readerFor(locale, units, timeZone);
  return { manager, reader, companyName, stopToken, mailedWeek };
}

/** Keeps other jobs from mailing it meanwhile. False if one has claimed it first. */
export async function claim(db: Db, userId: string, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('weeklyMails')
    .set({ triedAt: now })
    .where('userId', '=', userId)
    .where(mayBeTried(now))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function setMailedWeek(
  db: Db,
  userId: string,
  mailedWeek: IsoDate | null,
): Promise<void> {
  await db.updateTable('weeklyMails').set({ mailedWeek }).where('userId', '=', userId).execute();
}

function mayBeTried(now: Date) {
  const longAgo = new Date(now.getTime() - RETRY_MS);
  return sql<boolean>`(is_on and (tried_at is null or tried_at <= ${longAgo}))`;
}
