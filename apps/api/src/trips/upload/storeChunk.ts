import type { Db } from '../../db/database.ts';
import { deleteChunks } from '../deleteTrip.ts';
import { isTripDeleted, tripDeleted } from '../readTrip.ts';
import type { TripKey } from '../tables.ts';
import { openChunk } from './openChunk.ts';

/** Stores the bytes as they came, once they are known to open. A `seq` sent again is replaced. */
export async function storeChunk(
  db: Db,
  key: TripKey,
  chunk: { seq: number; packed: Uint8Array; receivedAt: Date },
): Promise<void> {
  openChunk(chunk.packed);
  await db
    .insertInto('tripChunks')
    .values({ ...key, ...chunk })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'tripId', 'seq'])
        .doUpdateSet(({ ref }) => ({ packed: ref('excluded.packed') })),
    )
    .execute();

  // Checked last: the insert's foreign key waits for a deletion that holds the user's lock.
  if (await isTripDeleted(db, key)) {
    await deleteChunks(db, key);
    throw tripDeleted();
  }
}
