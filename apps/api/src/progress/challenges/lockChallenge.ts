import { challengeStatus, type ChallengeStatus } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeRow } from '../../platform/db/tables/challenges.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { challengeNotFound, isVisibleTo, type Caller } from './readChallenges.ts';

export type LockedChallenge = ChallengeRow & { status: ChallengeStatus };

/** Reads a challenge that the caller may see, and keeps it as it is until the transaction ends. */
export async function lockChallenge(trx: Db, caller: Caller, id: string): Promise<LockedChallenge> {
  const challenge = await trx
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', id)
    .where(isVisibleTo(caller))
    .forUpdate()
    .executeTakeFirstOrThrow(challengeNotFound);
  return { ...challenge, status: challengeStatus(challenge, caller.now) };
}

/** `action` completes the sentence "it cannot be …". */
export function requireStatus(
  { status }: LockedChallenge,
  allowed: ChallengeStatus[],
  action: string,
): void {
  if (allowed.includes(status)) return;
  throw new ApiError(
    'conflict',
    `This challenge has the status ${status}, so it cannot be ${action}`,
  );
}
