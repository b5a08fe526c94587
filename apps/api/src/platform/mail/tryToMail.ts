import { z } from 'zod';
import type { Services } from '../services.ts';
import type { Mail } from './smtpSender.ts';

/**
 * `sent`: the server has it and did not refuse it, so sending it again could make a second copy.
 * `deferred`, `refused`: it will not take this recipient or message, for now or at all.
 * `outage`: it takes no mail.
 */
export type MailOutcome = 'sent' | 'deferred' | 'refused' | 'outage';

/** nodemailer's error, when it holds an answer of the server's. */
const answerSchema = z.object({ command: z.string(), responseCode: z.number() });

export async function tryToMail(
  { sendMail, log }: Services,
  mail: Mail,
  onHandedOver?: () => void,
): Promise<MailOutcome> {
  let isHandedOver = false;
  try {
    await sendMail(mail, () => {
      isHandedOver = true;
      onHandedOver?.();
    });
    return 'sent';
  } catch (err) {
    log.error({ err }, 'The mail server did not accept a message');
    const { data: answer } = answerSchema.safeParse(err);
    if (!answer) return isHandedOver ? 'sent' : 'outage';
    if (!['RCPT TO', 'DATA'].includes(answer.command)) return 'outage';
    return answer.responseCode < 500 ? 'deferred' : 'refused';
  }
}
