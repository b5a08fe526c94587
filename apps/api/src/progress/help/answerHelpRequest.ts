import { HOUR_MS } from '@fleet/domain';
import type { Account } from '../../people/accounts.ts';
import { spendQuotaOnRow } from '../../people/quota.ts';
import { withUserLock } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { requestsTo } from './listHelpRequests.ts';

/** Within this time, the same words again are a double tap or a retry. */
const REPEAT_MS = HOUR_MS;

export function answerHelpRequest(
  db: Db,
  manager: Account,
  { id: requestId, text }: { id: string; text: string },
  now: Date,
): Promise<void> {
  return withUserLock(db, manager.id, async (trx) => {
    await requestsTo(trx, manager)
      .select('helpRequests.id')
      .where('helpRequests.id', '=', requestId)
      // Without it, a driver's erasure would fail the insert, and read as the manager's own.
      .forKeyShare('helpRequests')
      .executeTakeFirstOrThrow(() => new ApiError('not_found', 'Request for help not found'));

    const note = { requestId, authorId: manager.id, text };
    const repeated = await trx
      .selectFrom('helpNotes')
      .select('id')
      .where((eb) => eb.and(note))
      .where('createdAt', '>', new Date(now.getTime() - REPEAT_MS).toISOString())
      .executeTakeFirst();
    if (repeated) return;

    await spendQuotaOnRow(trx, manager.id);
    await trx
      .insertInto('helpNotes')
      .values({ ...note, createdAt: now })
      .execute();
  });
}
