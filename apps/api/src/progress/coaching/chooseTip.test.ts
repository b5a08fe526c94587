import { expect, test } from 'vitest';
import { aRate, aReview, CLEAN_REVIEW, REVIEW_OF_EACH_KIND } from '../../../test/drivingReviews.ts';
import { adviceOf, chooseTip } from './chooseTip.ts';
import { enAdvice } from './words/enAdvice.ts';

test('the first advice is for the driver’s worst context', () => {
  const tip = chooseTip(aReview({ worstContext: { context: 'rain', ...aRate(4, 5) } }), []);

  expect(tip).toMatchObject({ focus: 'braking', context: 'rain' });
  expect(adviceOf(tip, enAdvice)).toBe(enAdvice.inContext.braking.rain);
});

test('a driver with no events is given no fault', () => {
  expect(chooseTip(CLEAN_REVIEW, [])).toMatchObject({ focus: null, context: null });
});

test('advice is never that of the two weeks before', () => {
  for (const review of REVIEW_OF_EACH_KIND) {
    const tips = [];
    for (let week = 0; week < 10; week++) {
      tips.unshift(chooseTip(review, tips));
      const [latest, ...before] = tips.slice(0, 3).map((tip) => adviceOf(tip, enAdvice));
      expect(before).not.toContain(latest);
    }
  }
});
