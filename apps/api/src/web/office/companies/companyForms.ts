import { LANGUAGES, lineOfText, scoringRulesSchema } from '@fleet/domain';
import { z } from 'zod';
import type { CompanyRow } from '../../../platform/db/tables/people.ts';
import { LANGUAGE_NAMES } from '../../../platform/pages/words/pageLanguage.ts';
import { formCheck } from '../pages/forms.ts';
import { TIME_ZONES, todaysZoneName } from '../timeZones.ts';

const NAME_LENGTH = { min: 1, max: 80 };
const RETENTION_MONTHS = { min: 1, max: 120 };

/** Each key is a column of `companies` and a field. Saving and the audit log follow from the keys. */
const settingsSchema = z.object({
  name: lineOfText(NAME_LENGTH),
  timeZone: z.string().transform(todaysZoneName).pipe(z.enum(TIME_ZONES)),
  language: z.enum(LANGUAGES).optional(),
  ...scoringRulesSchema.shape,
  routeRetentionMonths: z.coerce.number().int().min(RETENTION_MONTHS.min).max(RETENTION_MONTHS.max),
});

const registrationSchema = settingsSchema.omit({ routeRetentionMonths: true });

export type Registration = z.infer<typeof registrationSchema>;
export type CompanySettings = z.infer<typeof settingsSchema>;

export const SETTING_KEYS = settingsSchema.keyof().options;

/** As the audit log calls them. */
export const SETTING_NAMES: Record<keyof CompanySettings, string> = {
  name: 'name',
  timeZone: 'time zone',
  language: 'language of invitations',
  distractionRule: 'distraction rule',
  speedingRule: 'speeding',
  routeRetentionMonths: 'months to keep routes',
};

/** As the forms and the audit log call the values of each choice. */
export const CHOICE_NAMES: Partial<Record<keyof CompanySettings, Record<string, string>>> = {
  timeZone: Object.fromEntries(TIME_ZONES.map((zone) => [zone, zone.replaceAll('_', ' ')])),
  language: LANGUAGE_NAMES,
  distractionRule: { any_use: 'Any phone use', hands_only: 'Hands only' },
  speedingRule: { scored: 'Scored', off: 'Not scored' },
};

const PROBLEMS = {
  name: `Enter a name of up to ${NAME_LENGTH.max} characters.`,
  timeZone: 'Choose a time zone.',
  language: 'Choose a language.',
  distractionRule: 'Choose a distraction rule.',
  speedingRule: 'Choose whether speeding is scored.',
  routeRetentionMonths: `Enter a whole number from ${RETENTION_MONTHS.min} to ${RETENTION_MONTHS.max}.`,
};

export const checkRegistration = formCheck(registrationSchema, PROBLEMS);
export const checkOperatorsSettings = formCheck(settingsSchema.partial(), PROBLEMS);
export const checkAdministratorsSettings = formCheck(
  settingsSchema.omit({ name: true, timeZone: true }).partial(),
  PROBLEMS,
);

/** As the form shows them. */
export function settingsOf(company: CompanyRow): CompanySettings {
  const { name, language, distractionRule, speedingRule, routeRetentionMonths } = company;
  const timeZone = todaysZoneName(company.timeZone);
  return { name, timeZone, language, distractionRule, speedingRule, routeRetentionMonths };
}
