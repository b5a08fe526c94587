import { RADIANS_PER_DEGREE } from '@fleet/domain';
import { ROUNDING_ERROR, type Signal } from './signal.ts';
import type { Span } from './spans.ts';

/** A direction or a reading on the phone's three axes. */
export interface Vector<Value = number> {
  x: Value;
  y: Value;
  z: Value;
}

export function eachAxis<Value>(valueOn: (axis: keyof Vector) => Value): Vector<Value> {
  return { x: valueOn('x'), y: valueOn('y'), z: valueOn('z') };
}

export function vectorAt({ x, y, z }: Vector<Signal>, step: number): Vector {
  return { x: x[step], y: y[step], z: z[step] };
}

export function meanOver(readings: Vector<Signal>, { start, end }: Span): Vector {
  return eachAxis((axis) => {
    const signal = readings[axis];
    let sum = 0;
    for (let step = start; step < end; step++) sum += signal[step];
    return sum / (end - start);
  });
}

export function plus(first: Vector, second: Vector): Vector {
  return { x: first.x + second.x, y: first.y + second.y, z: first.z + second.z };
}

export function minus(first: Vector, second: Vector): Vector {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

function times({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

/** How far the first reaches along the second, when the second has a length of one. */
export function dot(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** At right angles to both: forward × up is right, and up × right is forward. */
export function cross(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function lengthOf(vector: Vector): number {
  return Math.sqrt(dot(vector, vector));
}

/** Unknown for a vector of no length, such as the response of a sensor that is stuck. */
export function directionOf(vector: Vector): Vector {
  const length = lengthOf(vector);
  return times(vector, length > ROUNDING_ERROR ? 1 / length : NaN);
}

export function angleDeg(first: Vector, second: Vector): number {
  return Math.atan2(lengthOf(cross(first, second)), dot(first, second)) / RADIANS_PER_DEGREE;
}
