import { sql } from 'kysely';

/** A condition on `trips`. Once retention has dropped a chunk, the trip cannot be scored again. */
export const hasAllChunks = sql<boolean>`chunk_count = (
  select count(*) from trip_chunks
  where user_id = trips.user_id and trip_id = trips.id and seq < trips.chunk_count
)`;
