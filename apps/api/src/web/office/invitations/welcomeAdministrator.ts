import { z } from 'zod';
import type { Db } from '../../../platform/db/database.ts';
import { addJob } from '../../../platform/jobs/addJob.ts';
import type { Task } from '../../../platform/jobs/Task.ts';
import { mailInJob } from '../../../platform/mail/mailInJob.ts';
import { OFFICE_PATH } from '../paths.ts';
import { MAIL_JOB } from './queueInvitations.ts';

export const WELCOME_ADMINISTRATOR = 'welcome_administrator';

const payloadSchema = z.object({ administratorId: z.uuid() });

export function queueWelcome(db: Db, administratorId: string): Promise<void> {
  return addJob(db, WELCOME_ADMINISTRATOR, { administratorId }, MAIL_JOB);
}

export const welcomeAdministrator: Task = async (services, payload) => {
  const administrator = await services.db
    .selectFrom('administrators')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['email', 'name as companyName'])
    .where('administrators.id', '=', payloadSchema.parse(payload).administratorId)
    .executeTakeFirst();
  if (!administrator) return;

  const { email, companyName } = administrator;
  await mailInJob(services, {
    to: email,
    subject: `You administer ${companyName} on Fleet Driving Analysis`,
    text: [
      `You can now invite and manage the drivers of ${companyName}, in the back office:`,
      new URL(OFFICE_PATH, services.publicUrl).href,
      'Sign in with this address. You get a code by e-mail, so there is no password.',
    ].join('\n\n'),
  });
};
