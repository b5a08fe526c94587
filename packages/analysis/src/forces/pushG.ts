import { dot, type Vector } from '../signals/vector.ts';

/**
 * How hard the vehicle pushes, at any angle of the phone. A push makes the reading longer than
 * gravity's 1 g, by Pythagoras. Tilting the phone does not.
 */
export function pushG(reading: Vector): number {
  return Math.sqrt(Math.max(0, dot(reading, reading) - 1));
}
