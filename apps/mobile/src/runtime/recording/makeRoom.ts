import type { AccountParts } from '../accountParts';
import { syncStatusChanged } from '../state/syncSlice';
import { dropSentData, PRUNE_ABOVE_BYTES, usedBytes } from './dropSentData';

/** For the recorder's journal and the database together. */
export const STORAGE_LIMIT_BYTES = 50_000_000;
export const WARN_ABOVE_BYTES = 40_000_000;

/** Drops what the server also has, oldest first, and warns if unsent data alone fills the store. */
export async function makeRoom(account: AccountParts): Promise<void> {
  const bytesBefore = await usedBytes(account);
  if (bytesBefore <= PRUNE_ABOVE_BYTES) return warnOnce(account, false);

  await dropSentData(account);
  const bytesAfter = await usedBytes(account);
  if (bytesAfter < bytesBefore) await account.db.shrink();
  await warnOnce(account, bytesAfter > WARN_ABOVE_BYTES);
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
