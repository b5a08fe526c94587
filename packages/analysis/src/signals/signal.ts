import { ACCEL_STEP_MS, SECOND_MS, type Period } from '@fleet/domain';

/** One value for each tenth of a second of a trip. NaN means unknown, and spreads through sums. */
export type Signal = Float32Array;

/** The steps of a signal from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

export const STEPS_PER_SECOND = SECOND_MS / ACCEL_STEP_MS;

export function isKnown(value: number): boolean {
  return !Number.isNaN(value);
}

/** Several times faster than `** 2`, which is worked out as any other power. */
export function square(value: number): number {
  return value * value;
}

/** The step in which a moment falls. Steps line up with the accelerometer means of a chunk. */
export function stepAt(period: Period, t: number): number {
  return Math.floor(t / ACCEL_STEP_MS) - Math.floor(period.startAt / ACCEL_STEP_MS);
}

export function timeOfStep(period: Period, step: number): number {
  return (Math.floor(period.startAt / ACCEL_STEP_MS) + step) * ACCEL_STEP_MS;
}

export function stepCount(period: Period): number {
  return stepAt(period, period.endAt);
}

export function unknownSignal(length: number): Signal {
  return new Float32Array(length).fill(NaN);
}

/** The mean of the known values around each step. Unknown unless most of them are known. */
export function movingMean(signal: Signal, seconds: number): Signal {
  const width = Math.round(seconds * STEPS_PER_SECOND);
  const ahead = Math.floor((width - 1) / 2);
  const end = signal.length + ahead;
  // With unknowns on both sides the loop needs no check for the ends, and runs twice as fast.
  const values = unknownSignal(width + end);
  values.set(signal, width);
  let sum = 0;
  let count = 0;
  for (let index = 0; index < end; index++) {
    const entering = values[index + width];
    const leaving = values[index];
    if (isKnown(entering)) {
      sum += entering;
      count += 1;
    }
    if (isKnown(leaving)) {
      sum -= leaving;
      count -= 1;
    }
    // The value that left is not needed again, so the mean takes its place.
    values[index] = 2 * count > width ? sum / count : NaN;
  }
  return values.subarray(ahead, end);
}

export function shiftEarlier(signal: Signal, steps: number): Signal {
  const shifted = unknownSignal(signal.length);
  shifted.set(signal.subarray(steps));
  return shifted;
}

/** The unbroken runs of steps at which something holds. */
export function spansWhere(length: number, holds: (step: number) => boolean): Span[] {
  const spans: Span[] = [];
  for (let step = 0; step < length; step++) {
    const start = step;
    while (step < length && holds(step)) step++;
    if (step > start) spans.push({ start, end: step });
  }
  return spans;
}

export function knownShare(signal: Signal): number {
  let known = 0;
  for (let step = 0; step < signal.length; step++) {
    if (isKnown(signal[step])) known += 1;
  }
  return known === 0 ? 0 : known / signal.length;
}
