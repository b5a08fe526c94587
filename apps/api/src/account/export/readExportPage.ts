import { crc32, deflateRawSync } from 'node:zlib';
import type { ExportedFile, ExportPage } from '@fleet/domain';
import { z } from 'zod';
import type { Db } from '../../platform/db/database.ts';
import { disputesOfTrip, withDisputes } from '../../platform/db/withDisputes.ts';
import { EXPORT_GUIDE } from './exportGuide.ts';
import { readAccountRecords } from './readAccountRecords.ts';

/** Few enough to cross a slow network within the app's time-out. */
export const FILES_PER_PAGE = 50;

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** `PART:TRIP:SEQ` names the row that begins a page. Unlike an offset, it skips none when trips change. */
export const exportCursorSchema = z
  .string()
  .transform((text): unknown[] => text.split(':'))
  .pipe(z.tuple([z.enum(['trips', 'samples']), z.guid(), z.coerce.number().pipe(z.int32())]));

/** The account comes first, then the trips, then the raw samples. */
export function readExportPage(
  db: Db,
  userId: string,
  cursor?: z.infer<typeof exportCursorSchema>,
): Promise<ExportPage> {
  if (!cursor) return accountPage(db, userId);
  const [part, tripId, seq] = cursor;
  return part === 'trips' ? tripsPage(db, userId, tripId) : samplesPage(db, userId, tripId, seq);
}

async function accountPage(db: Db, userId: string): Promise<ExportPage> {
  const files = [
    toFile('README.txt', Buffer.from(EXPORT_GUIDE)),
    toJsonFile('account.json', await readAccountRecords(db, userId)),
  ];
  const trips = await countRows(db, 'trips', userId);
  const chunks = await countRows(db, 'tripChunks', userId);
  return { files, fileCount: files.length + trips + chunks, next: `trips:${LOWEST_ID}:0` };
}

async function tripsPage(db: Db, userId: string, firstId: string): Promise<ExportPage> {
  const trips = await db
    .selectFrom('trips')
    .selectAll()
    .select(disputesOfTrip)
    .where('userId', '=', userId)
    .where('id', '>=', firstId)
    .orderBy('id')
    .limit(FILES_PER_PAGE + 1)
    .execute();
  const following = trips.at(FILES_PER_PAGE);
  return {
    files: trips.slice(0, FILES_PER_PAGE).map((trip) => {
      const [date] = trip.startAt.split('T');
      return toJsonFile(`trips/${date}_${trip.id}.json`, withDisputes(trip));
    }),
    next: following ? `trips:${following.id}:0` : `samples:${LOWEST_ID}:0`,
  };
}

/** Chunks are read by their user, so those of an unfinished upload are included. */
async function samplesPage(
  db: Db,
  userId: string,
  firstTripId: string,
  firstSeq: number,
): Promise<ExportPage> {
  const chunks = await db
    .selectFrom('tripChunks')
    .select(['tripId', 'seq', 'packed'])
    .where('userId', '=', userId)
    .where((eb) => eb(eb.refTuple('tripId', 'seq'), '>=', eb.tuple(firstTripId, firstSeq)))
    .orderBy('tripId')
    .orderBy('seq')
    .limit(FILES_PER_PAGE + 1)
    .execute();
  const following = chunks.at(FILES_PER_PAGE);
  return {
    files: chunks
      .slice(0, FILES_PER_PAGE)
      .map(({ tripId, seq, packed }) => toFile(`samples/${tripId}/${seq}.json.gz`, packed)),
    next: following ? `samples:${following.tripId}:${following.seq}` : null,
  };
}

async function countRows(db: Db, table: 'trips' | 'tripChunks', userId: string): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count;
}

function toJsonFile(name: string, content: object): ExportedFile {
  return toFile(name, Buffer.from(JSON.stringify(content, null, 2)));
}

function toFile(name: string, bytes: Uint8Array): ExportedFile {
  const deflatedBase64 = deflateRawSync(bytes).toString('base64');
  return { name, size: bytes.length, crc32: crc32(bytes), deflatedBase64 };
}
