import { Q } from '@nozbe/watermelondb';
import { readQueuedEdits } from '../../data/editQueue';
import type { LocalDatabase } from '../../data/LocalDatabase';
import { prepareEraseTrips, prepareSaveServerTrips, routeRow } from '../../data/trips';
import type { TripPage } from '../../replies';
import type { AccountParts } from '../accountParts';
import { decisionNotifications } from '../notifications/disputeNotifications';
import { tripNotifications } from '../notifications/tripNotifications';

/** Going by the last overview, so that a sync with nothing new is a single request. */
export async function hasTripNews(db: LocalDatabase): Promise<boolean> {
  const ours = await db.bookmarks.find('tripsCursor');
  const latest = await db.bookmarks.find('latestTripsCursor');
  return ours === null || ours.value !== latest?.value;
}

export async function pullTrips(account: AccountParts): Promise<void> {
  let page: TripPage;
  do {
    const cursor = await account.db.bookmarks.find('tripsCursor');
    page = await account.api.getTrips(cursor?.value);
    await storePage(account, page);
  } while (page.hasMore);
}

function storePage(
  account: AccountParts,
  { trips, deletedTripIds, cursor }: TripPage,
): Promise<void> {
  const { db } = account;
  return db.write(async () => {
    const before = await db.trips.list(Q.where('id', Q.oneOf(trips.map((trip) => trip.id))));
    return [
      ...prepareSaveServerTrips(db, trips, await readQueuedEdits(db)),
      ...(await prepareEraseTrips(db, deletedTripIds)),
      db.notifications.prepareSave(tripNotifications(account, before, trips)),
      db.notifications.prepareSave(await decisionNotifications(account, trips)),
      db.bookmarks.prepareSave([{ id: 'tripsCursor', value: cursor }]),
    ];
  });
}

/** Brings back a route that was dropped for room. */
export async function pullRoute({ db, api }: AccountParts, tripId: string): Promise<void> {
  const trip = await api.getTrip(tripId);
  await db.write(async () => {
    const isDeletedMeanwhile = (await db.trips.find(tripId)) === null;
    if (isDeletedMeanwhile) return [];
    return [db.routes.prepareSave([routeRow(trip, await readQueuedEdits(db))])];
  });
}
