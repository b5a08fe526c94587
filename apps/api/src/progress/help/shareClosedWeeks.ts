import { addDays, type CoachingFocus, type IsoDate } from '@fleet/domain';
import { sql, type NotNull } from 'kysely';
import { withUserLockUnlessErased } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import { disputesOfTrip, withDisputes } from '../../platform/db/withDisputes.ts';
import type { Task } from '../../platform/jobs/Task.ts';
import { awaitsScores, latestDueWeek } from '../weekClosing.ts';
import { sharedFigures } from './sharedFigures.ts';

const nextWeek = sql<IsoDate>`coalesce(
  (select max(week_start) + 7 from shared_weeks where user_id = help_requests.user_id),
  first_week
)`.as('nextWeek');

/** A week is shared once, when it has closed. A running week would move with each single trip. */
export const shareClosedWeeks: Task = async ({ db, now }) => {
  for (const { userId, timeZone, nextWeek } of await openRequests(db).execute()) {
    const lastWeek = latestDueWeek(now(), timeZone);
    if (nextWeek > lastWeek) continue;
    await withUserLockUnlessErased(db, userId, async (trx) => {
      // The driver may have stopped meanwhile.
      const request = await openRequests(trx).where('userId', '=', userId).executeTakeFirst();
      if (!request) return;
      for (let week = request.nextWeek; week <= lastWeek; week = addDays(week, 7)) {
        if (await awaitsScores(trx, { userId }, week, timeZone)) return;
        await shareWeek(trx, { userId, weekStart: week }, request.focus);
      }
    });
  }
};

function openRequests(db: Db) {
  return db
    .selectFrom('helpRequests')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['userId', 'focus', 'companies.timeZone', nextWeek])
    .where('stoppedAt', 'is', null)
    .$narrowType<{ focus: NotNull }>();
}

async function shareWeek(
  trx: Db,
  key: { userId: string; weekStart: IsoDate },
  focus: CoachingFocus,
): Promise<void> {
  const trips = await trx
    .selectFrom('trips')
    .select(['distanceKm', 'smoothKm', 'measuredKm', 'safetyScore', 'distractionScore'])
    .select(['details', 'events', disputesOfTrip])
    .where((eb) => eb.and({ ...key, status: 'scored' }))
    .execute();
  const figures = sharedFigures(trips.map(withDisputes), focus);
  await trx
    .insertInto('sharedWeeks')
    .values({ ...key, ...figures })
    .execute();
}
