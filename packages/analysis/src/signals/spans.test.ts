import { expect, test } from 'vitest';
import { joinSpans, spanOfStep, spansWhere } from './spans.ts';

test('spans run up to the first step at which the condition fails', () => {
  expect(spansWhere(5, (step) => step !== 2)).toEqual([
    { start: 0, end: 2 },
    { start: 3, end: 5 },
  ]);
});

test('spans are joined across the longest pause, and no further', () => {
  expect(joinSpans([0, 3, 7].map(spanOfStep), 2)).toEqual([
    { start: 0, end: 4 },
    { start: 7, end: 8 },
  ]);
});

test('a span within another adds nothing to it, in whichever order they come', () => {
  expect(joinSpans([spanOfStep(3), { start: 0, end: 9 }], 0)).toEqual([{ start: 0, end: 9 }]);
});
