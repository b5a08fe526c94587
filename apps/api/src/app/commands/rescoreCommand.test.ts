import { expect, onTestFinished, test } from 'vitest';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { runEntry } from '../../../test/runEntry.ts';
import { startTestBackend } from '../../../test/startTestBackend.ts';
import { countRescorings } from '../../trips/scoring/queueRescoring.ts';

async function rescoreOneTrip({ hasWorker }, ...args) {
  const backend = await startTestBackend({ hasWorker });
  onTestFinished(backend.stop);
  await backend.addDrive(await backend.addDriver(), SHORT_DRIVE);
  const command = runEntry('admin', { DATABASE_URL: backend.databaseUrl }, ['rescore', ...args]);
  return { ...(await command.ended), left: await countRescorings(backend.db) };
}

test('rescore shows the workers’ progress until they have finished', async () => {
  expect(await rescoreOneTrip({ hasWorker: true })).toMatchObject({
    output: expect.stringContaining('100% Trips left: 0'),
    left: 0,
  });
});

test('with no worker, it says so and leaves the trips queued', async () => {
  expect(await rescoreOneTrip({ hasWorker: false })).toEqual({
    exitCode: 0,
    output: expect.stringContaining('No worker is running'),
    left: 1,
  });
});

test('with --no-wait, it ends once the trips are queued', async () => {
  const { output } = await rescoreOneTrip({ hasWorker: true }, '--no-wait');

  expect(output).toContain('Trips queued for the workers to score again: 1.');
  expect(output).not.toContain('Trips left');
});
