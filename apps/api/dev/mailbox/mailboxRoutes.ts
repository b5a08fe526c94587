import type { FastifyPluginAsync } from 'fastify';
import { pageTemplate, sendPage } from '../../src/platform/pages/pageTemplate.ts';
import { setUpPages } from '../../src/platform/pages/setUpPages.ts';
import { readStylesheet, serveStylesheet } from '../../src/platform/pages/stylesheets.ts';
import type { Mailbox } from './startMailbox.ts';

export const MAILBOX_PATH = '/dev/mailbox';
const SHOWN_MESSAGES = 100;
const RELOAD_SEC = 5;

const stylesheet = readStylesheet(new URL('mailbox.css', import.meta.url));
const mailboxPage = pageTemplate(new URL('mailboxPage.eta', import.meta.url), [stylesheet]);

/** The newest messages: a page for a browser, and a JSON list for any other caller. */
export const mailboxRoutes: FastifyPluginAsync<{ mailbox: Mailbox }> = async (app, { mailbox }) => {
  await setUpPages(app);
  serveStylesheet(app, stylesheet);

  app.get(MAILBOX_PATH, async (request, reply) => {
    const messages = mailbox.messages.slice(0, SHOWN_MESSAGES);
    if (!request.headers.accept?.includes('text/html')) return messages;
    reply.header('refresh', RELOAD_SEC);
    return sendPage(reply, mailboxPage({ title: 'Development mailbox', messages }));
  });
};
