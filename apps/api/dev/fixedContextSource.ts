import type { TripContextSource } from '../src/context/TripContextSource.ts';

export const fixedContextSource: TripContextSource = {
  speedLimits: async (track) => track.map(() => null),
  weather: async () => 'clear',
};
