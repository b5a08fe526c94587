import { HELP_NOTE_LENGTH, helpNoteSchema, SHARED_WEEK_MIN_TRIPS } from '@fleet/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Db } from '../../../platform/db/database.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { answerHelpRequest } from '../../../progress/help/answerHelpRequest.ts';
import {
  countHelpRequests,
  findHelpRequest,
  listHelpRequests,
} from '../../../progress/help/listHelpRequests.ts';
import { idInPath, pageNotFound } from '../../office/access/guards.ts';
import { SECTIONS } from '../pages/sections.ts';
import { showManagerPage } from '../pages/showManagerPage.ts';
import { HELP_WORDS } from './words/helpWords.ts';

const { path } = SECTIONS.help;
const noteFormSchema = { body: z.object({ text: z.string() }) };

export const helpRoutes: Routes = async (app, { db, now }) => {
  app.get(path, async ({ manager, reader }, reply) => {
    const words = HELP_WORDS[reader.language];
    return showManagerPage(reply, 'help/requestsPage', {
      title: words.title,
      section: 'help',
      words,
      path,
      requests: await listHelpRequests(db, manager, reader),
      total: (await countHelpRequests(db, manager)).open,
    });
  });

  app.get(`${path}/:requestId`, async (_request, reply) => showRequest(db, reply));

  app.post(`${path}/:requestId`, { schema: noteFormSchema }, async (request, reply) => {
    const id = idInPath(request, 'requestId');
    const { data: text } = helpNoteSchema.safeParse(request.body.text);
    if (!text) return showRequest(db, reply.code(400), request.body);
    await answerHelpRequest(db, request.manager, { id, text }, now());
    return reply.redirect(`${path}/${id}`, 303);
  });
};

async function showRequest(
  db: Db,
  reply: FastifyReply,
  refused?: { text: string },
): Promise<string> {
  const { manager, reader } = reply.request;
  const id = idInPath(reply.request, 'requestId');
  const request = await findHelpRequest(db, manager, id, reader);
  if (!request) throw pageNotFound();
  return showManagerPage(reply, 'help/requestPage', {
    title: request.driverName,
    section: 'help',
    words: HELP_WORDS[reader.language],
    path,
    request,
    refused,
    longestNote: HELP_NOTE_LENGTH.max,
    fewestTrips: SHARED_WEEK_MIN_TRIPS,
  });
}
