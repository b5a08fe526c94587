import {
  areResultsFinal,
  challengeStatus,
  type Challenge,
  type ChallengeEntry,
} from '@fleet/domain';
import { expressionBuilder, type AliasableExpression, type Expression, type SqlBool } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';
import type { Tables } from '../../platform/db/tables/Tables.ts';
import { ApiError } from '../../platform/http/ApiError.ts';

/** What a challenge looks like depends on who asks, and when. */
export interface Caller {
  user: Account;
  now: Date;
}

export const PAST_CHALLENGES_LISTED = 20;

export const challengeNotFound = (): ApiError => new ApiError('not_found', 'Challenge not found');

const eb = expressionBuilder<Tables, 'challenges'>();

/** A manager sees all of the company's. A driver sees the open ones, and those that they entered. */
export function isVisibleTo({ user, now }: Caller): Expression<SqlBool> {
  const isOfCompany = eb('companyId', '=', user.companyId);
  if (user.role === 'manager') return isOfCompany;
  const isOpen = eb('state', '=', 'published').and('endsAt', '>', now.toISOString());
  const entered = eb
    .selectFrom('challengeEntries')
    .select('challengeId')
    .where('userId', '=', user.id);
  return isOfCompany.and(eb.or([isOpen, eb('id', 'in', entered)]));
}

/** Those that end last come first. */
export function listChallenges(db: Db, caller: Caller): Promise<Challenge[]> {
  const isPast = eb('state', '!=', 'draft').and('endsAt', '<=', caller.now.toISOString());
  const latestPast = db
    .selectFrom('challenges')
    .select('id')
    .where(isVisibleTo(caller))
    .where(isPast)
    .orderBy('endsAt', 'desc')
    .limit(PAST_CHALLENGES_LISTED);
  return challengesWhere(db, caller, eb.or([eb.not(isPast), eb('id', 'in', latestPast)]));
}

export async function readChallenge(db: Db, caller: Caller, id: string): Promise<Challenge> {
  const [challenge] = await challengesWhere(db, caller, eb('id', '=', id));
  if (!challenge) throw challengeNotFound();
  return challenge;
}

async function challengesWhere(
  db: Db,
  caller: Caller,
  condition: Expression<SqlBool>,
): Promise<Challenge[]> {
  const rows = await db
    .selectFrom('challenges')
    .selectAll()
    .select([participants().as('participants'), entryOf(caller.user).as('entry')])
    .where(isVisibleTo(caller))
    .where(condition)
    .orderBy('endsAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    ...row,
    status: challengeStatus(row, caller.now),
    resultsFinal: areResultsFinal(row, caller.now),
  }));
}

function participants(): AliasableExpression<number> {
  const count = eb
    .selectFrom('challengeStandings')
    .select(eb.fn.countAll<number>().as('count'))
    .whereRef('challengeId', '=', 'challenges.id');
  return eb.fn.coalesce('finalParticipants', count.$asScalar()).$notNull();
}

/** Ranking reads the other entries, so it is skipped where there is no rank or it is frozen. */
function entryOf(user: Account): AliasableExpression<ChallengeEntry | null> {
  const liveRank = eb
    .selectFrom('challengeStandings')
    .select('rank')
    .whereRef('challengeId', '=', 'challenges.id')
    .where('userId', '=', user.id)
    .limit(1)
    .$asScalar();
  return eb
    .selectFrom('challengeEntries')
    .select(({ ref, fn }) =>
      jsonBuildObject({
        score: ref('score'),
        distanceKm: ref('distanceKm'),
        qualified: ref('qualified'),
        rank: eb.case().when(ref('qualified')).then(fn.coalesce('finalRank', liveRank)).end(),
      }).as('entry'),
    )
    .whereRef('challengeId', '=', 'challenges.id')
    .where('userId', '=', user.id)
    .$asScalar();
}
