import { endSignIns } from '../people/signIn/endSignIns.ts';
import type { Db } from '../platform/db/database.ts';
import type { UserStatus } from '../platform/db/tables/people.ts';
import type { AccessChange } from './accessLog.ts';
import { eraseUser } from './eraseUser.ts';
import { forgetEverywhere } from './forgetAddress.ts';

/** False if no restore had undone it. */
export function repeatAccessChange(db: Db, change: AccessChange, now: Date): Promise<boolean> {
  return db.transaction().execute((trx) => {
    switch (change.kind) {
      case 'erased-by-self':
      case 'erased-by-company':
        return eraseAgain(trx, change, now);
      case 'deactivated':
      case 'active':
        return setStatusAgain(trx, change, change.kind);
      case 'driver':
      case 'manager':
      case 'limited-manager':
        return setRoleAgain(trx, change);
      case 'admin-removed':
      case 'admin-erased':
        return removeAdministratorAgain(trx, change);
    }
  });
}

async function eraseAgain(trx: Db, { kind, id }: AccessChange, erasedAt: Date): Promise<boolean> {
  const [user] = await trx.selectFrom('users').select('email').where('id', '=', id).execute();
  if (user) {
    await eraseUser(trx, id, erasedAt);
    if (kind === 'erased-by-self') await forgetEverywhere(trx, user.email);
    return true;
  }
  // They may have joined after the backup, and have a phone that is yet to be told.
  await trx
    .insertInto('erasedUsers')
    .values({ id, erasedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return false;
}

async function setStatusAgain(
  trx: Db,
  { id, generation = 0 }: AccessChange,
  status: UserStatus,
): Promise<boolean> {
  const user = await trx
    .updateTable('users')
    // Ending the sign-ins raises it by one.
    .set({ status, signInGeneration: generation - 1 })
    .where('id', '=', id)
    .where('signInGeneration', '<', generation)
    .returning(['id', 'email', 'companyId'])
    .executeTakeFirst();
  if (user) await endSignIns(trx, user);
  return user !== undefined;
}

/** A team that the restore has lost stays in the limit, where it matches nobody. */
async function setRoleAgain(
  trx: Db,
  { kind, id, generation = 0, teamIds = [] }: AccessChange,
): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('users')
    .set({
      role: kind === 'driver' ? 'driver' : 'manager',
      managedTeamIds: kind === 'limited-manager' ? teamIds : null,
      roleGeneration: generation,
    })
    .where('id', '=', id)
    .where('roleGeneration', '<', generation)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function removeAdministratorAgain(trx: Db, { kind, id }: AccessChange): Promise<boolean> {
  const removed = await trx
    .deleteFrom('administrators')
    .where('id', '=', id)
    .returning('email')
    .executeTakeFirst();
  if (removed && kind === 'admin-erased') await forgetEverywhere(trx, removed.email);
  return removed !== undefined;
}
