import type { TripExtent } from '@fleet/domain';
import { spendQuotaOnRow } from '../people/quota.ts';
import { withUserLock } from '../people/withUserLock.ts';
import type { Db } from '../platform/db/database.ts';
import type { TripKey, TripRow } from '../platform/db/tables/trips.ts';
import { recountEntriesOfUser } from '../progress/challenges/recountEntries.ts';
import { withdrawUnreadTip } from '../progress/coaching/coachDriver.ts';
import { knownWaypoints, readDrive } from './copies/readDrive.ts';
import { timeTogether } from './copies/timeTogether.ts';
import { withoutPlaces } from './copies/waypoints.ts';
import { eraseTrip } from './eraseTrip.ts';
import { holdDeletedDrive } from './holdDrive.ts';
import { recountTrips } from './recountTrip.ts';
import { settleDrive } from './settleDrive.ts';

type DeletedTrip = TripKey & TripExtent & Pick<TripRow, 'waypoints' | 'receivedAt'>;

/**
 * Erases a trip with its copies, those that are yet to arrive included. `unsent` is how the copies
 * are found of a trip that never left its phone. Challenges go on counting it.
 */
export function deleteTrip(
  db: Db,
  key: TripKey,
  now: Date,
  unsent?: TripExtent | null,
): Promise<void> {
  return withUserLock(db, key.userId, async (trx) => {
    await holdDeletedDrive(trx, key, now, unsent);
    const trip = await eraseTrip(trx, key);
    // Erasing what is stored is never refused. Any other id only adds rows.
    if (!trip) await spendQuotaOnRow(trx, key.userId);
    const extent = trip ?? unsent;
    if (!extent) return;
    const deleted = { ...key, waypoints: [], receivedAt: now.toISOString(), ...extent };
    await rememberDrive(trx, deleted);
    const changed = await settleDrive(trx, deleted, now);
    if (trip?.status === 'scored') {
      await withdrawUnreadTip(trx, key.userId, now);
      changed.push(trip);
    }
    await recountTrips(trx, changed, now);
    // A trip with no scores is in no week, but its distance has now been set aside.
    if (changed.length === 0) await recountEntriesOfUser(trx, key.userId);
  });
}

/** No place is kept, so this is the last chance to see which trips of that time were elsewhere. */
async function rememberDrive(trx: Db, deleted: DeletedTrip): Promise<void> {
  const { userId, tripId, receivedAt, startAt, endAt } = deleted;
  const waypoints = knownWaypoints(deleted);
  const { trips } = await readDrive(trx, deleted);
  const unrelatedTripIds = trips
    .filter(({ row }) => row.waypoints.length > 0 && !timeTogether(row.waypoints, waypoints))
    .map(({ id }) => id);
  const odometer = JSON.stringify(withoutPlaces(waypoints));
  await trx
    .insertInto('deletedDrives')
    .values({ userId, tripId, receivedAt, startAt, endAt, odometer, unrelatedTripIds })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
