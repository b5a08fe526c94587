import { z } from 'zod';
import { scoringRulesSchema } from './scoringRules.ts';
import { instantSchema } from '../time/calendar.ts';
import { drivingEventSchema, EVENT_TYPES } from './drivingEvent.ts';
import { leftOutSchema } from './leftOut.ts';
import { PURPOSES } from './purpose.ts';
import { speedChartSchema } from './speedChart.ts';

export const TRIP_STATUSES = [
  'recording',
  'pending_upload',
  'analysing',
  'scored',
  'excluded',
  'failed',
] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const EXCLUDED_REASONS = ['passenger', 'transit', 'other'] as const;
export type ExcludedReason = (typeof EXCLUDED_REASONS)[number];

/** `too_fast` is a flight or a high-speed train. */
export const TRANSIT_REASONS = ['too_fast', 'train', 'car_train', 'ferry'] as const;
export type TransitReason = (typeof TRANSIT_REASONS)[number];

export const WEATHERS = ['clear', 'rain', 'snow', 'fog', 'unknown'] as const;
export type Weather = (typeof WEATHERS)[number];

export const TRAFFICS = ['fluid', 'dense', 'unknown'] as const;
export type Traffic = (typeof TRAFFICS)[number];

/** Null means "not measured", which is never shown or averaged as a number. */
export const scoreSchema = z.number().min(0).max(10).nullable();

/** Any year: the week of a phone whose clock was reset to 1970 begins in 1969. */
export const weekStartSchema = z.iso.date();

const shareSchema = z.number().min(0).max(1);

/** What lies behind a trip's two scores. */
export const scoreDetailsSchema = z.object({
  subScores: z.record(z.enum(EVENT_TYPES), scoreSchema),
  /** Uncapped, so that progress shows while the safety score is still zero. */
  weightedEventsPer100Km: z.number().nullable(),
  phoneUseMin: z.number().nullable(),
  unlocks: z.int().nullable(),
  /** The share of the trip's time in which a sensor could see harsh driving. */
  measuredShare: shareSchema,
  /** The share of the trip's distance on roads with a known limit. */
  knownLimitShare: shareSchema,
  /** What the trip holds of driving that the phone slept through. The scores leave it out. */
  estimated: z
    .object({
      distanceKm: z.number(),
      durationMin: z.number(),
      /** The points of `routePolyline`, counted from 0, from which the way to the next is estimated. */
      routeSegments: z.array(z.int()),
    })
    .optional(),
  /** The company's rules when the trip was first scored. A rescore keeps to them. */
  rules: scoringRulesSchema,
  /** In time order. Absent from a trip that was last scored by the first release. */
  leftOut: z.array(leftOutSchema).optional(),
});
export type ScoreDetails = z.infer<typeof scoreDetailsSchema>;

export const tripSchema = z.object({
  id: z.uuid(),
  vehicleId: z.uuid().nullable(),
  startAt: instantSchema,
  endAt: instantSchema,
  timeZone: z.string(),
  /** The Monday of the week in which the trip began, in its own zone. */
  weekStart: weekStartSchema,
  distanceKm: z.number(),
  durationMin: z.number(),
  status: z.enum(TRIP_STATUSES),
  /** Why the user was not driving, or `duplicate` where another phone's recording of the drive counts. */
  excludedReason: z.enum([...EXCLUDED_REASONS, 'duplicate']).nullable(),
  /** Why the server set the trip aside as `transit`. Null where the mark is the driver's own. */
  transitReason: z.enum(TRANSIT_REASONS).nullish(),
  /** Another trip stands for the same drive. This one is its duplicate, or follows its mark. */
  isCopy: z.boolean().optional(),
  safetyScore: scoreSchema,
  distractionScore: scoreSchema,
  /** Read these two with `smoothShare`. */
  smoothKm: z.number().optional(),
  measuredKm: z.number().optional(),
  /** Null until the trip has been analysed. */
  details: scoreDetailsSchema.nullable(),
  isNight: z.boolean(),
  isWeekend: z.boolean(),
  weather: z.enum(WEATHERS),
  traffic: z.enum(TRAFFICS),
  /** An encoded polyline of precision 5. Empty before analysis and after the retention period. */
  routePolyline: z.string(),
  /** It goes with the route. A trip that was last scored by the first release has none. */
  speedChart: speedChartSchema.nullish(),
  events: z.array(drivingEventSchema),
  /** The number of its last change. By these a phone sees what a restored server has lost. */
  revision: z.int().optional(),
  /** What the driver last said of this very recording: a mark, or `driving` for its undoing. */
  choice: z.enum([...EXCLUDED_REASONS, 'driving']).nullish(),
  /** The revisions at which the driver said that, and chose the vehicle. Zero for never. */
  choiceRevision: z.int().optional(),
  vehicleRevision: z.int().optional(),
  /** The driver has said that they drove the stretches that were taken for rides. */
  isAllDriven: z.boolean().optional(),
  /** Null until working hours or the driver have given one. */
  purpose: z.enum(PURPOSES).nullish(),
  /** Nobody but the driver sees it. */
  note: z.string().nullish(),
  /** The revisions at which the driver set those two. Zero for never. */
  purposeRevision: z.int().optional(),
  noteRevision: z.int().optional(),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripPageSchema = z.object({
  trips: z.array(tripSchema),
  deletedTripIds: z.array(z.uuid()),
  /** The same deletions, with their revisions. */
  deletions: z.array(z.object({ id: z.uuid(), revision: z.int() })),
  /**
   * The last revision up to `since` that a trip or deletion still has. Any later one has either
   * been replaced by a change that is to come, or been lost in a restore.
   */
  lastKeptRevision: z.int(),
  /** A revision. Send it as `since` to get what changed afterwards. */
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type TripPage = z.infer<typeof tripPageSchema>;
