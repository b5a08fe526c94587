import { z } from 'zod';
import { instantSchema } from '../time/calendar.ts';

export const LEFT_OUT_REASONS = ['ferry', 'car_train', 'train'] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

/** A stretch of a trip that was not driven. It adds no distance, driving time, event or phone use. */
export const leftOutSchema = z.object({
  reason: z.enum(LEFT_OUT_REASONS),
  startAt: instantSchema,
  endAt: instantSchema,
  /** How far the phone went meanwhile. */
  distanceKm: z.number(),
});
export type LeftOut = z.infer<typeof leftOutSchema>;
