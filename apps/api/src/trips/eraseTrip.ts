import type { Db } from '../platform/db/database.ts';
import type { TripKey, TripRow } from '../platform/db/tables/trips.ts';
import { nextRevision } from './changeTrip.ts';

/**
 * Erases one recording, and gives its row. An id that the server has not seen is marked too, since
 * its chunks may be on their way.
 */
export async function eraseTrip(trx: Db, key: TripKey): Promise<TripRow | undefined> {
  await trx
    .with('next', () => nextRevision(trx, key.userId))
    .insertInto('deletedTrips')
    .values((eb) => ({ ...key, revision: eb.selectFrom('next').select('revision') }))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx
    .deleteFrom('tripChunks')
    .where((eb) => eb.and(key))
    .execute();
  return trx
    .deleteFrom('trips')
    .where('userId', '=', key.userId)
    .where('id', '=', key.tripId)
    .returningAll()
    .executeTakeFirst();
}
