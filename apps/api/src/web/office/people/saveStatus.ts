import { sql } from 'kysely';
import type { AccessChange } from '../../../account/accessLog.ts';
import { recordChange } from '../../../people/recordChange.ts';
import { endSignIns } from '../../../people/signIn/endSignIns.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator, AuditAction } from '../../../platform/db/tables/office.ts';
import type { UserStatus } from '../../../platform/db/tables/people.ts';

/** Deactivates or reactivates people who are locked. Log what it gives after the commit. */
export async function saveStatus(
  trx: Db,
  actor: Administrator,
  companyId: string,
  people: { id: string }[],
  status: UserStatus,
): Promise<AccessChange[]> {
  // On reactivating too, for a sign-in that was completed just as they were deactivated.
  await endSignIns(trx, ...people);
  const changed = await trx
    .updateTable('users')
    .set({ status })
    .where('id', '=', sql<string>`any(${people.map(({ id }) => id)})`)
    .returning(['id', 'email', 'signInGeneration as generation'])
    .execute();
  const action: AuditAction = status === 'active' ? 'person_reactivated' : 'person_deactivated';
  const entries = changed.map(({ email }) => ({ companyId, action, subject: email }));
  await recordChange(trx, actor, ...entries);
  return changed.map(({ id, generation }) => ({ kind: status, id, generation }));
}
