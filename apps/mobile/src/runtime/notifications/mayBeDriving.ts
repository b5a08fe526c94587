import type { RecorderStatus } from '@fleet/recorder';

/** A probe may be the first minute of a trip, and a full store stops a recording but not its drive. */
export function mayBeDriving({ state, problem }: RecorderStatus): boolean {
  return state === 'recording' || state === 'probing' || problem === 'storage_full';
}
