import type { LocalDatabase } from '../../data/LocalDatabase';

// A pause is kept on this phone alone, so that the server never learns when a driver took one.

export const NOT_PAUSED = 0;

/** In Unix milliseconds. */
export async function readPausedUntil(db: LocalDatabase): Promise<number> {
  const bookmark = await db.bookmarks.find('pausedUntil');
  return bookmark ? Number(bookmark.value) : NOT_PAUSED;
}

export function savePausedUntil(db: LocalDatabase, epochMs: number): Promise<void> {
  return db.write(() => [
    db.bookmarks.prepareSave([{ id: 'pausedUntil', value: String(epochMs) }]),
  ]);
}
