import { randomUUID } from 'node:crypto';
import type { Db } from '../src/platform/db/database.ts';
import type { CompanyRow, UserRow } from '../src/platform/db/tables/people.ts';

export function addCompany(db: Db, fields: Partial<CompanyRow> = {}) {
  return db
    .insertInto('companies')
    .values({ name: 'Acme Deliveries', timeZone: 'Europe/London', ...fields })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function changeCompany(db: Db, { companyId }: UserRow, changes: Partial<CompanyRow>) {
  return db.updateTable('companies').set(changes).where('id', '=', companyId).execute();
}

/** An onboarded driver, in a company of their own unless `companyId` is given. */
export async function addDriver(db: Db, fields: Partial<UserRow> = {}) {
  return db
    .insertInto('users')
    .values({
      email: `${randomUUID()}@acme.example`,
      displayName: 'Dana Driver',
      role: 'driver',
      onboardedAt: '2026-01-01T09:00:00.000Z',
      ...fields,
      companyId: fields.companyId ?? (await addCompany(db)).id,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function addManager(db: Db, fields: Partial<UserRow> = {}) {
  return addDriver(db, { displayName: 'Morgan Manager', role: 'manager', ...fields });
}
