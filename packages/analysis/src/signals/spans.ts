/** The steps of a signal from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** The unbroken runs of a signal's steps at which something holds. */
export function spansWhere(length: number, holds: (step: number) => boolean): Span[] {
  return spansWithin({ start: 0, end: length }, holds);
}

export function spansWithin(whole: Span, holds: (step: number) => boolean): Span[] {
  const spans: Span[] = [];
  for (let step = whole.start; step < whole.end; step++) {
    const start = step;
    while (step < whole.end && holds(step)) step++;
    if (step > start) spans.push({ start, end: step });
  }
  return spans;
}

/** Joins the spans that overlap, or have no more than this many steps between them. */
export function joinSpans(spans: Span[], longestPause: number): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of spans.toSorted((first, second) => first.start - second.start)) {
    const last = joined.at(-1);
    if (last && start - last.end <= longestPause) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

export function totalSteps(spans: Span[]): number {
  return spans.reduce((sum, { start, end }) => sum + end - start, 0);
}

export function countSteps({ start, end }: Span, holds: (step: number) => boolean): number {
  let count = 0;
  for (let step = start; step < end; step++) if (holds(step)) count += 1;
  return count;
}

export function spanOfStep(step: number): Span {
  return { start: step, end: step + 1 };
}
