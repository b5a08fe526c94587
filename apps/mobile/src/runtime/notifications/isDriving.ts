import type { RecorderStatus } from '@fleet/recorder';

/** A probe counts, since it may turn out to be the first minute of a trip. */
export function isDriving({ state }: RecorderStatus): boolean {
  return state === 'recording' || state === 'probing';
}
