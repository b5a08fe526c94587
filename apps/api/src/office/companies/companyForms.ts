import { lineOfText } from '@fleet/domain';
import { z } from 'zod';
import { definePartial } from '../../pages/pageTemplate.ts';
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

/** What the company's own administrators set. */
const retentionSchema = z.object({
  routeRetentionMonths: z.coerce.number().int().min(RETENTION_MONTHS.min).max(RETENTION_MONTHS.max),
});

export type CompanyDetails = z.infer<typeof detailsSchema>;
export type CompanySettings = CompanyDetails & z.infer<typeof retentionSchema>;

export const SETTING_KEYS = detailsSchema.extend(retentionSchema.shape).keyof().options;

/** As the audit log calls them. */
export const SETTING_NAMES: Record<keyof CompanySettings, string> = {
  name: 'name',
  timeZone: 'time zone',
  routeRetentionMonths: 'months to keep routes',
};

export const checkDetails = formCheck(detailsSchema, {
  name: `Enter a name of up to ${NAME_LENGTH.max} characters.`,
  timeZone: 'Choose a time zone.',
});

export const checkRetention = formCheck(retentionSchema, {
  routeRetentionMonths: `Enter a whole number from ${RETENTION_MONTHS.min} to ${RETENTION_MONTHS.max}.`,
});

definePartial('@companyFields', new URL('companyFields.eta', import.meta.url));
