import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { listeningPort } from '../listeningPort.ts';

const LOOPBACK = '127.0.0.1';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  headerLines: string[];
  receivedAt: string;
  /** The sign-in code, in a message that carries one. */
  code: string | null;
}

export interface Mailbox {
  port: number;
  smtpUrl: string;
  /** Newest first. */
  messages: ReceivedMail[];
  /** The code that was last mailed to `address`. */
  latestCode: (address: string) => string;
  stop: () => Promise<void>;
}

/** A real SMTP server on loopback, which keeps messages in place of delivering them. */
export async function startMailbox(
  options: SMTPServerOptions = { disabledCommands: ['AUTH', 'STARTTLS'] },
  beforeAnswer: (to: string) => Promise<unknown> = async () => {},
): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    ...options,
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', ...mail }) => {
        const headerLines = mail.headerLines.map(({ line }) => line);
        const code = text.match(/ code .* (\d{6})$/m)?.[1] ?? null;
        const receivedAt = new Date().toISOString();
        for (const { address } of envelope.rcptTo) {
          messages.unshift({ to: address, subject, text, headerLines, receivedAt, code });
        }
        beforeAnswer(envelope.rcptTo[0].address).then(() => done(), done);
      }, done);
    },
  });
  // A sender that hangs up, as on a certificate that it distrusts, sees the error on its own side.
  smtp.on('error', () => {});
  const server = smtp.listen(0, LOOPBACK);
  await once(server, 'listening');
  const port = listeningPort(server);

  return {
    port,
    smtpUrl: `smtp://${LOOPBACK}:${port}`,
    messages,
    latestCode(address) {
      const code = messages.find((mail) => mail.to === address.toLowerCase() && mail.code)?.code;
      if (!code) throw new Error(`No sign-in code was mailed to ${address}`);
      return code;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
