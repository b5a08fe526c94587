import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from './LocalDatabase';
import type { Change, Table } from './Table';

// A server that is restored from a backup forgets what it has acknowledged. So a trip or deletion
// counts as being there only while its revision is no later than the phone's cursor.

/** A revision that is later than any cursor. */
export const UNCONFIRMED = Number.MAX_SAFE_INTEGER;

export async function isUnconfirmed(db: LocalDatabase): Promise<Q.Clause> {
  const cursor = await db.bookmarks.find('tripsCursor');
  return Q.where('revision', Q.gt(Number(cursor?.value ?? 0)));
}

/** For the rows whose revisions the server no longer has. A pull confirms those that only changed. */
export function unconfirmAfter(db: LocalDatabase, revision: number): Promise<void> {
  async function prepare<Row extends { id: string }>(table: Table<Row>): Promise<Change> {
    const rows = await table.list(Q.where('revision', Q.between(revision + 1, UNCONFIRMED - 1)));
    return table.prepareSave(rows.map((row) => ({ ...row, revision: UNCONFIRMED })));
  }
  return db.write(async () => [await prepare(db.trips), await prepare(db.deletions)]);
}
