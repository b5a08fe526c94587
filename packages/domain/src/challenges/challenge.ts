import { z } from 'zod';
import { isoDateSchema } from '../time/calendar.ts';
import { scoreSchema } from '../trips/trip.ts';

export const CHALLENGE_METRICS = ['safety', 'distraction', 'combined'] as const;
export type ChallengeMetric = (typeof CHALLENGE_METRICS)[number];

export const CHALLENGE_STATUSES = ['draft', 'upcoming', 'active', 'finished', 'cancelled'] as const;
export type ChallengeStatus = (typeof CHALLENGE_STATUSES)[number];

const challengeEntrySchema = z.object({
  score: scoreSchema,
  distanceKm: z.number(),
  /** Null until the entry qualifies. */
  rank: z.int().nullable(),
  qualified: z.boolean(),
});
export type ChallengeEntry = z.infer<typeof challengeEntrySchema>;

export const challengeSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  metric: z.enum(CHALLENGE_METRICS),
  /** Both dates are included, in the company's time zone. */
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  minDistanceKm: z.number(),
  rewardText: z.string(),
  status: z.enum(CHALLENGE_STATUSES),
  /** True once late uploads can no longer change the results. */
  resultsFinal: z.boolean(),
  participants: z.int(),
  /** The caller's own entry, or null if they have not joined. */
  entry: challengeEntrySchema.nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** A row names nobody by id, so that an alias cannot be traced to its driver. */
const leaderboardRowSchema = challengeEntrySchema.extend({
  /** The display name, an alias, or "Driver #n". */
  name: z.string(),
  isMe: z.boolean(),
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

export const LEADERBOARD_ROWS = 100;

export const leaderboardSchema = z.object({
  /** The first `LEADERBOARD_ROWS` entries, then the caller's own if it comes later. */
  rows: z.array(leaderboardRowSchema),
  participants: z.int(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
