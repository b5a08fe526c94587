import type { AccessChange } from '../../account/accessLog.ts';
import { eraseAtOwnRequest, eraseUser } from '../../account/eraseUser.ts';
import { forgetEverywhere } from '../../account/forgetAddress.ts';
import { unsealAddress } from '../../account/sealedAddress.ts';
import { endSignIns } from '../../people/signIn/endSignIns.ts';
import type { Db } from '../../platform/db/database.ts';
import type { UserRow, UserStatus } from '../../platform/db/tables/people.ts';
import { replaceAddresses, whyUnavailable } from '../../web/office/addresses/changeAddresses.ts';

/** Gives the number of changes that a restore had undone. */
export async function repeatAccessChanges(db: Db, changes: AccessChange[]): Promise<number> {
  const shutOut = new Set<string>();
  let count = 0;
  for (const change of inOrder(changes)) {
    if (await db.transaction().execute((trx) => repeat(trx, change, shutOut))) count += 1;
  }
  return count;
}

/**
 * Several processes write the logs, so generations put each person's changes in order. A removal
 * has none, and is their last. Removed people go first, since another may have taken their address.
 */
function inOrder(changes: AccessChange[]): AccessChange[] {
  const removals = changes.filter(({ generation }) => !generation);
  const others = changes
    .filter(({ generation }) => generation)
    .toSorted((a, b) => (a.generation ?? 0) - (b.generation ?? 0));
  const removed = new Set(removals.map(({ id }) => id));
  return [
    ...others.filter(({ id }) => removed.has(id)),
    ...removals,
    ...others.filter(({ id }) => !removed.has(id)),
  ];
}

/** False if no restore had undone it. `shutOut` gathers the users who are left with an old address. */
function repeat(trx: Db, change: AccessChange, shutOut: Set<string>): Promise<boolean> {
  switch (change.kind) {
    case 'erased-by-self':
    case 'erased-by-company':
      return eraseAgain(trx, change, new Date());
    case 'deactivated':
    case 'active':
      return setStatusAgain(trx, change, shutOut.has(change.id) ? 'deactivated' : change.kind);
    case 'new-address':
      return changeAddressAgain(trx, change, shutOut);
    case 'driver':
    case 'manager':
    case 'limited-manager':
      return setRoleAgain(trx, change);
    case 'admin-removed':
    case 'admin-erased':
      return removeAdministratorAgain(trx, change);
  }
}

async function eraseAgain(trx: Db, { kind, id }: AccessChange, erasedAt: Date): Promise<boolean> {
  const bySelf = kind === 'erased-by-self';
  const [user] = await trx.selectFrom('users').selectAll().where('id', '=', id).execute();
  if (user) {
    await (bySelf ? eraseAtOwnRequest(trx, user, erasedAt) : eraseUser(trx, id, erasedAt));
    return true;
  }
  // They may have joined after the backup, and have a phone that is yet to be told.
  await trx
    .insertInto('erasedUsers')
    .values({ id, erasedAt, bySelf })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return false;
}

async function setStatusAgain(trx: Db, change: AccessChange, status: UserStatus): Promise<boolean> {
  const user = await userJustBefore(trx, change);
  if (!user) return false;
  await trx.updateTable('users').set({ status }).where('id', '=', user.id).execute();
  await endSignIns(trx, user);
  return true;
}

/** Where the new address cannot be had, deactivating the account keeps the old mailbox out. */
async function changeAddressAgain(
  trx: Db,
  change: AccessChange,
  shutOut: Set<string>,
): Promise<boolean> {
  const user = await userJustBefore(trx, change);
  if (!user) return false;

  const { id, email, companyId, logKey } = user;
  const newEmail = await unsealAddress(change.sealedAddress ?? '', logKey).catch(() => null);
  if (!newEmail || (await whyUnavailable(trx, companyId, newEmail))) {
    console.log(`${email} is deactivated: its owner’s new address is taken, or cannot be read.`);
    shutOut.add(id);
    return setStatusAgain(trx, change, 'deactivated');
  }
  await replaceAddresses(trx, companyId, [{ id, email, newEmail }]);
  return true;
}

/** Undefined if they have the change already. Ending their sign-ins then gives them its generation. */
function userJustBefore(
  trx: Db,
  { id, generation = 0 }: AccessChange,
): Promise<UserRow | undefined> {
  return trx
    .updateTable('users')
    .set({ signInGeneration: generation - 1 })
    .where('id', '=', id)
    .where('signInGeneration', '<', generation)
    .returningAll()
    .executeTakeFirst();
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
