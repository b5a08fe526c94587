import type { Db } from '../../platform/db/database.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { isRunBy } from './challengeAccess.ts';
import { readChallenge, type Caller } from './readChallenges.ts';
import { refusal } from './refusal.ts';

/** Tells the challenge's managers the winner's name. A repeat changes nothing. */
export async function claimPrize(db: Db, caller: Caller, challengeId: string): Promise<void> {
  const { resultsFinal, entry } = await readChallenge(db, caller, challengeId);
  if (!resultsFinal || entry?.rank !== 1) {
    throw refusal('conflict', 'not_a_winner', 'Only a winner can claim, once results are final');
  }
  await db
    .insertInto('prizes')
    .values({ userId: caller.user.id, challengeId, claimedAt: caller.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Gives the id of the prize's challenge. A repeat keeps the first date. */
export async function markPrizeGiven(db: Db, { user, now }: Caller, id: string): Promise<string> {
  const managed = db
    .selectFrom('challenges')
    .select('id')
    .where('companyId', '=', user.companyId)
    .where(isRunBy(user));
  const { challengeId } = await db
    .updateTable('prizes')
    .set(({ fn, val }) => ({ givenAt: fn.coalesce('givenAt', val(now.toISOString())) }))
    .where('id', '=', id)
    .where('challengeId', 'in', managed)
    .returning('challengeId')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'Prize not found'));
  return challengeId;
}
