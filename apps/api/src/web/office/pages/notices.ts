import { MINUTE_MS } from '@fleet/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Services } from '../../../platform/services.ts';
import { sessionHashOf } from '../cookies.ts';

declare module 'fastify' {
  interface FastifyReply {
    /** What the form did that this reply answers, or that led to this page. */
    notice: string | null;
  }
}

const NOTICES = {
  company_registered: 'The company is registered. Now name its first administrator.',
  company_suspended: 'The company is suspended.',
  company_reactivated: 'The company is active again. Its people can sign in.',
  saved: 'The change is saved.',
  administrator_added: 'The administrator is added, and will get an e-mail that says so.',
  administrator_removed: 'The administrator is removed and signed out.',
  invited: 'The invitation is on its way.',
  invited_just_now: 'An invitation was requested minutes ago, so no second one was sent.',
  reminded: 'The reminders are on their way.',
  nobody_to_remind:
    'No reminder was sent. Everyone has set the app up, or was invited or reminded minutes ago.',
  imported: 'The import is done. The invitations are on their way.',
  person_deactivated: 'This person is deactivated.',
  person_reactivated: 'This person can sign in again.',
  person_erased: 'The person and all their data are erased.',
  team_listed: 'The team is in the list. Open it to put people in it.',
  team_gone: 'That team no longer exists.',
  all_in_team: 'All of those people are in this team.',
  nobody_ticked: 'Nobody was ticked, so nothing has changed.',
};

const noticesByKey = new Map(Object.entries(NOTICES));

const LIFE_MS = MINUTE_MS;

const querySchema = z.object({ done: z.uuid() });

/** Ends a form by going to `path`, which says what was done. A notice never names a person. */
export function redirectWithNotice(
  reply: FastifyReply,
  path: string,
  notice: string | null,
): FastifyReply {
  reply.notice = noticesByKey.get(notice ?? '') ?? notice;
  return reply.redirect(path, 303);
}

/** An address holds only a ticket that works once, so Back, a bookmark or a link shows no notice. */
export function deliverNotices(app: FastifyInstance, services: Services): void {
  const { db, now, publicUrl } = services;
  app.decorateReply('notice', null);

  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode !== 303 || !reply.notice) return;
    const { ticket } = await db
      .insertInto('notices')
      .values({
        sessionHash: sessionHashOf(services, request),
        text: reply.notice,
        expiresAt: new Date(now().getTime() + LIFE_MS),
      })
      .returning('ticket')
      .executeTakeFirstOrThrow();
    const next = new URL(String(reply.getHeader('location')), publicUrl);
    next.searchParams.set('done', ticket);
    reply.header('location', next.pathname + next.search + next.hash);
  });

  app.addHook('onRequest', async (request, reply) => {
    const ticket = querySchema.safeParse(request.query).data?.done;
    if (!ticket) return;
    const notice = await db
      .deleteFrom('notices')
      .where('ticket', '=', ticket)
      .where('sessionHash', '=', sessionHashOf(services, request))
      .where('expiresAt', '>', now().toISOString())
      .returning('text')
      .executeTakeFirst();
    reply.notice = notice?.text ?? null;
  });
}
