import { DAY_MS, HOUR_MS, type Role } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { Mail } from '../../../platform/mail/smtpSender.ts';
import type { Services } from '../../../platform/services.ts';
import { queueSending, SEND_INVITATION } from './queueInvitations.ts';
import { sendFromJob } from './sendFromJob.ts';

/** A refusal may be a daily quota or a wrong setting, and not a wrong address. */
const RETRY_REFUSED = { everyMs: HOUR_MS, forMs: 3 * DAY_MS };

interface DueInvitation {
  userId: string;
  requestedAt: string;
  email: string;
  displayName: string;
  role: Role;
  companyName: string;
}

/**
 * Mails one invitation and queues the next. Only one is mailed at a time, across all workers, so
 * that a slow mail server never takes the places of scoring jobs.
 */
export async function sendInvitation(services: Services): Promise<void> {
  await services.db.transaction().execute(async (trx) => {
    if (!(await becomeOnlySender(trx))) return;
    const now = services.now();
    const invitation = await nextDue(trx, now);
    if (!invitation) return;

    const state = await sendFromJob(services, invitationMail(invitation));
    await trx
      .updateTable('invitations')
      .set({ state, dueAt: state === 'refused' ? nextTry(invitation, now) : null })
      .where('userId', '=', invitation.userId)
      .execute();
    await queueSending(trx);
  });
}

async function becomeOnlySender(trx: Db): Promise<boolean> {
  const { rows } = await sql<{ isLocked: boolean }>`
    select pg_try_advisory_xact_lock(hashtext(${SEND_INVITATION})) as is_locked
  `.execute(trx);
  return rows[0].isLocked;
}

/** The newest first, so that one person's invitation does not wait behind an import of thousands. */
function nextDue(trx: Db, now: Date): Promise<DueInvitation | undefined> {
  return trx
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['userId', 'requestedAt', 'email', 'displayName', 'role', 'name as companyName'])
    .where('dueAt', '<=', now.toISOString())
    .where('users.status', '=', 'active')
    .where('companies.status', '=', 'active')
    .orderBy('dueAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

function nextTry({ requestedAt }: DueInvitation, now: Date): Date | null {
  const isGivenUp = now.getTime() - Date.parse(requestedAt) >= RETRY_REFUSED.forMs;
  return isGivenUp ? null : new Date(now.getTime() + RETRY_REFUSED.everyMs);
}

function invitationMail({ email, displayName, role, companyName }: DueInvitation): Mail {
  return {
    to: email,
    subject: `${companyName} invites you to Fleet Driving Analysis`,
    text: [
      `Hello ${displayName},`,
      `${companyName} has invited you to Fleet Driving Analysis as a ${role}. The app notices your trips by itself, and shows how safely you drive.`,
      `Install Fleet Driving Analysis on your phone, press “Sign in” and give this address: ${email}. You get a code by e-mail, so there is no password.`,
      'Only you can see your trips and routes. Your managers and administrators cannot.',
    ].join('\n\n'),
  };
}
