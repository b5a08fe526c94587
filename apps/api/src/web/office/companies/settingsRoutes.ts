import type { FastifyReply } from 'fastify';
import type { Routes } from '../../../platform/http/Routes.ts';
import type { Services } from '../../../platform/services.ts';
import { operatorsOnly } from '../access/guards.ts';
import { formSchema, type FormState } from '../pages/forms.ts';
import { redirectWithNotice } from '../pages/notices.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { companyPath } from '../paths.ts';
import { changeSettings, setCompanyStatus } from './changeCompany.ts';
import {
  checkDetails,
  checkRetention,
  checkRules,
  CHOICE_NAMES,
  type CompanySettings,
  TIME_ZONES,
} from './companyForms.ts';

const ROUTE = settingsPath(':companyId');
const FOR_OPERATORS = { onRequest: operatorsOnly };

export const settingsRoutes: Routes = async (app, services) => {
  app.get(ROUTE, async (_request, reply) => showSettings(reply, { typed: {} }));

  app.post(`${ROUTE}/rules`, { schema: formSchema }, ({ body }, reply) =>
    saveSettings(services, reply, checkRules(body)),
  );

  app.post(`${ROUTE}/retention`, { schema: formSchema }, ({ body }, reply) =>
    saveSettings(services, reply, checkRetention(body)),
  );

  app.post(`${ROUTE}/details`, { schema: formSchema, ...FOR_OPERATORS }, ({ body }, reply) =>
    saveSettings(services, reply, checkDetails(body)),
  );

  app.get(`${ROUTE}/suspend`, FOR_OPERATORS, async ({ company }, reply) =>
    showOfficePage(reply, 'companies/suspendPage', {
      title: `Suspend ${company.name}?`,
      section: 'settings',
    }),
  );

  app.post(`${ROUTE}/suspend`, FOR_OPERATORS, async ({ administrator, company }, reply) => {
    await setCompanyStatus(services.db, administrator, company.id, 'suspended');
    return redirectWithNotice(reply, settingsPath(company.id), 'company_suspended');
  });

  app.post(`${ROUTE}/reactivate`, FOR_OPERATORS, async ({ administrator, company }, reply) => {
    await setCompanyStatus(services.db, administrator, company.id, 'active');
    return redirectWithNotice(reply, settingsPath(company.id), 'company_reactivated');
  });
};

function settingsPath(companyId: string): string {
  return `${companyPath(companyId)}/settings`;
}

async function saveSettings(
  services: Services,
  reply: FastifyReply,
  { values, form }: { values?: Partial<CompanySettings>; form: FormState },
): Promise<FastifyReply | string> {
  const { administrator, company } = reply.request;
  if (!values) return showSettings(reply.code(400), form);
  await changeSettings(services, administrator, company.id, values);
  return redirectWithNotice(reply, settingsPath(company.id), 'saved');
}

function showSettings(reply: FastifyReply, { typed, problems }: FormState): Promise<string> {
  const form = { typed: { ...reply.request.company, ...typed }, problems };
  return showOfficePage(reply, 'companies/settingsPage', {
    title: 'Settings',
    section: 'settings',
    timeZones: TIME_ZONES,
    choiceNames: CHOICE_NAMES,
    form,
  });
}
