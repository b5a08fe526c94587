import { roundScore } from '../../strings/formatScore';

const GOOD_FROM = 8;
const FAIR_FROM = 5;

/** Each band is also the name of its tone. */
export type ScoreBand = 'good' | 'fair' | 'poor' | 'neutral';

/** Goes by the score as it is shown, so that "8.0" is never called fair. */
export function scoreBand(score: number | null): ScoreBand {
  if (score === null) return 'neutral';
  const shown = roundScore(score);
  if (shown >= GOOD_FROM) return 'good';
  return shown >= FAIR_FROM ? 'fair' : 'poor';
}
