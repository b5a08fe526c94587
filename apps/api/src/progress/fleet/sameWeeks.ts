/**
 * Bars can be compared only over weeks in which every one of them has a figure. A bar that seldom
 * has one would cost the others most of their weeks, so this keeps as many bars times weeks as it can.
 */
export function sameWeeks<Bar, Week>(
  bars: readonly Bar[],
  weeks: Week[],
  hasFigure: (bar: Bar, week: Week) => boolean,
): { bars: Bar[]; weeks: Week[] } {
  const fullestFirst = bars
    .map((bar) => ({ bar, count: weeks.filter((week) => hasFigure(bar, week)).length }))
    .sort((first, second) => second.count - first.count);

  let best = { bars: [] as Bar[], weeks: [] as Week[] };
  let next = { bars: best.bars, weeks };
  for (const { bar } of fullestFirst) {
    next = { bars: [...next.bars, bar], weeks: next.weeks.filter((week) => hasFigure(bar, week)) };
    if (next.weeks.length === 0) break;
    if (next.bars.length * next.weeks.length >= best.bars.length * best.weeks.length) best = next;
  }
  return best;
}
