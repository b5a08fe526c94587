import {
  addDays,
  challengeDateProblems,
  KM_PER_UNIT,
  type DistanceUnit,
  type IsoDate,
} from '@fleet/domain';
import { z } from 'zod';
import { challengeFormSchema, type Challenge, type ChallengeForm } from '../../../replies';
import { typedNumber } from '../../../ui/form/typedNumber';

/** The button that is pressed decides whether it is a draft. */
export type ChallengeFields = Omit<ChallengeForm, 'isDraft'>;

/** The fields as the form holds them. The distance is in the manager's own unit. */
export type TypedChallenge = Omit<ChallengeFields, 'minDistanceKm'> & { minDistance: string };

const SUGGESTED_DAYS = 28;
const SUGGESTED_DISTANCE = 100;

export function typedChallengeSchema(
  today: IsoDate,
  unit: DistanceUnit,
  saved?: Challenge,
): z.ZodType<ChallengeFields, TypedChallenge> {
  const minDistance = typedNumber
    .transform((typed) => minimumInKm(typed, unit, saved))
    .pipe(challengeFormSchema.shape.minDistanceKm);
  return challengeFormSchema
    .omit({ isDraft: true, minDistanceKm: true })
    .extend({ minDistance })
    .superRefine(
      (fields, context) => {
        for (const { field, code } of challengeDateProblems(fields, today, saved)) {
          context.addIssue({ code: 'custom', path: [field], message: code });
        }
      },
      // The dates come from a picker, so they can be checked whatever is wrong with the rest.
      { when: () => true },
    )
    .transform(({ minDistance: minDistanceKm, ...fields }) => ({ ...fields, minDistanceKm }));
}

export function typedChallenge(
  today: IsoDate,
  unit: DistanceUnit,
  saved?: Challenge,
): TypedChallenge {
  return {
    title: saved?.title ?? '',
    metric: saved?.metric ?? 'combined',
    startDate: saved?.startDate ?? today,
    endDate: saved?.endDate ?? addDays(today, SUGGESTED_DAYS - 1),
    minDistance: String(saved ? shownMinimum(saved, unit) : SUGGESTED_DISTANCE),
    rewardText: saved?.rewardText ?? '',
  };
}

function shownMinimum({ minDistanceKm }: Challenge, unit: DistanceUnit): number {
  return Number((minDistanceKm / KM_PER_UNIT[unit]).toFixed(2));
}

/** The form shows a rounded figure, so a minimum that was left alone is not converted back. */
function minimumInKm(typed: number, unit: DistanceUnit, saved?: Challenge): number {
  if (saved && typed === shownMinimum(saved, unit)) return saved.minDistanceKm;
  return typed * KM_PER_UNIT[unit];
}
