import { lineOfText } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Db } from '../../../platform/db/database.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import { idInPath } from '../access/guards.ts';
import { formShowing, savedNotice } from '../pages/edits.ts';
import { formCheck, formSchema, type FormState } from '../pages/forms.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { countOfPeople, formatCount } from '../pages/wording.ts';
import { teamsPath } from '../paths.ts';
import { addressesIn } from './addressesIn.ts';
import {
  deleteTeam,
  makeTeam,
  renameTeam,
  TEAM_NAME_LENGTH,
  withTeams,
  type TeamKey,
} from './changeTeam.ts';
import { moveToTeam } from './moveToTeam.ts';
import { readTeam, readTeams } from './readTeams.ts';

const LIST_ROUTE = teamsPath(':companyId');
const ROUTE = `${LIST_ROUTE}/:teamId`;

const MOST_PASTED_ADDRESSES = 5000;
const MAX_PASTED_BYTES = 1024 * 1024;

const checkName = formCheck(
  z.object({
    name: lineOfText(TEAM_NAME_LENGTH).transform((name) => name.normalize().replace(/\s+/g, ' ')),
  }),
  { name: `Enter a name of up to ${TEAM_NAME_LENGTH.max} characters.` },
);

const checkAddresses = formCheck(
  z.object({
    addresses: z
      .string()
      .transform(addressesIn)
      .pipe(z.array(z.string()).min(1).max(MOST_PASTED_ADDRESSES)),
  }),
  { addresses: `Paste from 1 to ${formatCount(MOST_PASTED_ADDRESSES)} e-mail addresses.` },
);

export const teamRoutes: Routes = async (app, { db }) => {
  app.get(LIST_ROUTE, (_request, reply) => showTeams(db, reply));
  app.get(ROUTE, (_request, reply) => showTeam(db, reply, 'teamPage'));
  app.get(`${ROUTE}/rename`, (_request, reply) => showTeam(db, reply, 'renamePage'));
  app.get(`${ROUTE}/delete`, (_request, reply) => showTeam(db, reply, 'deletePage'));

  app.post(LIST_ROUTE, { schema: formSchema }, async ({ administrator, company, body }, reply) => {
    const { values, form } = checkName(body);
    if (!values) return showTeams(db, reply.code(400), form);

    const { refusal } = await makeTeam(db, administrator, company.id, values.name);
    if (refusal) return showTeams(db, reply.code(409), { ...form, problems: { name: refusal } });
    return redirectWithNotice(
      reply,
      teamsPath(company.id),
      'The team is made. Open it to put people in it.',
    );
  });

  app.post(`${ROUTE}/rename`, { schema: formSchema }, async (request, reply) => {
    const { values, form } = checkName(request.body);
    if (!values) return showTeam(db, reply.code(400), 'renamePage', form);

    const sent = { ...values, shown: request.body.shown };
    const { changes, conflict } = await renameTeam(db, request.administrator, keyOf(request), sent);
    if (conflict) return showTeam(db, reply.code(409), 'renamePage', conflict);
    return redirectWithNotice(reply, pageOf(request), savedNotice(changes));
  });

  app.post(
    `${ROUTE}/people`,
    { schema: formSchema, bodyLimit: MAX_PASTED_BYTES },
    async (request, reply) => {
      const { values, form } = checkAddresses(request.body);
      if (!values) return showTeam(db, reply.code(400), 'teamPage', form);

      const key = keyOf(request);
      const found = await withTeams(db, key.companyId, (trx, teams) =>
        moveToTeam(trx, request.administrator, { ...key, teams }, 'email', values.addresses),
      );
      const unknown = new Set(values.addresses).difference(new Set(found));
      if (unknown.size === 0)
        return redirectWithNotice(reply, pageOf(request), 'All of those people are in this team.');
      return showTeam(db, reply, 'teamPage', {
        typed: { addresses: [...unknown].join('\n') },
        problems: {
          addresses: `Nobody in this company has the addresses that are left here. Found and put in the team: ${countOfPeople(found.length)}.`,
        },
      });
    },
  );

  app.post(`${ROUTE}/delete`, async (request, reply) => {
    const isDeleted = await deleteTeam(db, request.administrator, keyOf(request));
    const notice = isDeleted ? 'The team is deleted.' : 'That team had already been deleted.';
    return redirectWithNotice(reply, teamsPath(request.company.id), notice);
  });
};

async function showTeams(
  db: Db,
  reply: FastifyReply,
  form: FormState = { typed: {} },
): Promise<string> {
  return showOfficePage(reply, 'teams/teamsPage', {
    title: 'Teams',
    section: 'teams',
    ...(await readTeams(db, reply.request.company.id)),
    form,
  });
}

async function showTeam(
  db: Db,
  reply: FastifyReply,
  page: string,
  form?: FormState,
): Promise<string> {
  const team = await readTeam(db, keyOf(reply.request));
  return showOfficePage(reply, `teams/${page}`, {
    title: team.name,
    section: 'teams',
    team,
    path: pageOf(reply.request),
    form: form ?? formShowing({ name: team.name }),
  });
}

function keyOf(request: FastifyRequest): TeamKey {
  return { companyId: request.company.id, teamId: idInPath(request, 'teamId').toLowerCase() };
}

function pageOf(request: FastifyRequest): string {
  const { companyId, teamId } = keyOf(request);
  return `${teamsPath(companyId)}/${teamId}`;
}
