import {
  FOCUS_OF_EVENT,
  GENERAL_ADVICE,
  type DrivingReview,
  type GeneralAdvice,
} from '@fleet/domain';
import type { TipFacts } from '../../platform/db/tables/coaching.ts';
import { enAdvice } from './words/enAdvice.ts';
import type { Advice, AdviceBook } from './words/TipWords.ts';

/**
 * Picks the first advice that the driver has not had, or else the one that they had longest ago.
 * `earlierTips` are newest first.
 */
export function chooseTip(review: DrivingReview, earlierTips: TipFacts[]): TipFacts {
  const { weakness } = review;
  const mostSpecificFirst = [null, ...generalAdviceFor(review)];
  const choices = mostSpecificFirst.map((generalAdvice) => ({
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
  if (generalAdvice !== null) return book.general[generalAdvice];
  const inContext = focus && context && book.inContext[focus][context];
  return inContext ?? book.general[generalAdviceFor(review)[0]];
}

function generalAdviceFor({ weakness }: DrivingReview): readonly GeneralAdvice[] {
  return GENERAL_ADVICE[weakness?.eventType ?? 'clean'];
}
