import { isKnown, ROUNDING_ERROR, STEPS_PER_SECOND, type Signal } from '../signals/signal.ts';

/** Phones report a speed up to about two seconds after the vehicle had it. */
const LONGEST_DELAY_STEPS = 3 * STEPS_PER_SECOND;

/** By how many steps GPS lags: the delay at which the two sensors' changes match best. */
export function gpsDelaySteps(phoneChange: Signal, gpsChange: Signal): number {
  let best = { delay: 0, mismatchG: Infinity };
  for (let delay = 0; delay <= LONGEST_DELAY_STEPS; delay++) {
    const mismatchG = meanMismatchG(phoneChange, gpsChange, delay);
    if (mismatchG < best.mismatchG - ROUNDING_ERROR) best = { delay, mismatchG };
  }
  return best.delay;
}

function meanMismatchG(phoneChange: Signal, gpsChange: Signal, delay: number): number {
  let sum = 0;
  let count = 0;
  for (let step = LONGEST_DELAY_STEPS; step < gpsChange.length; step += STEPS_PER_SECOND) {
    const mismatchG = Math.abs(phoneChange[step - delay] - gpsChange[step]);
    if (!isKnown(mismatchG)) continue;
    sum += mismatchG;
    count += 1;
  }
  return sum / count;
}
