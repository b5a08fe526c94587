import { isKnown, ROUNDING_ERROR, valueAt, type Signal } from './signal.ts';

/** Pearson's, over the steps at which both are known. Unknown if either does not vary. */
export function correlation(first: Signal, second: Signal): number {
  const steps = [...first.keys()].filter((step) => isKnown(first[step] + valueAt(second, step)));
  const mean = (at: (step: number) => number): number =>
    steps.reduce((sum, step) => sum + at(step), 0) / steps.length;
  const covariance = (one: Signal, other: Signal): number =>
    mean((step) => one[step] * other[step]) -
    mean((step) => one[step]) * mean((step) => other[step]);
  const spread = Math.sqrt(covariance(first, first) * covariance(second, second));
  return spread > ROUNDING_ERROR ? covariance(first, second) / spread : NaN;
}
