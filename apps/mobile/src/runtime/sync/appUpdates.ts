import { APP_VERSION } from '@fleet/domain';
import type { AccountParts } from '../accountParts';
import { syncStatusChanged } from '../state/syncSlice';

const THIS_VERSION = String(APP_VERSION);

/** Another version of the app may have left out, or stored as unknown, what this one can read. */
export async function pullAgainAfterUpdate({ db }: AccountParts): Promise<void> {
  if ((await db.bookmarks.find('pulledByVersion'))?.value === THIS_VERSION) return;
  await db.write(() => [
    db.bookmarks.prepareRemove(['heldFrom', 'overviewEtag']),
    db.bookmarks.prepareSave([{ id: 'pulledByVersion', value: THIS_VERSION }]),
  ]);
}

/** Notifies too, once for each version, because a driver may not open the app for weeks. */
export async function askForUpdate({ db, store, t }: AccountParts): Promise<void> {
  store.dispatch(syncStatusChanged({ needsUpdate: true }));
  if ((await db.bookmarks.find('refusedVersion'))?.value === THIS_VERSION) return;
  const words = { title: t('common.failure.needsUpdate.title'), body: t('home.needsUpdate') };
  await db.write(() => [
    db.notifications.prepareSave([{ id: 'needsUpdate', channel: 'account', ...words, target: {} }]),
    db.bookmarks.prepareSave([{ id: 'refusedVersion', value: THIS_VERSION }]),
  ]);
}
