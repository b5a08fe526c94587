import {
  decodeJournalChunk,
  type ChunkReady,
  type OutboxEntry,
  type TripStarted,
} from '@fleet/recorder';
import type { AccountParts } from '../runtime/accountParts';
import { finishRecording } from './finishRecording';
import { chunkRow, recordingRow } from './recordedRows';

/**
 * Moves what the recorder has written into the database. An entry is acknowledged only once it is
 * stored, and storing it twice is harmless, so the app may die at any point.
 */
export async function collectRecordings(account: AccountParts): Promise<void> {
  const { recorder, monitoring } = account.services;
  const stuckTripIds = new Set<string | undefined>();

  for (const entry of await recorder.readOutbox(account.userId)) {
    const tripId = (entry.tripStarted ?? entry.chunkReady ?? entry.tripEnded)?.tripId;
    if (stuckTripIds.has(tripId)) continue;
    try {
      await storeEntry(account, entry);
      await recorder.acknowledge(entry.id);
    } catch (error) {
      // The rest of this trip stays in the journal for another try. Other trips go on.
      stuckTripIds.add(tripId);
      monitoring.report(error, { area: 'recorder', tripId });
    }
  }
}

export async function isEndedTripInJournal({ services, userId }: AccountParts): Promise<boolean> {
  return (await services.recorder.readOutbox(userId)).some((entry) => entry.tripEnded);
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
  await db.write(() => [db.chunks.prepareSave([chunkRow(trip, seq, samples)])]);
}
