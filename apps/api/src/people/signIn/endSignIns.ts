import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { Account } from '../accounts.ts';

/**
 * Ends every sign-in that these people have made or begun. Refresh tokens stay on record, since a
 * phone learns of a later erasure by them. An operator's sessions are no company's to end.
 */
export async function endSignIns(trx: Db, ...people: Pick<Account, 'id'>[]): Promise<void> {
  const anyId = sql<string>`any(${people.map(({ id }) => id)})`;
  await trx
    .updateTable('users')
    .set((eb) => ({ signInGeneration: eb('signInGeneration', '+', 1) }))
    .where('id', '=', anyId)
    .execute();
  await trx
    .updateTable('oauthRecords')
    .set({ isEnded: true })
    .where('userId', '=', anyId)
    .where('kind', '=', 'Grant')
    .execute();

  const users = trx.selectFrom('users').where('users.id', '=', anyId);
  await trx.deleteFrom('signInCodes').where('email', 'in', users.select('email')).execute();
  await trx.deleteFrom('managerSessions').where('userId', '=', anyId).execute();

  const administrators = users
    .innerJoin('administrators', 'administrators.email', 'users.email')
    .select('administrators.id')
    .whereRef('administrators.companyId', '=', 'users.companyId');
  await trx.deleteFrom('officeSessions').where('administratorId', 'in', administrators).execute();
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
