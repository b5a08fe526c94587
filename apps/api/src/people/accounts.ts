import type { AccountRefusal, CompanyStatus, Role, TokenClaims } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../platform/db/database.ts';

export interface Account {
  id: string;
  email: string;
  companyId: string;
  role: Role;
  teamId: string | null;
  managedTeamIds: string[] | null;
}

type AccountCheck = { account: Account; signInGeneration: number } | { refusal: AccountRefusal };

/** Every call reads this, and a join would take longer to plan. */
const statusOfCompany = sql<CompanyStatus>`(select status from companies where id = company_id)`;

/** Whether the user whom a token names may still use the service. */
export async function checkAccount(db: Db, id: string): Promise<AccountCheck> {
  const check = await checkAccountBy(db, 'id', id);
  if (check) return check;
  // A phone wipes itself on `account_deleted`. A user who is merely absent, as after restoring an
  // old backup, must keep their unsent trips.
  return { refusal: (await isErased(db, id)) ? 'account_deleted' : 'account_inactive' };
}

export async function isErased(db: Db, id: string): Promise<boolean> {
  const markers = await db.selectFrom('erasedUsers').select('id').where('id', '=', id).execute();
  return markers.length > 0;
}

/** Undefined if there is no such user. */
export async function checkAccountBy(
  db: Db,
  column: 'id' | 'email',
  value: string,
): Promise<AccountCheck | undefined> {
  const row = await db
    .selectFrom('users')
    .select(['id', 'email', 'companyId', 'role', 'teamId', 'managedTeamIds'])
    .select(['status', statusOfCompany.as('companyStatus'), 'signInGeneration'])
    .where(column, '=', value)
    .executeTakeFirst();
  if (!row) return undefined;

  const { status, companyStatus, signInGeneration, ...account } = row;
  if (companyStatus !== 'active') return { refusal: 'company_suspended' };
  if (status !== 'active') return { refusal: 'account_inactive' };
  return { account, signInGeneration };
}

export function tokenClaims({ id, email, companyId, role }: Account): TokenClaims {
  return { sub: id, email, companyId, roles: [role] };
}
