import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { PERSON_COLUMNS, type PersonRecord } from '../people/readPeople.ts';

/** Someone who is in the company already. */
export interface Member extends PersonRecord {
  hasChosenName: boolean;
  /** They administer the company, or are the operator who is importing. */
  administers: boolean;
}

/** In a transaction, they stay as they are until it ends. */
export function readMembers(db: Db, actor: Administrator, companyId: string): Promise<Member[]> {
  const administrators = db
    .selectFrom('administrators')
    .select('email')
    .where((eb) => eb.or({ companyId, id: actor.id }));
  return db
    .selectFrom('users')
    .select(PERSON_COLUMNS)
    .select(sql<boolean>`setting_revisions ? 'displayName'`.as('hasChosenName'))
    .select(sql<boolean>`email in ${administrators}`.as('administers'))
    .where('companyId', '=', companyId)
    .orderBy('id')
    .$if(db.isTransaction, (members) => members.forNoKeyUpdate())
    .execute();
}
