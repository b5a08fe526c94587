import type pg from 'pg';
import { tripDeleted } from '../readTrip.ts';
import type { TripKey } from '../tables.ts';
import { openChunk } from './openChunk.ts';

/** Stores the bytes as they came, once they are known to open. A `seq` sent again is replaced. */
export async function storeChunk(
  pool: pg.Pool,
  { userId, tripId }: TripKey,
  { seq, packed, receivedAt }: { seq: number; packed: Uint8Array; receivedAt: Date },
): Promise<void> {
  openChunk(packed);
  // Most calls are chunks, so this is a prepared statement, which Kysely cannot send.
  const { rows } = await pool.query<{ isStored: boolean }>({
    name: 'store chunk',
    text: 'select store_chunk($1, $2, $3, $4, $5) as "isStored"',
    values: [userId, tripId, seq, receivedAt, packed],
  });
  if (!rows[0].isStored) throw tripDeleted();
}
