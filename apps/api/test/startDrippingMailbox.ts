import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { listeningPort } from '../dev/listeningPort.ts';
import { startMailbox } from '../dev/mailbox/startMailbox.ts';

const DRIP_MS = 100;

/** A mailbox whose answer never ends, once a client has sent something that `dripsAfter` accepts. */
export async function startDrippingMailbox(dripsAfter: (sent: string) => boolean) {
  const mailbox = await startMailbox();
  const clients = new Set<Socket>();
  const front = createServer((client) => {
    const server = connect(mailbox.port, '127.0.0.1');
    let drip;
    clients.add(client);
    server.on('data', (answer) => drip ?? client.write(answer));
    client.on('data', (sent) => {
      if (dripsAfter(String(sent))) drip ??= setInterval(() => client.write('250-\r\n'), DRIP_MS);
      server.write(sent);
    });
    client.on('close', () => {
      clearInterval(drip);
      server.destroy();
    });
    for (const socket of [client, server]) socket.on('error', () => client.destroy());
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');

  return {
    ...mailbox,
    smtpUrl: `smtp://127.0.0.1:${listeningPort(front)}`,
    stop() {
      front.close();
      for (const client of clients) client.destroy();
      return mailbox.stop();
    },
  };
}
