import {
  decodeJournalChunk,
  InvalidJournalChunkError,
  type ChunkReady,
  type OutboxEntry,
  type TripStarted,
} from '@fleet/recorder';
import { Q } from '@nozbe/watermelondb';
import type { AccountParts } from '../accountParts';
import { pause } from '../pause';
import { finishRecording, finishRoundIfOver } from './finishRecording';
import { chunkRow, recordingRow } from './recordedRows';

/**
 * Moves what the recorder has written into the database. An entry is acknowledged only once it is
 * stored, and storing it twice is harmless, so the app may die at any point.
 */
export async function collectRecordings(account: AccountParts): Promise<void> {
  const { recorder, monitoring } = account.services;
  const stuckTripIds = new Set<string | undefined>();

  for (const entry of await recorder.readOutbox(account.userId)) {
    const tripId = tripIdOf(entry);
    if (stuckTripIds.has(tripId)) continue;
    try {
      await storeEntry(account, entry);
      await recorder.acknowledge(entry.id);
    } catch (error) {
      monitoring.report(error, { area: 'recorder', tripId });
      // No retry would decode such a chunk, so its trip goes on without it.
      if (error instanceof InvalidJournalChunkError) await recorder.acknowledge(entry.id);
      // The rest of this trip stays in the journal for another try. Other trips go on.
      else stuckTripIds.add(tripId);
    }
  }
  await finishLostRecordings(account);
  await finishRoundIfOver(account);
}

export async function isEndedTripInJournal({ services, userId }: AccountParts): Promise<boolean> {
  return (await services.recorder.readOutbox(userId)).some((entry) => entry.tripEnded);
}

/** A recording whose journal is gone will never be told of its end. What was stored of it is kept. */
async function finishLostRecordings(account: AccountParts): Promise<void> {
  const { recorder } = account.services;
  // Read in this order, a trip that starts or ends meanwhile cannot pass for a lost one.
  const openTripIds = await account.db.trips.ids(Q.where('upload', 'recording'));
  if (openTripIds.length === 0) return;
  const { state, problem } = await recorder.getStatus();
  const mayResumeTrip = problem === 'storage_full' || problem === 'wake_up_failed';
  if (state === 'recording' || mayResumeTrip) return;
  const awaitedTripIds = (await recorder.readOutbox(account.userId)).map(tripIdOf);

  for (const tripId of openTripIds) {
    if (!awaitedTripIds.includes(tripId)) await finishRecording(account, tripId);
  }
}

function tripIdOf(entry: OutboxEntry): string | undefined {
  return (entry.tripStarted ?? entry.chunkReady ?? entry.tripEnded)?.tripId;
}

async function storeEntry(account: AccountParts, entry: OutboxEntry): Promise<void> {
  if (entry.tripStarted) await storeStart(account, entry.tripStarted);
  if (entry.chunkReady) await storeChunk(account, entry.chunkReady);
  if (entry.tripEnded) await finishRecording(account, entry.tripEnded.tripId);
}

async function storeStart({ db }: AccountParts, started: TripStarted): Promise<void> {
  if (await db.trips.find(started.tripId)) return;
  await db.write(() => [db.trips.prepareSave([recordingRow(started)])]);
}

async function storeChunk(
  { db, services }: AccountParts,
  { tripId, seq }: ChunkReady,
): Promise<void> {
  const trip = await db.trips.find(tripId);
  if (trip?.upload !== 'recording') return;
  const samples = decodeJournalChunk(await services.recorder.readChunk(tripId, seq));
  // Lets the screen draw between two steps that each take a few frames.
  await pause(services.clock, 0);
  await db.write(() => [db.chunks.prepareSave([chunkRow(trip, seq, samples)])]);
}
