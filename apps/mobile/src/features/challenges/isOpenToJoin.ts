import { challengeAllows } from '@fleet/domain';
import type { Challenge } from '../../replies';

export function isOpenToJoin(challenge: Challenge): boolean {
  return !challenge.entry && challengeAllows(challenge, 'join');
}
