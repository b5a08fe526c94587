import { STEPS_PER_SECOND, valueAt, type Signal } from '../signals/signal.ts';

/**
 * A change runs from this many steps before a moment to as many after it: just long enough for a
 * sudden one to pass through the means that smooth a reading.
 */
export const CHANGE_REACH = Math.round(0.8 * STEPS_PER_SECOND);

/**
 * How much a force changes around each step, in whatever direction. It is the same at any angle
 * of the phone, so the two sensors can be compared before that angle is known.
 */
export function sizeOfChange(...axes: Signal[]): Signal {
  return axes[0].map((_value, step) => Math.hypot(...axes.map((axis) => changeAt(axis, step))));
}

function changeAt(signal: Signal, step: number): number {
  return valueAt(signal, step + CHANGE_REACH) - valueAt(signal, step - CHANGE_REACH);
}
