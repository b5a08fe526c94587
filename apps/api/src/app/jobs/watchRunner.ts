import { SECOND_MS } from '@fleet/domain';
import type { WorkerEvents } from 'graphile-worker';

/** An idle runner asks for a job every two seconds. */
const STALLED_AFTER_MS = 10 * SECOND_MS;

const SIGNS_OF_LIFE = ['worker:getJob:empty', 'job:start'] as const;

/**
 * Gives a way to ask whether a runner that has just started has since stalled. It rejects if the
 * runner's very first query fails, because graphile-worker keeps that failure and never recovers.
 */
export function watchRunner(events: WorkerEvents): Promise<() => boolean> {
  let lastHeardAt = 0;
  const isStalled = (): boolean => performance.now() - lastHeardAt > STALLED_AFTER_MS;

  return new Promise((resolve, reject) => {
    events.once('worker:getJob:error', ({ error }) => reject(error));
    for (const sign of SIGNS_OF_LIFE) {
      events.on(sign, () => {
        lastHeardAt = performance.now();
        resolve(isStalled);
      });
    }
  });
}
