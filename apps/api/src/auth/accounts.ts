import type { AccountRefusal, Role, TokenClaims } from '@fleet/domain';
import type pg from 'pg';
import type { Database } from '../db/database.ts';

export interface Account {
  id: string;
  email: string;
  companyId: string;
  role: Role;
}

export type AccountCheck = { account: Account } | { refusal: AccountRefusal };

/** Whether the user that a token names may still use the service. */
export async function checkAccountById({ db, pool }: Database, id: string): Promise<AccountCheck> {
  const check = await checkAccount(pool, 'users.id', id);
  if (check) return check;
  const marker = await db.selectFrom('erasedUsers').select('id').where('id', '=', id).execute();
  // A phone wipes itself on `account_deleted`. A user who is merely absent, as after restoring an
  // old backup, must keep their unsent trips.
  return { refusal: marker.length > 0 ? 'account_deleted' : 'account_inactive' };
}

/** Undefined for an address that no company has registered. */
export function checkAccountByEmail(
  { pool }: Database,
  email: string,
): Promise<AccountCheck | undefined> {
  return checkAccount(pool, 'users.email', email);
}

export function tokenClaims({ id, email, companyId, role }: Account): TokenClaims {
  return { sub: id, email, companyId, roles: [role] };
}

/** Every call runs this, so it is a prepared statement, which Kysely cannot send. */
async function checkAccount(
  pool: pg.Pool,
  column: 'users.id' | 'users.email',
  value: string,
): Promise<AccountCheck | undefined> {
  const { rows } = await pool.query<Account & { status: string; companyStatus: string }>({
    name: `account by ${column}`,
    text: `
      select users.id, email, company_id as "companyId", role, users.status,
        companies.status as "companyStatus"
      from users join companies on companies.id = company_id
      where ${column} = $1`,
    values: [value],
  });
  const row = rows.at(0);
  if (!row) return undefined;
  const { status, companyStatus, ...account } = row;
  if (companyStatus !== 'active') return { refusal: 'company_suspended' };
  if (status !== 'active') return { refusal: 'account_inactive' };
  return { account };
}
