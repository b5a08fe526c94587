import type { Db } from '../platform/db/database.ts';
import type { TripRow } from '../platform/db/tables/trips.ts';
import { recountEntriesOfUser } from '../progress/challenges/recountEntries.ts';
import { coachDriver, withdrawTipThatMissed } from '../progress/coaching/coachDriver.ts';
import { recountGoal } from '../progress/coaching/recountGoal.ts';
import { recountRecords } from '../progress/weeks/personalRecords.ts';

/**
 * Updates all that is worked out from a trip, once it has been scored, marked or deleted. It runs
 * under the user's lock, in the transaction that made the change.
 */
export async function recountTrip(trx: Db, trip: TripRow, now: Date): Promise<void> {
  const { userId, weekStart } = trip;
  await recountEntriesOfUser(trx, userId);
  await recountRecords(trx, userId, weekStart);
  await recountGoal(trx, userId, weekStart);
  await withdrawTipThatMissed(trx, trip, now);
  await coachDriver(trx, userId, now);
}

export async function recountTrips(trx: Db, trips: TripRow[], now: Date): Promise<void> {
  for (const trip of trips) await recountTrip(trx, trip, now);
}
