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

/** A dispute as its driver sees it, on the event. */
export const eventDisputeSchema = z.object({
  reason: z.enum(DISPUTE_REASONS),
  status: z.enum(['waiting', ...DECISIONS]),
});
export type EventDispute = z.infer<typeof eventDisputeSchema>;

/** An event whose dispute was accepted stays on its trip, but counts for nothing. */
export function isCounted(event: { dispute?: { status: string } | null }): boolean {
  return event.dispute?.status !== 'accepted';
}
