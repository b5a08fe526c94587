import { MINUTE_MS } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { addJob } from '../../../platform/jobs/addJob.ts';

export const SEND_INVITATION = 'send_invitation';
/** Jobs that mail run one at a time across all workers, after each driver's first waiting trip. */
export const MAIL_JOB = { queueName: 'mail', priority: 1 };
/** One job stands for all waiting invitations. */
export const SENDING_JOB = { ...MAIL_JOB, jobKey: SEND_INVITATION };

/** A second request within this time is a double click, or impatience. */
const RESEND_PAUSE_MS = 5 * MINUTE_MS;

/** Gives the number queued, which leaves out whoever was invited moments ago. */
export async function queueInvitations(
  trx: Db,
  sender: Pick<Administrator, 'id'>,
  userIds: string[],
  now: Date,
): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into invitations (user_id, state, requested_at, due_at, invited_by)
    select unnest(${userIds}::uuid[]), 'sending', ${now}, ${now}, ${sender.id}
    on conflict (user_id) do update
    set state = 'sending', requested_at = ${now}, due_at = ${now}, invited_by = ${sender.id},
      is_reminder = invitations.is_reminder or invitations.state = 'sent'
    where invitations.requested_at <= ${new Date(now.getTime() - RESEND_PAUSE_MS)}
  `.execute(trx);
  await queueSending(trx);
  return Number(numAffectedRows);
}

export function queueSending(db: Db, runAt?: Date): Promise<void> {
  return addJob(db, SEND_INVITATION, {}, { ...SENDING_JOB, runAt });
}
