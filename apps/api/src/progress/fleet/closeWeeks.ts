import { addDays, type IsoDate } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { CompanyRow } from '../../platform/db/tables/people.ts';
import { withAdvisoryLock } from '../../platform/db/withAdvisoryLock.ts';
import type { Services } from '../../platform/services.ts';
import { awaitsScores, closingLock, latestDueWeek } from '../weekClosing.ts';
import { readDrivers } from './closing/readDrivers.ts';
import { sumWeek, type SummedWeek } from './closing/sumWeek.ts';
import { latestClosedWeek } from './readClosedWeeks.ts';

export const CLOSE_WEEKS = 'close_weeks';

/** A report reaches no further back, and a phone's clock may be decades off. */
const MOST_PAST_WEEKS = 104;

type Company = Pick<CompanyRow, 'id' | 'timeZone'>;

/** Closes each company's due weeks, oldest first. It is safe to repeat, and to run twice at once. */
export async function closeWeeks({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  const failures: unknown[] = [];
  for (const company of await db.selectFrom('companies').select(['id', 'timeZone']).execute()) {
    // One company's failure must not hold up those after it.
    await closeDueWeeks(db, company, now()).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

async function closeDueWeeks(db: Db, company: Company, now: Date): Promise<void> {
  const { id: companyId, timeZone } = company;
  const lastDue = latestDueWeek(now, timeZone);
  let weekStart = await firstOpenWeek(db, companyId, lastDue);
  while (weekStart <= lastDue && !(await awaitsScores(db, { companyId }, weekStart, timeZone))) {
    await closeWeek(db, company, weekStart, now);
    weekStart = addDays(weekStart, 7);
  }
}

async function firstOpenWeek(db: Db, companyId: string, lastDue: IsoDate): Promise<IsoDate> {
  const lastClosed = await latestClosedWeek(db, companyId);
  if (lastClosed) return addDays(lastClosed, 7);
  const firstDriven = await db
    .selectFrom('trips')
    .innerJoin('users', 'users.id', 'userId')
    .select('weekStart')
    .where('companyId', '=', companyId)
    .where((eb) => eb.between('weekStart', addDays(lastDue, -7 * MOST_PAST_WEEKS), lastDue))
    .orderBy('weekStart')
    .limit(1)
    .executeTakeFirst();
  return firstDriven?.weekStart ?? lastDue;
}

function closeWeek(db: Db, company: Company, weekStart: IsoDate, now: Date): Promise<void> {
  const companyId = company.id;
  return withAdvisoryLock(db, closingLock(companyId), async (trx) => {
    const lastClosed = await latestClosedWeek(trx, companyId);
    if (lastClosed && lastClosed >= weekStart) return;

    const week = await sumWeek(trx, {
      weekStart,
      drivers: await readDrivers(trx, companyId, weekStart, now),
      isOfFirstRelease: await isOfFirstRelease(trx, companyId, weekStart),
      isLatest: weekStart === latestDueWeek(now, company.timeZone),
    });
    await trx
      .insertInto('closedWeeks')
      .values(
        week.rows.map((row) => ({ ...row, companyId, weekStart, sums: JSON.stringify(row.sums) })),
      )
      .execute();
    await rememberPooled(trx, week, weekStart);
  });
}

async function isOfFirstRelease(db: Db, companyId: string, weekStart: IsoDate): Promise<boolean> {
  const weeks = db.selectFrom('firstReleaseWeeks').select('weekStart');
  return (await weeks.where((eb) => eb.and({ companyId, weekStart })).execute()).length > 0;
}

/** It passes over a driver who was erased since their trips were read. */
async function rememberPooled(
  trx: Db,
  { lastTripAt }: SummedWeek,
  weekStart: IsoDate,
): Promise<void> {
  await sql`
    insert into pooled_weeks (user_id, week_start, last_trip_at)
    select id, ${weekStart}, last_trip_at
    from unnest(${[...lastTripAt.keys()]}::uuid[], ${[...lastTripAt.values()]}::timestamptz[])
      as pooled (id, last_trip_at)
    join users using (id)
    for key share of users
  `.execute(trx);
}
