import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { holdJobs } from '../../../test/holdJobs.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { addJob } from '../../platform/jobs/addJob.ts';
import { freeStalledJobs } from './freeStalledJobs.ts';

const { db, services } = await useTestBackend();

beforeEach(async () => {
  await sql`delete from graphile_worker._private_jobs`.execute(db);
});

async function isFreed(task, heldFor) {
  await addJob(db, task, {});
  await holdJobs(db, heldFor);

  await freeStalledJobs(services);

  const { rows } = await sql`select locked_by from graphile_worker.jobs`.execute(db);
  return rows[0].lockedBy === null;
}

test.each(['score_trip', 'send_invitation', 'welcome_administrator', 'coach_all_drivers'])(
  'a %s job that has been held for three minutes is freed',
  async (task) => {
    expect(await isFreed(task, { minutes: 3 })).toBe(true);
  },
);

test('a job that has been held for one minute is left to its worker', async () => {
  expect(await isFreed('score_trip', { minutes: 1 })).toBe(false);
});

test.each(['apply_retention', 'close_weeks'])(
  '%s, which visits every driver, may take an hour',
  async (task) => {
    expect(await isFreed(task, { minutes: 60 })).toBe(false);
  },
);
