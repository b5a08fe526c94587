import { gunzipSync, gzipSync } from 'node:zlib';
import { randomUUID } from 'node:crypto';
import { checkColumn, decodeColumn, encodeColumn } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toUpload } from '../../../dev/uploadDrive.ts';
import { holdJobs } from '../../../test/holdJobs.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { freeStalledJobs } from '../../app/jobs/freeStalledJobs.ts';
import { runDueJobs } from '../../app/jobs/startWorker.ts';
import { readTrip } from '../readTrip.ts';

const backend = await useTestBackend();
const { db, services } = backend;

const aDriveAt = (hour, options = {}) =>
  aDrive({ startAt: Date.UTC(2027, 0, 5, hour), ...options }).cruise({ kmh: 50, minutes: 4 });

/** Uploads one driver's drives, and gives a way to read their statuses. */
async function upload(drives) {
  const driver = await backend.addDriver();
  const tripIds = await Array.fromAsync(drives, (drive) => backend.sendDrive(driver, drive));
  const statusOf = async (tripId) => (await readTrip(db, { userId: driver.id, tripId })).status;
  return () => Promise.all(tripIds.map(statusOf));
}

test('a chunk that crashes the analysis fails only its own trip', async () => {
  backend.setContext({
    speedLimits(track) {
      if (track[0].lat < 0) throw new RangeError('A bug that shows south of the equator');
      return track.map(() => null);
    },
  });
  const southern = aDriveAt(9, { from: { lat: -33, lon: 151 } });
  const statuses = await upload([aDriveAt(8), southern, aDriveAt(10)]);

  await backend.finishJobs();

  expect(await statuses()).toEqual(['scored', 'failed', 'scored']);
});

test('trips that a worker held when it died are not tried together again', async () => {
  const statuses = await upload([aDriveAt(8), aDriveAt(9)]);
  await holdJobs(db, { minutes: 3 });

  await freeStalledJobs(services);
  await runDueJobs(services);

  expect((await statuses()).sort()).toEqual(['analysing', 'scored']);
});

function withJump(column, fromRow, jump) {
  const values = decodeColumn(checkColumn(column));
  return encodeColumn(
    values.map((value, row) => value + (row < fromRow % values.length ? 0 : jump)),
  );
}

test('with a wild number anywhere in a chunk, it is refused or its trip is scored', async () => {
  const drive = aDriveAt(8).unlockPhone({ seconds: 10 });
  const { chunks, end } = toUpload(drive.samples(), drive.period());

  const holds = fc.asyncProperty(fc.nat(), fc.nat(), fc.maxSafeInteger(), async (at, row, wild) => {
    const { version, ...sensors } = JSON.parse(gunzipSync(chunks[0]));
    const columns = Object.values(sensors).flatMap((sensor) =>
      Object.keys(sensor).map((name) => ({ sensor, name })),
    );
    const { sensor, name } = columns[at % columns.length];
    sensor[name] = withJump(sensor[name], row, wild);
    const phone = backend.as(await backend.addDriver());
    const path = `/trips/${randomUUID()}`;

    const damaged = gzipSync(JSON.stringify({ version, ...sensors }));
    const { body: receipt } = await phone.post(`${path}/chunks?seq=0`, damaged);
    if (receipt.code === 'invalid_chunk') return;
    await phone.post(`${path}/end`, end);
    await backend.finishJobs();

    expect((await phone.read(path)).status).toBe('scored');
  });

  await fc.assert(holds, { numRuns: 40 });
});
