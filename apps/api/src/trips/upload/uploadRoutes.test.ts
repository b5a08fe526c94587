import { randomBytes, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { MAX_PACKED_CHUNK_BYTES } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { toUpload } from '../../../dev/uploadDrive.ts';
import { countStalledQueries } from '../../../test/countStalledQueries.ts';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { queueRescoringOf } from '../scoring/queueRescoring.ts';
import { endTrip } from './endTrip.ts';

const backend = await useTestBackend();
const { chunks, end } = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period());
const calmDrive = aDrive().cruise({ kmh: 80, minutes: 6 });
const [calmChunk] = toUpload(calmDrive.samples(), calmDrive.period()).chunks;

async function anUpload(tripId = randomUUID()) {
  const driver = await backend.addDriver();
  const phone = backend.as(driver);
  const path = `/trips/${tripId}`;
  return {
    driver,
    phone,
    path,
    sendChunk: (seq, bytes = chunks[seq]) => phone.post(`${path}/chunks?seq=${seq}`, bytes),
    sendEnd: (fields = {}) => phone.post(`${path}/end`, { ...end, ...fields }),
    async storedChunks() {
      const rows = await backend.db
        .selectFrom('tripChunks')
        .select('packed')
        .where('userId', '=', driver.id)
        .execute();
      return rows.map(({ packed }) => new Uint8Array(packed));
    },
  };
}

async function anUploadWithAllChunks(tripId = randomUUID()) {
  const upload = await anUpload(tripId);
  await upload.sendChunk(1);
  await upload.sendChunk(0);
  return upload;
}

test('a 202 means that the bytes are stored', async () => {
  const upload = await anUpload();

  expect(await upload.sendChunk(1)).toMatchObject({ status: 202, body: { seq: 1 } });
  expect(await upload.storedChunks()).toEqual([chunks[1]]);
});

test('a chunk sent three times at once is stored once', async () => {
  const upload = await anUpload();

  const replies = await Promise.all([0, 0, 0].map((seq) => upload.sendChunk(seq)));

  expect(replies.map(({ status }) => status)).toEqual([202, 202, 202]);
  expect(await upload.storedChunks()).toHaveLength(1);
});

test.each([
  ['text', Buffer.from('hello'), 400, /not gzip/],
  ['no bytes', Buffer.alloc(0), 400, /not gzip/],
  ['a cut-off chunk', chunks[0].subarray(0, 500), 400, /damaged/],
  ['broken JSON', gzipSync('{"version":'), 400, /not valid JSON/],
  ['deep JSON', gzipSync('['.repeat(400_000) + ']'.repeat(400_000)), 400, /chunk/],
  ['a version from the future', gzipSync('{"version":99}'), 501, /version: newer/],
  ['a gzip bomb', gzipSync(Buffer.alloc(50_000_000)), 413, /when unpacked/],
  ['too many bytes', randomBytes(MAX_PACKED_CHUNK_BYTES + 1), 413, /too large/],
])('%s is refused with the cause, and not stored', async (_name, bytes, status, cause) => {
  const upload = await anUpload();

  expect(await upload.sendChunk(0, bytes)).toMatchObject({
    status,
    body: { message: expect.stringMatching(cause) },
  });
  expect(await upload.storedChunks()).toEqual([]);
});

test('a chunk sent as JSON is told which type to use', async () => {
  const upload = await anUpload();

  expect((await upload.sendChunk(0, { gps: [] })).body.message).toContain('application/gzip');
});

test.each(['', '-1', '1.5', '200', 'first'])('a seq of "%s" is refused', async (seq) => {
  const upload = await anUpload();

  expect((await upload.sendChunk(seq, chunks[0])).status).toBe(400);
});

test('an end names the chunks that are missing, and makes no trip', async () => {
  const upload = await anUpload();
  await upload.sendChunk(1);

  expect(await upload.sendEnd({ chunkCount: 3 })).toMatchObject({
    status: 409,
    body: { code: 'missing_chunks', missing: [0, 2] },
  });
  expect((await upload.phone.get(upload.path)).status).toBe(404);
});

test('an ended trip is analysing, and then scored', async () => {
  const upload = await anUploadWithAllChunks();

  expect((await upload.sendEnd()).body.status).toBe('analysing');
  await backend.finishJobs();

  expect(await upload.phone.read(upload.path)).toMatchObject({
    status: 'scored',
    weather: 'clear',
    events: [{ type: 'harsh_brake', intensity: 'medium' }],
  });
});

test('a repeated end reports the status and changes nothing', async () => {
  const upload = await anUploadWithAllChunks();
  await Promise.all([upload.sendEnd(), upload.sendEnd()]);
  await backend.finishJobs();
  const { cursor } = await upload.phone.read('/trips');

  expect((await upload.sendEnd()).body.status).toBe('scored');
  expect((await upload.phone.read(`/trips?since=${cursor}`)).trips).toEqual([]);
});

test('a trip belongs to the week of its start, in its own zone', async () => {
  const upload = await anUploadWithAllChunks();

  await upload.sendEnd({
    startAt: '2027-01-04T03:00:00Z',
    endAt: '2027-01-04T06:00:00Z',
    timeZone: 'America/New_York',
  });

  expect((await upload.phone.read(upload.path)).weekStart).toBe('2026-12-28');
});

test('a trip from a phone whose clock was reset does not block the sync', async () => {
  const upload = await anUploadWithAllChunks();

  await upload.sendEnd({ startAt: '1970-01-01T00:10:00Z', endAt: '1970-01-01T00:40:00Z' });

  expect((await upload.phone.read('/trips')).trips).toHaveLength(1);
});

test('a trip keeps its vehicle even if that was deleted before the upload', async () => {
  const upload = await anUploadWithAllChunks();
  const vehicle = await backend.addVehicle(upload.driver);
  await upload.phone.delete(`/vehicles/${vehicle.id}`);

  await upload.sendEnd({ vehicleId: vehicle.id });

  expect((await upload.phone.read(upload.path)).vehicleId).toBe(vehicle.id);
});

test('a trip in the vehicle of another user is kept, with no vehicle', async () => {
  const upload = await anUploadWithAllChunks();
  const vehicle = await backend.addVehicle(await backend.addDriver());

  await upload.sendEnd({ vehicleId: vehicle.id });

  expect((await upload.phone.read(upload.path)).vehicleId).toBeNull();
});

test('knowing the id of a trip gives no use of its chunks', async () => {
  const tripId = randomUUID();
  await anUploadWithAllChunks(tripId);
  const stranger = await anUpload(tripId);

  expect((await stranger.sendEnd()).body.missing).toEqual([0, 1]);
});

test('a trip deleted halfway through its upload never comes back', async () => {
  const upload = await anUpload();
  await upload.sendChunk(0);
  await upload.phone.delete(upload.path);

  const refusal = { status: 410, body: { code: 'trip_deleted' } };
  expect([await upload.sendChunk(1), await upload.sendEnd()]).toMatchObject([refusal, refusal]);
  expect(await upload.storedChunks()).toEqual([]);
});

test('chunks that race with the deletion of their trip do not stay', { repeats: 10 }, async () => {
  const upload = await anUpload();

  await Promise.all([upload.sendChunk(0), upload.phone.delete(upload.path), upload.sendChunk(1)]);

  expect(await upload.storedChunks()).toEqual([]);
});

test('the end of a round with 150 drops is taken, and its stops are not driving time', async () => {
  const upload = await anUploadWithAllChunks();
  const place = { lat: 52.4068123, lon: -1.5197123 };
  const times = Array.from(
    { length: 150 },
    (_drop, index) => Date.parse(end.startAt) + 2000 * index,
  );
  const unmeasured = {
    stops: times.map((t) => ({ startAt: t, endAt: t + 1000 })),
    estimatedLegs: times.map((t) => ({
      startAt: t + 1000,
      endAt: t + 1500,
      from: place,
      to: place,
    })),
  };

  await upload.sendEnd({ unmeasured });
  await backend.finishJobs();

  const wholeMin = (Date.parse(end.endAt) - Date.parse(end.startAt)) / 60_000;
  expect(await upload.phone.read(upload.path)).toMatchObject({
    status: 'scored',
    durationMin: expect.closeTo(wholeMin - 2.5),
  });
});

test('other content for a chunk of an ended trip is refused, and changes no score', async () => {
  const upload = await anUploadWithAllChunks();
  await upload.sendEnd();
  await backend.finishJobs();
  const before = await upload.phone.read(upload.path);

  const reply = await upload.sendChunk(0, calmChunk);
  await queueRescoringOf(backend.db, { userId: upload.driver.id });
  await backend.finishJobs();

  expect((await upload.phone.read(upload.path)).safetyScore).toBe(before.safetyScore);
  expect(reply).toMatchObject({ status: 409, body: { code: 'conflict' } });
});

test('an ended trip takes no further chunk', async () => {
  const upload = await anUploadWithAllChunks();
  await upload.sendEnd();

  expect((await upload.sendChunk(2, calmChunk)).status).toBe(409);
});

test('a late repeat of a chunk is accepted after the end', async () => {
  const upload = await anUploadWithAllChunks();
  await upload.sendEnd();

  expect((await upload.sendChunk(0)).status).toBe(202);
});

test('a chunk that has passed its retention period is not stored again', async () => {
  const upload = await anUploadWithAllChunks();
  await upload.sendEnd();
  await backend.db.deleteFrom('tripChunks').where('userId', '=', upload.driver.id).execute();

  expect((await upload.sendChunk(0)).status).toBe(202);
  expect(await upload.storedChunks()).toEqual([]);
});

test('a chunk that arrives while its trip is being ended replaces nothing', async () => {
  const tripId = randomUUID();
  const upload = await anUploadWithAllChunks(tripId);

  const { sending } = await backend.db.transaction().execute(async (trx) => {
    await endTrip(trx, { userId: upload.driver.id, tripId }, end, new Date(end.endAt));
    const sending = upload.sendChunk(0, calmChunk);
    await expect.poll(() => countStalledQueries(backend.db)).toBe(1);
    return { sending };
  });

  expect((await sending).status).toBe(409);
  expect(await upload.storedChunks()).toContainEqual(chunks[0]);
});
