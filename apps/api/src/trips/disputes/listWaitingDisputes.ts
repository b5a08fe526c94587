import { MOST_LISTED_DISPUTES, type Dispute } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import { isWaiting, mayBeDecidedBy, type Decider } from './deciders.ts';

/** Oldest first. */
export function listWaitingDisputes(db: Db, decider: Decider): Promise<Dispute[]> {
  return waitingFor(db, decider)
    .select(['disputes.id', 'disputes.createdAt', 'reason', 'event', 'displayName as driverName'])
    .orderBy('disputes.createdAt')
    .orderBy('disputes.id')
    .limit(MOST_LISTED_DISPUTES)
    .execute();
}

export async function countWaitingDisputes(db: Db, decider: Decider): Promise<number> {
  const { total } = await waitingFor(db, decider)
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

function waitingFor(db: Db, decider: Decider) {
  return db
    .selectFrom('disputes')
    .innerJoin('users', 'users.id', 'disputes.userId')
    .where(isWaiting)
    .where(mayBeDecidedBy(decider));
}
