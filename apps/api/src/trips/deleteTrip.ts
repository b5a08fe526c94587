import type { TripExtent } from '@fleet/domain';
import type { NotNull } from 'kysely';
import { spendQuotaOnRow } from '../people/quota.ts';
import { withUserLock, withUserLockUnlessErased } from '../people/withUserLock.ts';
import type { Db } from '../platform/db/database.ts';
import type { TripKey } from '../platform/db/tables/trips.ts';
import { recountEntriesOfUser } from '../progress/challenges/recountEntries.ts';
import { withdrawUnreadTip } from '../progress/coaching/coachDriver.ts';
import { knownWaypoints, readDrive } from './copies/readDrive.ts';
import { timeTogether } from './copies/timeTogether.ts';
import { withoutPlaces } from './copies/waypoints.ts';
import { eraseTrip, markDeleted } from './eraseTrip.ts';
import { holdDeletedDrive, lacksScoresToHold, type DeletedTrip } from './holdDrive.ts';
import { findTrip } from './readTrip.ts';
import { recountTrips } from './recountTrip.ts';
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
    const extent = stored ?? described;
    if (extent) await eraseOnceScored(trx, key, extent, now);
    else await eraseTrip(trx, key);
  });
}

/** Follows each of a driver's scorings, since a deletion may have been waiting for it. */
export async function finishDeletions(db: Db, userId: string, now: Date): Promise<void> {
  const waiting = await db
    .selectFrom('deletedTrips')
    .select(['userId', 'tripId', 'waitingExtent'])
    .where('userId', '=', userId)
    .where('waitingExtent', 'is not', null)
    .$narrowType<{ waitingExtent: NotNull }>()
    .execute();
  for (const { waitingExtent: extent, ...key } of waiting) {
    await withUserLockUnlessErased(db, userId, (trx) => eraseOnceScored(trx, key, extent, now));
  }
}

/** A drive whose scores are yet to come keeps its samples until a worker has analysed them. */
async function eraseOnceScored(
  trx: Db,
  key: TripKey,
  { startAt, endAt, distanceKm }: TripExtent,
  now: Date,
): Promise<void> {
  const extent = { startAt, endAt, distanceKm };
  const stored = await findTrip(trx, key);
  const deleted = { ...key, ...extent, waypoints: [], receivedAt: now.toISOString(), ...stored };
  const mustWait = await lacksScoresToHold(trx, deleted, now);
  await markDeleted(trx, key);
  await trx
    .updateTable('deletedTrips')
    .set({ waitingExtent: mustWait ? JSON.stringify(extent) : null })
    .where((eb) => eb.and(key))
    .execute();
  if (!mustWait) await eraseDrive(trx, deleted, now);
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
