import { createHmac } from 'node:crypto';
import { STATUSES_ALLOWING, type Challenge } from '@fleet/domain';
import { withUserLock } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeRow } from '../../platform/db/tables/challenges.ts';
import { coversPooledTrips, rememberWithdrawals } from '../entryPrivacy.ts';
import { lockChallenge, requireStatus } from './lockChallenge.ts';
import { readChallenge, type Caller } from './readChallenges.ts';
import { recountEntry } from './recountEntries.ts';
import { refusal } from './refusal.ts';

/** The driver's trips since the start count, whenever they join. */
export function joinChallenge(db: Db, caller: Caller, challengeId: string): Promise<void> {
  const userId = caller.user.id;
  return withUserLock(db, userId, async (trx) => {
    const challenge = await lockChallenge(trx, caller, challengeId);
    requireStatus(challenge, STATUSES_ALLOWING.join, 'joined');
    if (!challenge.isForMe) {
      throw refusal('forbidden', 'not_in_team', 'This challenge is for other teams');
    }
    const driverNumber = await freeDriverNumber(trx, challenge, userId);
    const isPrivate = await coversPooledTrips(trx, caller.user, challenge);
    const added = await trx
      .insertInto('challengeEntries')
      .values({ userId, challengeId, driverNumber, isPrivate })
      .onConflict((conflict) => conflict.columns(['userId', 'challengeId']).doNothing())
      .returning('userId')
      .execute();
    await recountEntry(trx, challenge, userId);
    if (!isPrivate) await addToParticipants(trx, challengeId, added.length);
  });
}

/** Gives the challenge as they leave it, since someone who has moved team cannot read it after. */
export function leaveChallenge(db: Db, caller: Caller, challengeId: string): Promise<Challenge> {
  const userId = caller.user.id;
  return withUserLock(db, userId, async (trx) => {
    requireStatus(await lockChallenge(trx, caller, challengeId), STATUSES_ALLOWING.leave, 'left');
    const challenge = await readChallenge(trx, caller, challengeId);
    if (!challenge.entry) return challenge;
    await trx
      .deleteFrom('challengeEntries')
      .where((eb) => eb.and({ userId, challengeId }))
      .execute();
    if (challenge.entry.isPrivate) return { ...challenge, entry: null };
    await rememberWithdrawals(trx, [{ userId, challengeId }], caller.now);
    await addToParticipants(trx, challengeId, -1);
    return { ...challenge, entry: null, participants: challenge.participants - 1 };
  });
}

async function addToParticipants(trx: Db, id: string, count: number): Promise<void> {
  await trx
    .updateTable('challenges')
    .set((eb) => ({ participants: eb('participants', '+', count) }))
    .where('id', '=', id)
    .execute();
}

/**
 * The n of "Driver #n". It tells nothing of who joined when, and is the same for a driver who
 * leaves and returns. It has up to three digits, and gains one for as long as it is taken.
 */
async function freeDriverNumber(trx: Db, challenge: ChallengeRow, userId: string): Promise<number> {
  for (let range = 1000; ; range *= 10) {
    const digest = createHmac('sha256', challenge.numberSeed).update(`${userId}/${range}`).digest();
    const driverNumber = 1 + (digest.readUInt32BE() % (range - 1));
    const holder = await trx
      .selectFrom('challengeEntries')
      .select('userId')
      .where((eb) => eb.and({ challengeId: challenge.id, driverNumber }))
      .executeTakeFirst();
    if (!holder) return driverNumber;
  }
}
