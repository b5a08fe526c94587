import { randomBytes, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { toUpload } from '../../dev/uploadDrive.ts';
import { crowdedChunk } from '../../test/crowdedChunks.ts';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { storeChunk } from '../trips/upload/storeChunk.ts';

const backend = await useTestBackend();
const { db } = backend;

const REFUSAL = { status: 429, body: { code: 'quota_exceeded' } };
const VAN = { name: 'Van', type: 'car', fuel: 'diesel', plate: null };
const { chunks, end } = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period());
/** Just under a quarter of a megabyte. */
const largeChunk = crowdedChunk({}, { fields: { noise: randomBytes(255_000).toString('base64') } });

async function aDriver() {
  const driver = await backend.addDriver();
  const phone = backend.as(driver);
  const setRestoredAt = (quotaRestoredAt) =>
    db.updateTable('users').set({ quotaRestoredAt }).where('id', '=', driver.id).execute();
  return {
    driver,
    phone,
    sendChunk: (bytes) => phone.post(`/trips/${randomUUID()}/chunks?seq=0`, bytes),
    /** With a margin, so that none comes back while the test runs. */
    useUpQuota: () => setRestoredAt(sql`now() + interval '720 hours 5 minutes'`),
    waitHours: (hours) => setRestoredAt(sql`quota_restored_at - make_interval(hours => ${hours})`),
  };
}

test('chunks without end are refused after 250 MB', { timeout: 200_000 }, async () => {
  const { sendChunk } = await aDriver();

  const replies = await Array.fromAsync({ length: 1050 }, () => sendChunk(largeChunk));

  const accepted = replies.filter(({ status }) => status === 202);
  expect((accepted.length * largeChunk.length) / 2 ** 20).toBeCloseTo(250, -1);
  expect(replies.at(-1)).toMatchObject(REFUSAL);
});

test('chunks that reach many processes at once do not pass the quota', async () => {
  const { driver, useUpQuota, waitHours } = await aDriver();
  await useUpQuota();
  // Three hours give a megabyte back.
  await waitHours(3);
  const chunk = { userId: driver.id, tripId: randomUUID(), packed: largeChunk };

  await Promise.allSettled(
    Array.from({ length: 20 }, (_, seq) =>
      storeChunk(db, { ...chunk, seq, receivedAt: new Date() }),
    ),
  );

  const stored = db.selectFrom('tripChunks').select('seq').where('userId', '=', driver.id);
  expect(await stored.execute()).toHaveLength(4);
});

test('a refused chunk is accepted an hour later', async () => {
  const { sendChunk, useUpQuota, waitHours } = await aDriver();
  await useUpQuota();
  expect(await sendChunk(chunks[0])).toMatchObject(REFUSAL);

  await waitHours(1);

  expect((await sendChunk(chunks[0])).status).toBe(202);
});

test('a chunk that is stored already needs no quota', async () => {
  const { phone, useUpQuota } = await aDriver();
  const path = `/trips/${randomUUID()}/chunks?seq=0`;
  await phone.post(path, chunks[0]);

  await useUpQuota();

  expect((await phone.post(path, chunks[0])).status).toBe(202);
});

test('a trip needs quota', async () => {
  const { phone, useUpQuota } = await aDriver();
  const path = `/trips/${randomUUID()}`;
  await phone.post(`${path}/chunks?seq=0`, chunks[0]);

  await useUpQuota();

  expect(await phone.post(`${path}/end`, { ...end, chunkCount: 1 })).toMatchObject(REFUSAL);
});

test('a vehicle needs quota, since deleted ones are kept', async () => {
  const { phone, useUpQuota } = await aDriver();

  await useUpQuota();

  expect(await phone.put(`/vehicles/${randomUUID()}`, VAN)).toMatchObject(REFUSAL);
});

test('deleting a trip that the server never had needs quota, since it leaves a mark', async () => {
  const { phone, useUpQuota } = await aDriver();

  await useUpQuota();

  expect(await phone.delete(`/trips/${randomUUID()}`)).toMatchObject(REFUSAL);
});

test('a dispute needs quota', async () => {
  const { driver, phone, useUpQuota } = await aDriver();
  const { id, events } = await backend.addDrive(driver, SHORT_DRIVE);

  await useUpQuota();

  const dispute = { eventId: events[0].id, reason: 'avoided_hazard' };
  expect(await phone.post(`/trips/${id}/disputes`, dispute)).toMatchObject(REFUSAL);
});

test('a stored trip can be deleted with no quota left', async () => {
  const { driver, phone, useUpQuota } = await aDriver();
  const trip = await backend.addScoredTrip(driver);

  await useUpQuota();

  expect((await phone.delete(`/trips/${trip.id}`)).status).toBe(200);
});
