export const BEST_SCORE = 10;

/** Both scores start at ten, lose the cost of each event, and stop at zero. */
export function scoreAfter(cost: number): number {
  return BEST_SCORE - Math.min(BEST_SCORE, cost);
}
