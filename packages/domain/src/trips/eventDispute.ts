import { z } from 'zod';

export const DISPUTE_REASONS = [
  'avoided_hazard',
  'wrong_limit',
  'passenger_had_phone',
  'did_not_happen',
] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];

export const DECISIONS = ['accepted', 'declined'] as const;
export type Decision = (typeof DECISIONS)[number];

/** A dispute goes to the first of these that holds anyone besides its sender. */
export const DISPUTE_DECIDERS = ['managers', 'administrators', 'operators', 'nobody'] as const;
export type DisputeDeciders = (typeof DISPUTE_DECIDERS)[number];

/** A dispute as its driver sees it, on the event. */
export const eventDisputeSchema = z.object({
  reason: z.enum(DISPUTE_REASONS),
  status: z.enum(['waiting', ...DECISIONS]),
  /** Whether its sender was told that it could. Otherwise only managers ever see it. */
  mayGoToAdministrators: z.boolean().optional(),
});
export type EventDispute = z.infer<typeof eventDisputeSchema>;

/** An event whose dispute was accepted stays on its trip, but counts for nothing. */
export function isCounted(event: { dispute?: { status: string } | null }): boolean {
  return event.dispute?.status !== 'accepted';
}

/** Nobody is asked to decide about a trip that is set aside, until it counts again. */
export function disputeStanding<Status extends string>(
  dispute: { status: Status },
  trip: { status: string },
): Status | 'on_hold' {
  return dispute.status === 'waiting' && trip.status === 'excluded' ? 'on_hold' : dispute.status;
}
