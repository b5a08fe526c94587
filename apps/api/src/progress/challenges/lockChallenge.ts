import { challengeStatus, type ChallengeStatus } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeRow } from '../../platform/db/tables/challenges.ts';
import { isFor, isRunBy, isVisibleTo } from './challengeAccess.ts';
import type { Caller } from './readChallenges.ts';
import { challengeNotFound, notYourTeams, refusal } from './refusal.ts';

export type LockedChallenge = ChallengeRow & {
  status: ChallengeStatus;
  isForMe: boolean;
  isManagedByMe: boolean;
};

/** Reads a challenge that the caller may see, and keeps it as it is until the transaction ends. */
export async function lockChallenge(
  trx: Db,
  { user, now }: Caller,
  id: string,
): Promise<LockedChallenge> {
  const challenge = await trx
    .selectFrom('challenges')
    .selectAll()
    .select([isFor(user).as('isForMe'), isRunBy(user).as('isManagedByMe')])
    .where('id', '=', id)
    .where(isVisibleTo(user, now))
    .forUpdate()
    .executeTakeFirstOrThrow(challengeNotFound);
  return { ...challenge, status: challengeStatus(challenge, now) };
}

export async function lockManagedChallenge(
  trx: Db,
  caller: Caller,
  id: string,
): Promise<LockedChallenge> {
  const challenge = await lockChallenge(trx, caller, id);
  if (!challenge.isManagedByMe) throw notYourTeams();
  return challenge;
}

/** `action` completes the sentence "it cannot be …". */
export function requireStatus(
  { status }: LockedChallenge,
  allowed: ChallengeStatus[],
  action: string,
): void {
  if (allowed.includes(status)) return;
  throw refusal(
    'conflict',
    `challenge_${status}`,
    `This challenge has the status ${status}, so it cannot be ${action}`,
  );
}
