import { isKnown, STEPS_PER_SECOND, type Signal, type Span } from '../signals/signal.ts';
import { cross, directionOf, eachAxis, lengthOf, plus, type Vector } from '../signals/vector.ts';
import type { Forces } from './forces.ts';

/** What three seconds of gentle driving, at 0.1 g, add to the response. Less could be chance. */
const LEAST_RESPONSE = 3 * STEPS_PER_SECOND * 0.1 ** 2;
/** A mean reading further than this from 1 g comes from a faulty sensor, or is in another unit. */
const GRAVITY_SLACK_G = 0.2;

/** How a resting phone lies in the vehicle, on the phone's own axes. */
export interface VehicleAxes {
  /** What the phone reads at a steady speed. */
  gravity: Vector;
  forward: Vector;
  right: Vector;
}

/**
 * Up is the mean reading, and forward is the way that the reading goes when GPS says that the
 * vehicle speeds up. Null where the span holds too little driving to tell.
 */
export function findVehicleAxes(
  readings: Vector<Signal>,
  gps: Forces,
  span: Span,
): VehicleAxes | null {
  const gravity = eachAxis((axis) => meanOver(span, readings[axis]));
  if (Math.abs(lengthOf(gravity) - 1) > GRAVITY_SLACK_G) return null;

  const up = directionOf(gravity);
  const responseTo = (force: Signal): Vector =>
    eachAxis((axis) => sumOfProducts(span, readings[axis], gravity[axis], force));
  // Both kinds of manoeuvre have a say: turning points right, which is a quarter turn from forward.
  const forwards = plus(responseTo(gps.along), cross(up, responseTo(gps.across)));
  const rightwards = cross(forwards, up);
  if (lengthOf(rightwards) < LEAST_RESPONSE) return null;

  const right = directionOf(rightwards);
  return { gravity, forward: cross(up, right), right };
}

function meanOver({ start, end }: Span, signal: Signal): number {
  let sum = 0;
  for (let step = start; step < end; step++) sum += signal[step];
  return sum / (end - start);
}

function sumOfProducts(
  { start, end }: Span,
  reading: Signal,
  atRest: number,
  force: Signal,
): number {
  let sum = 0;
  for (let step = start; step < end; step++) {
    if (isKnown(force[step])) sum += (reading[step] - atRest) * force[step];
  }
  return sum;
}
