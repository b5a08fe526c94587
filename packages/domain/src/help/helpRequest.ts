import { z } from 'zod';
import { COACHING_FOCUSES } from '../coaching/coachingTip.ts';
import { TRIP_CONTEXTS } from '../stats/tripContexts.ts';
import { lineOfText } from '../text/lineOfText.ts';
import { instantSchema, isoDateSchema } from '../time/calendar.ts';
import { scoreSchema } from '../trips/trip.ts';

/** A figure from fewer trips would tell too much of a single one. */
export const SHARED_WEEK_MIN_TRIPS = 3;

export const HELP_NOTE_LENGTH = { min: 1, max: 500 };

/** What a tip is about. Its figures are of earlier weeks, so they are not shared. */
const topicSchema = z.object({
  focus: z.enum(COACHING_FOCUSES),
  context: z.enum(TRIP_CONTEXTS).nullable(),
});

export const newHelpRequestSchema = topicSchema.extend({
  tipId: z.uuid(),
  /** The phone's, which says what "this week" is. */
  timeZone: z.string().max(64),
});
export type NewHelpRequest = z.infer<typeof newHelpRequestSchema>;

/** It has no distance and no count of trips, which would help to work a trip out. */
const sharedWeekSchema = z.object({
  weekStart: isoDateSchema,
  safetyScore: scoreSchema,
  distractionScore: scoreSchema,
  smoothShare: z.number().nullable(),
  /** Of the events that the tip is about. */
  eventsPer100Km: z.number().nullable(),
});
export type SharedWeek = z.infer<typeof sharedWeekSchema>;

export const helpNoteSchema = z
  .string()
  .overwrite((text) => text.replace(/[\r\n\t ]+/g, ' '))
  .pipe(lineOfText(HELP_NOTE_LENGTH));

const shownNoteSchema = z.object({
  id: z.uuid(),
  authorName: z.string(),
  text: z.string(),
  createdAt: instantSchema,
});
export type HelpNote = z.infer<typeof shownNoteSchema>;

/** What both sides see. Notes and weeks are the latest ones, oldest first. */
const sharedHelpSchema = topicSchema.extend({
  id: z.uuid(),
  askedAt: instantSchema,
  firstWeek: isoDateSchema,
  notes: z.array(shownNoteSchema),
  weeks: z.array(sharedWeekSchema),
});

export const ownHelpRequestSchema = sharedHelpSchema.extend({
  tipId: z.uuid(),
  stoppedAt: instantSchema.nullable(),
});
export type OwnHelpRequest = z.infer<typeof ownHelpRequestSchema>;

/** A request as a manager sees it. */
export const helpRequestSchema = sharedHelpSchema.extend({
  driverName: z.string(),
  teamName: z.string().nullable(),
  /** The tip's thing to try. Null if the tip was withdrawn before the request arrived. */
  advice: z.string().nullable(),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;
