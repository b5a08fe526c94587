import { SECOND_MS } from '@fleet/domain';
import type { Services } from '../services.ts';
import { waitAtMost } from '../waitAtMost.ts';
import { MAIL_DEADLINES, type Mail } from './smtpSender.ts';
import { tryToMail } from './tryToMail.ts';

/** Mail that is still under way by then has been handed over. The job is not yet taken for stalled. */
const PATIENCE_MS = MAIL_DEADLINES.toHandOverMs + 10 * SECOND_MS;

/** Throws if the mail server did not take the message, so that the job is tried again. */
export async function mailInJob(services: Services, mail: Mail): Promise<void> {
  const outcome = await waitAtMost(PATIENCE_MS, tryToMail(services, mail), services.log);
  if (outcome !== 'sent' && outcome !== 'under_way') throw new Error(`Not mailed: ${outcome}`);
}
