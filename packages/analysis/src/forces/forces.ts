import type { Signal } from '../signals/signal.ts';

/** The vehicle's own acceleration in g, as a mean over one second. */
export interface Forces<Value = Signal> {
  /** Positive when speeding up. */
  along: Value;
  /** Positive when turning right. */
  across: Value;
}

export const FORCE_MEAN_SEC = 1;

/** About how long braking or a turn takes to build and fade. A moment is compared with this much. */
export const MANOEUVRE_SEC = 3;

/** A score from less of the trip than this would mostly reward driving that nobody saw. */
export const LEAST_MEASURED_SHARE = 0.25;
