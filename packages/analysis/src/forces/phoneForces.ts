import { movingMean, square, unknownSignal, type Signal, type Span } from '../signals/signal.ts';
import { dot, minus, vectorAt } from '../signals/vector.ts';
import type { Forces } from './forces.ts';
import type { PhoneReadings } from './phoneReadings.ts';
import { findVehicleAxes, type VehicleAxes } from './vehicleAxes.ts';

/** The error of a phone in a firm mount: the body of the vehicle leans on its springs. */
const STEADY_ERROR_G = 0.01;
/** A mean of ten readings keeps about 1/√10 of their vibration. */
const VIBRATION_KEPT = 0.3;
/** Vibration changes with the road surface, so it is measured over a few seconds. */
const VIBRATION_SEC = 5;

/** A force as the phone felt it, and how far off that is likely to be. */
export interface FeltForce {
  forceG: Signal;
  errorG: Signal;
}

type Rest = Span & VehicleAxes;

/** Turns the phone's readings onto the vehicle's axes. Unknown outside the resting spans. */
export function phoneForces(
  readings: PhoneReadings,
  resting: Span[],
  gps: Forces,
): Forces<FeltForce> {
  const rests = resting.flatMap((span) => {
    const axes = findVehicleAxes(readings.smooth, gps, span);
    return axes ? [{ ...span, ...axes }] : [];
  });
  return {
    along: feltTowards('forward', readings, rests),
    across: feltTowards('right', readings, rests),
  };
}

function feltTowards(
  side: 'forward' | 'right',
  { instant, smooth }: PhoneReadings,
  rests: Rest[],
): FeltForce {
  const forceG = unknownSignal(smooth.x.length);
  const vibrationSquared = unknownSignal(smooth.x.length);
  for (const { start, end, gravity, [side]: direction } of rests) {
    for (let step = start; step < end; step++) {
      const reading = vectorAt(smooth, step);
      forceG[step] = dot(minus(reading, gravity), direction);
      vibrationSquared[step] = square(dot(minus(vectorAt(instant, step), reading), direction));
    }
  }
  return { forceG, errorG: likelyError(vibrationSquared) };
}

/** Errors with separate causes add as squares. */
function likelyError(vibrationSquared: Signal): Signal {
  const errorG = movingMean(vibrationSquared, VIBRATION_SEC);
  for (let step = 0; step < errorG.length; step++) {
    errorG[step] = Math.sqrt(square(STEADY_ERROR_G) + square(VIBRATION_KEPT) * errorG[step]);
  }
  return errorG;
}
