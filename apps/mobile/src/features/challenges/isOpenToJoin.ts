import { challengeAllows, type Challenge } from '@fleet/domain';

export function isOpenToJoin(challenge: Challenge): boolean {
  return !challenge.entry && challengeAllows(challenge, 'join');
}
