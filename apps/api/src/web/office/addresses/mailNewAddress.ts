import { MINUTE_MS, newAddressPath } from '@fleet/domain';
import type { NotNull } from 'kysely';
import { deliverOnce, takeMailTurn } from '../../../people/signIn/mailPace.ts';
import type { Db } from '../../../platform/db/database.ts';
import { addJob } from '../../../platform/jobs/addJob.ts';
import { readableAddress } from '../../../platform/mail/emailSchema.ts';
import type { Services } from '../../../platform/services.ts';
import { MAIL_JOB } from '../invitations/queueInvitations.ts';
import { ADDRESS_WORDS } from './words/addressWords.ts';

export const MAIL_NEW_ADDRESS = 'mail_new_address';
/** One job stands for all who are waiting, since a company may change everyone's at once. */
export const NEW_ADDRESS_JOB = { ...MAIL_JOB, jobKey: MAIL_NEW_ADDRESS };

const RETRY_MS = 10 * MINUTE_MS;

export function queueAddressMail(db: Db, runAt?: Date): Promise<void> {
  return addJob(db, MAIL_NEW_ADDRESS, {}, { ...NEW_ADDRESS_JOB, runAt });
}

/** Mails one link to an old address, and queues the next. A refusal is final: that mailbox is closed. */
export async function mailNewAddress(services: Services): Promise<void> {
  const { db, now, publicUrl } = services;
  const after = (waitMs: number): Date => new Date(now().getTime() + waitMs);
  const due = await nextDue(db, now());
  if (!due) return;
  const limited = await takeMailTurn(services);
  if (limited) return queueAddressMail(db, after(limited.waitMs));

  const { subject, paragraphs } = ADDRESS_WORDS[due.language].request;
  const link = publicUrl + newAddressPath(due.newEmailToken);
  const text = paragraphs(due.companyName, readableAddress(due.newEmail), link).join('\n\n');
  await deliverOnce(services, { to: due.email, subject, text }, async (outcome) => {
    const isOver = outcome === 'sent' || outcome === 'refused';
    await db
      .updateTable('users')
      .set({ newEmailMailDueAt: isOver ? null : after(RETRY_MS) })
      .where('newEmailToken', '=', due.newEmailToken)
      .execute();
  });
  await queueAddressMail(db);
}

function nextDue(db: Db, now: Date) {
  return db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['email', 'newEmail', 'newEmailToken', 'name as companyName'])
    .select(({ fn }) => fn.coalesce('users.language', 'companies.language').as('language'))
    .$narrowType<{ newEmail: NotNull; newEmailToken: NotNull }>()
    .where('newEmailMailDueAt', '<=', now.toISOString())
    .where('users.status', '=', 'active')
    .where('companies.status', '=', 'active')
    .orderBy('newEmailMailDueAt')
    .limit(1)
    .executeTakeFirst();
}
