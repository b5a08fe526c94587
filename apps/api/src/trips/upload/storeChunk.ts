import { sql } from 'kysely';
import { quotaArguments, quotaExceeded } from '../../people/quota.ts';
import type { Db } from '../../platform/db/database.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { accountDeleted, ApiError } from '../../platform/http/ApiError.ts';
import { openChunk } from '../openChunk.ts';
import { tripDeleted } from '../readTrip.ts';

interface ReceivedChunk extends TripKey {
  seq: number;
  receivedAt: Date;
  packed: Uint8Array;
}

const REFUSALS = {
  account_deleted: accountDeleted,
  trip_deleted: tripDeleted,
  trip_ended: () => new ApiError('conflict', 'This trip has ended, so its chunks cannot change'),
  quota_exceeded: quotaExceeded,
};

/** Stores a chunk's bytes as they came. Until the trip's end, a `seq` sent again is replaced. */
export async function storeChunk(db: Db, chunk: ReceivedChunk): Promise<void> {
  const { userId, tripId, seq, receivedAt, packed } = chunk;
  // One that does not open is refused now, while the phone still has its data.
  const { size } = openChunk(packed);
  const { rows } = await sql<{ outcome: 'accepted' | keyof typeof REFUSALS }>`
    select store_chunk(
      ${userId}, ${tripId}, ${seq}, ${receivedAt}, ${packed}, ${size},
      ${quotaArguments(packed.length)}
    ) as outcome
  `.execute(db);
  const [{ outcome }] = rows;
  if (outcome !== 'accepted') throw REFUSALS[outcome]();
}
