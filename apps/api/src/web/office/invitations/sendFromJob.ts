import { z } from 'zod';
import type { Mail } from '../../../platform/mail/smtpSender.ts';
import type { Services } from '../../../platform/services.ts';

/** nodemailer's error when the server is up, but will not take this recipient or message. */
const refusalSchema = z.object({ command: z.enum(['RCPT TO', 'DATA']), responseCode: z.number() });

/** In an outage it throws, so that the job is tried again. */
export async function sendFromJob(
  { sendMail, log }: Services,
  mail: Mail,
): Promise<'sent' | 'refused'> {
  try {
    await sendMail(mail);
    return 'sent';
  } catch (err) {
    log.error({ err }, 'An invitation could not be mailed');
    if (refusalSchema.safeParse(err).success) return 'refused';
  }
  // The queue stores a job's error, and the mail server's own words may hold the address.
  throw new Error('The mail server is not taking mail');
}
