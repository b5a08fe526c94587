import { logAccessChange } from '../../../account/accessLog.ts';
import { eraseUser } from '../../../account/eraseUser.ts';
import { recordChange } from '../../../people/recordChange.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import type { UserRow, UserStatus } from '../../../platform/db/tables/people.ts';
import { ApiError } from '../../../platform/http/ApiError.ts';
import type { Services } from '../../../platform/services.ts';
import { pageNotFound } from '../access/guards.ts';
import { changeAddresses } from '../addresses/changeAddresses.ts';
import { invitePerson, type Invitee } from '../invitations/invitePeople.ts';
import { queueInvitations } from '../invitations/queueInvitations.ts';
import { checkEdit, type Edit } from '../pages/edits.ts';
import type { FormState } from '../pages/forms.ts';
import { withTeams } from '../teams/changeTeam.ts';
import {
  addressProblem,
  type Details,
  detailsOf,
  numberProblem,
  refuseSharedNumbers,
  saveDetails,
} from './details.ts';
import { countRoleChange, place, placementOf, type Placement } from './placement.ts';
import { protectionOf } from './protectionOf.ts';
import type { PersonKey } from './readPeople.ts';
import { saveStatus } from './saveStatus.ts';

export async function setPlacement(
  { db, log }: Services,
  actor: Administrator,
  key: PersonKey,
  chosen: Partial<Placement>,
  shown?: string,
): Promise<Edit<Placement>> {
  const { edit, roleChange } = await withTeams(db, key.companyId, async (trx, teams) => {
    const person = await lockPerson(trx, key);
    const wanted = placementOf({ ...person, ...chosen }, teams);
    const edit = checkEdit(placementOf(person, teams), wanted, shown);
    if (edit.changes) await place(trx, actor, { person, teams }, { ...person, ...edit.changes });
    const isNewRole =
      edit.changes?.role !== undefined || edit.changes?.managedTeamIds !== undefined;
    return { edit, roleChange: isNewRole ? await countRoleChange(trx, person.id) : null };
  });
  if (roleChange) logAccessChange(log, roleChange);
  return edit;
}

export function setDetails(
  { db, now }: Services,
  actor: Administrator,
  key: PersonKey,
  wanted: Details,
  shown?: string,
): Promise<Edit<Details> & { isAskedToConfirm?: boolean }> {
  return withTeams(db, key.companyId, async (trx) => {
    const person = await lockPerson(trx, key);
    const { changes, conflict } = checkEdit(detailsOf(person), wanted, shown);
    if (conflict) return { conflict };
    const problems = {
      ...(await addressProblem(trx, actor, person, changes.email)),
      ...(await numberProblem(trx, key.companyId, changes.employeeNumber)),
    };
    if (Object.keys(problems).length > 0) {
      return { conflict: { typed: { ...wanted, shown }, problems } };
    }

    await saveDetails(trx, actor, key.companyId, [{ ...person, changes }]);
    if (!changes.email) return { changes };
    const move = { id: person.id, email: person.email, newEmail: changes.email };
    const { asked } = await changeAddresses(trx, actor, key.companyId, [move], now());
    return { changes, isAskedToConfirm: asked > 0 };
  });
}

export function inviteAndPlace(
  { db, now }: Services,
  actor: Administrator,
  companyId: string,
  invitee: Invitee,
  chosen: Partial<Placement>,
): Promise<FormState['problems']> {
  return withTeams(db, companyId, async (trx, teams) => {
    const problem = await numberProblem(trx, companyId, invitee.employeeNumber);
    if (problem) return problem;
    const outcome = await invitePerson(trx, actor, companyId, invitee, now());
    if ('refusal' in outcome) return { email: outcome.refusal };
    const person = await lockPerson(trx, { companyId, ...outcome });
    await place(trx, actor, { person, teams }, { ...person, ...chosen });
    return undefined;
  });
}

/** False if they had that status already. */
export async function setStatus(
  { db, log }: Services,
  actor: Administrator,
  key: PersonKey,
  status: UserStatus,
): Promise<boolean> {
  const changes = await withTeams(db, key.companyId, async (trx) => {
    const person = await lockPerson(trx, key);
    const { fromStatusChange } = await protectionOf(trx, person, actor);
    if (fromStatusChange) throw new ApiError('forbidden', fromStatusChange);
    if (status === person.status) return [];
    const saved = await saveStatus(trx, actor, key.companyId, [person], status);
    if (status === 'active') await refuseSharedNumbers(trx, key.companyId);
    return saved;
  });
  for (const change of changes) logAccessChange(log, change);
  return changes.length > 0;
}

/** False if none was waiting. */
export function withdrawNewAddress(db: Db, actor: Administrator, key: PersonKey): Promise<boolean> {
  return withPerson(db, key, async (trx, { id, companyId, email, newEmail }) => {
    if (!newEmail) return false;
    await trx
      .updateTable('users')
      .set({ newEmail: null, newEmailToken: null, newEmailMailDueAt: null })
      .where('id', '=', id)
      .execute();
    await recordChange(trx, actor, { companyId, action: 'new_address_withdrawn', subject: email });
    return true;
  });
}

/** False if they were invited moments ago. */
export function resendInvitation(
  { db, now }: Services,
  actor: Administrator,
  key: PersonKey,
): Promise<boolean> {
  return withPerson(db, key, async (trx, { id, companyId, email }) => {
    if ((await queueInvitations(trx, actor, [id], now())) === 0) return false;
    await recordChange(trx, actor, { companyId, action: 'invitation_resent', subject: email });
    return true;
  });
}

export async function erasePerson(
  { db, log, now }: Services,
  actor: Administrator,
  key: PersonKey,
): Promise<void> {
  await withPerson(db, key, async (trx, { id, companyId, email }) => {
    const { fromErasure } = await protectionOf(trx, { email, companyId }, actor);
    if (fromErasure) throw new ApiError('forbidden', fromErasure);
    await eraseUser(trx, id, now());
    await recordChange(trx, actor, { companyId, action: 'person_erased' });
  });
  logAccessChange(log, { kind: 'erased-by-company', id: key.personId });
}

function withPerson<Result>(
  db: Db,
  key: PersonKey,
  work: (trx: Db, person: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => work(trx, await lockPerson(trx, key)));
}

/** The lock keeps a change from writing the address to the audit log behind an erasure. */
function lockPerson(trx: Db, { companyId, personId }: PersonKey): Promise<UserRow> {
  return trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', personId)
    .where('companyId', '=', companyId)
    .forUpdate()
    .executeTakeFirstOrThrow(pageNotFound);
}
