import type { Db } from '../platform/db/database.ts';
import type { TripRow } from '../platform/db/tables/trips.ts';
import { recountEntriesOfUser } from '../progress/challenges/recountEntries.ts';
import { coachDriver } from '../progress/coaching/coachDriver.ts';
import { recountDriverWeek } from '../progress/weeks/recountDriverWeek.ts';

/**
 * Updates all that is worked out from a trip, once it has been scored, marked or deleted. It runs
 * under the user's lock, in the transaction that made the change.
 */
export async function recountTrip(
  trx: Db,
  { userId, weekStart }: TripRow,
  now: Date,
): Promise<void> {
  await recountDriverWeek(trx, userId, weekStart);
  await recountEntriesOfUser(trx, userId);
  await coachDriver(trx, userId, now);
}

export async function recountTrips(trx: Db, trips: TripRow[], now: Date): Promise<void> {
  for (const trip of trips) await recountTrip(trx, trip, now);
}
