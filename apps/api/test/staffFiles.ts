import { randomUUID } from 'node:crypto';
import { readChoices } from '../src/web/office/import/choices.ts';
import { readStaff } from '../src/web/office/import/readStaff.ts';
import { readTable } from '../src/web/office/import/readTable.ts';

/** As the first preview reads it, on 6 January 2027. */
export function readStaffFile(content: string | Buffer) {
  const table = readTable(Buffer.from(content));
  return readStaff(table, readChoices(table), '2027-01-06');
}

/** A new company's administrator, in whose files "@" stands for the company's own domain. */
export async function anImporter(office, header: string) {
  const { admin, companyId, path } = await office.aCompany();
  const domain = `@${randomUUID()}.example`;
  const preview = (...lines) =>
    admin.upload(`${path}/import`, [header, ...lines].join('\n').replace(/@(?!\w)/g, domain));
  return {
    admin,
    companyId,
    path,
    domain,
    preview,
    confirm: admin.confirm,
    importLines: async (...lines) => admin.confirm(await preview(...lines)),
    /** In the order of their addresses. */
    people: () =>
      office.db
        .selectFrom('users')
        .leftJoin('teams', 'teams.id', 'teamId')
        .selectAll('users')
        .select('teams.name as team')
        .where('users.companyId', '=', companyId)
        .orderBy('email')
        .execute(),
  };
}
