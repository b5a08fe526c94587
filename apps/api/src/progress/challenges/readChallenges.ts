import { challengeStatus, type Challenge, type ChallengeEntry, type Prize } from '@fleet/domain';
import {
  expressionBuilder,
  sql,
  type AliasableExpression,
  type Expression,
  type SqlBool,
} from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';
import type { Tables } from '../../platform/db/tables/Tables.ts';
import { isFor, isRunBy, isVisibleTo } from './challengeAccess.ts';
import { challengeNotFound } from './refusal.ts';

/** What a challenge looks like depends on who asks, and when. */
export interface Caller {
  user: Account;
  now: Date;
}

export const PAST_CHALLENGES_LISTED = 20;
const CANCELLED_CHALLENGES_LISTED = 5;

const eb = expressionBuilder<Tables, 'challenges'>();

/**
 * Those that end last come first. Every sync reads this, so it takes the stored ranks, which can be
 * a minute behind. With `teamId`, only those for that team are listed.
 */
export async function listChallenges(
  db: Db,
  caller: Caller,
  teamId?: string,
): Promise<Required<Challenge>[]> {
  const isWanted = teamId ? isFor({ teamId }) : eb.lit(true);
  const isPast = eb('state', '!=', 'draft').and('endsAt', '<=', caller.now.toISOString());
  const past = db
    .selectFrom('challenges')
    .select('id')
    .where(isVisibleTo(caller.user, caller.now))
    .where(isPast.and(isWanted))
    .orderBy('endsAt', 'desc');
  const waitingPrizes = eb
    .selectFrom('prizes')
    .whereRef('challengeId', '=', 'challenges.id')
    .where('givenAt', 'is', null);
  const isListed = eb.or([
    eb.not(isPast),
    eb('id', 'in', past.where('state', '=', 'published').limit(PAST_CHALLENGES_LISTED)),
    eb('id', 'in', past.where('state', '=', 'cancelled').limit(CANCELLED_CHALLENGES_LISTED)),
    eb.and([isRunBy(caller.user), eb.exists(waitingPrizes)]),
  ]);
  return Array.fromAsync(await challengesWhere(db, caller, isListed.and(isWanted)), (challenge) =>
    lacksRank(challenge) ? withLiveRank(db, caller, challenge) : challenge,
  );
}

export async function readChallenge(db: Db, caller: Caller, id: string): Promise<Challenge> {
  const [challenge] = await challengesWhere(db, caller, eb('id', '=', id));
  if (!challenge) throw challengeNotFound();
  return withLiveRank(db, caller, challenge);
}

/** The entry has only just qualified, or so many have left that its stored rank is impossible. */
function lacksRank({ entry, participants }: Challenge): boolean {
  return entry?.qualified === true && (entry.rank === null || entry.rank > participants);
}

/** This reads every entry, unless the results are final. */
async function withLiveRank(
  db: Db,
  { user }: Caller,
  challenge: Required<Challenge>,
): Promise<Required<Challenge>> {
  if (challenge.resultsFinal) return challenge;
  const { participants, rank } = await db
    .selectFrom('challengeStandings')
    .select(({ fn }) => [
      fn.countAll<number>().as('participants'),
      fn.min('rank').filterWhere('userId', '=', user.id).as('rank'),
    ])
    .where('challengeId', '=', challenge.id)
    .executeTakeFirstOrThrow();
  return { ...challenge, participants, entry: challenge.entry && { ...challenge.entry, rank } };
}

async function challengesWhere(
  db: Db,
  { user, now }: Caller,
  condition: Expression<SqlBool>,
): Promise<Required<Challenge>[]> {
  const teams = eb
    .selectFrom('teams')
    .select(['teams.id', 'name'])
    .where(sql<boolean>`teams.id = any(team_ids)`)
    .orderBy('name');
  const rows = await db
    .selectFrom('challenges')
    .selectAll()
    .select(entryOf(user).as('entry'))
    .select([isFor(user).as('isForMe'), isRunBy(user).as('isManagedByMe')])
    .select(jsonArrayFrom(teams).as('teams'))
    .where(isVisibleTo(user, now))
    .where(condition)
    .orderBy('endsAt', 'desc')
    .orderBy('id')
    .execute();
  const claimable = rows.filter(({ isFinal, isManagedByMe }) => isFinal && isManagedByMe);
  const prizes = await readPrizes(db, claimable);
  return rows.map((row) => ({
    ...row,
    status: challengeStatus(row, now),
    resultsFinal: row.isFinal && row.state === 'published',
    teams: row.teamIds && row.teams,
    prizes: prizes.filter(({ challengeId }) => challengeId === row.id),
  }));
}

function entryOf(user: Account): AliasableExpression<ChallengeEntry | null> {
  const prize = eb
    .selectFrom('prizes')
    .select(
      sql<'claimed' | 'given'>`case when given_at is null then 'claimed' else 'given' end`.as(
        'prize',
      ),
    )
    .whereRef('challengeId', '=', 'challenges.id')
    .where('userId', '=', user.id);
  return eb
    .selectFrom('challengeEntries')
    .select(({ ref }) =>
      jsonBuildObject({
        score: ref('score'),
        distanceKm: ref('distanceKm'),
        qualified: ref('qualified'),
        rank: eb.case().when(ref('qualified')).then(ref('rank')).end(),
        setAsideShare: ref('setAsideShare'),
        isPrivate: ref('isPrivate'),
        unmeasured: jsonBuildObject({
          trips: ref('unmeasuredTrips'),
          distanceKm: ref('unmeasuredKm'),
        }),
        prize: prize.$asScalar(),
      }).as('entry'),
    )
    .whereRef('challengeId', '=', 'challenges.id')
    .where('userId', '=', user.id)
    .$asScalar();
}

async function readPrizes(
  db: Db,
  challenges: { id: string }[],
): Promise<(Prize & { challengeId: string })[]> {
  if (challenges.length === 0) return [];
  const ids = challenges.map(({ id }) => id);
  return db
    .selectFrom('prizes')
    .innerJoin('users', 'users.id', 'prizes.userId')
    .select(['prizes.id', 'challengeId', 'displayName as name', 'claimedAt', 'givenAt'])
    .where('challengeId', 'in', ids)
    .orderBy('claimedAt')
    .orderBy('prizes.id')
    .execute();
}
