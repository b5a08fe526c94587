import type { Db } from '../platform/db/database.ts';

/**
 * Erases a driver's address from their company's audit log. What they did or were as an
 * administrator stays: otherwise anyone's trail could be blanked by inviting and then erasing them.
 */
export async function forgetInCompany(
  trx: Db,
  { email, companyId }: { email: string; companyId: string },
): Promise<void> {
  await trx
    .updateTable('auditEntries')
    .set({ subject: null })
    .where('companyId', '=', companyId)
    .where('subject', '=', email)
    .where('action', 'not in', ['administrator_added', 'administrator_removed'])
    .execute();
}

/** Erases an address from the whole back office, an operator's access included. */
export async function forgetEverywhere(trx: Db, email: string): Promise<void> {
  await trx.deleteFrom('administrators').where('email', '=', email).execute();
  const log = trx.updateTable('auditEntries');
  await log.set({ subject: null }).where('subject', '=', email).execute();
  await log.set({ actor: null }).where('actor', '=', email).execute();
}
