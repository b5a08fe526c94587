import type { Team } from '@fleet/domain';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { Account } from '../accounts.ts';

// A manager manages the whole company, unless they are limited to some teams. People in no team
// are managed only by managers of the whole company. A limit may name deleted teams, or none.

type Manager = Pick<Account, 'companyId' | 'role' | 'managedTeamIds'>;

export function managesWholeCompany(user: Manager): boolean {
  return user.role === 'manager' && user.managedTeamIds === null;
}

/** By name. */
export function listTeams(db: Db, companyId: string): Promise<Team[]> {
  return db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('companyId', '=', companyId)
    .orderBy(sql`without_case_or_accents(name)`)
    .orderBy('id')
    .execute();
}

/** By name. Empty for a driver. */
export async function listManagedTeams(db: Db, user: Manager): Promise<Team[]> {
  if (user.role !== 'manager') return [];
  const teams = await listTeams(db, user.companyId);
  return limitOf(user, teams) ?? teams;
}

/** Those of the company's teams to which a manager is limited. Null for the whole company. */
export function limitOf(
  { managedTeamIds }: Pick<Manager, 'managedTeamIds'>,
  teams: Team[],
): Team[] | null {
  return managedTeamIds && teams.filter(({ id }) => managedTeamIds.includes(id));
}

/** A condition on `users`: whether this user manages that person, who may be themselves. */
export function isManagedBy(user: Manager): Expression<boolean> {
  if (user.role !== 'manager') return sql`false`;
  const isColleague = sql<boolean>`users.company_id = ${user.companyId}`;
  if (user.managedTeamIds === null) return isColleague;
  return sql`(${isColleague} and users.team_id = any(${user.managedTeamIds}))`;
}
