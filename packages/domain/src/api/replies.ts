import { z } from 'zod';
import { instantSchema } from '../time/calendar.ts';

/** Every reply has a body, so that the app can tell it from a captive portal's 200. */
export const deletedReplySchema = z.object({ deletedId: z.uuid() });

/** Which map Android draws. `origin` is the one that the map's page must have. */
export const mapSourceSchema = z.discriminatedUnion('provider', [
  z.object({ provider: z.literal('mapkit'), origin: z.string() }),
  z.object({
    provider: z.literal('maplibre'),
    origin: z.string(),
    styleUrl: z.string(),
    /** The folder, at that origin, that holds MapLibre GL JS. */
    libraryPath: z.string(),
  }),
]);
export type MapSource = z.infer<typeof mapSourceSchema>;

export const mapTokenSchema = z.object({ token: z.string(), expiresAt: instantSchema });
export type MapToken = z.infer<typeof mapTokenSchema>;
