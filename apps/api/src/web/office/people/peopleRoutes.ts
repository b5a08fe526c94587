import { stringify } from 'node:querystring';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { listTeams } from '../../../people/teams/management.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import { INVITED, inviteeSchema } from '../invitations/invitePeople.ts';
import { formCheck, formSchema, tickedIds, type FormState } from '../pages/forms.ts';
import { listQuerySchema } from '../pages/lists.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { peoplePath } from '../paths.ts';
import { STANDINGS } from '../standings.ts';
import { withTeams } from '../teams/changeTeam.ts';
import { moveToTeam } from '../teams/moveToTeam.ts';
import { inviteAndPlace } from './changePerson.ts';
import { DETAILS_PROBLEMS } from './details.ts';
import { NO_TEAM, teamIdOf, teamsChosenIn } from './placement.ts';
import { countSetUp, listPeople } from './readPeople.ts';

const ROUTE = peoplePath(':companyId');

const querystring = listQuerySchema.extend({
  status: z.enum(['any', ...STANDINGS]).catch('any'),
  team: z.uuid().or(z.literal(NO_TEAM)).catch('any'),
});
const listSchema = {
  querystring: querystring.extend({ ticked: z.coerce.boolean().default(false) }),
};
const moveSchema = { querystring, body: z.looseObject({ team: z.string().min(1) }) };

const checkInvitee = formCheck(inviteeSchema, { ...DETAILS_PROBLEMS, role: 'Choose a role.' });

export const peopleRoutes: Routes = async (app, services) => {
  const { db } = services;

  app.get(ROUTE, { schema: listSchema }, async ({ company, query }, reply) => {
    const list = await listPeople(db, company.id, query);
    return showOfficePage(reply, 'people/peoplePage', {
      title: 'People',
      section: 'people',
      list,
      query,
      progress: await countSetUp(db, company.id),
      teams: await listTeams(db, company.id),
    });
  });

  app.post(`${ROUTE}/team`, { schema: moveSchema }, async (request, reply) => {
    const { administrator, company, query, body } = request;
    const personIds = tickedIds(body);
    const move = { companyId: company.id, teamId: teamIdOf(body.team) };
    const found = await withTeams(db, company.id, (trx, teams) =>
      moveToTeam(trx, administrator, { ...move, teams }, 'id', personIds),
    );
    const sameList = `${peoplePath(company.id)}?${stringify(query)}`;
    const notice =
      found.length > 0
        ? `The ticked people are in ${move.teamId ? 'that' : 'no'} team.`
        : 'Nobody was ticked, so nothing has changed.';
    return redirectWithNotice(reply, sameList, notice);
  });

  app.get(`${ROUTE}/new`, async (_request, reply) => showInviteForm(db, reply, { typed: {} }));

  app.post(ROUTE, { schema: formSchema }, async ({ administrator, company, body }, reply) => {
    const chosen = teamsChosenIn(body);
    const { values, form } = checkInvitee({ ...body, ...chosen });
    if (!values) return showInviteForm(db, reply.code(400), form);

    const problems = await inviteAndPlace(services, administrator, company.id, values, chosen);
    if (problems) return showInviteForm(db, reply.code(409), { ...form, problems });
    return redirectWithNotice(reply, peoplePath(company.id), INVITED);
  });
};

async function showInviteForm(db: Db, reply: FastifyReply, form: FormState): Promise<string> {
  return showOfficePage(reply, 'people/invitePage', {
    title: 'Invite a person',
    section: 'people',
    teams: await listTeams(db, reply.request.company.id),
    form,
  });
}
