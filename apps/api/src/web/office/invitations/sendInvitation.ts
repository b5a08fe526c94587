import { deliverOnce, takeMailTurn } from '../../../people/signIn/mailPace.ts';
import { readableAddress } from '../../../platform/mail/emailSchema.ts';
import type { Mail } from '../../../platform/mail/smtpSender.ts';
import type { Services } from '../../../platform/services.ts';
import { queueSending } from './queueInvitations.ts';
import { claim, type DueInvitation, nextDue, recordOutcome } from './waitingInvitations.ts';

/** Mails one invitation, if it is time for one, and queues the next. */
export async function sendInvitation(services: Services): Promise<void> {
  const { db } = services;
  const now = services.now();
  const invitation = await nextDue(db, now);
  if (!invitation) return;
  const limited = await takeMailTurn(services);
  if (limited) return queueSending(db, new Date(now.getTime() + limited.waitMs));

  if (await claim(db, invitation, now)) {
    await deliverOnce(services, invitationMail(invitation), (outcome) =>
      recordOutcome(db, invitation, outcome, services.now()),
    );
  }
  await queueSending(db);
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
