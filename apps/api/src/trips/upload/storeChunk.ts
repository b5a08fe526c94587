import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { openChunk } from '../openChunk.ts';
import { tripDeleted } from '../readTrip.ts';

interface ReceivedChunk extends TripKey {
  seq: number;
  receivedAt: Date;
  packed: Uint8Array;
}

/** Stores a chunk's bytes as they came. A `seq` sent again is replaced. */
export async function storeChunk(db: Db, chunk: ReceivedChunk): Promise<void> {
  const { userId, tripId, seq, receivedAt, packed } = chunk;
  // One that does not open is refused now, while the phone still has its data.
  openChunk(packed);
  const { rows } = await sql<{ isStored: boolean }>`
    select store_chunk(${userId}, ${tripId}, ${seq}, ${receivedAt}, ${packed}) as is_stored
  `.execute(db);
  if (!rows[0].isStored) throw tripDeleted();
}
