/** The steps of a signal from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** The unbroken runs of steps at which something holds. */
export function spansWhere(length: number, holds: (step: number) => boolean): Span[] {
  const spans: Span[] = [];
  for (let step = 0; step < length; step++) {
    const start = step;
    while (step < length && holds(step)) step++;
    if (step > start) spans.push({ start, end: step });
  }
  return spans;
}

/** Joins the spans that have no more than this many steps between them. Takes them in order. */
export function joinSpans(spans: Span[], longestPause: number): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of spans) {
    const last = joined.at(-1);
    if (last && start - last.end <= longestPause) last.end = end;
    else joined.push({ start, end });
  }
  return joined;
}

export function spanOfStep(step: number): Span {
  return { start: step, end: step + 1 };
}

export function stepsOf({ start, end }: Span): number[] {
  return Array.from({ length: end - start }, (_unused, index) => start + index);
}
