import { DAY_MS, MINUTE_MS, SECOND_MS } from '@fleet/domain';
import type { Mail } from '../../platform/mail/smtpSender.ts';
import { type MailOutcome, tryToMail } from '../../platform/mail/tryToMail.ts';
import type { Services } from '../../platform/services.ts';
import { waitAtMost } from '../../platform/waitAtMost.ts';
import { countRequest, type RateLimit, uncountRequest } from './rateLimits.ts';

// Invitations and weekly e-mails share one pace, which leaves room for sign-in codes.

/** Half of the 30 messages that Microsoft 365 is reported to take from one account. */
export const DEFAULT_INVITATIONS_PER_MINUTE = 15;
/** By default that makes 4,500 a day, of the 10,000 that Microsoft 365 is reported to take. */
const MINUTES_OF_SENDING_A_DAY = 300;
/** Spread over the minute, they cannot use it all up just before codes are asked for. */
const TURNS_A_MINUTE = 15;
/** For this long one message may hold up the next, and a worker that is stopping. */
const PATIENCE_MS = 15 * SECOND_MS;

/** Other mail stops at this limit. Codes count towards it but never stop, so they come first. */
export function mailPace({ invitationsPerMinute }: Services): RateLimit {
  return { subject: 'mail', max: invitationsPerMinute, windowMs: MINUTE_MS };
}

/** Counts one message, or says how long it must wait. */
export function takeMailTurn(services: Services): Promise<{ waitMs: number } | undefined> {
  return countRequest(services, [turnLimit(services), mailPace(services), dailyLimit(services)]);
}

/** Mails a message that has its turn. If the server refuses it late, `record` gets a second outcome. */
export async function deliverOnce(
  services: Services,
  mail: Mail,
  record: (outcome: MailOutcome) => Promise<void>,
): Promise<void> {
  async function deliver(): Promise<void> {
    const handedOver = Promise.withResolvers<'sent'>();
    const mailing = tryToMail(services, mail, () => handedOver.resolve('sent'));
    // Without waiting for the answer, so that a worker that stops meanwhile causes no second copy.
    await record(await Promise.race([handedOver.promise, mailing]));

    const outcome = await mailing;
    if (outcome === 'sent') return;
    await record(outcome);
    await uncountRequest(services, [dailyLimit(services)]);
  }
  await waitAtMost(PATIENCE_MS, deliver(), services.log);
}

function turnLimit({ invitationsPerMinute }: Services): RateLimit {
  const max = Math.ceil(invitationsPerMinute / TURNS_A_MINUTE);
  return { subject: 'invitations', max, windowMs: MINUTE_MS / TURNS_A_MINUTE };
}

function dailyLimit({ invitationsPerMinute }: Services): RateLimit {
  const max = invitationsPerMinute * MINUTES_OF_SENDING_A_DAY;
  return { subject: 'invitations', max, windowMs: DAY_MS };
}
