import { HOUR_MS } from '@fleet/domain';
import { register } from '@prometheus-io/client';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { addJob } from '../../platform/jobs/addJob.ts';
import { queueRescoringOf } from '../../trips/scoring/queueRescoring.ts';
import { startWorker } from '../jobs/startWorker.ts';
import { countingMailFailures, measureJobs, measureQueue } from './metrics.ts';

const TASK = 'drop_spent_sign_ins';
const QUEUE_AGE = `fleet_queue_age_seconds{task="${TASK}"}`;

const backend = await useTestBackend();
const { db, pool } = backend.services;
afterEach(backend.finishJobs);

async function valueOf(series: string) {
  const lines = (await register.metrics()).split('\n');
  return Number(lines.find((line) => line.startsWith(`${series} `))?.slice(series.length));
}

test('the queue’s age is that of its oldest waiting job', async () => {
  await addJob(db, TASK, {}, { runAt: new Date(Date.now() - 2 * HOUR_MS) });
  await addJob(db, TASK, {});

  await measureQueue(db);

  expect((await valueOf(QUEUE_AGE)) / 3600).toBeCloseTo(2, 0);
});

test('a job that is not yet due does not age the queue', async () => {
  await addJob(db, TASK, {}, { runAt: new Date(Date.now() + HOUR_MS) });

  await measureQueue(db);

  expect(await valueOf(QUEUE_AGE)).toBe(0);
});

test('a trip that cannot be scored counts as three failed tries and one failed trip', async () => {
  backend.setContext({ speedLimits: () => Promise.reject(new Error('No roads')) });
  const worker = await startWorker(backend.services);
  onTestFinished(() => worker.stop());
  measureJobs(worker.events);

  await backend.sendDrive(await backend.addDriver(), SHORT_DRIVE);

  async function failedTripsAfterSkippingWaits() {
    await pool.query(`select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      from graphile_worker.jobs`);
    return valueOf('fleet_failed_trips_total');
  }
  await expect.poll(failedTripsAfterSkippingWaits, { timeout: 45_000 }).toBe(1);
  expect(await valueOf('fleet_job_failures_total{task="score_trip"}')).toBe(3);
});

test('the time to score counts each trip of a backlog, and no bulk rescore', async () => {
  const [ada, ben] = [await backend.addDriver(), await backend.addDriver()];
  await backend.addDrive(ada, SHORT_DRIVE);
  await queueRescoringOf(db, { userId: ada.id });
  for (let count = 0; count < 3; count++) await backend.sendDrive(ben, SHORT_DRIVE);

  const worker = await startWorker(backend.services);
  onTestFinished(() => worker.stop());
  measureJobs(worker.events);

  const jobs = `select from graphile_worker.jobs where task_identifier = 'score_trip'`;
  await expect.poll(() => pool.query(jobs), { timeout: 45_000 }).toMatchObject({ rowCount: 0 });
  expect(await valueOf('fleet_time_to_score_seconds_count')).toBe(3);
});

test('a message that the mail server refuses is counted, and still fails', async () => {
  const sendMail = countingMailFailures(() => Promise.reject(new Error('Refused')));

  await expect(sendMail({ to: 'dana@acme.example', subject: '', text: '' })).rejects.toThrow();
  expect(await valueOf('fleet_mail_failures_total')).toBe(1);
});
