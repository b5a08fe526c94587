import type { SpeedLimit } from '@fleet/analysis';
import type { TripContextSource } from '../src/platform/TripContextSource.ts';

/** No road's own limit is claimed, since that would invent speeding and traffic on a real drive. */
const HIGHEST_LIMIT: SpeedLimit = { kmh: 130, source: 'highest_legal' };

export const fixedContextSource: TripContextSource = {
  roadsAlong: async (track) => ({
    speedLimits: track.map(() => HIGHEST_LIMIT),
    ways: track.map(() => 'unmapped'),
  }),
  weather: async () => 'clear',
};
