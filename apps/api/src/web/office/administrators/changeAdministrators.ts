import { isOperator } from '../../../people/administrators.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { type Actor, COMMAND_LINE, recordChange } from '../../../people/recordChange.ts';
import { queueWelcome } from '../invitations/welcomeAdministrator.ts';
import { ADDRESS_IS_TAKEN, takenAddresses } from '../takenAddresses.ts';

/** A company's administrator is promoted. */
export function addOperator(db: Db, email: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const changed = await trx
      .insertInto('administrators')
      .values({ email, companyId: null })
      .onConflict((conflict) =>
        conflict
          .column('email')
          .doUpdateSet({ companyId: null })
          .where('administrators.companyId', 'is not', null),
      )
      .returning('id')
      .executeTakeFirst();
    if (!changed) return;
    await recordChange(trx, COMMAND_LINE, {
      companyId: null,
      action: 'operator_added',
      subject: email,
    });
  });
}

export function addAdministrator(
  db: Db,
  actor: Actor,
  { companyId, email }: { companyId: string; email: string },
): Promise<{ refusal?: string }> {
  return db.transaction().execute(async (trx) => {
    const taken = await takenAddresses(trx, companyId, [email]);
    if (taken.has(email)) return { refusal: ADDRESS_IS_TAKEN };
    const added = await trx
      .insertInto('administrators')
      .values({ companyId, email })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) return { refusal: 'This address can already administer this company.' };

    await queueWelcome(trx, added.id);
    await recordChange(trx, actor, { companyId, action: 'administrator_added', subject: email });
    return {};
  });
}

/** Their sessions end with them. False if the company has no such administrator. */
export function removeAdministrator(
  db: Db,
  actor: Actor,
  { id, companyId }: Pick<Administrator, 'id' | 'companyId'>,
): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    const removed = await trx
      .deleteFrom('administrators')
      .where('id', '=', id)
      .where('companyId', 'is not distinct from', companyId)
      .returningAll()
      .executeTakeFirst();
    if (!removed) return false;
    const action = isOperator(removed) ? 'operator_removed' : 'administrator_removed';
    await recordChange(trx, actor, { companyId, action, subject: removed.email });
    return true;
  });
}
