import type { Db } from '../../db/database.ts';
import type { Administrator } from '../tables.ts';

export function isOperator({ companyId }: Pick<Administrator, 'companyId'>): boolean {
  return companyId === null;
}

export function findAdministrator(db: Db, email: string): Promise<Administrator | undefined> {
  return db.selectFrom('administrators').selectAll().where('email', '=', email).executeTakeFirst();
}

/** With null for the company, the operators. */
export function listAdministrators(db: Db, companyId: string | null): Promise<Administrator[]> {
  return db
    .selectFrom('administrators')
    .selectAll()
    .where('companyId', 'is not distinct from', companyId)
    .orderBy('email')
    .execute();
}
