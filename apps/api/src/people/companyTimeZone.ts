import type { Db } from '../platform/db/database.ts';

export async function companyTimeZone(db: Db, companyId: string): Promise<string> {
  const { timeZone } = await db
    .selectFrom('companies')
    .select('timeZone')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return timeZone;
}
