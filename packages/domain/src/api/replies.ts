import { z } from 'zod';
import { instantSchema } from '../time/calendar.ts';

/** Every reply has a body, so that the app can tell it from a captive portal's 200. */
export const deletedReplySchema = z.object({ deletedId: z.uuid() });

export const mapTokenSchema = z.object({
  token: z.string(),
  /** The origin that the token was signed for, which the map's page must have. */
  origin: z.string(),
  expiresAt: instantSchema,
});
export type MapToken = z.infer<typeof mapTokenSchema>;
