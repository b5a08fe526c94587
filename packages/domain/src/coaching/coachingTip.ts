import { z } from 'zod';
import { TRIP_CONTEXTS } from '../stats/tripContexts.ts';
import { instantSchema } from '../time/calendar.ts';
import { EVENT_TYPES } from '../trips/drivingEvent.ts';
import { goalSchema } from './goal.ts';

export const COACHING_FOCUSES = [
  'braking',
  'acceleration',
  'cornering',
  'speeding',
  'phone',
] as const;
export type CoachingFocus = (typeof COACHING_FOCUSES)[number];

export const coachingTipSchema = z.object({
  id: z.uuid(),
  /** Null for a driver with no events, who is told so. */
  focus: z.enum(COACHING_FOCUSES).nullable(),
  eventType: z.enum(EVENT_TYPES).nullable(),
  context: z.enum(TRIP_CONTEXTS).nullable(),
  /** Two paragraphs with a blank line between: the driver's own figures, then one thing to try. */
  text: z.string(),
  /** Null in a tip that the first release wrote. */
  goal: goalSchema.nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type CoachingTip = z.infer<typeof coachingTipSchema>;
