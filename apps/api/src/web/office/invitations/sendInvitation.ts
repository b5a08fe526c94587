import { DAY_MS, MINUTE_MS, SECOND_MS } from '@fleet/domain';
import { mailPace } from '../../../people/signIn/mailPace.ts';
import { countRequest, type RateLimit, uncountRequest } from '../../../people/signIn/rateLimits.ts';
import { readableAddress } from '../../../platform/mail/emailSchema.ts';
import type { Mail } from '../../../platform/mail/smtpSender.ts';
import { tryToMail } from '../../../platform/mail/tryToMail.ts';
import type { Services } from '../../../platform/services.ts';
import { waitAtMost } from '../../../platform/waitAtMost.ts';
import { queueSending } from './queueInvitations.ts';
import { claim, type DueInvitation, nextDue, recordOutcome } from './waitingInvitations.ts';

/** For this long one invitation may hold up the next, and a worker that is stopping. */
const PATIENCE_MS = 15 * SECOND_MS;
/** By default that makes 4,500 a day, of the 10,000 that Microsoft 365 is reported to take. */
const MINUTES_OF_SENDING_A_DAY = 300;
/** Spread over the minute, invitations cannot use it all up just before codes are asked for. */
const TURNS_A_MINUTE = 15;

/** Mails one invitation, if it is time for one, and queues the next. */
export async function sendInvitation(services: Services): Promise<void> {
  const { db, log } = services;
  const now = services.now();
  const invitation = await nextDue(db, now);
  if (!invitation) return;
  const limits = [turnLimit(services), mailPace(services), dailyLimit(services)];
  const limited = await countRequest(services, limits);
  if (limited) return queueSending(db, new Date(now.getTime() + limited.waitMs));

  if (await claim(db, invitation, now))
    await waitAtMost(PATIENCE_MS, deliver(services, invitation), log);
  await queueSending(db);
}

async function deliver(services: Services, invitation: DueInvitation): Promise<void> {
  const { db, now } = services;
  const handedOver = Promise.withResolvers<'sent'>();
  const mailing = tryToMail(services, invitationMail(invitation), () => handedOver.resolve('sent'));
  // Without waiting for the answer, so that a worker that stops meanwhile causes no second copy.
  await recordOutcome(db, invitation, await Promise.race([handedOver.promise, mailing]), now());

  const outcome = await mailing;
  if (outcome === 'sent') return;
  await recordOutcome(db, invitation, outcome, now());
  await uncountRequest(services, [dailyLimit(services)]);
}

function turnLimit({ invitationsPerMinute }: Services): RateLimit {
  const max = Math.ceil(invitationsPerMinute / TURNS_A_MINUTE);
  return { subject: 'invitations', max, windowMs: MINUTE_MS / TURNS_A_MINUTE };
}

function dailyLimit({ invitationsPerMinute }: Services): RateLimit {
  const max = invitationsPerMinute * MINUTES_OF_SENDING_A_DAY;
  return { subject: 'invitations', max, windowMs: DAY_MS };
}

function invitationMail({ email, displayName, role, companyName }: DueInvitation): Mail {
  return {
    to: email,
    subject: `${companyName} invites you to Fleet Driving Analysis`,
    text: [
      `Hello ${displayName},`,
      `${companyName} has invited you to Fleet Driving Analysis as a ${role}. The app notices your trips by itself, and shows how safely you drive.`,
      `Install Fleet Driving Analysis on your phone, press “Sign in” and give this address: ${readableAddress(email)}. You get a code by e-mail, so there is no password.`,
      'Only you can see your trips and routes. Your managers and administrators cannot.',
    ].join('\n\n'),
  };
}
