import { expect, onTestFinished, test } from 'vitest';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { startTestBackend } from '../../../test/startTestBackend.ts';
import { SCHEDULE, TASKS } from './tasks.ts';

test('a running worker scores an uploaded trip unasked', async () => {
  const backend = await startTestBackend();
  onTestFinished(backend.stop);
  const driver = await backend.addDriver();

  const tripId = await backend.sendDrive(driver, SHORT_DRIVE);

  const readTrip = () => backend.as(driver).read(`/trips/${tripId}`);
  await expect.poll(readTrip, { timeout: 30_000 }).toMatchObject({ status: 'scored' });
});

test('every scheduled task exists', () => {
  expect(SCHEDULE.filter(({ task }) => !(task in TASKS))).toEqual([]);
});
