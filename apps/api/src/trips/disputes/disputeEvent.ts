import { MOST_LISTED_EVENTS } from '@fleet/analysis';
import { REASONS_FOR, sharedEventSchema, type NewDispute, type Trip } from '@fleet/domain';
import { spendQuotaOnRow } from '../../people/quota.ts';
import { withUserLock } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { changeTrip } from '../changeTrip.ts';
import { readTrip } from '../readTrip.ts';

/** An event is disputed once: asking again can only let administrators see the dispute. */
export function disputeEvent(
  db: Db,
  key: TripKey,
  { eventId, reason, mayGoToAdministrators = false }: NewDispute,
  now: Date,
): Promise<Trip> {
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await readTrip(trx, key);
    const event = trip.events.find(({ id }) => id === eventId);
    if (!event) throw new ApiError('not_found', 'Event not found');
    if (event.dispute && (event.dispute.mayGoToAdministrators || !mayGoToAdministrators))
      return trip;

    const reasons = REASONS_FOR[event.type];
    if (!reasons.includes(reason)) {
      throw new ApiError('invalid_request', `reason must be one of ${reasons.join(', ')}`);
    }
    // Accepting rates the trip by its listed events, which would let all the others off too.
    if (trip.events.length >= MOST_LISTED_EVENTS) {
      throw new ApiError('conflict', 'This trip has too many events for one to be disputed');
    }

    await spendQuotaOnRow(trx, key.userId);
    const shared = JSON.stringify(sharedEventSchema.parse(event));
    await trx
      .insertInto('disputes')
      .values({ ...key, eventId, reason, event: shared, mayGoToAdministrators, createdAt: now })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'tripId', 'eventId']).doUpdateSet({ mayGoToAdministrators }),
      )
      .execute();
    await changeTrip(trx, key);
    return readTrip(trx, key);
  });
}
