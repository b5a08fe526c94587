import { DAY_MS } from '@fleet/domain';
import type { Account } from '../people/accounts.ts';
import type { Db } from '../platform/db/database.ts';
import type { Services } from '../platform/services.ts';
import { logAccessChange } from './accessLog.ts';
import { forgetEverywhere, forgetInCompany } from './forgetAddress.ts';

/** Long enough for a crashed API to have been started again. */
const RECENT_MS = 7 * DAY_MS;

/**
 * Erases all that their company holds on a user. It leaves a dated marker with the hashes of their
 * refresh tokens, by which their phones learn of it. The foreign keys settle a race: a write that
 * got in first is erased too, and a later one is refused.
 */
export async function eraseUser(trx: Db, userId: string, erasedAt: Date): Promise<void> {
  const user = await trx
    .selectFrom('users')
    .select(['email', 'companyId'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!user) return;

  const refreshTokens = trx
    .selectFrom('oauthRecords')
    .select(['idHash', 'userId'])
    .where('userId', '=', userId)
    .where('kind', '=', 'RefreshToken');
  await trx.insertInto('erasedUsers').values({ id: userId, erasedAt }).execute();
  await trx
    .insertInto('erasedRefreshTokens')
    .columns(['idHash', 'erasedUser'])
    .expression(refreshTokens)
    .execute();
  await trx.deleteFrom('signInCodes').where('email', '=', user.email).execute();
  await forgetInCompany(trx, user);
  await trx.deleteFrom('users').where('id', '=', userId).execute();
}

/** The person's own request reaches further than their company's, since the address is theirs. */
export async function eraseAtOwnRequest(
  trx: Db,
  { id, email }: Pick<Account, 'id' | 'email'>,
  erasedAt: Date,
): Promise<void> {
  await eraseUser(trx, id, erasedAt);
  await trx.updateTable('erasedUsers').set({ bySelf: true }).where('id', '=', id).execute();
  await forgetEverywhere(trx, email);
}

export async function eraseOwnAccount(
  { db, log }: Pick<Services, 'db' | 'log'>,
  user: Pick<Account, 'id' | 'email'>,
  erasedAt: Date,
): Promise<void> {
  await db.transaction().execute((trx) => eraseAtOwnRequest(trx, user, erasedAt));
  logAccessChange(log, { kind: 'erased-by-self', id: user.id });
}

/** For the API's start, since a crash may have come between an erasure's commit and its log line. */
export async function logRecentErasures({ db, log, now }: Services): Promise<void> {
  const markers = await db
    .selectFrom('erasedUsers')
    .select(['id', 'bySelf'])
    .where('erasedAt', '>', new Date(now().getTime() - RECENT_MS).toISOString())
    .execute();
  for (const { id, bySelf } of markers) {
    logAccessChange(log, { kind: bySelf ? 'erased-by-self' : 'erased-by-company', id });
  }
}
