import { errorReplySchema, writingLocale } from '@fleet/domain';
import { z } from 'zod';

export const idParams = z.object({ id: z.uuid() });

/** The first revision of an edit that is sent again, because a restore undid it. */
export const asOfQuery = z.object({
  asOf: z
    .string()
    .regex(/^\d{1,15}$/, 'must be a revision')
    .transform(Number)
    .optional(),
});

const LANGUAGE_SCRIPT_REGION = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i;

/** A setting that cannot be read gives English and kilometres, because it must not stop a sync. */
export const localeQuery = z.object({
  locale: z.string().regex(LANGUAGE_SCRIPT_REGION).catch('en').transform(writingLocale),
  region: z.string().catch(''),
});
export type LocaleQuery = z.infer<typeof localeQuery>;

/** The replies of a route: this body with a 200, or an error. */
export function replies<Body extends z.ZodType>(
  body: Body,
): { 200: Body; default: typeof errorReplySchema } {
  return { 200: body, default: errorReplySchema };
}
