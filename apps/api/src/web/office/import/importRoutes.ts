import multipart from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../../platform/http/Routes.ts';
import { inviteAll } from '../invitations/invitePeople.ts';
import { PAGE_SIZE } from '../pages/lists.ts';
import { redirectWithNotice } from '../pages/notices.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { COMPANY_ROUTE, peoplePath } from '../paths.ts';
import { FileProblem } from './FileProblem.ts';
import { inviteeListSchema, writeInviteeList } from './inviteeList.ts';
import { MAX_FILE_BYTES, MAX_FILE_MB, MAX_PEOPLE } from './limits.ts';
import { planImport } from './planImport.ts';
import { readStaffFile } from './readStaffFile.ts';

const ROUTE = `${COMPANY_ROUTE}/import`;
/** Room for the form's own lines around the file. */
const MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 4096;
const TOO_LARGE = `The file is larger than ${MAX_FILE_MB} MB. Remove other columns, or send it in parts.`;

const confirmOptions = {
  schema: { body: z.object({ invitees: inviteeListSchema }) },
  bodyLimit: MAX_UPLOAD_BYTES,
};

export const importRoutes: Routes = async (app, services) => {
  await app.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, parts: 1 } });

  app.get(ROUTE, async (_request, reply) => showUploadForm(reply));

  app.post(ROUTE, async (request, reply) => {
    try {
      const file = readStaffFile(await receiveFile(request));
      const plan = await planImport(services.db, request.company.id, file);
      return showOfficePage(reply, 'import/previewPage', {
        title: 'Check the import',
        section: 'people',
        file,
        plan,
        shownInvitees: plan.invitees.slice(0, PAGE_SIZE),
        inviteeList: writeInviteeList(plan.invitees),
      });
    } catch (error) {
      if (!(error instanceof FileProblem)) throw error;
      return showUploadForm(reply.code(400), { file: error.message });
    }
  });

  app.post(`${ROUTE}/confirm`, confirmOptions, async ({ administrator, company, body }, reply) => {
    await inviteAll(services, administrator, company.id, body.invitees);
    return redirectWithNotice(reply, peoplePath(company.id), 'imported');
  });
};

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES)
    throw new FileProblem(TOO_LARGE);
  try {
    const upload = await request.file();
    return (await upload?.toBuffer()) ?? Buffer.alloc(0);
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new FileProblem(isTooLarge ? TOO_LARGE : 'The file did not arrive whole. Send it again.');
  }
}

function showUploadForm(reply: FastifyReply, problems?: { file: string }): Promise<string> {
  return showOfficePage(reply, 'import/uploadPage', {
    title: 'Import a CSV',
    section: 'people',
    form: { typed: {}, problems },
    maxFileMb: MAX_FILE_MB,
    maxPeople: MAX_PEOPLE,
  });
}
