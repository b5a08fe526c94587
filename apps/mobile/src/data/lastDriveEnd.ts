import type { ParkingPlace } from '@fleet/domain';
import type { LocalDatabase } from './LocalDatabase';
import type { Change } from './Table';

export async function readLastDriveEnd(db: LocalDatabase): Promise<ParkingPlace | undefined> {
  const bookmark = await db.bookmarks.find('lastDriveEnd');
  return bookmark ? JSON.parse(bookmark.value) : undefined;
}

export function prepareSaveLastDriveEnd(db: LocalDatabase, place: ParkingPlace): Change {
  return db.bookmarks.prepareSave([{ id: 'lastDriveEnd', value: JSON.stringify(place) }]);
}
