import { decodeChunk, joinSamples, type GpsFix, type Samples } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import type { ChunkSize, TripRow } from '../../platform/db/tables/trips.ts';
import { openChunk } from '../openChunk.ts';
import { refuseOversizedTrip } from '../tripSize.ts';

/** Over two a second for six hours. Each takes over a kilobyte of memory to analyse. */
const MOST_ANALYSED_FIXES = 45_000;

/** Undefined once any of the trip's chunks has passed its retention period. */
export async function loadSamples(db: Db, trip: TripRow): Promise<Samples | undefined> {
  const chunks = await db
    .selectFrom('tripChunks')
    .select('packed')
    .where('userId', '=', trip.userId)
    .where('tripId', '=', trip.id)
    .where('seq', '<', trip.chunkCount)
    .orderBy('seq')
    .execute();
  if (chunks.length < trip.chunkCount) return undefined;

  const parts: Samples[] = [];
  const sizes: ChunkSize[] = [];
  for (const { packed } of chunks) {
    const { chunk, size } = openChunk(packed);
    sizes.push(size);
    // The first release stored chunks unmeasured, so the trip's end could not count those.
    refuseOversizedTrip(sizes);
    parts.push(decodeChunk(chunk));
  }
  const samples = joinSamples(parts);
  return { ...samples, gps: thinned(samples.gps) };
}

/** A long trip from an unusually fast receiver still keeps a fix for each second. */
function thinned(fixes: GpsFix[]): GpsFix[] {
  const step = Math.ceil(fixes.length / MOST_ANALYSED_FIXES);
  return fixes.filter((_fix, index) => index % step === 0);
}
