import { MINUTE_MS } from '@fleet/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Services } from '../services.ts';

declare module 'fastify' {
  interface FastifyReply {
    /** What the form did that this reply answers, or that led to this page. */
    notice: string | null;
  }
}

const LIFE_MS = MINUTE_MS;

const querySchema = z.object({ done: z.uuid() });

/** Ends a form by going to `path`, which says what was done. A notice never names a person. */
export function redirectWithNotice(
  reply: FastifyReply,
  path: string,
  notice: string | null,
): FastifyReply {
  reply.notice = notice;
  return reply.redirect(path, 303);
}

/** An address holds only a ticket that works once, so Back, a bookmark or a link shows no notice. */
export function deliverNotices(
  app: FastifyInstance,
  { db, now, publicUrl }: Services,
  sessionHashOf: (reply: FastifyReply) => Promise<string>,
): void {
  app.decorateReply('notice', null);

  app.addHook('onSend', async (_request, reply) => {
    if (reply.statusCode !== 303 || !reply.notice) return;
    const { ticket } = await db
      .insertInto('notices')
      .values({
        sessionHash: await sessionHashOf(reply),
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
      .where('sessionHash', '=', await sessionHashOf(reply))
      .where('expiresAt', '>', now().toISOString())
      .returning('text')
      .executeTakeFirst();
    reply.notice = notice?.text ?? null;
  });
}
