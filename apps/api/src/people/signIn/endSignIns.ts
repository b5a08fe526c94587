import type { Db } from '../../platform/db/database.ts';
import type { Account } from '../accounts.ts';

/**
 * Ends every sign-in that a person has made or begun. Refresh tokens stay on record, since a phone
 * learns of a later erasure by them. An operator's sessions are no company's to end.
 */
export async function endSignIns(
  trx: Db,
  { id, email, companyId }: Pick<Account, 'id' | 'email' | 'companyId'>,
): Promise<void> {
  await trx
    .updateTable('users')
    .set((eb) => ({ signInGeneration: eb('signInGeneration', '+', 1) }))
    .where('id', '=', id)
    .execute();
  await trx
    .updateTable('oauthRecords')
    .set({ isEnded: true })
    .where('userId', '=', id)
    .where('kind', '=', 'Grant')
    .execute();
  await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
  await trx.deleteFrom('managerSessions').where('userId', '=', id).execute();

  const administrator = trx
    .selectFrom('administrators')
    .select('id')
    .where('email', '=', email)
    .where('companyId', '=', companyId);
  await trx.deleteFrom('officeSessions').where('administratorId', 'in', administrator).execute();
}

export async function isGrantEnded(db: Db, grantId: string): Promise<boolean> {
  const ended = await db
    .selectFrom('oauthRecords')
    .select('idHash')
    .where('grantId', '=', grantId)
    .where('isEnded', '=', true)
    .executeTakeFirst();
  return ended !== undefined;
}
