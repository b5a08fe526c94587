import { logAccessChange } from '../../../account/accessLog.ts';
import { eraseUser } from '../../../account/eraseUser.ts';
import { recordChange } from '../../../people/recordChange.ts';
import { endSignIns } from '../../../people/signIn/endSignIns.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import type { UserRow, UserStatus } from '../../../platform/db/tables/people.ts';
import { ApiError } from '../../../platform/http/ApiError.ts';
import type { Services } from '../../../platform/services.ts';
import { pageNotFound } from '../access/guards.ts';
import { invitePerson, type Invitee } from '../invitations/invitePeople.ts';
import { queueInvitations } from '../invitations/queueInvitations.ts';
import { withTeams } from '../teams/changeTeam.ts';
import { place, versionOf, type Placement } from './placement.ts';
import { protectionOf } from './protectionOf.ts';
import type { PersonKey } from './readPeople.ts';

/** False if someone has changed the person since the form, which showed version `was`. */
export function setPlacement(
  db: Db,
  actor: Administrator,
  key: PersonKey,
  chosen: Partial<Placement>,
  was?: string,
): Promise<boolean> {
  return withTeams(db, key.companyId, async (trx, teams) => {
    const person = await lockPerson(trx, key);
    const wanted = { ...person, ...chosen };
    if (was && ![was, versionOf(wanted, teams)].includes(versionOf(person, teams))) return false;
    await place(trx, actor, { person, teams }, wanted);
    return true;
  });
}

export function inviteAndPlace(
  { db, now }: Services,
  actor: Administrator,
  companyId: string,
  invitee: Invitee & Partial<Placement>,
): Promise<{ refusal?: string }> {
  return withTeams(db, companyId, async (trx, teams) => {
    const outcome = await invitePerson(trx, actor, companyId, invitee, now());
    if ('refusal' in outcome) return outcome;
    const person = await lockPerson(trx, { companyId, ...outcome });
    await place(trx, actor, { person, teams }, { ...person, ...invitee });
    return {};
  });
}

export async function setStatus(
  { db, log }: Services,
  actor: Administrator,
  key: PersonKey,
  status: UserStatus,
): Promise<void> {
  const change = await withPerson(db, key, async (trx, person) => {
    const { id, companyId, email } = person;
    const { fromStatusChange } = await protectionOf(trx, { email, companyId }, actor);
    if (fromStatusChange) throw new ApiError('forbidden', fromStatusChange);
    if (status === person.status) return null;
    await trx.updateTable('users').set({ status }).where('id', '=', id).execute();
    // On reactivating too, for a sign-in that was completed just as they were deactivated.
    await endSignIns(trx, { id, email, companyId });
    const action = status === 'active' ? 'person_reactivated' : 'person_deactivated';
    await recordChange(trx, actor, { companyId, action, subject: email });
    return { kind: status, id, generation: person.signInGeneration + 1 };
  });
  if (change) logAccessChange(log, change);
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
