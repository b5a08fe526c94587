import { isPossibleReading, type AccelSeries, type Period } from '@fleet/domain';
import {
  median,
  movingMean,
  stepAt,
  stepCount,
  STEPS_PER_SECOND,
  unknownSignal,
  zeroSignal,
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
  /** As `instant`, with its jolts left in. */
  untrimmed: Vector<Signal>;
}

export function phoneReadings(accel: AccelSeries, period: Period): PhoneReadings {
  const untrimmed = meansOnSteps(accel, period);
  divideAll(untrimmed, sensedGravity(untrimmed));
  const instant = trimJolts(untrimmed);
  const smooth = eachAxis((axis) =>
    movingMean(movingMean(instant[axis], FORCE_MEAN_SEC), RIPPLE_SEC),
  );
  return { instant, smooth, untrimmed };
}

/** A chunk holds one reading a step, but a step that two chunks share has one from each. */
function meansOnSteps(accel: AccelSeries, period: Period): Vector<Signal> {
  const counts = new Uint32Array(stepCount(period));
  const { x, y, z } = eachAxis(() => zeroSignal(counts.length));
  for (let row = 0; row < accel.t.length; row++) {
    const step = stepAt(period, accel.t[row]);
    const isInTrip = accel.t[row] >= period.startAt && step < counts.length;
    if (!isInTrip || !isPossibleReading(accel.x[row], accel.y[row], accel.z[row])) continue;
    x[step] += accel.x[row];
    y[step] += accel.y[row];
    z[step] += accel.z[row];
    counts[step] += 1;
  }
  // A step with no reading becomes 0 / 0, which is unknown.
  for (const sums of [x, y, z]) {
    for (let step = 0; step < sums.length; step++) sums[step] /= counts[step];
  }
  return { x, y, z };
}

function divideAll({ x, y, z }: Vector<Signal>, divisor: number): void {
  for (const signal of [x, y, z]) {
    for (let step = 0; step < signal.length; step++) signal[step] /= divisor;
  }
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
  return median(lengths);
}

function trimJolts(readings: Vector<Signal>): Vector<Signal> {
  const around = eachAxis((axis) => movingMean(readings[axis], MANOEUVRE_SEC));
  const trimmed = eachAxis((axis) => readings[axis].slice());
  for (let step = 0; step < readings.x.length; step++) {
    const jolt = minus(vectorAt(readings, step), vectorAt(around, step));
    const excessShare = 1 - JOLT_G / lengthOf(jolt);
    if (excessShare > 0) {
      trimmed.x[step] -= jolt.x * excessShare;
      trimmed.y[step] -= jolt.y * excessShare;
      trimmed.z[step] -= jolt.z * excessShare;
    }
  }
  return trimmed;
}
