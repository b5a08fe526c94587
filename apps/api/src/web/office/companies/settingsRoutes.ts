import type { FastifyReply } from 'fastify';
import { Temporal } from 'temporal-polyfill';
import { isOperator } from '../../../people/administrators.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import { operatorsOnly } from '../access/guards.ts';
import { formShowing, savedNotice } from '../pages/edits.ts';
import { formSchema, type FormState } from '../pages/forms.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { companyPath } from '../paths.ts';
import { changeSettings, setCompanyStatus } from './changeCompany.ts';
import {
  checkAdministratorsSettings,
  checkOperatorsSettings,
  CHOICE_NAMES,
  settingsOf,
} from './companyForms.ts';

const ROUTE = settingsPath(':companyId');
const FOR_OPERATORS = { onRequest: operatorsOnly };

export const settingsRoutes: Routes = async (app, services) => {
  app.get(ROUTE, async ({ company }, reply) =>
    showSettings(reply, formShowing(settingsOf(company))),
  );

  app.post(ROUTE, { schema: formSchema }, async ({ administrator, company, body }, reply) => {
    const check = isOperator(administrator) ? checkOperatorsSettings : checkAdministratorsSettings;
    const { values, form } = check(body);
    if (!values) return showSettings(reply.code(400), form);

    const outcome = await changeSettings(services, administrator, company.id, {
      wanted: values,
      shown: body.shown,
      mayEraseRoutes: 'mayEraseRoutes' in body,
    });
    if ('conflict' in outcome) return showSettings(reply.code(409), outcome.conflict);
    if ('unconfirmed' in outcome)
      return askToShorten(reply, form, outcome.unconfirmed, services.now());
    return redirectWithNotice(reply, settingsPath(company.id), savedNotice(outcome.saved));
  });

  app.get(`${ROUTE}/suspend`, FOR_OPERATORS, async ({ company }, reply) =>
    showOfficePage(reply, 'companies/suspendPage', {
      title: `Suspend ${company.name}?`,
      section: 'settings',
    }),
  );

  app.post(`${ROUTE}/suspend`, FOR_OPERATORS, async ({ administrator, company }, reply) => {
    const isChanged = await setCompanyStatus(services.db, administrator, company.id, 'suspended');
    const notice = isChanged ? 'The company is suspended.' : 'The company was already suspended.';
    return redirectWithNotice(reply, settingsPath(company.id), notice);
  });

  app.post(`${ROUTE}/reactivate`, FOR_OPERATORS, async ({ administrator, company }, reply) => {
    const isChanged = await setCompanyStatus(services.db, administrator, company.id, 'active');
    const notice = isChanged
      ? 'The company is active again. Its people can sign in.'
      : 'The company was already active.';
    return redirectWithNotice(reply, settingsPath(company.id), notice);
  });
};

function settingsPath(companyId: string): string {
  return `${companyPath(companyId)}/settings`;
}

function showSettings(reply: FastifyReply, form: FormState): Promise<string> {
  return showOfficePage(reply, 'companies/settingsPage', {
    title: 'Settings',
    section: 'settings',
    settings: settingsOf(reply.request.company),
    choiceNames: CHOICE_NAMES,
    form,
  });
}

/** It gives a date and no count of trips, which in a small company would be one driver's. */
function askToShorten(
  reply: FastifyReply,
  form: FormState,
  { routeRetentionMonths: months, ...otherChanges }: { routeRetentionMonths: number },
  now: Date,
): Promise<string> {
  const today = Temporal.Instant.from(now.toISOString()).toZonedDateTimeISO('UTC').toPlainDate();
  return showOfficePage(reply, 'companies/shortenPage', {
    title: 'Erase older routes?',
    section: 'settings',
    months,
    firstDayKept: today.subtract({ months }).toLocaleString('en-GB', { dateStyle: 'long' }),
    otherChanges,
    form,
  });
}
