import { FOCUS_OF_EVENT, type DrivingReview } from '@fleet/domain';
import type { TipFacts } from '../../platform/db/tables/coaching.ts';
import { enAdvice } from './words/enAdvice.ts';
import type { Advice, AdviceBook } from './words/TipWords.ts';

const MOST_SPECIFIC_FIRST = [null, 0, 1, 2];

/**
 * Picks the first advice that the driver has not had, or else the one that they had longest ago.
 * `earlierTips` are newest first.
 */
export function chooseTip(review: DrivingReview, earlierTips: TipFacts[]): TipFacts {
  const { weakness } = review;
  const choices = MOST_SPECIFIC_FIRST.map((generalAdvice) => ({
    focus: weakness && FOCUS_OF_EVENT[weakness.eventType],
    context: weakness?.worstContext?.context ?? null,
    review,
    generalAdvice,
  }));
  const earlierAdvice = earlierTips.map((tip) => adviceOf(tip, enAdvice));
  const ages = choices.map((tip) => {
    const age = earlierAdvice.indexOf(adviceOf(tip, enAdvice));
    return age === -1 ? Infinity : age;
  });
  return choices[ages.indexOf(Math.max(...ages))];
}

export function adviceOf(tip: TipFacts, book: AdviceBook): Advice {
  const { focus, context, review, generalAdvice } = tip;
  const general = review.weakness ? book.general[review.weakness.eventType] : book.cleanDriving;
  if (generalAdvice !== null) return general[generalAdvice];
  const inContext = focus && context && book.inContext[focus][context];
  return inContext ?? general[0];
}
