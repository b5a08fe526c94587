import { expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../../dev/mailbox/startMailbox.ts';
import { makeCertificate } from '../../../test/certificate.ts';
import { smtpSender } from './smtpSender.ts';

const MAIL = { to: 'dana@acme.example', subject: 'Hello', text: 'Welcome' };

async function senderAndMailbox(requireTls: boolean, serverOptions?) {
  const mailbox = await startMailbox(serverOptions);
  onTestFinished(mailbox.stop);
  return {
    mailbox,
    send: smtpSender({ url: mailbox.smtpUrl, from: 'fleet@acme.example', requireTls }),
  };
}

test('where TLS is required, nothing goes to a server without it', async () => {
  const { send, mailbox } = await senderAndMailbox(true);

  await expect(send(MAIL)).rejects.toThrow(/TLS/);
  expect(mailbox.messages).toEqual([]);
});

test('nothing goes to a server whose certificate is not trusted', async () => {
  const { cert, key, remove } = await makeCertificate();
  onTestFinished(remove);
  const { send } = await senderAndMailbox(true, { cert, key, authOptional: true });

  await expect(send(MAIL)).rejects.toThrow(/self-signed/);
});

test('a line break in a subject adds no recipient', async () => {
  const { send, mailbox } = await senderAndMailbox(false);

  await send({ ...MAIL, subject: 'Café\r\nBcc: sam@acme.example' });

  expect(mailbox.messages).toMatchObject([{ to: MAIL.to, subject: 'Café Bcc: sam@acme.example' }]);
});

test('a mail program is told where its own button can stop a mail', async () => {
  const { send, mailbox } = await senderAndMailbox(false);

  await send({ ...MAIL, stopUrl: 'https://fleet.example/stop' });

  expect(mailbox.messages[0].headerLines).toEqual(
    expect.arrayContaining([
      'List-Unsubscribe: <https://fleet.example/stop>',
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ]),
  );
});
