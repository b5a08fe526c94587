import {
  defaultPurpose,
  drivesIn,
  groupDrives,
  isLongEnough,
  joinDrives,
  placeAfter,
  unpackChunk,
  type DriveGroups,
  type Samples,
} from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import { toByteArray } from 'base64-js';
import { prepareSaveLastDriveEnd, readLastDriveEnd } from '../../data/lastDriveEnd';
import { prepareSaveOpenRound, readOpenRound, type RecordedDrive } from '../../data/openRound';
import { readProfile } from '../../data/overview';
import type { ChunkRow, TripRow } from '../../data/rows';
import type { Clock } from '../../services';
import type { AccountParts } from '../accountParts';
import { pause } from '../pause';
import { chunkRow, waitingRow } from './recordedRows';
import { trimChunks } from './trimChunks';

/** Under the id of their recording. */
type UnpackedChunks = Map<string, Samples[]>;

/** Replaces an ended recording with the trips in it, or adds it to the open round. */
export async function finishRecording(account: AccountParts, tripId: string): Promise<void> {
  const recording = await account.db.trips.find(tripId);
  if (recording?.upload !== 'recording') return;

  const chunks = await readChunks(account, tripId);
  const whole = {
    gps: chunks.flatMap((chunk) => chunk.gps),
    activity: chunks.flatMap((chunk) => chunk.activity),
    vehicleId: recording.vehicleId,
    parkedAt: recording.parkedAt,
  };
  const found = drivesIn(whole, await readLastDriveEnd(account.db));
  // The parts of a split recording take new ids, since the last may still need the chunks under this one.
  const nextId = found.length > 1 ? () => account.services.recorder.randomUuid() : () => tripId;
  const drives = found.map((drive) => ({ ...drive, recording, tripId: nextId() }));

  const round = await readOpenRound(account.db);
  const groups = groupDrives([...round, ...drives], Date.parse(recording.startAt));
  await storeTrips(account, groups, new Map([[tripId, chunks]]));
}

/** Makes a trip of the open round, if it is long enough, once no drive can join it any more. */
export async function finishRoundIfOver(account: AccountParts): Promise<void> {
  const { db, services } = account;
  const round = await readOpenRound(db);
  if (round.length === 0) return;

  // Read in this order, a drive that starts meanwhile is seen in one place or the other.
  const { state } = await services.recorder.getStatus();
  const outbox = await services.recorder.readOutbox(account.userId);
  const recordings = await db.trips.list(Q.where('upload', 'recording'));
  const nextStartAt = Math.min(
    services.clock.now(),
    ...outbox.flatMap(({ tripStarted }) => tripStarted?.startAt ?? []),
    ...recordings.map(({ startAt }) => Date.parse(startAt)),
  );
  const groups = groupDrives(round, nextStartAt);
  if (state === 'probing' || groups.ended.length === 0) return;
  await storeTrips(account, groups, new Map());
}

/** In one write, puts trips in place of every recording that the open round does not need. */
async function storeTrips(
  account: AccountParts,
  { ended, open }: DriveGroups<RecordedDrive>,
  unpacked: UnpackedChunks,
): Promise<void> {
  const { db } = account;
  for (const id of recordingIds(ended.flat())) {
    if (!unpacked.has(id)) unpacked.set(id, await readChunks(account, id));
  }
  const { trips, chunks } = await tripRows(account, ended, unpacked);

  const ids = [...unpacked.keys()];
  const spentIds = ids.filter((id) => !recordingIds(open).includes(id));
  const leftAt = placeAfter([...ended.flat(), ...open]);
  await db.write(async () => [
    await db.trips.prepareReplace(trips, Q.where('id', Q.oneOf(ids))),
    await db.chunks.prepareReplace(chunks, Q.where('tripId', Q.oneOf(spentIds))),
    prepareSaveOpenRound(db, open),
    ...(leftAt ? [prepareSaveLastDriveEnd(db, leftAt)] : []),
  ]);
}

async function tripRows(
  { db, services: { clock } }: AccountParts,
  groups: RecordedDrive[][],
  unpacked: UnpackedChunks,
): Promise<{ trips: TripRow[]; chunks: ChunkRow[] }> {
  const hours = (await readProfile(db))?.workingHours ?? null;
  const trips: TripRow[] = [];
  const chunks: ChunkRow[] = [];
  for (const drives of groups) {
    const found = joinDrives(drives);
    if (!isLongEnough(found)) continue;
    const trip = waitingRow({ ...drives[0].recording, id: drives[0].tripId }, found);
    const recorded = recordingIds(drives).flatMap((id) => unpacked.get(id) ?? []);
    const trimmed = trimChunks(recorded, found.measured);
    trips.push({ ...trip, purpose: defaultPurpose(trip, hours) });
    chunks.push(
      ...(await mapBetweenFrames(clock, trimmed, (samples, seq) => chunkRow(trip, seq, samples))),
    );
  }
  return { trips, chunks };
}

function recordingIds(drives: RecordedDrive[]): string[] {
  return [...new Set(drives.map(({ recording }) => recording.id))];
}

async function readChunks({ db, services }: AccountParts, tripId: string): Promise<Samples[]> {
  const rows = await db.chunks.list(Q.where('tripId', tripId), Q.sortBy('seq'));
  return mapBetweenFrames(services.clock, rows, (row) =>
    unpackChunk(toByteArray(row.packedBase64)),
  );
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
