import type { AccountRefusal, Role, TokenClaims } from '@fleet/domain';
import type pg from 'pg';
import type { Database } from '../platform/db/database.ts';
import { batched } from '../platform/http/batched.ts';

export interface Account {
  id: string;
  email: string;
  companyId: string;
  role: Role;
}

export type AccountCheck = { account: Account } | { refusal: AccountRefusal };

type AccountRow = Account & { status: string; companyStatus: string };

const SELECT_ACCOUNTS = `
  select users.id, email, company_id as "companyId", role, users.status,
    companies.status as "companyStatus"
  from users join companies on companies.id = company_id`;

/** Returns a function that tells whether the user whom a token names may still use the service. */
export function accountChecker({ db, pool }: Database): (id: string) => Promise<AccountCheck> {
  const findAccount = batched((ids: readonly string[]) => findAccounts(pool, ids));

  return async function checkAccount(id) {
    const row = await findAccount(id);
    if (row) return toCheck(row);
    const marker = await db.selectFrom('erasedUsers').select('id').where('id', '=', id).execute();
    // A phone wipes itself on `account_deleted`. A user who is merely absent, as after restoring an
    // old backup, must keep their unsent trips.
    return { refusal: marker.length > 0 ? 'account_deleted' : 'account_inactive' };
  };
}

/** Undefined for an address that no company has registered. */
export async function checkAccountByEmail(
  { pool }: Database,
  email: string,
): Promise<AccountCheck | undefined> {
  const { rows } = await pool.query<AccountRow>(`${SELECT_ACCOUNTS} where email = $1`, [email]);
  return rows.map(toCheck).at(0);
}

export function tokenClaims({ id, email, companyId, role }: Account): TokenClaims {
  return { sub: id, email, companyId, roles: [role] };
}

/** Every call runs this, so it goes straight to pg, without the work of a query builder. */
async function findAccounts(
  pool: pg.Pool,
  ids: readonly string[],
): Promise<(AccountRow | undefined)[]> {
  const { rows } = await pool.query<AccountRow>({
    name: `find ${ids.length} accounts`,
    text: `${SELECT_ACCOUNTS} where users.id in (${ids.map((_id, index) => `$${index + 1}`)})`,
    values: [...ids],
  });
  return ids.map((id) => rows.find((row) => row.id === id));
}

function toCheck({ status, companyStatus, ...account }: AccountRow): AccountCheck {
  if (companyStatus !== 'active') return { refusal: 'company_suspended' };
  if (status !== 'active') return { refusal: 'account_inactive' };
  return { account };
}
