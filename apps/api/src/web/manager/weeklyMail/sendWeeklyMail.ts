import { deliverOnce, takeMailTurn } from '../../../people/signIn/mailPace.ts';
import { addJob } from '../../../platform/jobs/addJob.ts';
import type { Services } from '../../../platform/services.ts';
import { MAIL_JOB } from '../../office/invitations/queueInvitations.ts';
import { daysOf, readReport } from '../report/readReport.ts';
import { claim, type DueMail, nextDue, setMailedWeek } from './subscriptions.ts';
import { stopPath } from './stopRoutes.ts';
import { writeWeeklyMail } from './writeWeeklyMail.ts';

export const SEND_WEEKLY_MAIL = 'send_weekly_mail';
/** One job stands for all that are due. */
export const WEEKLY_MAIL_JOB = { ...MAIL_JOB, jobKey: SEND_WEEKLY_MAIL };

/** Mails one manager their latest closed week, if it is time for one, and queues the next. */
export async function sendWeeklyMail(services: Services): Promise<void> {
  const { db } = services;
  const now = services.now();
  const queueNext = (runAt?: Date) =>
    addJob(db, SEND_WEEKLY_MAIL, {}, { ...WEEKLY_MAIL_JOB, runAt });
  const due = await nextDue(db, now);
  if (!due) return;
  const limited = await takeMailTurn(services);
  if (limited) return queueNext(new Date(now.getTime() + limited.waitMs));

  if (await claim(db, due.manager.id, now)) await deliver(services, due);
  await queueNext();
}

async function deliver(services: Services, due: DueMail): Promise<void> {
  const { db, publicUrl } = services;
  const report = await readReport(services, due, { weeks: 1 });
  const [week] = daysOf(report.period);
  const stopUrl = new URL(stopPath(due.stopToken), publicUrl).href;
  const content = writeWeeklyMail(report, { ...due, publicUrl, stopUrl });
  await deliverOnce(services, { to: due.manager.email, ...content, stopUrl }, (outcome) => {
    const isWorthRetrying = outcome === 'deferred' || outcome === 'outage';
    return setMailedWeek(db, due.manager.id, isWorthRetrying ? due.mailedWeek : week);
  });
}
