import { expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../../dev/mailbox/startMailbox.ts';
import { testLog } from '../../../test/createTestDatabase.ts';
import { startDrippingMailbox } from '../../../test/startDrippingMailbox.ts';
import { MAIL_DEADLINES, smtpSender } from './smtpSender.ts';
import { tryToMail } from './tryToMail.ts';

const MAIL = { to: 'dana@acme.example', subject: 'Hello', text: 'Welcome' };

function mailTo(mailbox, deadlines = {}) {
  onTestFinished(mailbox.stop);
  const sendMail = smtpSender({
    url: mailbox.smtpUrl,
    from: 'fleet@acme.example',
    requireTls: false,
    deadlines: { ...MAIL_DEADLINES, ...deadlines },
  });
  return tryToMail({ sendMail, log: testLog }, MAIL);
}

test('a server that drips before it has the message is given up as an outage', async () => {
  const mailbox = await startDrippingMailbox((sent) => sent.includes('RCPT TO'));

  expect(await mailTo(mailbox, { toHandOverMs: 1000 })).toBe('outage');
});

test('a message counts as sent when its server drips after taking it', async () => {
  const mailbox = await startDrippingMailbox((sent) => /^\.\r$/m.test(sent));

  expect(await mailTo(mailbox, { toAnswerMs: 1000 })).toBe('sent');
});

test.each([
  [451, 'deferred'],
  [554, 'refused'],
])('a message that is answered with %i is %s', async (responseCode, outcome) => {
  const answer = Object.assign(new Error('No'), { responseCode });

  expect(await mailTo(await startMailbox(undefined, () => Promise.reject(answer)))).toBe(outcome);
});
