import { LANGUAGES } from '@fleet/domain';
import { expect, test } from 'vitest';
import { aRate, aReview, CLEAN_REVIEW, REVIEW_OF_EACH_KIND } from '../../../test/drivingReviews.ts';
import { chooseTip } from './chooseTip.ts';
import { tipWriter } from './tipWriter.ts';
import { enAdvice } from './words/enAdvice.ts';
import { frAdvice } from './words/frAdvice.ts';

const WORST_IN_RAIN = aReview({ worstContext: { context: 'rain', ...aRate(4, 5.26) } });

function textOf(review, style = {}) {
  const write = tipWriter({ locale: 'en', unit: 'km', ...style });
  return write(chooseTip(review, [])).replaceAll('\u00A0', ' ');
}

function everyText(style) {
  const tips = REVIEW_OF_EACH_KIND.flatMap((review) =>
    [null, ...Object.keys(enAdvice.general)].map((generalAdvice) => ({
      ...chooseTip(review, []),
      generalAdvice,
    })),
  );
  return tips.map(tipWriter(style));
}

test('a tip gives the figures of the driver, then its advice', () => {
  expect(textOf(WORST_IN_RAIN)).toBe(
    'In the last four weeks you had 6 hard stops in 300 km, or 2.0 per 100 km. ' +
      `The rate was highest in the rain: 5.3 per 100 km.\n\n${enAdvice.inContext.braking.rain}`,
  );
});

test('one event is named in the singular', () => {
  expect(textOf(aReview({ overall: aRate(1, 0.3) }))).toContain('1 hard stop in');
});

test('a tiny rate is not called zero', () => {
  expect(textOf(aReview({ overall: aRate(1, 0.03) }))).toContain('or under 0.1 per');
});

test('a better week is acknowledged', () => {
  expect(textOf(aReview({ improvement: aRate(1, 0.8) }))).toContain('it fell to 0.8');
});

test('a driver with no events is told so', () => {
  expect(textOf(CLEAN_REVIEW)).toContain('120 km over 6 trips, and not one event');
});

test('in miles, the distance falls and the rate rises', () => {
  expect(textOf(aReview(), { unit: 'miles' })).toContain('in 187 miles, or 3.2 per 100 miles');
});

test('a French tip has French words and a decimal comma', () => {
  expect(textOf(aReview(), { locale: 'fr-FR' })).toContain(
    '6 freinages brusques sur 300 km, soit 2,0 aux 100 km',
  );
});

test.each(LANGUAGES)('no tip in miles has a metric figure, in %s', (locale) => {
  const texts = everyText({ locale, unit: 'miles' });

  expect(texts.filter((text) => /km|m[eè]tre/.test(text))).toEqual([]);
});

test('French has advice for the same contexts as English', () => {
  const contextsIn = ({ inContext }) => Object.values(inContext).map(Object.keys);

  expect(contextsIn(frAdvice)).toEqual(contextsIn(enAdvice));
});
