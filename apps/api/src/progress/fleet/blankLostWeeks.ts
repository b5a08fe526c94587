import { addDays, startOfDay, type IsoDate } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import { latestDueWeek } from '../weekClosing.ts';
import { latestClosedWeek } from './readClosedWeeks.ts';

/**
 * After a restore, closes with no figures the weeks that fell due since the backup, and counts them.
 * Managers may have seen those, and new figures would differ by the few drivers whose trips changed.
 */
export async function blankLostWeeks(db: Db, now: Date): Promise<number> {
  let count = 0;
  const companies = await db.selectFrom('companies').select(['id', 'timeZone']).execute();
  for (const { id, timeZone } of companies) {
    let weekStart = await latestClosedWeek(db, id);
    while (weekStart && weekStart < latestDueWeek(now, timeZone)) {
      weekStart = addDays(weekStart, 7);
      await blankWeek(db, id, weekStart, timeZone);
      count += 1;
    }
  }
  return count;
}

/** Who was in its figures is lost too, so every driver is taken to have been, to its last moment. */
async function blankWeek(
  db: Db,
  companyId: string,
  weekStart: IsoDate,
  timeZone: string,
): Promise<void> {
  const lastMoment = new Date(startOfDay(addDays(weekStart, 7), timeZone) - 1);
  await sql`
    with blank as (
      insert into closed_weeks (company_id, week_start, sums) values (${companyId}, ${weekStart}, '{}')
    )
    insert into pooled_weeks (user_id, week_start, last_trip_at)
    select id, ${weekStart}, ${lastMoment} from users
    where company_id = ${companyId} and role = 'driver'
  `.execute(db);
}
