import { MINUTE_MS, SECOND_MS } from '@fleet/domain';
import { createTransport, type Transporter } from 'nodemailer';

/** Deadlines, not limits on silence, since a server that drips its answer is never silent. */
export const MAIL_DEADLINES = {
  toHandOverMs: 80 * SECOND_MS,
  /** What RFC 5321 §4.5.3.2.6 allows a server that has the whole message. */
  toAnswerMs: 10 * MINUTE_MS,
};

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** For mail that comes again and again: a POST to this address stops it. */
  stopUrl?: string;
}

/**
 * Resolves once the mail server has accepted the message. It calls `onHandedOver` earlier, when the
 * server has the whole message, and may deliver it even if it never answers.
 */
export type SendMail = (mail: Mail, onHandedOver?: () => void) => Promise<void>;

export interface SmtpSettings {
  url: string;
  from: string;
  requireTls: boolean;
  deadlines?: typeof MAIL_DEADLINES;
}

export function smtpTransport({ url, requireTls }: SmtpSettings): Transporter {
  return createTransport({ url, requireTLS: requireTls });
}

export function smtpSender(settings: SmtpSettings): SendMail {
  const { from, deadlines = MAIL_DEADLINES } = settings;
  return async ({ stopUrl, ...mail }, onHandedOver) => {
    const sending = new AbortController();
    let deadline = setTimeout(() => sending.abort(), deadlines.toHandOverMs);
    function awaitAnswer(): void {
      clearTimeout(deadline);
      deadline = setTimeout(() => sending.abort(), deadlines.toAnswerMs);
      onHandedOver?.();
    }

    const transport = smtpTransport(settings);
    // nodemailer reads a message only when the server has asked for it.
    transport.use('stream', ({ message }, done) => {
      message.processFunc((content) => content.once('end', awaitAnswer));
      done();
    });
    await transport
      .sendMail({ ...mail, from, headers: headersFor(stopUrl), signal: sending.signal })
      .finally(() => clearTimeout(deadline));
  };
}

function headersFor(stopUrl: string | undefined): Record<string, string> {
  const headers = { 'Auto-Submitted': 'auto-generated' };
  if (!stopUrl) return headers;
  return {
    ...headers,
    'List-Unsubscribe': `<${stopUrl}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}
