import {
  isKnown,
  movingMean,
  square,
  unknownSignal,
  type Signal,
  type Span,
} from '../signals/signal.ts';
import { readingTowards } from '../signals/vector.ts';
import { MANOEUVRE_SEC, type Forces } from './forces.ts';
import type { PhoneReadings } from './phoneReadings.ts';
import type { VehicleAxes } from './vehicleAxes.ts';

/**
 * Driving leaves the upward reading at 1 g. A phone that has tilted far enough to mimic a harsh
 * 0.3 g loses this much of it.
 */
const TILT_LOSS_G = 0.04;

/** A force as the phone felt it, and the mean square of its shaking in that direction. */
export interface FeltForce {
  forceG: Signal;
  vibrationG2: Signal;
}

/** Turns the phone's readings onto the vehicle's axes. Unknown where the phone was not at rest. */
export function phoneForces(
  readings: PhoneReadings,
  rests: (Span & VehicleAxes)[],
  gps: Forces,
): Forces<FeltForce> {
  return {
    along: feltTowards('forward', readings, rests, gps.along),
    across: feltTowards('right', readings, rests, gps.across),
  };
}

function feltTowards(
  side: 'forward' | 'right',
  { instant, smooth }: PhoneReadings,
  rests: (Span & VehicleAxes)[],
  gps: Signal,
): FeltForce {
  const forceG = unknownSignal(gps.length);
  const shakeG2 = unknownSignal(gps.length);
  for (const { start, end, up, [side]: direction } of rests) {
    for (let step = start; step < end; step++) {
      // With no GPS to compare with, a slow tilt can pass for rest.
      if (!isKnown(gps[step]) && readingTowards(up, smooth, step) < 1 - TILT_LOSS_G) continue;
      forceG[step] = readingTowards(direction, smooth, step);
      shakeG2[step] = square(readingTowards(direction, instant, step) - forceG[step]);
    }
  }
  return { forceG, vibrationG2: movingMean(shakeG2, MANOEUVRE_SEC) };
}
