import type { ActivityType, AudioRoute } from '../samples/samples.ts';

// How a chunk stores each kind. A code is never changed or used again.
export const AUDIO_ROUTE_CODES: Record<AudioRoute, number> = {
  unknown: 0,
  earpiece: 1,
  speaker: 2,
  hands_free: 3,
};
export const ACTIVITY_CODES: Record<ActivityType, number> = {
  unknown: 0,
  still: 1,
  walking: 2,
  cycling: 3,
  driving: 4,
};
