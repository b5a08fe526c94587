import multipart from '@fastify/multipart';
import { localDate, type Team } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { logAccessChange } from '../../../account/accessLog.ts';
import { listTeams } from '../../../people/teams/management.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { COMPANY_ROUTE, peoplePath } from '../paths.ts';
import { takenAddresses } from '../takenAddresses.ts';
import { withTeams } from '../teams/changeTeam.ts';
import { applyImport } from './applyImport.ts';
import { type PreviewForm, readChoices } from './choices.ts';
import { FileProblem } from './FileProblem.ts';
import { MAX_FILE_BYTES, MAX_FILE_MB, MAX_PEOPLE } from './limits.ts';
import { readMembers } from './members.ts';
import { packedFileSchema } from './packedFile.ts';
import { fingerprintOf, planImport } from './planImport.ts';
import { readStaff, type StaffRow } from './readStaff.ts';
import { readTable } from './readTable.ts';
import { obstacleTo, type Preview, showPreview } from './showPreview.ts';

const ROUTE = `${COMPANY_ROUTE}/import`;
/** Room for the form's own lines around the file. */
const MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 4096;
const TOO_LARGE = `The file is larger than ${MAX_FILE_MB} MB. Remove other columns, or send it in parts.`;
const LOOK_AGAIN =
  'Nothing was imported, because your choices or the company’s people have changed since the preview. Check this new one.';

const previewOptions = {
  schema: { body: z.object({ packedFile: packedFileSchema }).catchall(z.string()) },
  bodyLimit: MAX_UPLOAD_BYTES,
};

type Reading = Omit<Preview, 'teams' | 'plan'> & { staff: StaffRow[] };

export const importRoutes: Routes = async (app, { db, log, now }) => {
  await app.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, parts: 1 } });

  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof FileProblem)) throw error;
    return showUploadForm(reply.code(400), { file: error.message });
  });

  function read({ company }: FastifyRequest, file: Buffer, form?: PreviewForm): Reading {
    const table = readTable(file);
    const choices = readChoices(table, form);
    const staff = readStaff(table, choices, localDate(now().getTime(), company.timeZone));
    return { file, table, choices, staff, form: form ?? {} };
  }

  async function preview(reply: FastifyReply, reading: Reading): Promise<string> {
    const teams = await listTeams(db, reply.request.company.id);
    return showPreview(reply, await compare(db, reply.request, reading, teams));
  }

  app.get(ROUTE, async (_request, reply) => showUploadForm(reply));

  app.post(ROUTE, async (request, reply) =>
    preview(reply, read(request, await receiveFile(request))),
  );

  app.post(`${ROUTE}/preview`, previewOptions, async (request, reply) => {
    const { packedFile, ...form } = request.body;
    return preview(reply, read(request, packedFile, form));
  });

  app.post(`${ROUTE}/confirm`, previewOptions, async (request, reply) => {
    const { packedFile, ...form } = request.body;
    const reading = read(request, packedFile, form);
    const setting = {
      actor: request.administrator,
      companyId: request.company.id,
      form,
      now: now(),
    };

    const outcome = await withTeams(db, setting.companyId, async (trx, teams) => {
      const fresh = await compare(trx, request, reading, teams);
      const isAsShown = fingerprintOf(fresh.plan) === form.plan && !obstacleTo(fresh);
      return isAsShown ? applyImport(trx, fresh.plan, { ...setting, teams }) : fresh;
    });
    if ('plan' in outcome) return showPreview(reply.code(409), outcome, LOOK_AGAIN);

    for (const change of outcome.accessChanges) logAccessChange(log, change);
    return redirectWithNotice(reply, peoplePath(setting.companyId), outcome.notice);
  });
};

/** Sets a file beside the company as it is now. */
async function compare(
  db: Db,
  { administrator, company }: FastifyRequest,
  { staff, ...reading }: Reading,
  teams: Team[],
): Promise<Preview> {
  const members = await readMembers(db, administrator, company.id);
  const taken = await takenAddresses(
    db,
    company.id,
    staff.map(({ email }) => email),
  );
  return { ...reading, teams, plan: planImport(staff, { members, teams, taken }) };
}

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
