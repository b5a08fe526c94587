import { isNumberedName, nameKey, type Profile, type ProfileChanges } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../platform/db/database.ts';
import { ApiError } from '../platform/http/ApiError.ts';

/** These change the order in which a name is drawn, so "anaD" can be made to read "Dana". */
const REORDERING = /\p{Bidi_Control}/u;

const nameTaken = (): ApiError =>
  new ApiError('name_taken', 'This name or alias could be taken for someone else’s');

/** Only a new name is checked, since an administrator may have invited two people with the same. */
export async function refuseBorrowedNames(
  trx: Db,
  profile: Profile,
  changes: ProfileChanges,
): Promise<void> {
  for (const field of ['displayName', 'alias'] as const) {
    const name = changes[field];
    if (!name || name === profile[field]) continue;
    if (isNumberedName(name) || REORDERING.test(name)) throw nameTaken();

    const key = nameKey(name);
    const isSame = (other: string | null): boolean => other !== null && nameKey(other) === key;
    if ([profile.displayName, profile[field]].some(isSame)) continue;
    if ((await lockColleaguesNames(trx, profile)).some(isSame)) throw nameTaken();
  }
}

/** The lock keeps two colleagues from taking one name at the same moment. */
async function lockColleaguesNames(trx: Db, { id, company }: Profile): Promise<(string | null)[]> {
  await sql`select pg_advisory_xact_lock(hashtext(${`names of ${company.id}`}))`.execute(trx);
  const colleagues = await trx
    .selectFrom('users')
    .select(['displayName', 'alias'])
    .where('companyId', '=', company.id)
    .where('id', '!=', id)
    .execute();
  return colleagues.flatMap(({ displayName, alias }) => [displayName, alias]);
}
