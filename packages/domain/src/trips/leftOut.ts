import { z } from 'zod';
import { instantSchema } from '../time/calendar.ts';

/** The last three say what became of another phone's recording of the stretch. */
export const LEFT_OUT_REASONS = [
  'ferry',
  'car_train',
  'train',
  'stop',
  'other_phone',
  'not_a_driver',
  'deleted',
] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

/** A stretch of a trip that adds no distance, driving time, event or phone use. */
export const leftOutSchema = z.object({
  reason: z.enum(LEFT_OUT_REASONS),
  startAt: instantSchema,
  endAt: instantSchema,
  /** How far the phone went meanwhile. */
  distanceKm: z.number(),
});
export type LeftOut = z.infer<typeof leftOutSchema>;
