import { setTimeout as sleep } from 'node:timers/promises';
import type { TripEnd } from '@fleet/domain';
import type { Drive } from '@fleet/drives';
import { sql } from 'kysely';
import { toUpload, uploadDrive } from '../dev/uploadDrive.ts';
import { runDueJobs, startWorker } from '../src/app/jobs/startWorker.ts';
import type { UserRow } from '../src/platform/db/tables/people.ts';
import { addJob } from '../src/platform/jobs/addJob.ts';
import type { Services } from '../src/platform/services.ts';
import { closeWeeks } from '../src/progress/fleet/closeWeeks.ts';
import { freezeResults } from '../src/progress/challenges/freezeResults.ts';
import { coachDriver } from '../src/progress/coaching/coachDriver.ts';
import { readTrip } from '../src/trips/readTrip.ts';
import { apiClient } from './apiClient.ts';
import { createTestDatabase } from './createTestDatabase.ts';
import { dumpDatabase } from './dumpDatabase.ts';
import { addChallenge, addScoredTrip, addVehicle } from './factories.ts';
import { addCompany, addDriver, addManager, changeCompany } from './people.ts';
import { restoreReleasedDatabase } from './restoreReleasedDatabase.ts';
import { issueAccessToken } from './signInStandIn.ts';
import { startHttpApi } from './startHttpApi.ts';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/**
 * The real API and worker on a fresh database. With `hasWorker: false`, jobs wait until
 * `finishJobs()` is called. With `release`, the database is the one kept from that release.
 */
export async function startTestBackend({
  hasWorker = true,
  release,
  releaseChanges,
  ...overrides
}: Partial<Services> & { hasWorker?: boolean; release?: string; releaseChanges?: string } = {}) {
  const database = await (release
    ? restoreReleasedDatabase(release, releaseChanges)
    : createTestDatabase());
  const api = await startHttpApi(database, overrides);
  const { services, url } = api;
  const { db } = services;
  const worker = hasWorker ? await startWorker(services) : undefined;

  function sendDrive(user: UserRow, drive: Drive, end: Partial<TripEnd> = {}) {
    return uploadDrive(services, user.id, toUpload(drive.samples(), drive.period(), end));
  }

  return {
    ...api,
    db,
    accessToken: (user: UserRow) => issueAccessToken(services, user),
    as: (user: UserRow) => apiClient(url, () => issueAccessToken(services, user)),
    addCompany: (fields = {}) => addCompany(db, fields),
    changeCompany: (user: UserRow, changes = {}) => changeCompany(db, user, changes),
    addDriver: (fields = {}) => addDriver(db, fields),
    addManager: (fields = {}) => addManager(db, fields),
    addVehicle: (user: UserRow, fields = {}) => addVehicle(services, user, fields),
    addChallenge: (manager: UserRow, fields = {}) => addChallenge(services, manager, fields),
    addScoredTrip: (user: UserRow, fields = {}) => addScoredTrip(services, user, fields),
    /** Uploads a drive and gives the trip's id, without waiting for its analysis. */
    sendDrive,
    /** Takes a drive through the whole pipeline, and gives the trip. */
    async addDrive(user: UserRow, drive: Drive, end: Partial<TripEnd> = {}) {
      const tripId = await sendDrive(user, drive, end);
      await finishJobs(services);
      return readTrip(db, { userId: user.id, tripId });
    },
    finishJobs: () => finishJobs(services),
    /** Closes the weeks that are due now, or that will be at another moment. */
    closeWeeks: (at = services.now()) => closeWeeks({ db, now: () => new Date(at) }),
    freezeResults: () => freezeResults(services),
    runTask: (name: string) => addJob(db, name, {}).then(() => finishJobs(services)),
    /** Writes the tip that the driver would get at that instant. */
    coach: (user: UserRow, at: string) => coachDriver(db, user.id, new Date(at)),
    databaseUrl: database.url,
    dump: () => dumpDatabase(database.url),
    async stop() {
      await worker?.stop();
      await api.stop();
      await database.drop();
    },
  };
}

/** Empties the queue, skipping the waits between the tries of a job that fails. */
async function finishJobs(services: Services) {
  for (;;) {
    await runDueJobs(services);
    const { rows } = await sql`
      select id from graphile_worker.jobs where attempts < max_attempts or locked_at is not null
    `.execute(services.db);
    if (rows.length === 0) return;
    const ids = rows.map(({ id }) => id);
    await sql`select graphile_worker.reschedule_jobs(${ids}, run_at => now())`.execute(services.db);
    await sleep(10);
  }
}
