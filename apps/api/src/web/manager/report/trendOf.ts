import type { Measure } from './measures.ts';
import type { Style } from './style.ts';

export interface Trend {
  direction: 'up' | 'down' | 'level';
  isBetter: boolean;
  /** Such as "Up from 6.8". */
  text: string;
}

/** Null unless both periods have the figure. */
export function trendOf(
  { now, before }: { now: number | null; before: number | null },
  { decimals, better }: Pick<Measure, 'decimals' | 'better'>,
  { words, format }: Style,
): Trend | null {
  if (now === null || before === null) return null;
  const moved = now > before ? 'up' : 'down';
  const direction = now === before ? 'level' : moved;
  const text = words.trend[direction](format.number(before, decimals));
  return { direction, isBetter: direction === better, text };
}
