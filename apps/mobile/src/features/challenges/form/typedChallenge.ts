import {
  addDays,
  challengeDateProblems,
  challengeFormSchema,
  type Challenge,
  type ChallengeForm,
  type IsoDate,
} from '@fleet/domain';
import { z } from 'zod';

/** The button that is pressed decides whether it is a draft. */
export type ChallengeFields = Omit<ChallengeForm, 'isDraft'>;

/** The fields as the form holds them. */
export type TypedChallenge = Omit<ChallengeFields, 'minDistanceKm'> & { minDistanceKm: string };

const SUGGESTED_DAYS = 28;
const SUGGESTED_DISTANCE_KM = 100;

/** Keypads offer a point or a comma. Three digits after one could be thousands, so that is refused. */
const PLAIN_NUMBER = /^\d+([.,]\d{0,2})?$/;

const typedNumber = z
  .string()
  .trim()
  .regex(PLAIN_NUMBER, 'not_a_number')
  .transform((text) => Number(text.replace(',', '.')));

export function typedChallengeSchema(
  today: IsoDate,
  saved?: Challenge,
): z.ZodType<ChallengeFields, TypedChallenge> {
  return challengeFormSchema
    .omit({ isDraft: true })
    .extend({ minDistanceKm: typedNumber.pipe(challengeFormSchema.shape.minDistanceKm) })
    .superRefine(
      (fields, context) => {
        for (const { field, code } of challengeDateProblems(fields, today, saved)) {
          context.addIssue({ code: 'custom', path: [field], message: code });
        }
      },
      // The dates come from a picker, so they can be checked whatever is wrong with the rest.
      { when: () => true },
    );
}

export function typedChallenge(today: IsoDate, saved?: Challenge): TypedChallenge {
  return {
    title: saved?.title ?? '',
    metric: saved?.metric ?? 'combined',
    startDate: saved?.startDate ?? today,
    endDate: saved?.endDate ?? addDays(today, SUGGESTED_DAYS - 1),
    minDistanceKm: String(saved?.minDistanceKm ?? SUGGESTED_DISTANCE_KM),
    rewardText: saved?.rewardText ?? '',
  };
}
