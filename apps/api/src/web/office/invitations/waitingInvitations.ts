import { DAY_MS, HOUR_MS, MINUTE_MS, type Language, type Role } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { InvitationState } from '../../../platform/db/tables/office.ts';
import { MAIL_DEADLINES } from '../../../platform/mail/smtpSender.ts';
import type { MailOutcome } from '../../../platform/mail/tryToMail.ts';

/** A refusal may be a daily quota or a wrong setting, and not a wrong address. */
const RETRY_REFUSED = { everyMs: HOUR_MS, forMs: 3 * DAY_MS };
/** Some servers defer a mistyped domain for ever, which its administrator needs to see. */
const DEFERRAL_BECOMES_REFUSAL_MS = HOUR_MS;
/** If it has not been handed over by then, its worker was killed. */
const CLAIM_MS = MAIL_DEADLINES.toHandOverMs + MINUTE_MS;

export interface DueInvitation {
  userId: string;
  requestedAt: string;
  email: string;
  displayName: string;
  role: Role;
  language: Language;
  companyName: string;
  /** Null unless one of the company's own administrators sent it. */
  senderEmail: string | null;
  isReminder: boolean;
}

/**
 * The newest first, so that one person's invitation does not wait behind an import of thousands.
 * Those that have been tried come last, in turn.
 */
export function nextDue(db: Db, now: Date): Promise<DueInvitation | undefined> {
  return db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .leftJoin('administrators as sender', (join) =>
      join.onRef('sender.id', '=', 'invitedBy').onRef('sender.companyId', '=', 'companies.id'),
    )
    .select(['userId', 'requestedAt', 'isReminder', 'users.email', 'displayName', 'role'])
    .select(['name as companyName', 'sender.email as senderEmail'])
    .select(({ fn }) => fn.coalesce('users.language', 'companies.language').as('language'))
    .where('dueAt', '<=', now.toISOString())
    .where('users.status', '=', 'active')
    .where('companies.status', '=', 'active')
    .orderBy(sql`nullif(due_at, requested_at)`, (order) => order.asc().nullsFirst())
    .orderBy('requestedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Keeps other jobs from mailing it meanwhile. False if one has claimed it first. */
export async function claim(db: Db, invitation: DueInvitation, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await updateUnlessResent(db, invitation)
    .set({ dueAt: after(now, CLAIM_MS) })
    .where('dueAt', '<=', now.toISOString())
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function recordOutcome(
  db: Db,
  invitation: DueInvitation,
  outcome: MailOutcome,
  now: Date,
): Promise<void> {
  await updateUnlessResent(db, invitation)
    .set(nextStep(invitation, outcome, now))
    .execute();
}

function nextStep(
  { requestedAt }: DueInvitation,
  outcome: MailOutcome,
  now: Date,
): { state: InvitationState; dueAt: Date | null } {
  const ageMs = now.getTime() - Date.parse(requestedAt);
  if (outcome === 'sent') return { state: 'sent', dueAt: null };
  if (outcome === 'outage' || (outcome === 'deferred' && ageMs < DEFERRAL_BECOMES_REFUSAL_MS))
    return { state: 'sending', dueAt: after(now, MINUTE_MS) };
  const isGivenUp = ageMs >= RETRY_REFUSED.forMs;
  return { state: 'refused', dueAt: isGivenUp ? null : after(now, RETRY_REFUSED.everyMs) };
}

function updateUnlessResent(db: Db, { userId, requestedAt }: DueInvitation) {
  return db
    .updateTable('invitations')
    .where('userId', '=', userId)
    .where('requestedAt', '=', requestedAt);
}

function after(now: Date, waitMs: number): Date {
  return new Date(now.getTime() + waitMs);
}
