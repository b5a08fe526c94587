import { isKnown, STEPS_PER_SECOND, type Signal } from '../signals/signal.ts';
import type { Span } from '../signals/spans.ts';
import { cross, directionOf, eachAxis, meanOver, plus, type Vector } from '../signals/vector.ts';
import type { Forces } from './forces.ts';

/** Both sensors give one-second means, so two a second hold all that they can tell. */
const SAMPLE_STEPS = STEPS_PER_SECOND / 2;

/** How a resting phone lies in the vehicle: three directions on the phone's own axes. */
export interface VehicleAxes {
  up: Vector;
  forward: Vector;
  right: Vector;
}

/**
 * Up is the mean reading, and forward is the way that the reading goes when GPS says that the
 * vehicle speeds up. Forward and right are unknown with no GPS, or a reading that never changes.
 */
export function vehicleAxes(readings: Vector<Signal>, gps: Forces, span: Span): VehicleAxes {
  const gravity = meanOver(readings, span);
  const up = directionOf(gravity);
  const responseTo = (force: Signal): Vector =>
    eachAxis((axis) => sumOfProducts(span, readings[axis], gravity[axis], force));
  // Both kinds of manoeuvre have a say: turning points right, which is a quarter turn from forward.
  const forwards = plus(responseTo(gps.along), cross(up, responseTo(gps.across)));
  const right = directionOf(cross(forwards, up));
  return { up, forward: cross(up, right), right };
}

function sumOfProducts(
  { start, end }: Span,
  reading: Signal,
  atRest: number,
  force: Signal,
): number {
  let sum = 0;
  for (let step = start; step < end; step += SAMPLE_STEPS) {
    if (isKnown(force[step])) sum += (reading[step] - atRest) * force[step];
  }
  return sum;
}
