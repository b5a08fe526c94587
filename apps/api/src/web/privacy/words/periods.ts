import type { Language } from '@fleet/domain';

/** Such as "1 day", or "6 months or 12 months". */
export function periods(language: Language, unit: 'day' | 'month', counts: number[]): string {
  const period = new Intl.NumberFormat(language, { style: 'unit', unit, unitDisplay: 'long' });
  const either = new Intl.ListFormat(language, { type: 'disjunction' });
  return either.format(counts.map((count) => period.format(count)));
}
