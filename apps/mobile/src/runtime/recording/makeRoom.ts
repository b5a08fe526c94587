import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from '../../data/LocalDatabase';
import type { AccountParts } from '../accountParts';
import { syncStatusChanged } from '../state/syncSlice';

/** For the recorder's journal and the database together. */
export const STORAGE_LIMIT_BYTES = 50_000_000;
/** The other half is kept free, because the journal grows while no JavaScript runs to prune. */
export const PRUNE_ABOVE_BYTES = 25_000_000;
export const WARN_ABOVE_BYTES = 40_000_000;

const ROWS_PER_STEP = 50;

/** Drops what the server also has, oldest first, and warns if unsent data alone fills the store. */
export async function makeRoom(account: AccountParts): Promise<void> {
  const { db, services } = account;
  const { journalBytes } = await services.recorder.getStatus();
  const usedBytes = async (): Promise<number> => journalBytes + (await db.sizeInBytes());

  const bytesBefore = await usedBytes();
  while ((await usedBytes()) > PRUNE_ABOVE_BYTES) {
    const hasDropped = (await dropOldestSentChunks(db)) || (await dropOldestRoutes(db));
    if (!hasDropped) break;
  }
  const bytesAfter = await usedBytes();
  if (bytesAfter < bytesBefore) await db.shrink();
  await warnOnce(account, bytesAfter > WARN_ABOVE_BYTES);
}

async function dropOldestSentChunks(db: LocalDatabase): Promise<boolean> {
  // Until it has acknowledged a trip's end, the server may ask for any of its chunks again.
  const sentTripIds = await db.trips.ids(Q.where('upload', 'done'));
  const ids = await db.chunks.ids(
    Q.where('tripId', Q.oneOf(sentTripIds)),
    Q.sortBy('tripStartAt'),
    Q.take(ROWS_PER_STEP),
  );
  await db.write(() => [db.chunks.prepareRemove(ids)]);
  return ids.length > 0;
}

async function dropOldestRoutes(db: LocalDatabase): Promise<boolean> {
  const ids = await db.routes.ids(Q.sortBy('startAt'), Q.take(ROWS_PER_STEP));
  await db.write(() => [db.routes.prepareRemove(ids)]);
  return ids.length > 0;
}

async function warnOnce(
  { db, store, t, services }: AccountParts,
  isStorageLow: boolean,
): Promise<void> {
  store.dispatch(syncStatusChanged({ isStorageLow }));
  const hasWarned = (await db.bookmarks.find('storageWarnedAt')) !== null;
  if (isStorageLow === hasWarned) return;
  if (!isStorageLow) return db.write(() => [db.bookmarks.prepareRemove(['storageWarnedAt'])]);

  const words = t('notifications.storageLow', { returnObjects: true });
  const now = new Date(services.clock.now()).toISOString();
  await db.write(() => [
    db.notifications.prepareSave([{ id: 'storageLow', channel: 'account', ...words, target: {} }]),
    db.bookmarks.prepareSave([{ id: 'storageWarnedAt', value: now }]),
  ]);
}
