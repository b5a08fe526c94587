import type { Period } from './samples.ts';

export function overlapOf(first: Period, second: Period): Period | null {
  const startAt = Math.max(first.startAt, second.startAt);
  const endAt = Math.min(first.endAt, second.endAt);
  return endAt > startAt ? { startAt, endAt } : null;
}

/** What is left of the whole without these stretches, in time order. */
export function periodsAround(stretches: Period[], whole: Period): Period[] {
  const periods: Period[] = [];
  let { startAt } = whole;
  for (const stretch of [...stretches].sort(byStart)) {
    periods.push({ startAt, endAt: stretch.startAt });
    startAt = Math.max(startAt, stretch.endAt);
  }
  periods.push({ startAt, endAt: whole.endAt });
  return periods.flatMap((period) => overlapOf(period, whole) ?? []);
}

export function periodOfTrip({ startAt, endAt }: { startAt: string; endAt: string }): Period {
  return { startAt: Date.parse(startAt), endAt: Date.parse(endAt) };
}

export function totalMs(periods: Period[]): number {
  return periods.reduce((sum, { startAt, endAt }) => sum + endAt - startAt, 0);
}

export function byStart(first: Period, second: Period): number {
  return first.startAt - second.startAt;
}
