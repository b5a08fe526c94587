import { rateStoredTrip } from '@fleet/analysis';
import { withDispute, type Decision } from '@fleet/domain';
import type { Selectable } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';
import type { DisputeTables } from '../../platform/db/tables/disputes.ts';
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
    await applyToTrip(trx, { ...dispute, ...outcome }, now);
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

async function applyToTrip(trx: Db, dispute: DisputeRow, now: Date): Promise<void> {
  const { userId, tripId, eventId, reason, status } = dispute;
  const key = { userId, tripId };
  const trip = await readTrip(trx, key);
  const events = withDispute(trip.events, eventId, { reason, status });
  if (status !== 'accepted' || !trip.details) {
    return changeTrip(trx, key, { events: JSON.stringify(events) });
  }

  const rating = rateStoredTrip({ ...trip, details: trip.details, events });
  await changeTrip(trx, key, {
    ...rating,
    events: JSON.stringify(rating.events),
    details: JSON.stringify(rating.details),
  });
  await withdrawUnreadTip(trx, userId, now);
  await recountTrip(trx, trip, now);
}
