import { hash } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND_MS } from '@fleet/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Services } from '../services.ts';
import { deliverNotices, redirectWithNotice } from './notices.ts';

interface SentForm {
  sessionHash: string;
  formHash: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set while this request carries a form out. */
    sentForm?: SentForm;
  }
}

/** A copy waits no longer than this for the first, whose server may have stopped. */
const REMEMBERED_MS = 30 * SECOND_MS;
const LOOK_AGAIN_MS = 50;

const bodySchema = z.looseObject({ formId: z.string() });

/**
 * A double click sends a form twice, and the browser drops the first answer. So a copy waits for
 * the first, and is given its redirect and notice. A copy has the same `formId`, which is new each
 * time that a page is drawn, and the same values: Back can bring a page back to be filled in anew.
 * Until there is a session, `sessionIdOf` gives the id of the attempt to sign in.
 */
export function carryOutFormsOnce(
  app: FastifyInstance,
  services: Services,
  sessionIdOf: (reply: FastifyReply) => string | Promise<string>,
): void {
  const sessionHashOf = async (reply: FastifyReply): Promise<string> =>
    hash('sha256', await sessionIdOf(reply));
  app.decorateRequest('sentForm');

  app.addHook('preValidation', async (request, reply) => {
    const { data: body } = bodySchema.safeParse(request.body);
    if (!body) return;
    const { formId, ...fields } = body;
    const form = {
      sessionHash: await sessionHashOf(reply),
      formHash: hash('sha256', JSON.stringify([formId, request.url, fields])),
    };
    while (!(await claim(services, form))) {
      const first = await services.db
        .selectFrom('sentForms')
        .selectAll()
        .where((eb) => eb.and(form))
        .executeTakeFirst();
      if (first?.location) return redirectWithNotice(reply, first.location, first.notice);
      await pause(LOOK_AGAIN_MS);
    }
    request.sentForm = form;
    request.body = fields;
  });

  app.addHook('onSend', async (request, reply) => {
    const { sentForm } = request;
    // If the database fails here, the error's page passes through this hook too.
    request.sentForm = undefined;
    if (sentForm) await keepAnswer(services, sentForm, reply);
  });

  // After the hook above, so that each copy gets a ticket of its own for the notice.
  deliverNotices(app, services, sessionHashOf);
}

/** False for a copy. A session's next form takes the place of its last, which it may have undone. */
async function claim({ db, now }: Services, form: SentForm): Promise<boolean> {
  const expiresAt = new Date(now().getTime() + REMEMBERED_MS);
  const row = { ...form, location: null, notice: null, expiresAt };
  const claimed = await db
    .insertInto('sentForms')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('sessionHash')
        .doUpdateSet(row)
        .where((eb) =>
          eb.or([
            eb('sentForms.formHash', '<>', form.formHash),
            eb('sentForms.expiresAt', '<=', now().toISOString()),
          ]),
        ),
    )
    .returning('formHash')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** An answer that is no redirect, such as a refusal, can be worked out again. */
async function keepAnswer({ db }: Services, form: SentForm, reply: FastifyReply): Promise<void> {
  const location = reply.getHeader('location')?.toString();
  const change = location
    ? db
        .updateTable('sentForms')
        .set({ location, notice: reply.notice })
        .where((eb) => eb.and(form))
    : db.deleteFrom('sentForms').where((eb) => eb.and(form));
  await change.execute();
}
