import { z } from 'zod';
import { lineOfText } from '../api/text.ts';
import { daysBetween, isoDateSchema, type IsoDate } from '../time/calendar.ts';
import { CHALLENGE_METRICS } from './challenge.ts';

export const CHALLENGE_TITLE_LENGTH = { min: 3, max: 60 };
export const REWARD_TEXT_LENGTH = { min: 0, max: 200 };
export const MAX_CHALLENGE_DAYS = 90;
export const MAX_CHALLENGE_DISTANCE_KM = 100_000;

export const challengeFormSchema = z.object({
  title: lineOfText(CHALLENGE_TITLE_LENGTH),
  metric: z.enum(CHALLENGE_METRICS),
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  minDistanceKm: z
    .number('not_a_number')
    .min(0, 'too_small')
    .max(MAX_CHALLENGE_DISTANCE_KM, 'too_big'),
  rewardText: lineOfText(REWARD_TEXT_LENGTH),
  isDraft: z.boolean(),
});
export type ChallengeForm = z.infer<typeof challengeFormSchema>;

/** The phone makes the id, so that a repeated request makes no second challenge. */
export const newChallengeSchema = challengeFormSchema.extend({ id: z.uuid() });

export type ChallengeDateProblem =
  | { field: 'startDate'; code: 'start_in_past' }
  | { field: 'endDate'; code: 'end_not_after_start' | 'too_many_days' };

/**
 * `earliestStart` is today in the company's zone, or the start date of a challenge that is
 * already running.
 */
export function challengeDateProblems(
  { startDate, endDate }: Pick<ChallengeForm, 'startDate' | 'endDate'>,
  earliestStart: IsoDate,
): ChallengeDateProblem[] {
  const problems: ChallengeDateProblem[] = [];
  const daysIncluded = daysBetween(startDate, endDate) + 1;
  if (startDate < earliestStart) problems.push({ field: 'startDate', code: 'start_in_past' });
  if (endDate <= startDate) problems.push({ field: 'endDate', code: 'end_not_after_start' });
  if (daysIncluded > MAX_CHALLENGE_DAYS) problems.push({ field: 'endDate', code: 'too_many_days' });
  return problems;
}
