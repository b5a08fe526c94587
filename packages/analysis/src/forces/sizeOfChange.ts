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
export function sizeOfChange(...axes: Signal[]): Signal {
  const sizes = unknownSignal(axes[0].length);
  for (let step = CHANGE_REACH; step < sizes.length - CHANGE_REACH; step++) {
    let squares = 0;
    for (const axis of axes)
      squares += (axis[step + CHANGE_REACH] - axis[step - CHANGE_REACH]) ** 2;
    sizes[step] = Math.sqrt(squares);
  }
  return sizes;
}
