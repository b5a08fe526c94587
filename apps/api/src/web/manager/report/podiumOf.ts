import type { ChallengeResult } from '../../../progress/challenges/listResults.ts';

type Place = ChallengeResult['podium'][number] & { decimals: number };

/** Each score has enough decimals to explain its rank. */
export function podiumOf({ podium }: ChallengeResult): Place[] {
  return podium.map((place) => ({ ...place, decimals: 2 }));
}
