import { STEPS_PER_SECOND, unknownSignal, type Signal } from '../signals/signal.ts';

/**
 * A change runs from this many steps before a moment to as many after it: just long enough for a
 * sudden one to pass through the means that smooth a reading.
 */
export const CHANGE_REACH = Math.round(0.8 * STEPS_PER_SECOND);

/**
 * How much a force changes around each step, in whatever direction. It is the same at any angle
 * of the phone, so the two sensors can be compared before that angle is known.
 */
export function sizeOfChange(x: Signal, y: Signal, z?: Signal): Signal {
  const sizes = unknownSignal(x.length);
  for (let step = CHANGE_REACH; step < sizes.length - CHANGE_REACH; step++) {
    const changeZ = z ? changeAt(z, step) : 0;
    sizes[step] = Math.sqrt(changeAt(x, step) ** 2 + changeAt(y, step) ** 2 + changeZ ** 2);
  }
  return sizes;
}

function changeAt(signal: Signal, step: number): number {
  return signal[step + CHANGE_REACH] - signal[step - CHANGE_REACH];
}
