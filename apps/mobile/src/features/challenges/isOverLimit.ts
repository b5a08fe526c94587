import type { ChallengeStanding } from '@fleet/domain';
import type { Challenge } from '../../replies';

/** Whether so much of the entry was set aside that it is not ranked. */
export function isOverLimit(
  { setAsideShare = 0 }: ChallengeStanding,
  challenge: Challenge,
): boolean {
  return setAsideShare > (challenge.maxSetAsideShare ?? 1);
}
