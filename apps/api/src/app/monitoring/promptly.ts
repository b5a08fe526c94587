import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@fleet/domain';

const PROBE_WAIT_MS = 2 * SECOND_MS;

/** A probe must be answered long before a full pool or a silent connection times out. */
export function promptly(query: Promise<void>): Promise<void> {
  const tooLate = sleep(PROBE_WAIT_MS, null, { ref: false }).then(() => {
    throw new Error('The database did not answer in time');
  });
  return Promise.race([query, tooLate]);
}
