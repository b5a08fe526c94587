import { isDeepStrictEqual } from 'node:util';
import type { Team } from '@fleet/domain';
import type { AccessChange } from '../../../account/accessLog.ts';
import { recordChange } from '../../../people/recordChange.ts';
import { limitOf } from '../../../people/teams/management.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import type { UserRow } from '../../../platform/db/tables/people.ts';
import { tickedIds } from '../pages/forms.ts';
import { moveToTeam } from '../teams/moveToTeam.ts';

/** One form sets all three, so that a team's new manager never manages the whole company first. */
export type Placement = Pick<UserRow, 'role' | 'teamId' | 'managedTeamIds'>;

/** The value that stands for no team, in forms and addresses. */
export const NO_TEAM = 'none';

export const teamIdOf = (choice: string): string | null => (choice === NO_TEAM ? null : choice);

/** What `teamFields.eta` sent. A company with no teams has no such fields. */
export function teamsChosenIn(body: Partial<Record<string, string>>): Partial<Placement> {
  const { team, scope } = body;
  return {
    ...(team && { teamId: teamIdOf(team) }),
    ...(scope && { managedTeamIds: scope === 'company' ? null : tickedIds(body) }),
  };
}

/** As its form shows it: without deleted teams, and with the others in one order. */
export function placementOf(person: Placement, teams: Team[]): Placement {
  const managedTeamIds = limitOf(person, teams)?.map(({ id }) => id) ?? null;
  return { role: person.role, teamId: person.teamId, managedTeamIds };
}

/** Makes and audits whatever differs. `teams` come from `withTeams`. */
export async function place(
  trx: Db,
  actor: Administrator,
  { person, teams }: { person: UserRow; teams: Team[] },
  { role, teamId, managedTeamIds }: Placement,
): Promise<void> {
  const { id, companyId, email: subject } = person;
  const user = trx.updateTable('users').where('id', '=', id);

  if (role !== person.role) {
    await user.set({ role }).execute();
    const detail = `${person.role} → ${role}`;
    await recordChange(trx, actor, { companyId, action: 'role_changed', subject, detail });
  }

  await moveToTeam(trx, actor, { companyId, teams, teamId }, 'id', [id]);

  const before = limitOf(person, teams);
  const after = limitOf({ managedTeamIds }, teams);
  if (!isDeepStrictEqual(before, after)) {
    await user.set({ managedTeamIds: after && after.map((team) => team.id) }).execute();
    const detail = `${nameOfLimit(before)} → ${nameOfLimit(after)}`;
    await recordChange(trx, actor, { companyId, action: 'managed_teams_changed', subject, detail });
  }
}

/** After a change of role or limit. Log what it gives after the commit. */
export async function countRoleChange(trx: Db, id: string): Promise<AccessChange> {
  const { role, teamIds, generation } = await trx
    .updateTable('users')
    .set((eb) => ({ roleGeneration: eb('roleGeneration', '+', 1) }))
    .where('id', '=', id)
    .returning(['role', 'managedTeamIds as teamIds', 'roleGeneration as generation'])
    .executeTakeFirstOrThrow();
  if (role === 'manager' && teamIds) return { kind: 'limited-manager', teamIds, id, generation };
  return { kind: role, id, generation };
}

function nameOfLimit(teams: Team[] | null): string {
  if (teams === null) return 'the whole company';
  return teams.map(({ name }) => name).join(', ') || 'nobody';
}
