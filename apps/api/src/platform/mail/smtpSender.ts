import { SECOND_MS } from '@fleet/domain';
import { createTransport } from 'nodemailer';

/** Someone is waiting on the sign-in page, and nodemailer's own limits are minutes long. */
const TIMEOUT_MS = 10 * SECOND_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Resolves once the mail server has accepted the message. */
export type SendMail = (mail: Mail) => Promise<void>;

export interface SmtpSettings {
  url: string;
  from: string;
  requireTls: boolean;
}

export function smtpSender({ url, from, requireTls }: SmtpSettings): SendMail {
  const transport = createTransport({
    url,
    requireTLS: requireTls,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (mail) => {
    await transport.sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
  };
}
