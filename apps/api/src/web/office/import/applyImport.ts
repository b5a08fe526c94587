import type { Team } from '@fleet/domain';
import type { AccessChange } from '../../../account/accessLog.ts';
import { recordChange } from '../../../people/recordChange.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { changeAddresses } from '../addresses/changeAddresses.ts';
import { inviteAll } from '../invitations/invitePeople.ts';
import { formatCount } from '../pages/wording.ts';
import { refuseSharedNumbers, saveDetails } from '../people/details.ts';
import { countRoleChange } from '../people/placement.ts';
import { saveStatus } from '../people/saveStatus.ts';
import { addTeams } from '../teams/changeTeam.ts';
import { moveToTeam } from '../teams/moveToTeam.ts';
import type { PreviewForm } from './choices.ts';
import type { Member } from './members.ts';
import { type ImportPlan, isChanged, isPromoted, type Known } from './planImport.ts';

interface Setting {
  actor: Administrator;
  companyId: string;
  /** From `withTeams`. */
  teams: Team[];
  form: PreviewForm;
  now: Date;
}

/** Carries a plan out as far as the form's ticks say. Log `accessChanges` after the commit. */
export async function applyImport(
  trx: Db,
  plan: ImportPlan,
  given: Setting,
): Promise<{ notice: string; accessChanges: AccessChange[] }> {
  const { actor, companyId, form } = given;
  const returning = plan.returning.filter(
    ({ member }) => form[`reactivate:${member.id}`] && !member.administers,
  );
  const changed = plan.staying.filter(isChanged).filter(({ member }) => !form[`skip:${member.id}`]);
  const leaving = tickedToDeactivate(plan, form);
  const updated = [...changed, ...returning];

  const usedTeams = new Set(
    [...plan.newcomers, ...updated.map(({ row }) => row)].map(({ team }) => team),
  );
  const newTeams = plan.newTeams.filter((name) => usedTeams.has(name));
  const teams = [...given.teams, ...(await addTeams(trx, actor, companyId, newTeams))];
  const setting = { ...given, teams };

  const back = returning.map(({ member }) => member);
  const accessChanges = [
    ...(await saveStatus(trx, actor, companyId, back, 'active')),
    ...(await saveStatus(trx, actor, companyId, leaving, 'deactivated')),
  ];
  await update(trx, updated, setting);
  for (const { member } of updated.filter(isPromoted)) {
    accessChanges.push(await countRoleChange(trx, member.id));
  }
  await invite(trx, plan, setting);
  await refuseSharedNumbers(trx, companyId);

  const notice = noticeOf({
    invited: plan.newcomers.length,
    updated: changed.length,
    reactivated: returning.length,
    deactivated: leaving.length,
  });
  return { notice, accessChanges };
}

function tickedToDeactivate({ gone }: ImportPlan, form: PreviewForm): Member[] {
  return Object.entries(gone).flatMap(([group, people]) =>
    people
      .map(({ member }) => member)
      .filter(({ id }) => form[`deactivate:${group}`] ?? form[`deactivate:${id}`])
      .filter(({ administers }) => !administers),
  );
}

async function update(trx: Db, people: Known[], setting: Setting): Promise<void> {
  const { actor, companyId, teams, now } = setting;
  const edits = people.map(({ member, changes }) => ({ ...member, changes }));
  await saveDetails(trx, actor, companyId, edits);

  for (const [name, moving] of Map.groupBy(edits, ({ changes }) => changes.team)) {
    if (!name) continue;
    const move = { companyId, teams, teamId: idOfTeam(name, setting) };
    await moveToTeam(
      trx,
      actor,
      move,
      'id',
      moving.map(({ id }) => id),
    );
  }
  await promote(trx, people.filter(isPromoted), setting);

  // Last, since the audit entries above name people by the address that they had.
  const moves = edits.flatMap(({ id, email, changes }) =>
    changes.email ? { id, email, newEmail: changes.email } : [],
  );
  await changeAddresses(trx, actor, companyId, moves, now);
}

async function promote(trx: Db, people: Known[], setting: Setting): Promise<void> {
  const { actor, companyId } = setting;
  const byTeam = Map.groupBy(
    people,
    ({ member, row }) => idOfTeam(row.team, setting) ?? member.teamId,
  );
  for (const [teamId, promoted] of byTeam) {
    await trx
      .updateTable('users')
      .set({ role: 'manager', managedTeamIds: limitFor(teamId, setting) })
      .where(
        'id',
        'in',
        promoted.map(({ member }) => member.id),
      )
      .execute();
  }
  const change = { companyId, action: 'role_changed', detail: 'driver → manager' } as const;
  await recordChange(
    trx,
    actor,
    ...people.map(({ member }) => ({ ...change, subject: member.email })),
  );
}

function invite(trx: Db, { newcomers }: ImportPlan, setting: Setting): Promise<void> {
  const invitees = newcomers.map(({ email, displayName, language, ...row }) => {
    const teamId = idOfTeam(row.team, setting);
    return {
      email,
      displayName,
      role: row.isManager ? ('manager' as const) : ('driver' as const),
      employeeNumber: row.employeeNumber || null,
      language: language ?? null,
      teamId,
      managedTeamIds: row.isManager ? limitFor(teamId, setting) : null,
    };
  });
  return inviteAll(trx, setting.actor, setting.companyId, invitees, setting.now);
}

function idOfTeam(name: string, { teams }: Setting): string | null {
  return teams.find((team) => team.name === name)?.id ?? null;
}

function limitFor(teamId: string | null, { form }: Setting): string[] | null {
  if (!form.limitManagers) return null;
  return teamId ? [teamId] : [];
}

function noticeOf(counts: Record<string, number>): string {
  const done = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([what, count]) => `${formatCount(count)} ${what}`);
  return done.length > 0 ? `The import is done: ${done.join(', ')}.` : 'The import changed nobody.';
}
