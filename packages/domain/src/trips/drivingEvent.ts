import { z } from 'zod';
import { instantSchema } from '../time/calendar.ts';
import { eventDisputeSchema } from './eventDispute.ts';
import { eventTraceSchema } from './eventTrace.ts';

export const SAFETY_EVENT_TYPES = ['harsh_brake', 'harsh_accel', 'harsh_turn', 'speeding'] as const;
export const PHONE_EVENT_TYPES = ['phone_handling', 'call'] as const;
export const EVENT_TYPES = [...SAFETY_EVENT_TYPES, ...PHONE_EVENT_TYPES] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const INTENSITIES = ['low', 'medium', 'high'] as const;
export type Intensity = (typeof INTENSITIES)[number];

/**
 * Where a speed limit comes from: a figure in the map, the law for that kind of road and vehicle,
 * or, where the road's own limit is unknown, the highest that the law could allow on it.
 */
export const LIMIT_SOURCES = ['road', 'legal', 'highest_legal'] as const;
export type LimitSource = (typeof LIMIT_SOURCES)[number];

/** What a phone event counts for. The spans tell where it overlaps another. */
const countedUseSchema = z.object({
  unlocks: z.int(),
  /** The start and end of each stretch that counts, in tenths of a second into the trip. */
  spans: z.array(z.tuple([z.int(), z.int()])),
});

/** Where an event began and ended, in measured kilometres from the start of its trip. */
const stretchKmSchema = z.tuple([z.number(), z.number()]);
export type StretchKm = z.infer<typeof stretchKmSchema>;

export const drivingEventSchema = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  at: instantSchema,
  /** Null where GPS had no position, and once the company's retention period has passed. */
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  /** Null where GPS had no speed, as in a tunnel. */
  speedKmh: z.number().nullable(),
  intensity: z.enum(INTENSITIES),
  durationSec: z.number().nullable(),
  stretchKm: stretchKmSchema,
  /** Harsh events only. */
  peakG: z.number().nullable(),
  /** Speeding only. */
  limitKmh: z.number().nullable(),
  /** Speeding only. Events that the first release found have none. */
  limitSource: z.enum(LIMIT_SOURCES).optional(),
  /** Speeding only: from and to which points of the route, counted from 0 and with fractions. */
  routeStretches: z.array(z.tuple([z.number(), z.number()])).optional(),
  /** Phone events only. */
  phoneUse: countedUseSchema.nullable(),
  /** The points that this event took from its score, before the score stops at zero. */
  cost: z.number(),
  trace: eventTraceSchema,
  dispute: eventDisputeSchema.nullable(),
});
export type DrivingEvent = z.infer<typeof drivingEventSchema>;
