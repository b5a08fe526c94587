import type { RecorderStatus } from '@fleet/recorder';

/**
 * A probe may be the first minute of a trip. A full store or the end of a shift stops a recording,
 * but not its drive.
 */
export function mayBeDriving({ state, problem, pause }: RecorderStatus): boolean {
  const cannotTell = problem === 'storage_full' || Boolean(pause);
  return state === 'recording' || state === 'probing' || cannotTell;
}
