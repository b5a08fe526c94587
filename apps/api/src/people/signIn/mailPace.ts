import { MINUTE_MS } from '@fleet/domain';
import type { Services } from '../../platform/services.ts';
import type { RateLimit } from './rateLimits.ts';

/** Half of the 30 messages that Microsoft 365 is reported to take from one account. */
export const DEFAULT_INVITATIONS_PER_MINUTE = 15;

/** Invitations stop at this limit. Codes count towards it but never stop, so they come first. */
export function mailPace({ invitationsPerMinute }: Services): RateLimit {
  return { subject: 'mail', max: invitationsPerMinute, windowMs: MINUTE_MS };
}
