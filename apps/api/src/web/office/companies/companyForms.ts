import { lineOfText, scoringRulesSchema } from '@fleet/domain';
import { z } from 'zod';
import { formCheck } from '../pages/forms.ts';

const NAME_LENGTH = { min: 1, max: 80 };
const RETENTION_MONTHS = { min: 1, max: 120 };

export const TIME_ZONES = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];

/**
 * What an operator sets, at registration and later. Each key is a column of `companies` and a
 * field in companyFields.eta. Saving and the audit log follow from the keys.
 */
const detailsSchema = z.object({
  name: lineOfText(NAME_LENGTH),
  timeZone: z.enum(TIME_ZONES),
});

/** The company's own administrators set this, and the scoring rules. */
const retentionSchema = z.object({
  routeRetentionMonths: z.coerce.number().int().min(RETENTION_MONTHS.min).max(RETENTION_MONTHS.max),
});

const registrationSchema = detailsSchema.extend(scoringRulesSchema.shape);
const settingsSchema = registrationSchema.extend(retentionSchema.shape);

export type Registration = z.infer<typeof registrationSchema>;
export type CompanySettings = z.infer<typeof settingsSchema>;

export const SETTING_KEYS = settingsSchema.keyof().options;

/** As the audit log calls them. */
export const SETTING_NAMES: Record<keyof CompanySettings, string> = {
  name: 'name',
  timeZone: 'time zone',
  distractionRule: 'distraction rule',
  speedingRule: 'speeding',
  routeRetentionMonths: 'months to keep routes',
};

/** As the forms and the audit log call the values of each rule. */
export const CHOICE_NAMES: Partial<Record<keyof CompanySettings, Record<string, string>>> = {
  distractionRule: { any_use: 'Any phone use', hands_only: 'Hands only' },
  speedingRule: { scored: 'Scored', off: 'Not scored' },
};

const DETAILS_PROBLEMS = {
  name: `Enter a name of up to ${NAME_LENGTH.max} characters.`,
  timeZone: 'Choose a time zone.',
};

const RULES_PROBLEMS = {
  distractionRule: 'Choose a distraction rule.',
  speedingRule: 'Choose whether speeding is scored.',
};

export const checkDetails = formCheck(detailsSchema, DETAILS_PROBLEMS);
export const checkRules = formCheck(scoringRulesSchema, RULES_PROBLEMS);
export const checkRegistration = formCheck(registrationSchema, {
  ...DETAILS_PROBLEMS,
  ...RULES_PROBLEMS,
});

export const checkRetention = formCheck(retentionSchema, {
  routeRetentionMonths: `Enter a whole number from ${RETENTION_MONTHS.min} to ${RETENTION_MONTHS.max}.`,
});
