import type { ActivityType, AudioRoute } from './samples.ts';

// How a chunk, and the journal of both native cores, store each kind.
// A code is never changed or used again.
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

/** Reads a table of codes backwards. */
export function kindOfCode<Kind extends string>(
  codes: Record<Kind, number>,
  code: number,
): Kind | 'unknown' {
  return (Object.keys(codes) as Kind[]).find((kind) => codes[kind] === code) ?? 'unknown';
}
