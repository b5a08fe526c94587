import type { TrackPoint, VehicleType } from '@fleet/domain';
import { afterAll, beforeEach } from 'vitest';
import { fixedContextSource } from '../dev/fixedContextSource.ts';
import type { Services } from '../src/platform/services.ts';
import type { RoadsAlong, TripContextSource } from '../src/platform/TripContextSource.ts';
import { startTestBackend } from './startTestBackend.ts';

/** A Wednesday, the day after the made-up drives take place. */
export const TEST_NOW = '2027-01-06T12:00:00.000Z';

interface ContextParts extends TripContextSource {
  speedLimits?(track: TrackPoint[], vehicleType: VehicleType): Promise<RoadsAlong['speedLimits']>;
  ways?(track: TrackPoint[]): Promise<RoadsAlong['ways']>;
}

/**
 * One backend for a test file, whose jobs run only when a test says so. A test may move the clock
 * and replace parts of the context source. Both are put back before the next.
 */
export async function useTestBackend(overrides: Partial<Services> = {}) {
  let now = TEST_NOW;
  let context: ContextParts = fixedContextSource;
  beforeEach(() => {
    now = TEST_NOW;
    context = fixedContextSource;
  });

  const backend = await startTestBackend({
    hasWorker: false,
    now: () => new Date(now),
    contextSource: {
      async roadsAlong(track, vehicleType) {
        const { speedLimits, ways } = await context.roadsAlong(track, vehicleType);
        return {
          speedLimits: (await context.speedLimits?.(track, vehicleType)) ?? speedLimits,
          ways: (await context.ways?.(track)) ?? ways,
        };
      },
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
    setContext(parts: Partial<ContextParts>) {
      context = { ...fixedContextSource, ...parts };
    },
  };
}
