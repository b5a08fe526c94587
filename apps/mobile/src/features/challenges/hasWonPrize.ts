import type { Challenge } from '../../replies';

export function hasWonPrize({ resultsFinal, rewardText, entry }: Challenge): boolean {
  return resultsFinal && rewardText !== '' && entry?.rank === 1;
}
