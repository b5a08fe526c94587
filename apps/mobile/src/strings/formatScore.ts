import { numberFormatter } from './formatters';

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

/** One decimal place. A score that was not measured is a dash, never a number. */
export function formatScore(score: number | null, locale: string): string {
  return score === null ? '—' : numberFormatter(locale, ONE_DECIMAL).format(roundScore(score));
}

/** The score as it is shown. Rounded here, so that its word and its figure always agree. */
export function roundScore(score: number): number {
  return Math.round(score * 10) / 10;
}
