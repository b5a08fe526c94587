import { ACCEL_STEP_MS, SECOND_MS, type Period } from '@fleet/domain';

/** One value for each tenth of a second of a trip. NaN means unknown, and spreads through sums. */
export type Signal = Float32Array;

export const STEPS_PER_SECOND = SECOND_MS / ACCEL_STEP_MS;

export function isKnown(value: number): boolean {
  return !Number.isNaN(value);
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

export function unknownSignal(length: number): Signal {
  return new Float32Array(length).fill(NaN);
}

/**
 * Puts the mean of the known values around each step in its place, or unknown unless most of them
 * are known. It overwrites the signal, since each copy adds to the garbage collector's work.
 */
export function smoothInPlace(signal: Signal, seconds: number): Signal {
  const width = Math.round(seconds * STEPS_PER_SECOND);
  const ahead = Math.floor((width - 1) / 2);
  const { length } = signal;
  const recent = unknownSignal(width);
  let oldest = 0;
  let sum = 0;
  let count = 0;
  for (let front = 0; front < length + ahead; front++) {
    const entering = front < length ? signal[front] : NaN;
    const leaving = recent[oldest];
    recent[oldest] = entering;
    oldest = oldest + 1 < width ? oldest + 1 : 0;
    if (isKnown(entering - leaving)) {
      sum += entering - leaving;
    } else if (isKnown(entering)) {
      sum += entering;
      count += 1;
    } else if (isKnown(leaving)) {
      sum -= leaving;
      count -= 1;
    }
    if (front >= ahead) signal[front - ahead] = 2 * count > width ? sum / count : NaN;
  }
  return signal;
}

/** The same means as a new signal. */
export function movingMean(signal: Signal, seconds: number): Signal {
  return smoothInPlace(signal.slice(), seconds);
}

export function shiftEarlierInPlace(signal: Signal, steps: number): void {
  signal.copyWithin(0, steps).fill(NaN, signal.length - steps);
}

export function knownShare(signal: Signal): number {
  let known = 0;
  for (let step = 0; step < signal.length; step++) {
    if (isKnown(signal[step])) known += 1;
  }
  return known === 0 ? 0 : known / signal.length;
}
