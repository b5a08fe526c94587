import { forEachAccelMean, MPS2_PER_G, type AccelSeries, type Period } from '@fleet/domain';
import { movingMean, stepAt, stepCount, type Signal, type Span } from '../signals/signal.ts';
import {
  eachAxis,
  lengthOf,
  minus,
  unknownVectors,
  vectorAt,
  type Vector,
} from '../signals/vector.ts';
import { FORCE_MEAN_SEC } from './forces.ts';

/** Tyres cannot take a reading this far from those around it. A pothole or a knock can. */
const JOLT = { g: 0.6, aroundSec: 2 };
/** A rattling mount leaves a ripple on a one-second mean. A second, short mean evens it out. */
const RIPPLE_SEC = 0.5;

/** The accelerometer in g, gravity included, on the phone's own axes. */
export interface PhoneReadings {
  instant: Vector<Signal>;
  smooth: Vector<Signal>;
}

/** Readings outside `kept` are left unknown. */
export function phoneReadings(accel: AccelSeries, period: Period, kept: Span): PhoneReadings {
  const instant = onSteps(accel, period, kept);
  trimJolts(instant);
  const smooth = eachAxis((axis) =>
    movingMean(movingMean(instant[axis], FORCE_MEAN_SEC), RIPPLE_SEC),
  );
  return { instant, smooth };
}

function onSteps(accel: AccelSeries, period: Period, kept: Span): Vector<Signal> {
  const readings = unknownVectors(stepCount(period));
  forEachAccelMean(accel, (t, x, y, z) => {
    const step = stepAt(period, t);
    if (step < kept.start || step >= kept.end) return;
    readings.x[step] = x / MPS2_PER_G;
    readings.y[step] = y / MPS2_PER_G;
    readings.z[step] = z / MPS2_PER_G;
  });
  return readings;
}

function trimJolts(readings: Vector<Signal>): void {
  const around = eachAxis((axis) => movingMean(readings[axis], JOLT.aroundSec));
  for (let step = 0; step < readings.x.length; step++) {
    const jolt = minus(vectorAt(readings, step), vectorAt(around, step));
    const excessShare = 1 - JOLT.g / lengthOf(jolt);
    if (excessShare > 0) {
      readings.x[step] -= jolt.x * excessShare;
      readings.y[step] -= jolt.y * excessShare;
      readings.z[step] -= jolt.z * excessShare;
    }
  }
}
