import type { LocalDatabase } from './LocalDatabase';
import type { EditRow } from './rows';
import type { Change } from './Table';

export async function isDeletionWaiting(db: LocalDatabase): Promise<boolean> {
  return (await readRequests(db)).length > 0;
}

export function cancelDeletion(db: LocalDatabase): Promise<void> {
  return db.write(async () => prepareWithdraw(db, await readRequests(db)));
}

/** Withdraws a request that an earlier sign-in left waiting, and has the driver told so. */
export function expireDeletion(db: LocalDatabase): Promise<void> {
  return db.write(async () => {
    const requests = await readRequests(db);
    if (requests.length === 0) return [];
    const refused = requests.map(({ id, edit }) => ({ id, edit, errorCode: 'session_expired' }));
    return [...(await prepareWithdraw(db, requests)), db.refusedEdits.prepareSave(refused)];
  });
}

async function readRequests(db: LocalDatabase): Promise<EditRow[]> {
  return (await db.edits.list()).filter(({ edit }) => edit.type === 'requestDeletion');
}

async function prepareWithdraw(db: LocalDatabase, requests: EditRow[]): Promise<Change[]> {
  const profiles = await db.profiles.list();
  return [
    db.edits.prepareRemove(requests.map(({ id }) => id)),
    db.profiles.prepareSave(profiles.map((profile) => ({ ...profile, deletionRequestedAt: null }))),
    // The first release's request also switched off `autoDetect`, which the next pull puts right.
    db.bookmarks.prepareRemove(['overviewEtag']),
  ];
}
