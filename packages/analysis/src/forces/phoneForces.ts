import { isKnown, movingMean, unknownSignal, type Signal } from '../signals/signal.ts';
import type { Span } from '../signals/spans.ts';
import { dot, minus, vectorAt } from '../signals/vector.ts';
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
  { instant, smooth }: PhoneReadings,
  rests: (Span & VehicleAxes)[],
  gps: Forces,
): Forces<FeltForce> {
  const along = unknownFeltForce(gps.along.length);
  const across = unknownFeltForce(gps.along.length);
  for (const { start, end, up, forward, right } of rests) {
    for (let step = start; step < end; step++) {
      const reading = vectorAt(smooth, step);
      // With no GPS to compare with, a slow tilt can pass for rest.
      if (!isKnown(gps.along[step]) && dot(reading, up) < 1 - TILT_LOSS_G) continue;

      const shake = minus(vectorAt(instant, step), reading);
      along.forceG[step] = dot(reading, forward);
      along.vibrationG2[step] = dot(shake, forward) ** 2;
      across.forceG[step] = dot(reading, right);
      across.vibrationG2[step] = dot(shake, right) ** 2;
    }
  }
  return { along: withMeanVibration(along), across: withMeanVibration(across) };
}

function withMeanVibration({ forceG, vibrationG2 }: FeltForce): FeltForce {
  return { forceG, vibrationG2: movingMean(vibrationG2, MANOEUVRE_SEC) };
}

function unknownFeltForce(length: number): FeltForce {
  return { forceG: unknownSignal(length), vibrationG2: unknownSignal(length) };
}
