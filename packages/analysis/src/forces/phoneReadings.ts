import { forEachAccelMean, type AccelSeries, type Period } from '@fleet/domain';
import {
  isKnown,
  movingMean,
  smoothInPlace,
  stepAt,
  stepCount,
  STEPS_PER_SECOND,
  unknownSignal,
  type Signal,
} from '../signals/signal.ts';
import { eachAxis, lengthOf, meanOver, minus, vectorAt, type Vector } from '../signals/vector.ts';
import { FORCE_MEAN_SEC, MANOEUVRE_SEC } from './forces.ts';

/** Tyres cannot take a reading this far from those around it. A pothole or a knock can. */
const JOLT_G = 0.6;
/** A rattling mount leaves a ripple on a one-second mean. A second, short mean evens it out. */
const RIPPLE_SEC = 0.5;
/** Seconds nearer together than this would only repeat each other. */
const GRAVITY_SAMPLE_STEPS = MANOEUVRE_SEC * STEPS_PER_SECOND;

/** The accelerometer in g, gravity included, on the phone's own axes. */
export interface PhoneReadings {
  instant: Vector<Signal>;
  smooth: Vector<Signal>;
}

export function phoneReadings(accel: AccelSeries, period: Period): PhoneReadings {
  const instant = onSteps(accel, period);
  const gravity = sensedGravity(instant);
  for (const signal of [instant.x, instant.y, instant.z]) divideInPlace(signal, gravity);
  trimJolts(instant);
  const smooth = eachAxis((axis) =>
    smoothInPlace(movingMean(instant[axis], FORCE_MEAN_SEC), RIPPLE_SEC),
  );
  return { instant, smooth };
}

function onSteps(accel: AccelSeries, period: Period): Vector<Signal> {
  const length = stepCount(period);
  const readings = eachAxis(() => unknownSignal(length));
  forEachAccelMean(accel, (t, x, y, z) => {
    const step = stepAt(period, t);
    if (step < 0 || step >= length) return;
    readings.x[step] = x;
    readings.y[step] = y;
    readings.z[step] = z;
  });
  return readings;
}

/**
 * A sensor reads a percent or two high or low, which is as much as a push of 0.2 g adds to the
 * length of a reading. So 1 g is what this one reads in the median second, when little else acts.
 */
function sensedGravity(readings: Vector<Signal>): number {
  const lengths = unknownSignal(Math.floor(readings.x.length / GRAVITY_SAMPLE_STEPS));
  for (let index = 0; index < lengths.length; index++) {
    const start = index * GRAVITY_SAMPLE_STEPS;
    lengths[index] = lengthOf(meanOver(readings, { start, end: start + STEPS_PER_SECOND }));
  }
  const inOrder = lengths.filter(isKnown).sort();
  return inOrder.length > 0 ? inOrder[Math.floor(inOrder.length / 2)] : NaN;
}

function divideInPlace(signal: Signal, divisor: number): void {
  for (let step = 0; step < signal.length; step++) signal[step] /= divisor;
}

function trimJolts(readings: Vector<Signal>): void {
  const around = eachAxis((axis) => movingMean(readings[axis], MANOEUVRE_SEC));
  for (let step = 0; step < readings.x.length; step++) {
    const jolt = minus(vectorAt(readings, step), vectorAt(around, step));
    const joltG = lengthOf(jolt);
    if (joltG > JOLT_G) {
      const excessShare = 1 - JOLT_G / joltG;
      readings.x[step] -= jolt.x * excessShare;
      readings.y[step] -= jolt.y * excessShare;
      readings.z[step] -= jolt.z * excessShare;
    }
  }
}
