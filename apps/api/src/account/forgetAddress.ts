import { findAdministrator, isOperator } from '../people/administrators.ts';
import type { Db } from '../platform/db/database.ts';

/**
 * Erases an address from one company's back office. An operator keeps their access and their name
 * on what they did: otherwise a company could be rid of anyone's by inviting and then erasing them.
 */
export async function forgetInCompany(
  trx: Db,
  { email, companyId }: { email: string; companyId: string },
): Promise<void> {
  await trx
    .deleteFrom('administrators')
    .where('email', '=', email)
    .where('companyId', '=', companyId)
    .execute();

  const ownLog = trx.updateTable('auditEntries').where('companyId', '=', companyId);
  await ownLog.set({ subject: null }).where('subject', '=', email).execute();
  const administrator = await findAdministrator(trx, email);
  if (administrator && isOperator(administrator)) return;
  await ownLog.set({ actor: null }).where('actor', '=', email).execute();
}

/** Erases an address from the whole back office, an operator's access included. */
export async function forgetEverywhere(trx: Db, email: string): Promise<void> {
  await trx.deleteFrom('administrators').where('email', '=', email).execute();
  const log = trx.updateTable('auditEntries');
  await log.set({ subject: null }).where('subject', '=', email).execute();
  await log.set({ actor: null }).where('actor', '=', email).execute();
}
