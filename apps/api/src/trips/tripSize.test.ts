import { randomBytes, randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { CAPPED_MEMORY, MEMORY_CAP_MB, peakMemoryMb } from '../../../../tools/memoryCap.ts';
import { uploadDrive } from '../../dev/uploadDrive.ts';
import { crowdedChunk, crowdedUpload } from '../../test/crowdedChunks.ts';
import { aRoad, extractOf } from '../../test/madeUpRoads.ts';
import { addDriver } from '../../test/people.ts';
import { scratchFile } from '../../test/scratchFile.ts';
import { startProduction } from '../../test/startProduction.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { importRoads } from '../context/roadImport/importRoads.ts';

const MOST = { gps: 220_000, accel: 250_000, screen: 25_000, activity: 25_000 };

/** As in docs/operations.md. Left alone, Node sizes its heap by the whole machine. */
const SMALL_HEAP = '--max-old-space-size=320 --max-semi-space-size=16';

const backend = await useTestBackend();
const { end } = crowdedUpload({});

/** Gives the reply to the trip's end. */
async function upload(chunks) {
  const phone = backend.as(await backend.addDriver());
  const path = `/trips/${randomUUID()}`;
  for (const [seq, chunk] of chunks.entries()) await phone.post(`${path}/chunks?seq=${seq}`, chunk);
  return phone.post(`${path}/end`, { ...end, chunkCount: chunks.length });
}

test.each(Object.keys(MOST))('a trip with one %s reading too many is refused', async (kind) => {
  const tenths = Array(10).fill(crowdedChunk({ [kind]: MOST[kind] / 10 }));

  expect(await upload([...tenths, crowdedChunk({ [kind]: 1 })])).toMatchObject({
    status: 413,
    body: { code: 'too_large', message: expect.stringContaining(kind) },
  });
});

test.each([
  ['before', crowdedChunk({}, { fields: { padding: 'a'.repeat(250_000) } })],
  ['after', Buffer.concat([crowdedChunk({}), Buffer.alloc(1), randomBytes(250_000)])],
])('a trip whose chunks were padded %s packing is refused', async (_when, chunk) => {
  expect((await upload(Array(45).fill(chunk))).body.message).toContain('bytes');
});

test('a worker capped at 512 MB scores three of the fullest trips at once', async () => {
  const { db, worker, stop } = await startProduction({
    NODE_OPTIONS: `${CAPPED_MEMORY.NODE_OPTIONS} ${SMALL_HEAP}`,
  });
  onTestFinished(stop);
  const northward = Array.from({ length: 5000 }, (_, step) => [0, step * 100]);
  await importRoads(db, scratchFile('a.osm.pbf', extractOf([aRoad('primary', '70', northward)])));
  const fullest = crowdedUpload(MOST);

  worker.child.kill('SIGSTOP');
  for (const { id } of await Array.fromAsync({ length: 3 }, () => addDriver(db))) {
    await uploadDrive({ db, now: () => new Date() }, id, fullest);
  }
  worker.child.kill('SIGCONT');

  const trips = () => db.selectFrom('trips').select(['status', 'distanceKm']).execute();
  const whole = { status: 'scored', distanceKm: expect.closeTo(480, -1) };
  await expect.poll(trips, { timeout: 150_000 }).toEqual(Array(3).fill(whole));
  expect(peakMemoryMb((await worker.stop()).output)).toBeLessThan(MEMORY_CAP_MB);
}, 200_000);
