import { challengeAllows } from '@fleet/domain';
import type { Challenge } from '../../replies';

export function isOpenToJoin(challenge: Challenge): boolean {
  return !challenge.entry && challenge.isForMe !== false && challengeAllows(challenge, 'join');
}
