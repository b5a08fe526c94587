import { recountEntriesOfUser } from '../challenges/recountEntries.ts';
import { coachDriver } from '../coaching/coachDriver.ts';
import type { Db } from '../db/database.ts';
import { recountDriverWeek } from '../stats/recountDriverWeek.ts';
import type { TripRow } from './tables.ts';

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
  await recountEntriesOfUser(trx, userId, now);
  await coachDriver(trx, userId, now);
}
