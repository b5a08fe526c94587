import { expect, test } from 'vitest';
import { tracePanels } from './tracePanels.ts';

const HARD_STOP = {
  type: 'harsh_brake',
  peakG: 0.326,
  limitKmh: null,
  trace: { speedKmh: [null, 70, 50, 32], forceCentiG: [2, 32, null, 0] },
};

test('a harsh event’s trace names the event’s own peak, not that of its coarser readings', () => {
  expect(tracePanels(HARD_STOP)[1]).toMatchObject({ summary: { peak: 0.326 }, bound: 0.3 });
});

test('speed is told from its first reading to its last', () => {
  expect(tracePanels(HARD_STOP)[0].summary).toEqual({ first: 70, last: 32 });
});

test('the scale holds the speed limit', () => {
  expect(tracePanels({ ...HARD_STOP, limitKmh: 110 })[0].top).toBe(110);
});

test('what was not measured has no summary', () => {
  const trace = { speedKmh: [null, null], forceCentiG: [null, null] };

  expect(tracePanels({ ...HARD_STOP, trace })).toMatchObject([
    { summary: null },
    { summary: null },
  ]);
});
