import { toldApart } from '@fleet/domain';
import type { ChallengeResult } from '../../../progress/challenges/listResults.ts';

type Place = ChallengeResult['podium'][number] & { decimals: number };

/** Each score has enough decimals to explain its rank. */
export function podiumOf({ podium }: ChallengeResult): Place[] {
  const scores = podium.flatMap(({ score }) => score ?? []);
  return podium.map((place) => {
    if (place.score === null) return { ...place, decimals: 0 };
    const { value: score, decimals } = toldApart(place.score, scores, 1);
    return { ...place, score, decimals };
  });
}
