import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { LocalDatabase } from '../../data/LocalDatabase';

export interface SyncHealth {
  databaseBytes: number;
  lastTripEndAt: string | undefined;
  syncedAt: string | undefined;
  waitingTrips: number;
  waitingChanges: number;
  /** Newest first. */
  failedTripIds: string[];
}

export function observeSyncHealth(db: LocalDatabase): Observable<SyncHealth> {
  const newestFirst = Q.sortBy('startAt', Q.desc);
  const hasEnded = Q.where('upload', Q.notEq('recording'));
  return db.observe([db.trips, db.edits, db.bookmarks], async () => ({
    databaseBytes: await db.sizeInBytes(),
    lastTripEndAt: (await db.trips.list(hasEnded, newestFirst, Q.take(1))).at(0)?.endAt,
    syncedAt: (await db.bookmarks.find('syncedAt'))?.value,
    waitingTrips: await db.trips.count(Q.where('upload', 'waiting')),
    waitingChanges: await db.edits.count(),
    failedTripIds: await db.trips.ids(Q.where('status', 'failed'), newestFirst),
  }));
}
