import type { TripExtent } from '@fleet/domain';
import { spendQuotaOnRow } from '../people/quota.ts';
import { withUserLock } from '../people/withUserLock.ts';
import type { Db } from '../platform/db/database.ts';
import type { TripKey } from '../platform/db/tables/trips.ts';
import { recountEntriesOfUser } from '../progress/challenges/recountEntries.ts';
import { withdrawUnreadTip } from '../progress/coaching/coachDriver.ts';
import { knownWaypoints, readDrive } from './copies/readDrive.ts';
import { timeTogether } from './copies/timeTogether.ts';
import { withoutPlaces } from './copies/waypoints.ts';
import { eraseTrip } from './eraseTrip.ts';
import { holdDeletedDrive, type DeletedTrip } from './holdDrive.ts';
import { findTrip } from './readTrip.ts';
import { recountTrips } from './recountTrips.ts';
import { settleDrive } from './settleDrive.ts';

/**
 * Erases a trip with its copies, those that are yet to arrive included. Challenges go on counting
 * it. `described` stands in for a trip that never left its phone, or that a restore has lost.
 */
export function deleteTrip(
  db: Db,
  key: TripKey,
  now: Date,
  described?: TripExtent | null,
): Promise<void> {
  return withUserLock(db, key.userId, async (trx) => {
    const stored = await findTrip(trx, key);
    // Erasing what is stored is never refused. Any other id only adds rows.
    if (!stored) await spendQuotaOnRow(trx, key.userId);
    const trip = stored ?? (described && asReceived(described, now));
    if (trip) await eraseDrive(trx, { ...trip, ...key }, now);
    else await eraseTrip(trx, key);
  });
}

function asReceived(extent: TripExtent, now: Date): Omit<DeletedTrip, keyof TripKey> {
  return { ...extent, waypoints: [], receivedAt: now.toISOString() };
}

async function eraseDrive(trx: Db, deleted: DeletedTrip, now: Date): Promise<void> {
  const { userId, tripId } = deleted;
  await holdDeletedDrive(trx, deleted, now);
  const trip = await eraseTrip(trx, { userId, tripId });
  await rememberDrive(trx, deleted);
  const changed = await settleDrive(trx, deleted, now);
  if (trip?.status === 'scored') {
    await withdrawUnreadTip(trx, userId, now);
    changed.push(trip);
  }
  await recountTrips(trx, changed, now);
  // A trip with no scores is in no week, but its distance has now been set aside.
  if (changed.length === 0) await recountEntriesOfUser(trx, userId);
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
