import {
  addDays,
  challengeDateProblems,
  KM_PER_UNIT,
  type DistanceUnit,
  type IsoDate,
} from '@fleet/domain';
import { z } from 'zod';
import {
  challengeFormSchema,
  type Challenge,
  type ChallengeForm,
  type Profile,
} from '../../../replies';
import { typedNumber } from '../../../ui/form/typedNumber';

/** The button that is pressed decides whether it is a draft. */
export type ChallengeFields = Omit<ChallengeForm, 'isDraft' | 'revision'>;

/** The fields as the form holds them. The distance is in the manager's own unit. */
export type TypedChallenge = Omit<ChallengeFields, 'minDistanceKm' | 'maxSetAsideShare'> & {
  minDistance: string;
  maxSetAsideShare: string;
  teamIds: string[] | null;
};

export const NO_LIMIT = 'none';

const SUGGESTED_DAYS = 28;
const SUGGESTED_DISTANCE = 100;
const SUGGESTED_SET_ASIDE_SHARE = 0.2;

export function typedChallengeSchema(
  today: IsoDate,
  unit: DistanceUnit,
  saved?: Challenge,
): z.ZodType<ChallengeFields, TypedChallenge> {
  const minDistance = typedNumber
    .transform((typed) => minimumInKm(typed, unit, saved))
    .pipe(challengeFormSchema.shape.minDistanceKm);
  const maxSetAsideShare = z
    .string()
    .transform((text) => (text === NO_LIMIT ? null : Number(text)));
  // A challenge whose teams were all deleted may stay closed to newcomers.
  const teamIds = z
    .array(z.string())
    .nullable()
    .transform((ids) => (ids?.length === 0 && saved?.teams?.length === 0 ? undefined : ids))
    .pipe(challengeFormSchema.shape.teamIds);
  return challengeFormSchema
    .omit({ isDraft: true, revision: true, minDistanceKm: true })
    .extend({ minDistance, maxSetAsideShare, teamIds })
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
  { isLimitedToTeams, managedTeams }: Profile,
  saved?: Challenge,
): TypedChallenge {
  const suggestedTeams = isLimitedToTeams ? managedTeams : null;
  return {
    title: saved?.title ?? '',
    metric: saved?.metric ?? 'combined',
    startDate: saved?.startDate ?? today,
    endDate: saved?.endDate ?? addDays(today, SUGGESTED_DAYS - 1),
    minDistance: String(saved ? shownMinimum(saved, unit) : SUGGESTED_DISTANCE),
    maxSetAsideShare: String(
      saved ? (saved.maxSetAsideShare ?? NO_LIMIT) : SUGGESTED_SET_ASIDE_SHARE,
    ),
    teamIds: (saved ? saved.teams : suggestedTeams)?.map(({ id }) => id) ?? null,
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
