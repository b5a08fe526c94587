import { z } from 'zod';
import { isDeactivated, listAdministrators } from '../../../people/administrators.ts';
import { disputeDeciders } from '../../../people/teams/theirManagers.ts';
import { addJob } from '../../../platform/jobs/addJob.ts';
import type { Task } from '../../../platform/jobs/Task.ts';
import { mailInJob } from '../../../platform/mail/mailInJob.ts';
import { isWaiting } from '../../../trips/disputes/deciders.ts';
import { countWaitingDisputes } from '../../../trips/disputes/listWaitingDisputes.ts';
import { MAIL_JOB } from '../invitations/queueInvitations.ts';
import { companyPath } from '../paths.ts';

export const MAIL_WAITING_DISPUTES = 'mail_waiting_disputes';

const payloadSchema = z.object({ administratorId: z.uuid(), companyId: z.uuid() });

/**
 * Administrators have no app to notify them. This runs on a schedule, because a dispute also
 * becomes theirs when its last manager leaves, or its driver changes teams.
 */
export const announceDisputes: Task = ({ db }) =>
  db.transaction().execute(async (trx) => {
    const announced = trx
      .updateTable('disputes')
      .from('users')
      .innerJoin('companies', 'companies.id', 'users.companyId')
      .set('announcedTo', disputeDeciders)
      .whereRef('users.id', '=', 'disputes.userId')
      .where(isWaiting)
      .where('mayGoToAdministrators', '=', true)
      .where('companies.status', '=', 'active')
      .where('announcedTo', 'is distinct from', disputeDeciders)
      .returning(['users.companyId', 'announcedTo']);
    const news = await trx
      .with('announced', () => announced)
      .selectFrom('announced')
      .selectAll()
      .distinct()
      .where('announcedTo', 'in', ['administrators', 'operators'])
      .execute();

    for (const { companyId, announcedTo } of news) {
      const readers = await listAdministrators(trx, announcedTo === 'operators' ? null : companyId);
      for (const { id: administratorId } of readers) {
        const job = { ...MAIL_JOB, jobKey: `disputes:${companyId}:${administratorId}` };
        await addJob(trx, MAIL_WAITING_DISPUTES, { administratorId, companyId }, job);
      }
    }
  });

/** The message names no driver and no event, since mail is kept beyond our erasure. */
export const mailWaitingDisputes: Task = async (services, payload) => {
  const { db, publicUrl } = services;
  const { administratorId, companyId } = payloadSchema.parse(payload);
  const administrator = await db
    .selectFrom(['administrators', 'companies'])
    .selectAll('administrators')
    .select('companies.name as companyName')
    .where('administrators.id', '=', administratorId)
    .where('companies.id', '=', companyId)
    .where(({ not }) => not(isDeactivated))
    .executeTakeFirst();
  if (!administrator || (await countWaitingDisputes(db, { administrator, companyId })) === 0)
    return;

  await mailInJob(services, {
    to: administrator.email,
    subject: `A dispute at ${administrator.companyName} waits for your decision`,
    text: [
      'Someone has disputed a driving event, and has no manager who may decide it. Accept or decline it in the back office:',
      new URL(`${companyPath(companyId)}/disputes`, publicUrl).href,
      'Until then, the event counts against them.',
    ].join('\n\n'),
  });
};
