import { helpNoteSchema, newHelpRequestSchema } from '@fleet/domain';
import { z } from 'zod';
import { editOnce } from '../../people/editOnce.ts';
import { managersOnly } from '../../people/managersOnly.ts';
import type { Routes } from '../../platform/http/Routes.ts';
import { idParams, replies } from '../../platform/http/schemas.ts';
import { answerHelpRequest } from './answerHelpRequest.ts';
import { askForHelp, stopHelp } from './askForHelp.ts';

const byId = { params: idParams, response: replies(idParams) };

const schemas = {
  ask: {
    ...byId,
    summary: 'Ask my managers for help with a tip, which shares my weeks from this one on',
    body: newHelpRequestSchema,
  },
  stop: { ...byId, summary: 'Stop my request for help, and all that it shares' },
  answer: {
    ...byId,
    summary: 'Answer a request for help with a note (managers)',
    body: z.object({ text: helpNoteSchema }),
  },
};

/** Both sides read requests in the overview. */
export const helpRoutes: Routes = async (app, { db, now }) => {
  app.put('/help-requests/:id', { schema: schemas.ask }, async (request) => {
    const key = { userId: request.user.id, id: request.params.id };
    await editOnce(db, request, (trx) => askForHelp(trx, key, request.body, now()));
    return request.params;
  });

  app.delete('/help-requests/:id', { schema: schemas.stop }, async (request) => {
    const key = { userId: request.user.id, id: request.params.id };
    await editOnce(db, request, (trx) => stopHelp(trx, key, now()));
    return request.params;
  });

  app.post(
    '/help-requests/:id/notes',
    { schema: schemas.answer, onRequest: managersOnly },
    async ({ user, params, body }) => {
      await answerHelpRequest(db, user, { ...params, ...body }, now());
      return params;
    },
  );
};
