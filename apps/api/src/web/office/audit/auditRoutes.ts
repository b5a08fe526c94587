import type { Db } from '../../../platform/db/database.ts';
import type { CompanyRow } from '../../../platform/db/tables/people.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { readableAddress } from '../../../platform/mail/emailSchema.ts';
import { operatorsOnly } from '../access/guards.ts';
import { type ListPage, listQuerySchema, readPage } from '../pages/lists.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { COMPANY_ROUTE, OFFICE_PATH } from '../paths.ts';
import { todaysZoneName } from '../timeZones.ts';
import { AUDIT_ACTIONS } from './auditActions.ts';

interface AuditLine {
  when: string;
  who: string;
  what: string;
  detail: string | null;
  companyName: string | null;
}

const schema = { querystring: listQuerySchema.pick({ page: true }) };

export const wholeAuditRoutes: Routes = async (app, { db }) => {
  app.get(
    `${OFFICE_PATH}/audit`,
    { schema, onRequest: operatorsOnly },
    async ({ query }, reply) => {
      const list = await readAuditLog(db, query.page);
      return showOfficePage(reply, 'audit/auditPage', {
        title: 'All changes',
        section: 'all-changes',
        list,
      });
    },
  );
};

export const companyAuditRoutes: Routes = async (app, { db }) => {
  app.get(`${COMPANY_ROUTE}/audit`, { schema }, async ({ company, query }, reply) => {
    const list = await readAuditLog(db, query.page, company);
    return showOfficePage(reply, 'audit/auditPage', { title: 'Audit log', section: 'audit', list });
  });
};

async function readAuditLog(
  db: Db,
  page: number,
  company?: CompanyRow,
): Promise<ListPage<AuditLine> & { timeZone: string }> {
  const all = db
    .selectFrom('auditEntries')
    .leftJoin('companies', 'companies.id', 'companyId')
    .select(['at', 'actor', 'action', 'subject', 'detail', 'companies.name as companyName'])
    .orderBy('auditEntries.id', 'desc');
  const list = await readPage(db, company ? all.where('companyId', '=', company.id) : all, page);

  const timeZone = todaysZoneName(company?.timeZone ?? 'UTC');
  const clock = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  const rows = list.rows.map(({ at, actor, action, subject, detail, companyName }) => ({
    when: clock.format(new Date(at)),
    who: readableAddress(actor ?? 'An erased person'),
    what: AUDIT_ACTIONS[action].replace('{who}', () =>
      readableAddress(subject ?? 'an erased person'),
    ),
    detail,
    companyName,
  }));
  return { ...list, rows, timeZone };
}
