import { isKnown, type Signal, type Span } from '../signals/signal.ts';
import {
  cross,
  directionOf,
  dot,
  eachAxis,
  lengthOf,
  minus,
  plus,
  vectorAt,
  type Vector,
} from '../signals/vector.ts';
import type { Forces } from './forces.ts';

/** A correlation: 1 when the phone follows GPS exactly, 0 when it does not follow it at all. */
const LEAST_AGREEMENT = 0.5;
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

  const agreement = lengthOf(rightwards) / perfectResponse(span, readings, gravity, gps);
  if (!isKnown(agreement) || agreement < LEAST_AGREEMENT) return null;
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

/** The response that the phone would show if all that it felt were the forces that GPS saw. */
function perfectResponse(
  span: Span,
  readings: Vector<Signal>,
  gravity: Vector,
  gps: Forces,
): number {
  let phoneSquares = 0;
  let gpsSquares = 0;
  for (let step = span.start; step < span.end; step++) {
    if (!isKnown(gps.along[step])) continue;
    const felt = minus(vectorAt(readings, step), gravity);
    phoneSquares += dot(felt, felt);
    gpsSquares += gps.along[step] ** 2 + (isKnown(gps.across[step]) ? gps.across[step] ** 2 : 0);
  }
  return Math.sqrt(phoneSquares * gpsSquares);
}
