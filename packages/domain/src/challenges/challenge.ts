import { z } from 'zod';
import { teamSchema } from '../people/profile.ts';
import { instantSchema, isoDateSchema } from '../time/calendar.ts';

// The server sends every field. Those marked optional are missing from what the first release stored.

export const CHALLENGE_METRICS = ['safety', 'distraction', 'combined', 'smooth'] as const;
export type ChallengeMetric = (typeof CHALLENGE_METRICS)[number];

export const CHALLENGE_STATUSES = ['draft', 'upcoming', 'active', 'finished', 'cancelled'] as const;
export type ChallengeStatus = (typeof CHALLENGE_STATUSES)[number];

/** What entrants are told of, when it changes. */
export const CHALLENGE_CHANGES = [
  'title',
  'metric',
  'startDate',
  'endDate',
  'minDistanceKm',
  'maxSetAsideShare',
  'rewardText',
  'teamIds',
  'scoringRules',
] as const;
export type ChallengeChange = (typeof CHALLENGE_CHANGES)[number];

const standingSchema = z.object({
  /** Out of 10, or for `smooth` a percentage. */
  score: z.number().min(0).max(100).nullable(),
  distanceKm: z.number(),
  /** Null until the entry qualifies. */
  rank: z.int().nullable(),
  qualified: z.boolean(),
  /** How much of the driver's distance they set aside by hand, from 0 to 1. */
  setAsideShare: z.number().optional(),
});
export type ChallengeStanding = z.infer<typeof standingSchema>;

export const challengeEntrySchema = standingSchema.extend({
  /** It covers trips in a closed week's anonymous figures, so it is on no leaderboard. */
  isPrivate: z.boolean().optional(),
  /** The trips that are left out because the phone could not measure what the metric needs. */
  unmeasured: z.object({ trips: z.int(), distanceKm: z.number() }).optional(),
  prize: z.enum(['claimed', 'given']).nullish(),
});
export type ChallengeEntry = z.infer<typeof challengeEntrySchema>;

/** A winner's claim. It has their real name, whatever the leaderboard calls them. */
const prizeSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  claimedAt: instantSchema,
  givenAt: instantSchema.nullable(),
});
export type Prize = z.infer<typeof prizeSchema>;

export const challengeSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  metric: z.enum(CHALLENGE_METRICS),
  /** Both dates are included, in the company's time zone. */
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  minDistanceKm: z.number(),
  maxSetAsideShare: z.number().nullish(),
  rewardText: z.string(),
  /** Those whose people may join. Null for the whole company. */
  teams: z.array(teamSchema).nullish(),
  /** Raised by each edit. */
  revision: z.int().optional(),
  /** When each of the `CHALLENGE_CHANGES` last happened, since it was published. */
  changes: z
    .object(Object.fromEntries(CHALLENGE_CHANGES.map((name) => [name, instantSchema])))
    .partial()
    .optional(),
  status: z.enum(CHALLENGE_STATUSES),
  /** True once late uploads can no longer change the results. */
  resultsFinal: z.boolean(),
  participants: z.int(),
  /** The caller's own entry, or null if they have not joined. */
  entry: challengeEntrySchema.nullable(),
  isForMe: z.boolean().optional(),
  isManagedByMe: z.boolean().optional(),
  /** Empty unless the caller manages it. */
  prizes: z.array(prizeSchema).optional(),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** A row names nobody by id, so that an alias cannot be traced to its driver. */
const leaderboardRowSchema = standingSchema.extend({
  /** The display name, an alias, or "Driver #n". */
  name: z.string(),
  isMe: z.boolean(),
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

export const LEADERBOARD_ROWS = 100;
export const PODIUM_PLACES = 3;

export const leaderboardSchema = z.object({
  /** The first `LEADERBOARD_ROWS` entries, then the caller's own if it comes later. */
  rows: z.array(leaderboardRowSchema),
  participants: z.int(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
