import { z } from 'zod';
import { instantSchema } from '../time/calendar.ts';
import { drivingEventSchema, type EventType } from '../trips/drivingEvent.ts';
import {
  DECISIONS,
  DISPUTE_REASONS,
  eventDisputeSchema,
  type DisputeReason,
} from '../trips/eventDispute.ts';

/** A manager is given the oldest ones, and the rest as those are decided. */
export const MOST_LISTED_DISPUTES = 50;

export const REASONS_FOR: Record<EventType, DisputeReason[]> = {
  harsh_brake: ['avoided_hazard', 'did_not_happen'],
  harsh_accel: ['avoided_hazard', 'did_not_happen'],
  harsh_turn: ['avoided_hazard', 'did_not_happen'],
  speeding: ['wrong_limit', 'avoided_hazard', 'did_not_happen'],
  phone_handling: ['passenger_had_phone', 'did_not_happen'],
  call: ['passenger_had_phone', 'did_not_happen'],
};

/** All that a dispute shows of its event. Nothing in it tells the place or the trip. */
export const sharedEventSchema = drivingEventSchema.pick({
  type: true,
  at: true,
  speedKmh: true,
  intensity: true,
  durationSec: true,
  peakG: true,
  limitKmh: true,
  limitSource: true,
  trace: true,
});
export type SharedEvent = z.infer<typeof sharedEventSchema>;

/** A dispute as a manager sees it. */
export const disputeSchema = z.object({
  id: z.uuid(),
  driverName: z.string(),
  reason: z.enum(DISPUTE_REASONS),
  createdAt: instantSchema,
  event: sharedEventSchema,
});
export type Dispute = z.infer<typeof disputeSchema>;

export const newDisputeSchema = eventDisputeSchema
  .omit({ status: true })
  .extend({ eventId: z.uuid().toLowerCase() });
export type NewDispute = z.infer<typeof newDisputeSchema>;

export const decisionSchema = z.object({ decision: z.enum(DECISIONS) });
export const decisionReplySchema = decisionSchema.extend({ id: z.uuid() });
