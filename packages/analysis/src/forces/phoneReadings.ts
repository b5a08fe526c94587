import { accelMeans, type AccelSeries, type Period } from '@fleet/domain';
import {
  median,
  movingMean,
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
  /** As `instant`, with its jolts left in. */
  untrimmed: Vector<Signal>;
}

export function phoneReadings(accel: AccelSeries, period: Period): PhoneReadings {
  const raw = onSteps(accelMeans(accel), period);
  const gravity = sensedGravity(raw);
  const untrimmed = eachAxis((axis) => raw[axis].map((mps2) => mps2 / gravity));
  const instant = trimJolts(untrimmed);
  const smooth = eachAxis((axis) =>
    movingMean(movingMean(instant[axis], FORCE_MEAN_SEC), RIPPLE_SEC),
  );
  return { instant, smooth, untrimmed };
}

function onSteps(means: AccelSeries, period: Period): Vector<Signal> {
  return eachAxis((axis) => {
    const signal = unknownSignal(stepCount(period));
    means.t.forEach((t, row) => {
      const step = stepAt(period, t);
      if (step >= 0 && step < signal.length) signal[step] = means[axis][row];
    });
    return signal;
  });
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
  const excessShare = readings.x.map((_value, step) => {
    const joltG = lengthOf(minus(vectorAt(readings, step), vectorAt(around, step)));
    return 1 - JOLT_G / joltG;
  });
  return eachAxis((axis) =>
    readings[axis].map((g, step) =>
      excessShare[step] > 0 ? g - (g - around[axis][step]) * excessShare[step] : g,
    ),
  );
}
