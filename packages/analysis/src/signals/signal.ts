import { ACCEL_STEP_MS, SECOND_MS, type Period } from '@fleet/domain';
import { totalSteps, type Span } from './spans.ts';

/**
 * One value for each tenth of a second of a trip, to seven digits, where a sensor gives three.
 * NaN means unknown, and spreads through sums.
 */
export type Signal = Float32Array;

export const STEPS_PER_SECOND = SECOND_MS / ACCEL_STEP_MS;

/** More than rounding leaves of a sum over a whole trip that should be zero. */
export const ROUNDING_ERROR = 1e-7;

export function isKnown(value: number): boolean {
  return !Number.isNaN(value);
}

export function knownOrZero(value: number): number {
  return isKnown(value) ? value : 0;
}

/** The step in which a moment falls. Steps line up with the accelerometer means of a chunk. */
export function stepAt(period: Period, t: number): number {
  return Math.floor((t - timeOfStep(period, 0)) / ACCEL_STEP_MS);
}

export function timeOfStep(period: Period, step: number): number {
  return (Math.floor(period.startAt / ACCEL_STEP_MS) + step) * ACCEL_STEP_MS;
}

export function stepCount(period: Period): number {
  return stepAt(period, period.endAt);
}

export function zeroSignal(length: number): Signal {
  return new Float32Array(length);
}

export function unknownSignal(length: number): Signal {
  return zeroSignal(length).fill(NaN);
}

/** Unknown before the signal's start and after its end. */
export function valueAt(signal: Signal, step: number): number {
  return step >= 0 && step < signal.length ? signal[step] : NaN;
}

/** The mean of the known values around each step, or unknown unless most of them are known. */
export function movingMean(signal: Signal, seconds: number): Signal {
  const width = Math.round(seconds * STEPS_PER_SECOND);
  const ahead = Math.floor((width - 1) / 2);
  const means = unknownSignal(signal.length);
  let sum = 0;
  let count = 0;
  for (let step = -ahead; step < signal.length; step++) {
    const entering = step + ahead;
    if (entering < signal.length && isKnown(signal[entering])) {
      sum += signal[entering];
      count += 1;
    }
    const leaving = entering - width;
    if (leaving >= 0 && isKnown(signal[leaving])) {
      sum -= signal[leaving];
      count -= 1;
    }
    if (step >= 0 && 2 * count > width) means[step] = sum / count;
  }
  return means;
}

/** The middle one of the known values. Unknown if there are none. */
export function median(values: ArrayLike<number>): number {
  const knownFirst = new Float32Array(values).sort();
  const count = knownFirst.findLastIndex(isKnown) + 1;
  return knownFirst[Math.floor(count / 2)] ?? NaN;
}

export function shiftEarlier(signal: Signal, steps: number): Signal {
  const shifted = unknownSignal(signal.length);
  shifted.set(signal.subarray(steps));
  return shifted;
}

/** Of the steps in these spans. */
export function knownShare(signal: Signal, spans: Span[]): number {
  const known = spans.reduce((sum, span) => sum + knownCount(signal, span), 0);
  return known === 0 ? 0 : known / totalSteps(spans);
}

function knownCount(signal: Signal, { start, end }: Span): number {
  let count = 0;
  for (let step = start; step < end; step++) if (isKnown(signal[step])) count += 1;
  return count;
}
