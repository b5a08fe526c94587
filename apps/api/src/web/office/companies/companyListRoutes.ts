import { STANDARD_RULES } from '@fleet/domain';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { CompanyRow } from '../../../platform/db/tables/people.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import { operatorsOnly } from '../access/guards.ts';
import { formSchema, type FormState } from '../pages/forms.ts';
import {
  holdsEveryWord,
  type ListPage,
  type ListQuery,
  listQuerySchema,
  readPage,
} from '../pages/lists.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { COMPANIES_PATH, companyPath } from '../paths.ts';
import { todaysZoneName } from '../timeZones.ts';
import { registerCompany } from './changeCompany.ts';
import { checkRegistration, CHOICE_NAMES } from './companyForms.ts';

/** No distraction rule suits every fleet: it depends on whether drivers navigate by phone. */
const PRESELECTED = { speedingRule: STANDARD_RULES.speedingRule };

const listSchema = { querystring: listQuerySchema };

export const companyListRoutes: Routes = async (app, { db }) => {
  app.addHook('onRequest', operatorsOnly);

  app.get(COMPANIES_PATH, { schema: listSchema }, async ({ query }, reply) => {
    const list = await listCompanies(db, query);
    return showOfficePage(reply, 'companies/companiesPage', {
      title: 'Companies',
      section: 'companies',
      list,
      query,
      todaysZoneName,
    });
  });

  app.get(`${COMPANIES_PATH}/new`, async (_request, reply) =>
    showRegisterForm(reply, { typed: PRESELECTED }),
  );

  app.post(COMPANIES_PATH, { schema: formSchema }, async (request, reply) => {
    const { administrator, body } = request;
    const { values, form } = checkRegistration(body);
    if (!values) return showRegisterForm(reply.code(400), form);
    const companyId = await registerCompany(db, administrator, values);
    return redirectWithNotice(
      reply,
      `${companyPath(companyId)}/administrators`,
      'The company is registered. Now name its first administrator.',
    );
  });
};

function showRegisterForm(reply: FastifyReply, form: FormState): Promise<string> {
  return showOfficePage(reply, 'companies/registerPage', {
    title: 'Register a company',
    section: 'companies',
    choiceNames: CHOICE_NAMES,
    form,
  });
}

function listCompanies(
  db: Db,
  { search, page }: ListQuery,
): Promise<ListPage<CompanyRow & { people: number }>> {
  const searchText = sql<string>`without_case_or_accents(name)`;
  const companies = db
    .selectFrom('companies')
    .selectAll()
    .select(sql<number>`(select count(*) from users where company_id = companies.id)`.as('people'))
    .where(holdsEveryWord(searchText, search))
    .orderBy(searchText)
    .orderBy('id');
  return readPage(db, companies, page);
}
