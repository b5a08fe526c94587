import { withUserLock } from '../people/withUserLock.ts';
import type { Db } from '../platform/db/database.ts';
import type { TripKey } from '../platform/db/tables/trips.ts';
import { withdrawUnreadTip } from '../progress/coaching/coachDriver.ts';
import { nextRevision } from './changeTrip.ts';
import { recountTrip } from './recountTrip.ts';

/** An id that the server has not seen is marked too, since its chunks may be on their way. */
export function deleteTrip(db: Db, key: TripKey, now: Date): Promise<void> {
  return withUserLock(db, key.userId, async (trx) => {
    await trx
      .with('next', () => nextRevision(trx, key.userId))
      .insertInto('deletedTrips')
      .values((eb) => ({ ...key, revision: eb.selectFrom('next').select('revision') }))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await deleteChunks(trx, key);
    const trip = await trx
      .deleteFrom('trips')
      .where('userId', '=', key.userId)
      .where('id', '=', key.tripId)
      .returningAll()
      .executeTakeFirst();
    if (trip?.status !== 'scored') return;
    await withdrawUnreadTip(trx, key.userId, now);
    await recountTrip(trx, trip, now);
  });
}

async function deleteChunks(db: Db, key: TripKey): Promise<void> {
  await db
    .deleteFrom('tripChunks')
    .where((eb) => eb.and(key))
    .execute();
}
