import { MINUTE_MS, SECOND_MS } from '@fleet/domain';

const FIRST_DELAY_MS = 2 * SECOND_MS;
export const LONGEST_DELAY_MS = 15 * MINUTE_MS;

/**
 * Doubles with each try. `chance`, from 0 to 1, takes off up to half, so that a fleet's phones do
 * not all return at the same moment after an outage.
 */
export function retryDelayMs(triesSoFar: number, chance: number): number {
  const fullDelayMs = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (triesSoFar - 1));
  return fullDelayMs * (1 - chance / 2);
}
