import { once } from 'node:events';
import { createServer } from 'node:http';
import type { FastifyServerOptions } from 'fastify';
import { listeningPort } from '../dev/listeningPort.ts';
import { startMailbox } from '../dev/mailbox/startMailbox.ts';
import { buildApp } from '../src/app/buildApp.ts';
import { randomSignInCode } from '../src/people/signIn/codes/signInCodes.ts';
import type { Database } from '../src/platform/db/database.ts';
import { smtpSender } from '../src/platform/mail/smtpSender.ts';
import type { Services } from '../src/platform/services.ts';
import { authorizeOverHttp, signInOverHttp } from './signInOverHttp.ts';
import { testServices } from './testServices.ts';

/** The API on a free loopback port, mailing random sign-in codes to a real SMTP server. */
export async function startHttpApi(
  database: Database,
  overrides: Partial<Services> = {},
  serverOptions: FastifyServerOptions = {},
) {
  // The port is taken first, because the API must know its own address when it is built.
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  // Otherwise a busy test can reuse an idle connection just as the server drops it.
  server.keepAliveTimeout = 0;
  const url = `http://127.0.0.1:${listeningPort(server)}`;

  const mailbox = await startMailbox();
  const services = await testServices(database, {
    publicUrl: url,
    newSignInCode: randomSignInCode,
    sendMail: smtpSender({ url: mailbox.smtpUrl, from: 'fleet@test.example', requireTls: false }),
    ...overrides,
  });
  const app = await buildApp(services, serverOptions);
  await app.ready();
  server.on('request', app.routing);

  return {
    url,
    services,
    mailbox,
    authorize: (email: string) => authorizeOverHttp({ url, mailbox }, email),
    signIn: (email: string) => signInOverHttp({ url, mailbox }, email),
    async stop() {
      server.close().closeAllConnections();
      await Promise.all([app.close(), mailbox.stop()]);
    },
  };
}
