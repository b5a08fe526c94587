import { sql } from 'kysely';
import type { Db } from '../platform/db/database.ts';
import type { Administrator } from '../platform/db/tables/office.ts';

/** A leaver loses the back office along with the app, or they could reactivate themselves. */
export const isDeactivated = sql<boolean>`exists (
  select from users
  where (users.email, users.company_id) = (administrators.email, administrators.company_id)
    and users.status = 'deactivated'
)`;

type KnownAdministrator = Administrator & { isDeactivated: boolean };

export function isOperator({ companyId }: Pick<Administrator, 'companyId'>): boolean {
  return companyId === null;
}

export function findAdministrator(db: Db, email: string): Promise<KnownAdministrator | undefined> {
  return administrators(db).where('email', '=', email).executeTakeFirst();
}

/** With null for the company, the operators. */
export function listAdministrators(
  db: Db,
  companyId: string | null,
): Promise<KnownAdministrator[]> {
  return administrators(db)
    .where('companyId', 'is not distinct from', companyId)
    .orderBy('email')
    .execute();
}

function administrators(db: Db) {
  return db.selectFrom('administrators').selectAll().select(isDeactivated.as('isDeactivated'));
}
