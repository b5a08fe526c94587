import { DAY_MS, TREND_WEEKS } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import { ALL_HELD, KEPT_TRIPS, lacksNewestTrips, readHeldFrom } from '../../data/history';
import type { LocalDatabase } from '../../data/LocalDatabase';
import type { BookmarkRow } from '../../data/rows';
import type { AccountParts } from '../accountParts';
import { dropChunksAndRoutes } from '../recording/dropSentData';
import { prepareSavePulledTrips } from './prepareSavePulledTrips';

/** The weeks that Stats opens on, the one that they are compared with, and one to spare. */
const RECENT_MS = (TREND_WEEKS + 2) * 7 * DAY_MS;

export async function lacksRecentTrips({ db, services }: AccountParts): Promise<boolean> {
  const heldFrom = await readHeldFrom(db);
  if (heldFrom === null) return true;
  const recentFrom = new Date(services.clock.now() - RECENT_MS).toISOString();
  return heldFrom > recentFrom && lacksNewestTrips(db, KEPT_TRIPS);
}

/** Pulls one page: the trips just before those that the phone holds, or at first the newest. */
export async function pullOlderTrips(account: AccountParts): Promise<void> {
  const { db, api } = account;
  const heldFrom = await readHeldFrom(db);
  if (heldFrom === ALL_HELD) return;
  await dropChunksAndRoutes(account);

  while ((await readHeldFrom(db)) === heldFrom) {
    const cursor = await readCursor(db);
    const page = await api.getHistory(heldFrom);
    await db.write(async () => {
      // A sync has passed changes that this page may predate, so it is asked for again.
      if ((await readCursor(db)) !== cursor || (await readHeldFrom(db)) !== heldFrom) return [];

      const bookmarks: BookmarkRow[] = [{ id: 'heldFrom', value: page.next ?? ALL_HELD }];
      // Earlier changes matter only to a phone that holds trips from before them.
      const isNewPhone = !cursor && (await db.trips.count(Q.where('upload', 'done'))) === 0;
      if (isNewPhone) bookmarks.push({ id: 'tripsCursor', value: page.cursor });
      return [
        ...(await prepareSavePulledTrips(account, page.trips)),
        db.bookmarks.prepareSave(bookmarks),
      ];
    });
  }
}

async function readCursor(db: LocalDatabase): Promise<string | undefined> {
  return (await db.bookmarks.find('tripsCursor'))?.value;
}
