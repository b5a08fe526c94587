import { z } from 'zod';
import { lineOfText } from '../text/lineOfText.ts';
import { daysBetween, isoDateSchema, type IsoDate } from '../time/calendar.ts';
import { CHALLENGE_METRICS, type Challenge } from './challenge.ts';

export const CHALLENGE_TITLE_LENGTH = { min: 3, max: 60 };
export const REWARD_TEXT_LENGTH = { min: 0, max: 200 };
export const MAX_CHALLENGE_DAYS = 90;
export const MAX_CHALLENGE_DISTANCE_KM = 100_000;

const MAX_CHALLENGE_TEAMS = 1000;

/** An edit keeps what is stored for an optional field that it leaves out. */
export const challengeFormSchema = z.object({
  title: lineOfText(CHALLENGE_TITLE_LENGTH),
  metric: z.enum(CHALLENGE_METRICS),
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  minDistanceKm: z
    .number('not_a_number')
    .min(0, 'too_small')
    .max(MAX_CHALLENGE_DISTANCE_KM, 'too_big'),
  /** An entry with more than this share set aside by hand is not ranked. Null for no limit. */
  maxSetAsideShare: z.number().min(0).max(1).nullish(),
  rewardText: lineOfText(REWARD_TEXT_LENGTH),
  /** Null for the whole company. */
  teamIds: z.array(z.uuid()).min(1, 'no_team').max(MAX_CHALLENGE_TEAMS).nullish(),
  isDraft: z.boolean(),
  /** Of the challenge as the manager saw it. The edit is refused if another has come since. */
  revision: z.int().optional(),
});
export type ChallengeForm = z.infer<typeof challengeFormSchema>;

/** The phone makes the id, so that a repeated request makes no second challenge. */
export const newChallengeSchema = challengeFormSchema.extend({ id: z.uuid() });

export type ChallengeDateProblem =
  | { field: 'startDate'; code: 'start_in_past' }
  | { field: 'endDate'; code: 'end_not_after_start' | 'too_many_days' | 'end_in_past' };

type SavedChallenge = Pick<Challenge, 'status' | 'startDate'>;

/** `today` is in the company's zone, and `saved` is the challenge before an edit. */
export function challengeDateProblems(
  { startDate, endDate }: Pick<ChallengeForm, 'startDate' | 'endDate'>,
  today: IsoDate,
  saved?: SavedChallenge,
): ChallengeDateProblem[] {
  const problems: ChallengeDateProblem[] = [];
  const earliestStart = saved?.status === 'active' ? saved.startDate : today;
  const daysIncluded = daysBetween(startDate, endDate) + 1;
  if (startDate < earliestStart) problems.push({ field: 'startDate', code: 'start_in_past' });
  if (endDate <= startDate) problems.push({ field: 'endDate', code: 'end_not_after_start' });
  if (daysIncluded > MAX_CHALLENGE_DAYS) problems.push({ field: 'endDate', code: 'too_many_days' });
  // A manager who could end a challenge in the past could choose its winner.
  if (endDate < today) problems.push({ field: 'endDate', code: 'end_in_past' });
  return problems;
}
