import { deliverOnce, takeMailTurn } from '../../../people/signIn/mailPace.ts';
import type { Services } from '../../../platform/services.ts';
import { invitationMail } from './invitationMail.ts';
import { queueSending } from './queueInvitations.ts';
import { claim, nextDue, recordOutcome } from './waitingInvitations.ts';

/** Mails one invitation, if it is time for one, and queues the next. */
export async function sendInvitation(services: Services): Promise<void> {
  const { db } = services;
  const now = services.now();
  const invitation = await nextDue(db, now);
  if (!invitation) return;
  const limited = await takeMailTurn(services);
  if (limited) return queueSending(db, new Date(now.getTime() + limited.waitMs));

  if (await claim(db, invitation, now)) {
    await deliverOnce(services, invitationMail(services, invitation), (outcome) =>
      recordOutcome(db, invitation, outcome, services.now()),
    );
  }
  await queueSending(db);
}
