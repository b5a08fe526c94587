import { Q } from '@nozbe/watermelondb';
import { toByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import type { LocalDatabase } from '../../data/LocalDatabase';
import { readOpenRound } from '../../data/openRound';
import { IS_UNSENT } from '../../data/trips';
import type { OutgoingFile } from '../../services';
import type { AccountParts } from '../accountParts';
import { readTripLog } from './readTripLog';
import { ZipWriter } from './ZipWriter';

export interface ArchiveWatcher {
  /** Once aborted, the archive is left unfinished. */
  signal: AbortSignal;
  /** Gets a share from 0 to 1. */
  onProgress(share: number): void;
}

/** Writes a ZIP archive of all that the server holds, and of the trips that it has yet to get. */
export async function writeArchive(
  account: AccountParts,
  file: OutgoingFile,
  { signal, onProgress }: ArchiveWatcher,
): Promise<void> {
  const zip = new ZipWriter();
  // These come first: a trip that is sent meanwhile is then there twice, and not missing.
  await addUnsentTrips(account.db, zip, file);
  zip.add('trip-log.csv', (await readTripLog(account)).csv);

  let page = await account.api.getExportPage();
  const { fileCount = 1 } = page;
  let filesAdded = 0;
  while (!signal.aborted) {
    page.files.forEach((exported) => zip.addDeflated(exported));
    if (!page.next) zip.end();
    await file.append(zip.take());
    filesAdded += page.files.length;
    onProgress(Math.min(1, filesAdded / fileCount));
    if (!page.next) return;
    page = await account.api.getExportPage(page.next);
  }
}

async function addUnsentTrips(
  db: LocalDatabase,
  zip: ZipWriter,
  file: OutgoingFile,
): Promise<void> {
  const held = (await readOpenRound(db)).map((drive) => drive.recording);
  for (const trip of [...held, ...(await db.trips.list(IS_UNSENT))]) {
    zip.add(`not-sent-yet/${trip.id}/trip.json`, strToU8(JSON.stringify(trip, null, 2)));
    for (const { seq, packedBase64 } of await db.chunks.list(Q.where('tripId', trip.id))) {
      zip.add(`not-sent-yet/${trip.id}/${seq}.json.gz`, toByteArray(packedBase64));
    }
    await file.append(zip.take());
  }
}
