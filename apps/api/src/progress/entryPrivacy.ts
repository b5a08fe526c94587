import { sql } from 'kysely';
import type { Account } from '../people/accounts.ts';
import type { Db } from '../platform/db/database.ts';
import { closingLock } from './weekClosing.ts';

/**
 * Whether a new entry would cover trips that are in a closed week's figures. Taking its score away
 * from those would expose the drivers who remain, and even its rank would bound that score.
 */
export async function coversPooledTrips(
  trx: Db,
  user: Pick<Account, 'id' | 'companyId'>,
  challenge: { startsAt: string },
): Promise<boolean> {
  // A week then closes wholly before the entry is made, or wholly after.
  const lock = closingLock(user.companyId);
  await sql`select pg_advisory_xact_lock_shared(hashtext(${lock}))`.execute(trx);
  const pooled = await trx
    .selectFrom('pooledWeeks')
    .select('weekStart')
    .where('userId', '=', user.id)
    .where('lastTripAt', '>=', challenge.startsAt)
    .execute();
  return pooled.length > 0;
}

/** For every entry that leaves a leaderboard, except by erasure. */
export async function rememberWithdrawals(
  trx: Db,
  entries: { userId: string; challengeId: string }[],
  withdrawnAt: Date,
): Promise<void> {
  for (const { userId, challengeId } of entries) {
    await trx
      .insertInto('withdrawnEntries')
      .values({ userId, challengeId, withdrawnAt })
      .onConflict((on) => on.columns(['userId', 'challengeId']).doUpdateSet({ withdrawnAt }))
      .execute();
  }
}
