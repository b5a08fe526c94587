import type { Db } from '../db/database.ts';
import { accountDeleted } from '../http/ApiError.ts';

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

  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(accountDeleted);
  return work(db);
}
