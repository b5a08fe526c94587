import { z } from 'zod';
import { periodOfTrip } from '../samples/periods.ts';
import { lineOfText } from '../text/lineOfText.ts';
import { instantSchema, timeZoneSchema } from '../time/calendar.ts';
import { HOUR_MS } from '../time/units.ts';
import { PURPOSES } from './purpose.ts';
import { EXCLUDED_REASONS, TRIP_STATUSES } from './trip.ts';
import { fitsWithin, unmeasuredSchema } from './unmeasured.ts';

export const MAX_TRIP_MS = 6 * HOUR_MS;
/** Six hours make 72 full chunks. The rest allows for short ones, cut when the app restarts. */
export const MAX_CHUNKS_PER_TRIP = 200;
export const CHUNK_CONTENT_TYPE = 'application/gzip';

export const chunkReceiptSchema = z.object({ tripId: z.uuid(), seq: z.int() });

export const tripExtentSchema = z
  .object({
    startAt: instantSchema,
    endAt: instantSchema,
    /** The phone's own figure, shown until the analysis replaces it. */
    distanceKm: z.number().min(0).max(10_000),
  })
  .refine(
    ({ startAt, endAt }) => {
      const durationMs = Date.parse(endAt) - Date.parse(startAt);
      return durationMs > 0 && durationMs <= MAX_TRIP_MS;
    },
    { path: ['endAt'], error: 'must be after startAt, by six hours at most' },
  );
export type TripExtent = z.infer<typeof tripExtentSchema>;

export const tripEndSchema = tripExtentSchema
  .safeExtend({
    /** The trip's chunks have the `seq` 0 to `chunkCount - 1`. */
    chunkCount: z.int().min(1).max(MAX_CHUNKS_PER_TRIP),
    timeZone: timeZoneSchema,
    vehicleId: z.uuid().nullable(),
    deviceModel: lineOfText({ min: 0, max: 200 }),
    deviceOs: lineOfText({ min: 0, max: 200 }),
    unmeasured: unmeasuredSchema.optional(),
    /** Left out, it follows from the working hours that the server has. */
    purpose: z.enum(PURPOSES).nullish(),
    /** The phone has later trips yet to send, for which the week's tip waits. */
    hasTripsBehind: z.boolean().optional(),
  })
  .refine((end) => !end.unmeasured || fitsWithin(end.unmeasured, periodOfTrip(end)), {
    path: ['unmeasured'],
    error: 'must lie within the trip, with no two parts at one time',
  });
export type TripEnd = z.infer<typeof tripEndSchema>;

export const tripStatusReplySchema = z.object({ id: z.uuid(), status: z.enum(TRIP_STATUSES) });

export const tripVehicleSchema = z.object({ vehicleId: z.uuid() });
export const tripExclusionSchema = z.object({ reason: z.enum(EXCLUDED_REASONS) });
