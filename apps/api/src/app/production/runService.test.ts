import { once } from 'node:events';
import { request } from 'node:https';
import { CHUNK_CONTENT_TYPE } from '@fleet/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { toUpload } from '../../../dev/uploadDrive.ts';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { addDriver } from '../../../test/people.ts';
import { startProduction } from '../../../test/startProduction.ts';
import { uploadOverHttp } from '../../../test/uploadOverHttp.ts';

const PATIENTLY = { timeout: 45_000 };

async function productionWithDriver() {
  const production = await startProduction();
  onTestFinished(production.stop);
  return { ...production, driver: await addDriver(production.db) };
}

async function scoringJobs(db) {
  const { rows } = await sql`
    select locked_at is not null as taken from graphile_worker.jobs
    where task_identifier = 'score_trip'
  `.execute(db);
  return rows;
}

test('on SIGTERM the API finishes an upload that is under way, and exits cleanly', async () => {
  const { api, url, signIn, driver } = await productionWithDriver();
  const [chunk] = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period()).chunks;
  const sending = request(`${url}/trips/${crypto.randomUUID()}/chunks?seq=0`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${(await signIn(driver.email)).access_token}`,
      'content-type': CHUNK_CONTENT_TYPE,
      expect: '100-continue',
    },
  });
  await once(sending, 'continue');

  api.stop();
  await expect.poll(api.output, PATIENTLY).toContain('is stopping');
  const [reply] = await once(sending.end(chunk), 'response');

  expect(reply.statusCode).toBe(202);
  expect(await api.ended).toMatchObject({ exitCode: 0 });
});

test('on SIGTERM the worker finishes the trip that it is scoring, and exits cleanly', async () => {
  const { worker, db, signedInClient, driver } = await productionWithDriver();

  await db.transaction().execute(async (trx) => {
    // Scoring needs this table, so it waits here until the transaction ends.
    await sql`lock table weather_observations`.execute(trx);
    await uploadOverHttp(await signedInClient(driver.email), SHORT_DRIVE);
    await expect.poll(() => scoringJobs(db), PATIENTLY).toEqual([{ taken: true }]);
    worker.stop();
    await expect.poll(worker.output, PATIENTLY).toContain('is stopping');
  });

  expect(await worker.ended).toMatchObject({ exitCode: 0 });
  expect(await scoringJobs(db)).toEqual([]);
});
