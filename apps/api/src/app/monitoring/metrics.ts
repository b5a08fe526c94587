import { SECOND_MS } from '@fleet/domain';
import { Counter, Gauge, Histogram } from '@prometheus-io/client';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Job, WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { SendMail } from '../../platform/mail/smtpSender.ts';
import { BULK_PRIORITY, SCORE_TRIP } from '../../trips/scoring/queueScoring.ts';
import { isGivenUp } from '../../trips/scoring/scoreTrip.ts';
import { TASKS } from '../jobs/tasks.ts';

const requestDuration = new Histogram({
  name: 'fleet_http_request_duration_seconds',
  help: 'Time taken to answer a request',
  labelNames: ['method', 'route', 'status'],
});
const waitingJobs = new Gauge({
  name: 'fleet_queue_waiting_jobs',
  help: 'Jobs that are due and that no worker has taken',
  labelNames: ['task'],
});
const queueAge = new Gauge({
  name: 'fleet_queue_age_seconds',
  help: 'How long the oldest waiting job has been due',
  labelNames: ['task'],
});
const timeToScore = new Histogram({
  name: 'fleet_time_to_score_seconds',
  help: 'Time from the end of an upload to its scores',
  buckets: [0.1, 0.25, 0.5, 1, 2, 5, 15, 60, 300, 1800],
});
const jobFailures = new Counter({
  name: 'fleet_job_failures_total',
  help: 'Tries of a job that failed',
  labelNames: ['task'],
});
const failedTrips = new Counter({
  name: 'fleet_failed_trips_total',
  help: 'Trips whose analysis was given up',
});
const mailFailures = new Counter({
  name: 'fleet_mail_failures_total',
  help: 'Messages that the mail server did not accept',
});

export async function measureRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const route = request.routeOptions.url ?? 'none';
  const labels = { method: request.method, route, status: reply.statusCode };
  requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
}

export async function measureQueue(db: Db): Promise<void> {
  // A failed reading must leave a gap, and not the last value.
  waitingJobs.reset();
  queueAge.reset();
  const { rows } = await sql<{ task: string; jobs: number; ageSec: number }>`
    select task_identifier as task, count(*) as jobs,
      extract(epoch from now() - min(run_at))::float as age_sec
    from graphile_worker.jobs
    where run_at <= now() and locked_at is null and attempts < max_attempts
    group by task_identifier
  `.execute(db);
  for (const task of Object.keys(TASKS)) {
    const waiting = rows.find((row) => row.task === task);
    waitingJobs.set({ task }, waiting?.jobs ?? 0);
    queueAge.set({ task }, waiting?.ageSec ?? 0);
  }
}

export function measureJobs(events: WorkerEvents): void {
  // Prometheus sees no increase in a series that begins at 1.
  for (const task of Object.keys(TASKS)) jobFailures.inc({ task }, 0);
  events.on('job:error', ({ job }) => jobFailures.inc({ task: job.task_identifier }));
  events.on('job:success', ({ job }) => {
    if (job.task_identifier === SCORE_TRIP) measureScoring(job);
  });
}

function measureScoring(job: Job): void {
  const isBulkRescore = job.priority >= BULK_PRIORITY;
  const waitedMs = Date.now() - new Date(job.created_at).getTime();
  if (isGivenUp(job)) failedTrips.inc();
  else if (!isBulkRescore) timeToScore.observe(waitedMs / SECOND_MS);
}

export function countingMailFailures(sendMail: SendMail): SendMail {
  return (mail, onHandedOver) =>
    sendMail(mail, onHandedOver).catch((error) => {
      mailFailures.inc();
      throw error;
    });
}
