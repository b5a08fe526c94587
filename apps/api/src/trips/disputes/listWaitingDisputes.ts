import { MOST_LISTED_DISPUTES, type Dispute } from '@fleet/domain';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';

/** The disputes that this user may decide, oldest first. */
export async function listWaitingDisputes(db: Db, user: Account): Promise<Dispute[]> {
  if (user.role !== 'manager') return [];
  return db
    .selectFrom('disputes')
    .innerJoin('users', 'users.id', 'disputes.userId')
    .select(['disputes.id', 'disputes.createdAt', 'reason', 'event', 'displayName as driverName'])
    .where('users.companyId', '=', user.companyId)
    .where('users.id', '<>', user.id)
    .where('disputes.status', '=', 'waiting')
    .orderBy('disputes.createdAt')
    .orderBy('disputes.id')
    .limit(MOST_LISTED_DISPUTES)
    .execute();
}
