import { Q } from '@nozbe/watermelondb';
import { readQueuedEdits } from '../../data/editQueue';
import type { Change } from '../../data/Table';
import { prepareSaveServerTrips } from '../../data/trips';
import type { Trip } from '../../replies';
import type { AccountParts } from '../accountParts';
import { decisionNotifications } from '../notifications/disputeNotifications';
import { tripNotifications } from '../notifications/tripNotifications';

/** Saves the trips, with a notification for each score or decision that is news. */
export async function prepareSavePulledTrips(
  account: AccountParts,
  trips: Trip[],
): Promise<Change[]> {
  const { db } = account;
  const before = await db.trips.list(Q.where('id', Q.oneOf(trips.map((trip) => trip.id))));
  return [
    ...prepareSaveServerTrips(db, trips, await readQueuedEdits(db)),
    db.notifications.prepareSave(tripNotifications(account, before, trips)),
    db.notifications.prepareSave(await decisionNotifications(account, trips)),
  ];
}
