import type { SpeedStep } from '@fleet/domain';

/** Its speed is null only if no step's is known. */
export function fastestOf(steps: SpeedStep[]): SpeedStep {
  return steps.reduce(
    (fastest, step) => ((step.speedKmh ?? -1) > (fastest.speedKmh ?? -1) ? step : fastest),
    { speedKmh: null, limitKmh: null },
  );
}
