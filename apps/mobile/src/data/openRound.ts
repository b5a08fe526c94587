import type { Drive } from '@fleet/domain';
import type { LocalDatabase } from './LocalDatabase';
import type { TripRow } from './rows';
import type { Change } from './Table';

/** Its chunks are stored under the id of its recording. */
export interface RecordedDrive extends Drive {
  recording: TripRow;
  /** For the trip that opens with this drive. */
  tripId: string;
}

/** The drives that are no trip yet, because the round that they make may go on. */
export async function readOpenRound(db: LocalDatabase): Promise<RecordedDrive[]> {
  const bookmark = await db.bookmarks.find('openRound');
  return bookmark ? JSON.parse(bookmark.value) : [];
}

export function prepareSaveOpenRound(db: LocalDatabase, round: RecordedDrive[]): Change {
  if (round.length === 0) return db.bookmarks.prepareRemove(['openRound']);
  return db.bookmarks.prepareSave([{ id: 'openRound', value: JSON.stringify(round) }]);
}
