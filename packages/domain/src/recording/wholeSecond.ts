import { SECOND_MS } from '../time/units.ts';

/** Rounds down. Recordings are cut on whole seconds, so that no accelerometer mean is cut in two. */
export function wholeSecond(t: number): number {
  return Math.floor(t / SECOND_MS) * SECOND_MS;
}
