import { EVENT_TYPES, TRIP_CONTEXTS } from '@fleet/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ADVICE_IN_CONTEXT } from './advice.ts';
import { writeTip } from './writeTip.ts';

const rate = (events: number, per100Km: number) => ({ events, per100Km, trips: 5 });

function aReview(weakness = {}) {
  const plain = {
    eventType: 'harsh_brake',
    overall: rate(6, 2),
    worstContext: null,
    improvement: null,
  };
  return { trips: 10, distanceKm: 300.4, weakness: { ...plain, ...weakness } };
}

test('a tip gives the figures of the driver, then advice for their worst context', () => {
  const review = aReview({ worstContext: { context: 'rain', ...rate(4, 5.26) } });

  expect(writeTip(review, [])).toEqual({
    focus: 'braking',
    context: 'rain',
    text:
      'In the last four weeks you had 6 harsh brakes in 300 km, or 2.0 per 100 km. ' +
      `The rate was highest in the rain: 5.3 per 100 km.\n\n${ADVICE_IN_CONTEXT.braking.rain}`,
  });
});

test('one event is named in the singular, and a tiny rate is not called zero', () => {
  expect(writeTip(aReview({ overall: rate(1, 0.03) }), []).text).toContain(
    '1 harsh brake in 300 km, or under 0.1 per',
  );
});

test('a better week is acknowledged', () => {
  expect(writeTip(aReview({ improvement: rate(1, 0.8) }), []).text).toContain('it fell to 0.8');
});

test('a driver with no events is told so, and given no fault', () => {
  expect(writeTip({ trips: 6, distanceKm: 120, weakness: null }, [])).toMatchObject({
    focus: null,
    text: expect.stringContaining('120 km over 6 trips, and not one event'),
  });
});

test('advice is never that of the week before', async () => {
  const aWeakness = fc.record({
    eventType: fc.constantFrom(...EVENT_TYPES),
    worstContext: fc.option(
      fc.constantFrom(...TRIP_CONTEXTS).map((context) => ({ context, ...rate(4, 5) })),
    ),
  });
  const adviceOf = (text) => text?.split('\n\n')[1];

  await fc.assert(
    fc.property(aWeakness, (weakness) => {
      const texts = [];
      for (let week = 0; week < 10; week++) {
        texts.unshift(writeTip(aReview(weakness), texts).text);
        expect(adviceOf(texts[0])).not.toBe(adviceOf(texts[1]));
      }
    }),
  );
});
