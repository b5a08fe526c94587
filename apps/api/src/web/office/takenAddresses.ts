import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';

/** It does not name the company, which is that company's own business. */
export const ADDRESS_IS_TAKEN =
  'This address is in use outside this company, so it cannot be added. Ask an operator, listed under Administrators, to release it.';

/** Those of `emails` that drive for another company, or administer one. */
export async function takenAddresses(
  db: Db,
  companyId: string,
  emails: string[],
): Promise<Set<string>> {
  const { rows } = await sql<{ email: string }>`
    select email
    from (
      select email, company_id from users union all select email, company_id from administrators
    ) as known
    where email = any(${emails}) and company_id <> ${companyId}
  `.execute(db);
  return new Set(rows.map(({ email }) => email));
}
