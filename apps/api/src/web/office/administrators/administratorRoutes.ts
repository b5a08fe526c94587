import type { FastifyReply } from 'fastify';
import { logAccessChange } from '../../../account/accessLog.ts';
import { listAdministrators } from '../../../people/administrators.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import { idInPath, operatorsOnly } from '../access/guards.ts';
import { checkAddress, formSchema, type FormState } from '../pages/forms.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { companyPath } from '../paths.ts';
import { addAdministrator, removeAdministrator } from './changeAdministrators.ts';

const ROUTE = listPath(':companyId');

export const administratorRoutes: Routes = async (app, { db, log }) => {
  app.get(ROUTE, (_request, reply) => showAdministrators(db, reply, { typed: {} }));

  app.post(ROUTE, { schema: formSchema, onRequest: operatorsOnly }, async (request, reply) => {
    const { administrator, company, body } = request;
    const { values, form } = checkAddress(body);
    if (!values) return showAdministrators(db, reply.code(400), form);

    const { refusal } = await addAdministrator(db, administrator, {
      companyId: company.id,
      ...values,
    });
    if (refusal)
      return showAdministrators(db, reply.code(409), { ...form, problems: { email: refusal } });
    const notice = 'The administrator is added, and will get an e-mail that says so.';
    return redirectWithNotice(reply, listPath(company.id), notice);
  });

  app.post(
    `${ROUTE}/:administratorId/remove`,
    { onRequest: operatorsOnly },
    async (request, reply) => {
      const { administrator, company } = request;
      const id = idInPath(request, 'administratorId');
      const isRemoved = await removeAdministrator(db, administrator, { id, companyId: company.id });
      if (isRemoved) logAccessChange(log, { kind: 'admin-removed', id });
      const notice = isRemoved
        ? 'The administrator is removed and signed out.'
        : 'That administrator had already been removed.';
      return redirectWithNotice(reply, listPath(company.id), notice);
    },
  );
};

function listPath(companyId: string): string {
  return `${companyPath(companyId)}/administrators`;
}

async function showAdministrators(db: Db, reply: FastifyReply, form: FormState): Promise<string> {
  const administrators = await listAdministrators(db, reply.request.company.id);
  return showOfficePage(reply, 'administrators/administratorsPage', {
    title: 'Administrators',
    section: 'administrators',
    administrators,
    operators: await listAdministrators(db, null),
    form,
  });
}
