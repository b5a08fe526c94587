import { z } from 'zod';
import { byStart } from '../samples/periods.ts';
import type { Period } from '../samples/samples.ts';
import { isWithinReach } from '../track/estimatedLeg.ts';

/** Six hours with a drop every twenty seconds. */
const MOST_PARTS = 1080;

/** In Unix milliseconds, like the times in a chunk. */
const periodSchema = z.object({ startAt: z.int(), endAt: z.int() });

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const legSchema = periodSchema
  .extend({ from: positionSchema, to: positionSchema })
  .refine(isWithinReach, 'is too long to have been driven before the phone woke');

/** The parts of a trip that its chunks do not cover. */
export const unmeasuredSchema = z.object({
  /** The drops of a round. */
  stops: z.array(periodSchema).max(MOST_PARTS),
  estimatedLegs: z.array(legSchema).max(MOST_PARTS),
});
export type Unmeasured = z.infer<typeof unmeasuredSchema>;

export function fitsWithin({ stops, estimatedLegs }: Unmeasured, trip: Period): boolean {
  const parts = [...stops, ...estimatedLegs].sort(byStart);
  const moments = [
    trip.startAt,
    ...parts.flatMap((part) => [part.startAt, part.endAt]),
    trip.endAt,
  ];
  return moments.every((moment, index) => index === 0 || moment >= moments[index - 1]);
}
