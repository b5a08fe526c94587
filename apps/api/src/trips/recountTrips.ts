import type { Db } from '../platform/db/database.ts';
import type { TripRow } from '../platform/db/tables/trips.ts';
import { recountEntriesOfUser } from '../progress/challenges/recountEntries.ts';
import { recountCoaching } from '../progress/coaching/recountCoaching.ts';
import { recountRecords } from '../progress/weeks/personalRecords.ts';

/**
 * Updates all that is worked out from these trips of one user, once they have been scored, marked or
 * deleted. It runs under the user's lock, in the transaction that made the change.
 */
export async function recountTrips(trx: Db, trips: TripRow[], now: Date): Promise<void> {
  if (trips.length === 0) return;
  const [{ userId }] = trips;
  const [firstWeek] = trips.map(({ weekStart }) => weekStart).sort();
  await recountEntriesOfUser(trx, userId);
  await recountRecords(trx, userId, firstWeek);
  await recountCoaching(trx, userId, trips, now);
}
