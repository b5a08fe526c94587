import { z } from 'zod';
import { instantSchema } from '../time/calendar.ts';

const RIDE_REASONS = ['ferry', 'car_train', 'train'] as const;

/** The last three say what became of another phone's recording of the stretch. */
export const LEFT_OUT_REASONS = [
  ...RIDE_REASONS,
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

/** Whether the map took a stretch for a ride, which its driver can deny. */
export function isRide({ reason }: { reason: string }): boolean {
  return RIDE_REASONS.some((ride) => ride === reason);
}
