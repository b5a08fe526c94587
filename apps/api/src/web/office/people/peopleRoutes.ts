import { DISPLAY_NAME_LENGTH } from '@fleet/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../../platform/http/Routes.ts';
import { inviteeSchema, invitePerson } from '../invitations/invitePeople.ts';
import { EMAIL_PROBLEM, formCheck, formSchema, type FormState } from '../pages/forms.ts';
import { listQuerySchema } from '../pages/lists.ts';
import { redirectWithNotice } from '../pages/notices.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { peoplePath } from '../paths.ts';
import { STANDINGS } from '../standings.ts';
import { listPeople } from './readPeople.ts';

const ROUTE = peoplePath(':companyId');

const listSchema = {
  querystring: listQuerySchema.extend({ status: z.enum(['any', ...STANDINGS]).catch('any') }),
};

const checkInvitee = formCheck(inviteeSchema, {
  displayName: `Enter a name of up to ${DISPLAY_NAME_LENGTH.max} characters.`,
  email: EMAIL_PROBLEM,
  role: 'Choose a role.',
});

export const peopleRoutes: Routes = async (app, services) => {
  app.get(ROUTE, { schema: listSchema }, async ({ company, query }, reply) => {
    const list = await listPeople(services.db, company.id, query);
    return showOfficePage(reply, 'people/peoplePage', {
      title: 'People',
      section: 'people',
      list,
      query,
    });
  });

  app.get(`${ROUTE}/new`, async (_request, reply) => showInviteForm(reply, { typed: {} }));

  app.post(ROUTE, { schema: formSchema }, async ({ administrator, company, body }, reply) => {
    const { values, form } = checkInvitee(body);
    if (!values) return showInviteForm(reply.code(400), form);

    const { refusal } = await invitePerson(services, administrator, company.id, values);
    if (refusal) return showInviteForm(reply.code(409), { ...form, problems: { email: refusal } });
    return redirectWithNotice(reply, peoplePath(company.id), 'invited');
  });
};

function showInviteForm(reply: FastifyReply, form: FormState): Promise<string> {
  return showOfficePage(reply, 'people/invitePage', {
    title: 'Invite a person',
    section: 'people',
    form,
  });
}
