import type { Team } from '@fleet/domain';
import { limitOf, listTeams } from '../../../people/teams/management.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { UserRow } from '../../../platform/db/tables/people.ts';
import { pageNotFound } from '../access/guards.ts';
import type { TeamKey } from './changeTeam.ts';

// Deactivated people are neither counted nor listed here.

type Manager = Pick<UserRow, 'id' | 'displayName' | 'managedTeamIds'>;

interface TeamSummary extends Team {
  peopleCount: number;
  /** Besides those of the whole company. */
  managers: Manager[];
}

interface CompanyTeams {
  teams: TeamSummary[];
  countInNoTeam: number;
  wholeCompanyManagers: Manager[];
  managersOfNobody: Manager[];
}

export async function readTeams(db: Db, companyId: string): Promise<CompanyTeams> {
  const people = db
    .selectFrom('users')
    .where('companyId', '=', companyId)
    .where('status', '=', 'active');
  const counts = await people
    .select(({ fn }) => ['teamId', fn.countAll<number>().as('count')])
    .groupBy('teamId')
    .execute();
  const managerRows = await people
    .select(['id', 'displayName', 'managedTeamIds'])
    .where('role', '=', 'manager')
    .orderBy('displayName')
    .execute();
  const teams = await listTeams(db, companyId);
  const managers = managerRows.map((manager) => ({
    ...manager,
    managedTeamIds: limitOf(manager, teams)?.map(({ id }) => id) ?? null,
  }));

  const countIn = (id: string | null): number =>
    counts.find(({ teamId }) => teamId === id)?.count ?? 0;
  return {
    teams: teams.map((team) => ({
      ...team,
      peopleCount: countIn(team.id),
      managers: managers.filter(({ managedTeamIds }) => managedTeamIds?.includes(team.id)),
    })),
    countInNoTeam: countIn(null),
    wholeCompanyManagers: managers.filter(({ managedTeamIds }) => managedTeamIds === null),
    managersOfNobody: managers.filter(({ managedTeamIds }) => managedTeamIds?.length === 0),
  };
}

export async function readTeam(db: Db, { companyId, teamId }: TeamKey): Promise<TeamSummary> {
  const team = (await readTeams(db, companyId)).teams.find(({ id }) => id === teamId);
  if (!team) throw pageNotFound();
  return team;
}
