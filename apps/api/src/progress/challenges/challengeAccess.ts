import { expressionBuilder, sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import type { Tables } from '../../platform/db/tables/Tables.ts';

// Conditions on `challenges`. A deleted team's id stays in `team_ids`, where it matches nobody.

const eb = expressionBuilder<Tables, 'challenges'>();

/** Their team decides only whether they may join. An entry outlasts a move to another team. */
export function isFor({ teamId }: Pick<Account, 'teamId'>): RawBuilder<boolean> {
  return sql`(team_ids is null or team_ids @> array[${teamId}::uuid])`;
}

/** A manager who is limited to some teams must manage all of those that it is for. */
export function isRunBy({ role, managedTeamIds }: Account): RawBuilder<boolean> {
  if (role !== 'manager' || !managedTeamIds) return sql.lit(role === 'manager');
  return sql`(team_ids is not null and team_ids <@ ${managedTeamIds})`;
}

/**
 * Anyone sees those that they may join or have entered. A manager also sees all that they run, and
 * all that were published for any of their people.
 */
export function isVisibleTo(user: Account, now: Date): Expression<SqlBool> {
  const isOpen = eb('state', '=', 'published').and('endsAt', '>', now.toISOString());
  const entered = eb
    .selectFrom('challengeEntries')
    .select('challengeId')
    .where('userId', '=', user.id);
  const reasons = [isRunBy(user), isOpen.and(isFor(user)), eb('id', 'in', entered)];
  if (user.role === 'manager') {
    reasons.push(
      sql`(state <> 'draft' and (team_ids is null or team_ids && ${user.managedTeamIds}))`,
    );
  }
  return eb('companyId', '=', user.companyId).and(eb.or(reasons));
}
