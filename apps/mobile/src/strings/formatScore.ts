/** One decimal place. A score that was not measured is a dash, never a number. */
export function formatScore(score: number | null, locale: string): string {
  return (
    score?.toLocaleString(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 }) ?? '—'
  );
}
