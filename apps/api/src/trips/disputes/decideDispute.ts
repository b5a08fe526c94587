import { rateStoredTrip } from '@fleet/analysis';
import type { Decision } from '@fleet/domain';
import { recordChange } from '../../people/recordChange.ts';
import type { Db } from '../../platform/db/database.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { eventsColumn } from '../../platform/db/withDisputes.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { withdrawUnreadTip } from '../../progress/coaching/coachDriver.ts';
import { changeTrip } from '../changeTrip.ts';
import { readTrip } from '../readTrip.ts';
import { recountTrips } from '../recountTrips.ts';
import { isWaiting, mayBeDecidedBy, type Decider } from './deciders.ts';

const WHY_NOT_WAITING = {
  accepted: 'This dispute has already been accepted',
  declined: 'This dispute has already been declined',
  waiting: 'This dispute is on hold',
};

const disputeNotFound = (): ApiError => new ApiError('not_found', 'Dispute not found');

/** The first decision stands. Repeating it is harmless, and the opposite one is refused. */
export function decideDispute(
  db: Db,
  decider: Decider,
  { id, decision }: { id: string; decision: Decision },
  now: Date,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { email, isTheirs, waits, status, ...key } = await readLocked(trx, decider, id);
    if (email === ('manager' in decider ? decider.manager : decider.administrator).email) {
      throw new ApiError('forbidden', 'Someone else must decide your own dispute');
    }
    if (!isTheirs) throw disputeNotFound();
    if (status === decision) return;
    if (!waits) throw new ApiError('conflict', WHY_NOT_WAITING[status]);

    const decidedBy = 'manager' in decider ? decider.manager.id : null;
    const outcome = { status: decision, decidedAt: now, decidedBy };
    await trx.updateTable('disputes').set(outcome).where('id', '=', id).execute();
    if ('administrator' in decider) {
      const { administrator, companyId } = decider;
      await recordChange(trx, administrator, { companyId, action: 'dispute_decided' });
    }
    if (decision === 'accepted') await rateAgain(trx, key, now);
    else await changeTrip(trx, key);
  });
}

/** Under the driver's lock. With `withUserLock`, their erasure would wipe the manager's phone. */
async function readLocked(trx: Db, decider: Decider, id: string) {
  const dispute = trx.selectFrom('disputes').where('disputes.id', '=', id);
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', dispute.select('userId'))
    // Under a full lock, two managers who decide each other's disputes would deadlock on `decidedBy`.
    .forNoKeyUpdate()
    .execute();
  return dispute
    .innerJoin('users', 'users.id', 'disputes.userId')
    .select(['userId', 'tripId', 'disputes.status', 'email', isWaiting.as('waits')])
    .select(mayBeDecidedBy(decider).as('isTheirs'))
    .executeTakeFirstOrThrow(disputeNotFound);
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
  await recountTrips(trx, [trip], now);
}
