import { sql } from 'kysely';
import { logAccessChange } from '../../../account/accessLog.ts';
import { eraseUser } from '../../../account/eraseUser.ts';
import { type Actor, recordChange } from '../../../people/recordChange.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Services } from '../../../platform/services.ts';
import { shownOf } from '../pages/edits.ts';

/** What an address is in the company that has it: one of its people, its administrator, or both. */
interface Holder {
  /** The person's or the administrator's. */
  id: string;
  email: string;
  personId: string | null;
  administratorId: string | null;
  companyId: string;
  companyName: string;
}

export async function findHolder(
  db: Db,
  column: 'id' | 'email',
  value: string,
): Promise<Holder | undefined> {
  const { rows } = await sql<Holder>`
    select known.*, users.id as person_id, administrators.id as administrator_id,
      companies.name as company_name
    from (
      select id, email, company_id from users
      union all select id, email, company_id from administrators
    ) as known
    join companies on companies.id = known.company_id
    left join users using (email, company_id)
    left join administrators using (email, company_id)
    where ${sql.id('known', column)} = ${value}
  `.execute(db);
  return rows.at(0);
}

/** The entry is the company's that has the address, so that erasing the person there reaches it. */
export async function lookUpAddress(
  db: Db,
  actor: Actor,
  email: string,
): Promise<Holder | undefined> {
  const holder = await findHolder(db, 'email', email);
  const change = holder
    ? { companyId: holder.companyId, action: 'address_looked_up' as const, subject: email }
    : { companyId: null, action: 'address_not_found' as const };
  await recordChange(db, actor, change);
  return holder;
}

/**
 * Erases the account rather than move it, so no other company gets its trips. False if the holder
 * is no longer as the operator was `shown`: by now the account may have another address.
 */
export async function releaseAddress(
  { db, log, now }: Services,
  actor: Actor,
  holderId: string,
  shown?: string,
): Promise<boolean> {
  const released = await db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').where('id', '=', holderId).forUpdate().execute();
    const holder = await findHolder(trx, 'id', holderId);
    if (!holder || shownOf(holder) !== shown) return undefined;
    const { email, companyId, personId, administratorId } = holder;
    if (personId) await eraseUser(trx, personId, now());
    if (administratorId) {
      await trx.deleteFrom('administrators').where('id', '=', administratorId).execute();
      await recordChange(trx, actor, {
        companyId,
        action: 'administrator_removed',
        subject: email,
      });
    }
    const detail = personId ? 'its account was erased' : undefined;
    await recordChange(trx, actor, { companyId, action: 'address_released', detail });
    return holder;
  });
  if (released?.personId)
    logAccessChange(log, { kind: 'erased-by-company', id: released.personId });
  if (released?.administratorId) {
    logAccessChange(log, { kind: 'admin-removed', id: released.administratorId });
  }
  return released !== undefined;
}
