import { z } from 'zod';
import { teamSchema } from '../people/profile.ts';
import { TRIP_CONTEXTS } from '../stats/tripContexts.ts';
import { EVENT_TYPES } from '../trips/drivingEvent.ts';
import { scoreSchema, weekStartSchema } from '../trips/trip.ts';

export const FLEET_MIN_DRIVERS = 5;

/** A phone that lies still may not wake the app at all, so this spans a long weekend. */
export const SILENT_PHONE_DAYS = 4;

/** All that a phone tells the server of its recorder. The reason stays on the phone. */
export const recordingHealthSchema = z.object({ isHealthy: z.boolean() });

/** The share of phones that would record a trip: under half, up to four in five, or more. */
const RECORDING_BANDS = ['low', 'middle', 'high'] as const;
export type RecordingBand = (typeof RECORDING_BANDS)[number];

const fleetScoresSchema = z.object({
  safetyScore: scoreSchema,
  distractionScore: scoreSchema,
  /** From 0 to 1. */
  smoothShare: z.number().nullable(),
});
export type FleetScores = z.infer<typeof fleetScoresSchema>;

/** What a manager sees of the fleet. A figure with fewer than five drivers is null or left out. */
export const fleetAveragesSchema = z.object({
  /** Closed weeks, oldest first. */
  weeks: z.array(fleetScoresSchema.extend({ weekStart: weekStartSchema })),
  /** How many are blank because the viewer, then a driver, is in their figures. */
  ownWeeks: z.int(),
  /** Commonest first. */
  eventTypes: z.array(z.object({ name: z.enum(EVENT_TYPES), eventsPer100Hours: z.number() })),
  contexts: z.array(z.object({ name: z.enum(TRIP_CONTEXTS), eventsPer100Hours: z.number() })),
  /** Those that the viewer manages, by name. None in the figures of one team. */
  teams: z.array(teamSchema.extend(fleetScoresSchema.shape)),
  /** The rows of a list all cover the same weeks, which may be only some of those above. */
  weeksCompared: z.object({ eventTypes: z.int(), contexts: z.int(), teams: z.int() }),
  /** When the last week closed. */
  recordingBand: z.enum(RECORDING_BANDS).nullable(),
  /** The first release's app needs this field, and would show any value as an exact count. */
  recording: z.null(),
});
export type FleetAverages = z.infer<typeof fleetAveragesSchema>;

export interface FleetRate<Name> {
  name: Name;
  eventsPer100Hours: number;
}
