import type { HelpRequest, OwnHelpRequest } from '@fleet/domain';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import { isManagedBy } from '../../people/teams/management.ts';
import type { Db } from '../../platform/db/database.ts';
import type { TipFacts } from '../../platform/db/tables/coaching.ts';
import type { Tables } from '../../platform/db/tables/Tables.ts';
import { wordAdvice, type TipStyle } from '../coaching/tipWriter.ts';
import { latestNotes, latestWeeks } from './notesAndWeeks.ts';

const MOST_FOR_A_MANAGER = 100;
const MOST_FOR_A_DRIVER = 12;

type Requests = SelectQueryBuilder<Tables, 'helpRequests' | 'users', object>;

const tipOfRequest = sql<TipFacts | null>`(
  select json_build_object(
    'focus', tip.focus, 'context', tip.context, 'review', review, 'generalAdvice', general_advice
  )
  from coaching_tips as tip where (tip.user_id, tip.id) = (help_requests.user_id, tip_id)
)`.as('tip');

const isAnswered = sql<boolean>`exists (select from help_notes where request_id = help_requests.id)`;

/** Unanswered ones first, and then the newest. */
export async function listHelpRequests(
  db: Db,
  manager: Account,
  style: TipStyle,
): Promise<HelpRequest[]> {
  return manager.role === 'manager' ? readRequests(requestsTo(db, manager), style) : [];
}

/** It counts those beyond the end of the list too. */
export function countHelpRequests(
  db: Db,
  manager: Account,
): Promise<{ open: number; unanswered: number }> {
  return requestsTo(db, manager)
    .select(({ fn, not }) => [
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere(not(isAnswered)).as('unanswered'),
    ])
    .executeTakeFirstOrThrow();
}

export async function findHelpRequest(
  db: Db,
  manager: Account,
  id: string,
  style: TipStyle,
): Promise<HelpRequest | undefined> {
  const request = requestsTo(db, manager).where('helpRequests.id', '=', id);
  return (await readRequests(request, style)).at(0);
}

async function readRequests(requests: Requests, style: TipStyle): Promise<HelpRequest[]> {
  const rows = await requests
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
    .select(['displayName as driverName', 'teams.name as teamName', tipOfRequest])
    .orderBy(isAnswered)
    .orderBy('askedAt', 'desc')
    .orderBy('helpRequests.id')
    .limit(MOST_FOR_A_MANAGER)
    .$narrowType<{ focus: NotNull }>()
    .execute();
  return rows.map(({ tip, ...request }) => ({ ...request, advice: tip && wordAdvice(tip, style) }));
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
export function requestsTo(db: Db, manager: Account): Requests {
  return db
    .selectFrom('helpRequests')
    .innerJoin('users', 'users.id', 'helpRequests.userId')
    .where('stoppedAt', 'is', null)
    .where('users.status', '=', 'active')
    .where('users.id', '<>', manager.id)
    .where(isManagedBy(manager));
}
