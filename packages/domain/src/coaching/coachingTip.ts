import { z } from 'zod';
import { TRIP_CONTEXTS } from '../stats/tripContexts.ts';
import { instantSchema } from '../time/calendar.ts';

export const COACHING_FOCUSES = [
  'braking',
  'acceleration',
  'cornering',
  'speeding',
  'phone',
] as const;
export type CoachingFocus = (typeof COACHING_FOCUSES)[number];

export const COACHING_MIN_TRIPS = 5;
export const COACHING_WINDOW_DAYS = 28;

export const coachingTipSchema = z.object({
  id: z.uuid(),
  /** Null for a driver with no events, who is told so. */
  focus: z.enum(COACHING_FOCUSES).nullable(),
  context: z.enum(TRIP_CONTEXTS).nullable(),
  /** Two paragraphs with a blank line between: the driver's own figures, then one thing to try. */
  text: z.string(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type CoachingTip = z.infer<typeof coachingTipSchema>;
