import type { Db } from '../platform/db/database.ts';
import { accountDeleted } from '../platform/http/ApiError.ts';

/**
 * Runs `work` in a transaction, after any other change to this user's data has ended. Rules that
 * span rows, such as the limit on vehicles, then hold without locks of their own. If `db` is already
 * a transaction, that one is used.
 */
export async function withUserLock<Result>(
  db: Db,
  userId: string,
  work: (trx: Db) => Promise<Result>,
): Promise<Result> {
  if (!db.isTransaction) return db.transaction().execute((trx) => withUserLock(trx, userId, work));

  if (!(await lockUser(db, userId))) throw accountDeleted();
  return work(db);
}

/** For a job that goes through many users, and must go on if one is erased before their turn. */
export function withUserLockUnlessErased<Result>(
  db: Db,
  userId: string,
  work: (trx: Db) => Promise<Result>,
): Promise<Result | undefined> {
  return db.transaction().execute(async (trx) => {
    const exists = await lockUser(trx, userId);
    return exists ? work(trx) : undefined;
  });
}

/** False if there is no such user. Rows that only refer to them, such as sign-ins, do not wait. */
async function lockUser(trx: Db, userId: string): Promise<boolean> {
  const user = trx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate();
  return (await user.executeTakeFirst()) !== undefined;
}
