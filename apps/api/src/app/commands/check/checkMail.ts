import { SECOND_MS } from '@fleet/domain';
import { createLog } from '../../../platform/createLog.ts';
import { smtpSender, smtpTransport, type SmtpSettings } from '../../../platform/mail/smtpSender.ts';
import { waitAtMost } from '../../../platform/waitAtMost.ts';
import type { Finding } from './Finding.ts';

const PATIENCE_SEC = 20;

const TEST_MAIL = {
  subject: 'A test from Fleet Driving Analysis',
  text: 'Mail works. Sign-in codes and invitations will come from this sender.',
};

/** By nodemailer's error codes. */
const REMEDIES: Record<string, string> = {
  EAUTH: 'correct the user and password in SMTP_URL, and percent-encode them',
  EENVELOPE: 'check the recipient, and that SMTP_URL’s user may send as MAIL_FROM',
  EMESSAGE: 'check that SMTP_URL’s user may send as MAIL_FROM',
};
const USUAL_REMEDY = 'check the host and port in SMTP_URL, and its smtp:// or smtps://';

export async function checkMail(smtp: SmtpSettings, to?: string): Promise<Finding> {
  const attempt = (to ? sendTestMail(smtp, to) : signIn(smtp)).catch(
    ({ message, code = '' }: NodeJS.ErrnoException) => ({
      fix: `It failed (${message}): ${REMEDIES[code] ?? USUAL_REMEDY}.`,
    }),
  );
  const finding = await waitAtMost(PATIENCE_SEC * SECOND_MS, attempt, createLog('warn'));
  if (finding !== 'under_way') return finding;
  return { fix: `The server did not answer in ${PATIENCE_SEC} seconds: ${USUAL_REMEDY}.` };
}

async function signIn(smtp: SmtpSettings): Promise<Finding> {
  await smtpTransport(smtp).verify();
  return { ok: 'The server lets us in. To try MAIL_FROM too, add --mail-to YOUR_ADDRESS.' };
}

async function sendTestMail(smtp: SmtpSettings, to: string): Promise<Finding> {
  await smtpSender(smtp)({ to, ...TEST_MAIL });
  return { ok: `The server took a message for ${to}. See that it arrives, and not as spam.` };
}
