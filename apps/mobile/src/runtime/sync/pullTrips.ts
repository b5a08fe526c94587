import { historyKey } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import { readQueuedEdits } from '../../data/editQueue';
import { ALL_HELD, readHeldFrom } from '../../data/history';
import { prepareDeleteTrips, routeRow } from '../../data/trips';
import { unconfirmAfter } from '../../data/unconfirmed';
import type { TripPage } from '../../replies';
import type { AccountParts } from '../accountParts';
import { dropSentData } from '../recording/dropSentData';
import { confirmTrips, hasUnconfirmedTrips } from './confirmTrips';
import { prepareSavePulledTrips } from './prepareSavePulledTrips';
import { lacksRecentTrips, pullOlderTrips } from './pullHistory';

/** Going by the last overview, so that a sync with nothing new is a single request. */
export async function hasTripNews(account: AccountParts): Promise<boolean> {
  const ours = await account.db.bookmarks.find('tripsCursor');
  const latest = await account.db.bookmarks.find('latestTripsCursor');
  if (ours === null || ours.value !== latest?.value) return true;
  return (await hasUnconfirmedTrips(account.db)) || lacksRecentTrips(account);
}

/** Pulls the recent trips that the phone lacks, newest first, and then whatever has changed. */
export async function pullTrips(account: AccountParts): Promise<void> {
  while (await lacksRecentTrips(account)) await pullOlderTrips(account);

  let page: TripPage;
  do {
    const cursor = await account.db.bookmarks.find('tripsCursor');
    page = await account.api.getTrips(cursor?.value);
    await unconfirmAfter(account.db, page.lastKeptRevision);
    await storePage(account, page);
    if (page.hasMore) await dropSentData(account);
  } while (page.hasMore);
  await confirmTrips(account);
}

function storePage(account: AccountParts, { trips, deletions, cursor }: TripPage): Promise<void> {
  const { db } = account;
  return db.write(async () => {
    const heldFrom = (await readHeldFrom(db)) ?? ALL_HELD;
    const heldIds = await db.trips.ids(Q.where('id', Q.oneOf(trips.map((trip) => trip.id))));
    const wanted = trips.filter(
      (trip) => historyKey(trip) >= heldFrom || heldIds.includes(trip.id),
    );
    return [
      ...(await prepareSavePulledTrips(account, wanted)),
      ...(await prepareDeleteTrips(db, deletions)),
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
