import type { FastifyPluginAsync } from 'fastify';
import { serveAssets } from '../../src/platform/pages/serveAssets.ts';
import { setUpPages } from '../../src/platform/pages/setUpPages.ts';
import type { Mailbox } from './startMailbox.ts';

export const MAILBOX_PATH = '/dev/mailbox';
const SHOWN_MESSAGES = 100;
const RELOAD_SEC = 5;

/** The newest messages: a page for a browser, and a JSON list for any other caller. */
export const mailboxRoutes: FastifyPluginAsync<{ mailbox: Mailbox }> = async (app, { mailbox }) => {
  await setUpPages(app);
  await serveAssets(app, '/assets/dev', new URL('assets', import.meta.url));

  app.get(MAILBOX_PATH, async (request, reply) => {
    const messages = mailbox.messages.slice(0, SHOWN_MESSAGES);
    if (!request.headers.accept?.includes('text/html')) return messages;
    reply.header('refresh', RELOAD_SEC);
    return reply.viewAsync('dev/mailbox/mailboxPage', {
      title: 'Development mailbox',
      stylesheets: ['/assets/dev/mailbox.css'],
      messages,
    });
  });
};
