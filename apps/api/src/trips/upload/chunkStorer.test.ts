import { randomUUID } from 'node:crypto';
import { emptySamples, packChunk } from '@fleet/domain';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../../test/createTestDatabase.ts';
import { addDriver } from '../../../test/people.ts';
import { withUserLock } from '../../people/withUserLock.ts';
import { deleteTrip } from '../deleteTrip.ts';
import { chunkStorer } from './chunkStorer.ts';

const { db, pool, drop } = await createTestDatabase();
afterAll(drop);
const storeChunk = chunkStorer(pool);

/** The first chunk of a new driver's trip. Chunks with different times have different bytes. */
async function aChunk(t = 0) {
  const packed = packChunk({ ...emptySamples(), activity: [{ t, type: 'still', confidence: 70 }] });
  const { id: userId } = await addDriver(db);
  return { userId, tripId: randomUUID(), seq: 0, receivedAt: new Date(), packed };
}

async function storedBytes({ userId }) {
  const rows = await db.selectFrom('tripChunks').selectAll().where('userId', '=', userId).execute();
  return rows.map(({ packed }) => new Uint8Array(packed));
}

async function outcomesOf(chunks) {
  const outcomes = await Promise.allSettled(chunks.map(storeChunk));
  return outcomes.map(({ status }) => status);
}

test('of many chunks at once, each is stored under its own driver', async () => {
  const chunks = await Array.fromAsync({ length: 40 }, (_, t) => aChunk(t));

  await Promise.all(chunks.map(storeChunk));

  expect(await Promise.all(chunks.map(storedBytes))).toEqual(chunks.map(({ packed }) => [packed]));
});

test('a chunk of a deleted trip fails no chunk that came with it', async () => {
  const [deleted, other] = [await aChunk(), await aChunk()];
  await deleteTrip(db, { userId: deleted.userId, tripId: deleted.tripId }, new Date());

  expect(await outcomesOf([deleted, other])).toEqual(['rejected', 'fulfilled']);
});

test('a chunk of an erased driver fails no chunk that came with it', async () => {
  const [erased, other] = [await aChunk(), await aChunk()];
  await db.deleteFrom('users').where('id', '=', erased.userId).execute();

  expect(await outcomesOf([erased, other])).toEqual(['rejected', 'fulfilled']);
});

test('a chunk waits for its driver’s lock without holding up another driver’s', async () => {
  const [locked, other] = [await aChunk(), await aChunk()];

  let waiting;
  await withUserLock(db, locked.userId, () => {
    waiting = storeChunk(locked);
    return storeChunk(other);
  });
  await waiting;

  expect(await storedBytes(locked)).toEqual([locked.packed]);
});

test('two processes can store the same chunks in opposite orders', { repeats: 5 }, async () => {
  const chunks = await Array.fromAsync({ length: 16 }, () => aChunk());
  const storeInOtherProcess = chunkStorer(pool);

  const both = [...chunks.map(storeChunk), ...chunks.toReversed().map(storeInOtherProcess)];

  await expect(Promise.all(both)).resolves.toHaveLength(32);
});
