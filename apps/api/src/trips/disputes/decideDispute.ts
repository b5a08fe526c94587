import { rateStoredTrip } from '@fleet/analysis';
import type { Decision } from '@fleet/domain';
import type { Selectable } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';
import type { DisputeTables } from '../../platform/db/tables/disputes.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { eventsColumn } from '../../platform/db/withDisputes.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { withdrawUnreadTip } from '../../progress/coaching/coachDriver.ts';
import { changeTrip } from '../changeTrip.ts';
import { readTrip } from '../readTrip.ts';
import { recountTrip } from '../recountTrip.ts';

type DisputeRow = Selectable<DisputeTables['disputes']>;

const disputeNotFound = (): ApiError => new ApiError('not_found', 'Dispute not found');

/** The first decision stands. Repeating it is harmless, and the opposite one is refused. */
export function decideDispute(
  db: Db,
  manager: Pick<Account, 'id' | 'companyId'>,
  { id, decision }: { id: string; decision: Decision },
  now: Date,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const dispute = await readUnderDriversLock(trx, manager.companyId, id);
    if (dispute.userId === manager.id) {
      throw new ApiError('forbidden', 'Another manager must decide your own dispute');
    }
    if (dispute.status === decision) return;
    if (dispute.status !== 'waiting') {
      throw new ApiError('conflict', `This dispute has already been ${dispute.status}`);
    }

    const outcome = { status: decision, decidedAt: now.toISOString(), decidedBy: manager.id };
    await trx.updateTable('disputes').set(outcome).where('id', '=', id).execute();
    const key = { userId: dispute.userId, tripId: dispute.tripId };
    if (decision === 'accepted') await rateAgain(trx, key, now);
    else await changeTrip(trx, key);
  });
}

/** With `withUserLock`, a driver's erasure would tell the manager's phone "account deleted". */
async function readUnderDriversLock(trx: Db, companyId: string, id: string): Promise<DisputeRow> {
  const dispute = trx.selectFrom('disputes').where('disputes.id', '=', id);
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', dispute.select('userId'))
    .where('companyId', '=', companyId)
    // Under a full lock, two managers who decide each other's disputes would deadlock on `decidedBy`.
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(disputeNotFound);
  return dispute.selectAll().executeTakeFirstOrThrow(disputeNotFound);
}

async function rateAgain(trx: Db, key: TripKey, now: Date): Promise<void> {
  const trip = await readTrip(trx, key);
  if (!trip.details) throw new Error('A trip with events has no score details');

  const rating = rateStoredTrip({ ...trip, details: trip.details });
  await changeTrip(trx, key, {
    ...rating,
    events: eventsColumn(rating.events),
    details: JSON.stringify(rating.details),
  });
  await withdrawUnreadTip(trx, key.userId, now);
  await recountTrip(trx, trip, now);
}
