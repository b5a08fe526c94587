import { decodeChunk, joinSamples, type Samples } from '@fleet/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { Tables } from '../../platform/db/tables/Tables.ts';
import type { TripRow } from '../../platform/db/tables/trips.ts';
import { openChunk } from '../openChunk.ts';

/** Six real hours hold about 250,000. Chunks that are each within their limit could hold far more. */
const MAX_READINGS = 1_000_000;

/** Undefined once any of the trip's chunks has passed its retention period. */
export async function loadSamples(db: Db, trip: TripRow): Promise<Samples | undefined> {
  const chunks = await chunksOf(db, trip).select('packed').orderBy('seq').execute();
  if (chunks.length < trip.chunkCount) return undefined;

  const parts: Samples[] = [];
  let readings = 0;
  for (const { packed } of chunks) {
    const part = decodeChunk(openChunk(packed));
    readings += part.gps.length + part.accel.t.length + part.screen.length + part.activity.length;
    if (readings > MAX_READINGS) throw new Error(`The trip has over ${MAX_READINGS} readings`);
    parts.push(part);
  }
  return joinSamples(parts);
}

export async function hasAllChunks(db: Db, trip: TripRow): Promise<boolean> {
  const chunks = await chunksOf(db, trip).select('seq').execute();
  return chunks.length === trip.chunkCount;
}

function chunksOf(db: Db, trip: TripRow): SelectQueryBuilder<Tables, 'tripChunks', object> {
  return db
    .selectFrom('tripChunks')
    .where('userId', '=', trip.userId)
    .where('tripId', '=', trip.id)
    .where('seq', '<', trip.chunkCount);
}
