import type { Team } from '@fleet/domain';
import { sql } from 'kysely';
import { recordChange } from '../../../people/recordChange.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { ApiError } from '../../../platform/http/ApiError.ts';
import { NO_TEAM_NAME } from '../pages/wording.ts';

interface Move {
  companyId: string;
  /** All of the company's, from `withTeams`. */
  teams: Team[];
  teamId: string | null;
}

/** Moves the people who have these ids or addresses, and gives the addresses of all whom it found. */
export async function moveToTeam(
  trx: Db,
  actor: Administrator,
  { companyId, teams, teamId }: Move,
  column: 'id' | 'email',
  values: string[],
): Promise<string[]> {
  if (teamId !== null && !teams.some(({ id }) => id === teamId)) {
    throw new ApiError('conflict', 'That team has been deleted. Go back and choose another.');
  }
  const people = await trx
    .selectFrom('users')
    .select(['id', 'email', 'teamId'])
    .where('companyId', '=', companyId)
    .where(column, '=', sql<string>`any(${values})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const moving = people.filter((person) => person.teamId !== teamId);
  if (moving.length > 0) {
    const nameOf = (id: string | null): string =>
      teams.find((team) => team.id === id)?.name ?? NO_TEAM_NAME;
    const changes = moving.map((person) => ({
      companyId,
      action: 'team_changed' as const,
      subject: person.email,
      detail: `${nameOf(person.teamId)} → ${nameOf(teamId)}`,
    }));
    const ids = moving.map(({ id }) => id);
    await trx.updateTable('users').set({ teamId }).where('id', 'in', ids).execute();
    await recordChange(trx, actor, ...changes);
  }
  return people.map(({ email }) => email);
}
