import type { Team } from '@fleet/domain';
import { sql } from 'kysely';
import { recordChange } from '../../../people/recordChange.ts';
import { listTeams } from '../../../people/teams/management.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { pageNotFound } from '../access/guards.ts';
import { checkEdit, type Edit } from '../pages/edits.ts';

const NAME_IS_TAKEN = 'Another team has this name.';
export const MOST_TEAMS = 200;
export const TEAM_NAME_LENGTH = { min: 1, max: 40 };

export interface TeamKey {
  companyId: string;
  teamId: string;
}

/** Runs `work` in a transaction, during which nobody else makes, renames or deletes a team. */
export function withTeams<Result>(
  db: Db,
  companyId: string,
  work: (trx: Db, teams: Team[]) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext(${`teams of ${companyId}`}))`.execute(trx);
    return work(trx, await listTeams(trx, companyId));
  });
}

export function makeTeam(
  db: Db,
  actor: Administrator,
  companyId: string,
  name: string,
): Promise<{ refusal?: string }> {
  return withTeams(db, companyId, async (trx, teams) => {
    if (await findTeamNamed(trx, companyId, name)) return { refusal: NAME_IS_TAKEN };
    if (teams.length >= MOST_TEAMS) return { refusal: `A company can have ${MOST_TEAMS} teams.` };
    await addTeams(trx, actor, companyId, [name]);
    return {};
  });
}

/** Call it inside `withTeams`, with names that are free. */
export async function addTeams(
  trx: Db,
  actor: Administrator,
  companyId: string,
  names: string[],
): Promise<Team[]> {
  if (names.length === 0) return [];
  const change = { companyId, action: 'team_made' } as const;
  await recordChange(trx, actor, ...names.map((detail) => ({ ...change, detail })));
  return trx
    .insertInto('teams')
    .values(names.map((name) => ({ companyId, name })))
    .returning(['id', 'name'])
    .execute();
}

export function renameTeam(
  db: Db,
  actor: Administrator,
  { companyId, teamId }: TeamKey,
  { name, shown }: { name: string; shown?: string },
): Promise<Edit<{ name: string }>> {
  return withTeams(db, companyId, async (trx, teams) => {
    const team = teams.find(({ id }) => id === teamId);
    if (!team) throw pageNotFound();
    const edit = checkEdit({ name: team.name }, { name }, shown);
    if (!edit.changes?.name) return edit;
    const namesake = await findTeamNamed(trx, companyId, name);
    if (namesake && namesake.id !== teamId) {
      return { conflict: { typed: { name, shown }, problems: { name: NAME_IS_TAKEN } } };
    }

    await trx.updateTable('teams').set({ name }).where('id', '=', teamId).execute();
    const detail = `${team.name} → ${name}`;
    await recordChange(trx, actor, { companyId, action: 'team_renamed', detail });
    return edit;
  });
}

/** False if it was gone already. Its id stays in managers' limits, where it matches nobody. */
export function deleteTeam(
  db: Db,
  actor: Administrator,
  { companyId, teamId }: TeamKey,
): Promise<boolean> {
  return withTeams(db, companyId, async (trx, teams) => {
    const team = teams.find(({ id }) => id === teamId);
    if (!team) return false;
    await trx.deleteFrom('teams').where('id', '=', teamId).execute();
    await recordChange(trx, actor, { companyId, action: 'team_deleted', detail: team.name });
    return true;
  });
}

function findTeamNamed(
  db: Db,
  companyId: string,
  name: string,
): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('teams')
    .select('id')
    .where('companyId', '=', companyId)
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .executeTakeFirst();
}
