import { afterAll, beforeEach } from 'vitest';
import { fixedContextSource } from '../dev/fixedContextSource.ts';
import type { Services } from '../src/platform/services.ts';
import { startTestBackend } from './startTestBackend.ts';

/** A Wednesday, the day after the made-up drives take place. */
export const TEST_NOW = '2027-01-06T12:00:00.000Z';

/**
 * One backend for a test file, whose jobs run only when a test says so. A test may move the clock
 * and replace parts of the context source. Both are put back before the next.
 */
export async function useTestBackend(overrides: Partial<Services> = {}) {
  let now = TEST_NOW;
  let context = fixedContextSource;
  beforeEach(() => {
    now = TEST_NOW;
    context = fixedContextSource;
  });

  const backend = await startTestBackend({
    hasWorker: false,
    now: () => new Date(now),
    contextSource: {
      speedLimits: (track, vehicleType) => context.speedLimits(track, vehicleType),
      ways: (track) => context.ways(track),
      weather: (place) => context.weather(place),
    },
    ...overrides,
  });
  afterAll(backend.stop);

  return {
    ...backend,
    setClock(instant: string) {
      now = instant;
    },
    setContext(parts: Partial<Services['contextSource']>) {
      context = { ...fixedContextSource, ...parts };
    },
  };
}
