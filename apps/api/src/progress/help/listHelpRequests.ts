import type { HelpRequest, OwnHelpRequest } from '@fleet/domain';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import { isManagedBy } from '../../people/teams/management.ts';
import type { Db } from '../../platform/db/database.ts';
import type { Tables } from '../../platform/db/tables/Tables.ts';
import { wordAdvice, type TipStyle } from '../coaching/tipWriter.ts';
import { latestNotes, latestWeeks } from './notesAndWeeks.ts';

const MOST_FOR_A_MANAGER = 100;
const MOST_FOR_A_DRIVER = 12;

/** Unanswered ones first, and then the newest. */
export async function listHelpRequests(
  db: Db,
  manager: Account,
  style: TipStyle,
): Promise<HelpRequest[]> {
  if (manager.role !== 'manager') return [];
  const requests = await requestsTo(db, manager)
    .leftJoin('teams', 'teams.id', 'users.teamId')
    .select([
      'helpRequests.id',
      'askedAt',
      'firstWeek',
      'focus',
      'context',
      latestNotes,
      latestWeeks,
    ])
    .select(['displayName as driverName', 'teams.name as teamName', 'userId', 'tipId'])
    .orderBy(({ exists, selectFrom }) =>
      exists(selectFrom('helpNotes').whereRef('requestId', '=', 'helpRequests.id')),
    )
    .orderBy('askedAt', 'desc')
    .orderBy('helpRequests.id')
    .limit(MOST_FOR_A_MANAGER)
    .$narrowType<{ tipId: NotNull; focus: NotNull }>()
    .execute();
  if (requests.length === 0) return [];

  const tips = await db
    .selectFrom('coachingTips')
    .selectAll()
    .where((eb) => eb.or(requests.map(({ userId, tipId }) => eb.and({ userId, id: tipId }))))
    .execute();
  return requests.map(({ userId, tipId, ...request }) => {
    const tip = tips.find((one) => one.userId === userId && one.id === tipId);
    return { ...request, advice: tip ? wordAdvice(tip, style) : null };
  });
}

/** Newest first, stopped ones included, whose notes the driver keeps. */
export function listOwnHelpRequests(db: Db, userId: string): Promise<OwnHelpRequest[]> {
  return db
    .selectFrom('helpRequests')
    .select(['id', 'askedAt', 'firstWeek', 'focus', 'context', latestNotes, latestWeeks])
    .select(['tipId', 'stoppedAt'])
    .where('userId', '=', userId)
    .where('tipId', 'is not', null)
    .orderBy('stoppedAt', (order) => order.desc().nullsFirst())
    .limit(MOST_FOR_A_DRIVER)
    .$narrowType<{ tipId: NotNull; focus: NotNull }>()
    .execute();
}

/** The open requests of the active people whom this user manages. */
export function requestsTo(
  db: Db,
  manager: Account,
): SelectQueryBuilder<Tables, 'helpRequests' | 'users', object> {
  return db
    .selectFrom('helpRequests')
    .innerJoin('users', 'users.id', 'helpRequests.userId')
    .where('stoppedAt', 'is', null)
    .where('users.status', '=', 'active')
    .where('users.id', '<>', manager.id)
    .where(isManagedBy(manager));
}
