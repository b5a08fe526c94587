import { tripsInRecording, unpackChunk, type Samples } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import { toByteArray } from 'base64-js';
import type { ChunkRow, TripRow } from '../../data/rows';
import { withStatus } from '../../data/withStatus';
import type { Clock } from '../../services';
import type { AccountParts } from '../accountParts';
import { pause } from '../pause';
import { chunkRow, tripTimes } from './recordedRows';
import { trimChunks } from './trimChunks';

/** Replaces an ended recording with the trips in it: none if it is too short, several if too long. */
export async function finishRecording(
  { db, services }: AccountParts,
  tripId: string,
): Promise<void> {
  const { clock, recorder } = services;
  const recording = await db.trips.find(tripId);
  if (recording?.upload !== 'recording') return;

  const recordedRows = await db.chunks.list(Q.where('tripId', tripId), Q.sortBy('seq'));
  const recorded = await mapBetweenFrames(clock, recordedRows, (row) =>
    unpackChunk(toByteArray(row.packedBase64)),
  );

  const trips: TripRow[] = [];
  const chunks: ChunkRow[] = [];
  for (const found of findTrips(recorded)) {
    const trip = withStatus({
      ...recording,
      ...tripTimes(found, recording.timeZone),
      id: trips.length === 0 ? tripId : recorder.randomUuid(),
      distanceKm: found.distanceKm,
      upload: 'waiting',
    });
    const trimmed = trimChunks(recorded, found);
    trips.push(trip);
    chunks.push(
      ...(await mapBetweenFrames(clock, trimmed, (samples, seq) => chunkRow(trip, seq, samples))),
    );
  }

  await db.write(async () => [
    await db.trips.prepareReplace(trips, Q.where('id', tripId)),
    await db.chunks.prepareReplace(chunks, Q.where('tripId', tripId)),
  ]);
}

function findTrips(chunks: Samples[]): ReturnType<typeof tripsInRecording> {
  return tripsInRecording({
    gps: chunks.flatMap((chunk) => chunk.gps),
    activity: chunks.flatMap((chunk) => chunk.activity),
  });
}

/** A long trip has dozens of chunks. Pausing after each keeps the screen responsive. */
async function mapBetweenFrames<Item, Result>(
  clock: Clock,
  items: Item[],
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(convert(item, index));
    await pause(clock, 0);
  }
  return results;
}
