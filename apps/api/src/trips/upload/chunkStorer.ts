// Most calls are chunks, so these statements go straight to pg, without the work of a query builder.
import type pg from 'pg';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { batched } from '../../platform/http/batched.ts';
import { tripDeleted } from '../readTrip.ts';

interface ReceivedChunk extends TripKey {
  seq: number;
  receivedAt: Date;
  packed: Uint8Array;
}

const ARGUMENT_TYPES = ['uuid', 'uuid', 'integer', 'timestamptz', 'bytea'];

/** Returns a function that stores a chunk's bytes as they came. A `seq` sent again is replaced. */
export function chunkStorer(pool: pg.Pool): (chunk: ReceivedChunk) => Promise<void> {
  const storeWithOthers = batched((chunks: readonly ReceivedChunk[]) => storeBatch(pool, chunks));

  return async function storeChunk(chunk) {
    const isStored = (await storeWithOthers(chunk)) ?? (await storeAlone(pool, chunk));
    if (!isStored) throw tripDeleted();
  };
}

/**
 * Undefined for a chunk whose user is locked or erased, which would hold up or fail the others.
 * The fixed order keeps two batches with the same chunks from waiting for each other.
 */
async function storeBatch(
  pool: pg.Pool,
  chunks: readonly ReceivedChunk[],
): Promise<(boolean | undefined)[]> {
  const { rows } = await pool.query<{ place: number; isStored: boolean }>({
    name: `store ${chunks.length} chunks`,
    text: `
      select place, store_chunk(user_id, trip_id, seq, received_at, packed) as "isStored"
      from (
        select chunk.*
        from (values ${chunks.map((_chunk, place) => placeholders(place))})
          as chunk (place, user_id, trip_id, seq, received_at, packed)
        join users on users.id = user_id
        order by user_id, trip_id, seq
        for key share of users skip locked
      ) as unlocked`,
    values: chunks.flatMap(toArguments),
  });
  return chunks.map((_chunk, place) => rows.find((row) => row.place === place)?.isStored);
}

async function storeAlone(pool: pg.Pool, chunk: ReceivedChunk): Promise<boolean> {
  const { rows } = await pool.query<{ isStored: boolean }>({
    name: 'store chunk',
    text: 'select store_chunk($1, $2, $3, $4, $5) as "isStored"',
    values: toArguments(chunk),
  });
  return rows[0].isStored;
}

function placeholders(place: number): string {
  const first = 1 + place * ARGUMENT_TYPES.length;
  return `(${place}, ${ARGUMENT_TYPES.map((type, index) => `$${first + index}::${type}`)})`;
}

function toArguments({ userId, tripId, seq, receivedAt, packed }: ReceivedChunk): unknown[] {
  return [userId, tripId, seq, receivedAt, packed];
}
