import type { Db } from '../db/database.ts';
import { findAdministrator, isOperator } from './administrators/readAdministrators.ts';

/**
 * Erases an address from the back office. An operator keeps their access, and their name on what
 * they did: otherwise any company could be rid of both by inviting and then erasing them.
 */
export async function forgetAddress(trx: Db, email: string): Promise<void> {
  const forgetSubject = trx
    .updateTable('auditEntries')
    .set({ subject: null })
    .where('subject', '=', email);
  const administrator = await findAdministrator(trx, email);
  if (administrator && isOperator(administrator)) {
    await forgetSubject.where('companyId', 'is not', null).execute();
    return;
  }
  await trx.deleteFrom('administrators').where('email', '=', email).execute();
  await trx.updateTable('auditEntries').set({ actor: null }).where('actor', '=', email).execute();
  await forgetSubject.execute();
}
