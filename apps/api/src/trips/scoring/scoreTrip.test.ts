import { ANALYSIS_VERSION } from '@fleet/analysis';
import { aDrive } from '@fleet/drives';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { crowdedChunk } from '../../../test/crowdedChunks.ts';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { holdJobs } from '../../../test/holdJobs.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { freeStalledJobs } from '../../app/jobs/freeStalledJobs.ts';
import { runDueJobs } from '../../app/jobs/startWorker.ts';
import { readTrip } from '../readTrip.ts';
import { queueScoring } from './queueScoring.ts';

const backend = await useTestBackend();
const { db, services } = backend;

const outage = () => Promise.reject(new Error('No weather today'));

async function anEndedTrip(end = {}) {
  const driver = await backend.addDriver();
  const key = { userId: driver.id, tripId: await backend.sendDrive(driver, SHORT_DRIVE, end) };
  async function scored() {
    await backend.finishJobs();
    return readTrip(db, key);
  }
  return {
    driver,
    key,
    phone: backend.as(driver),
    path: `/trips/${key.tripId}`,
    scored,
    rescored: () => queueScoring(db, key).then(scored),
  };
}

/** The weather is looked up after the analysis has read the trip, and before it stores it. */
function duringAnalysis(action) {
  backend.setContext({ weather: () => action().then(() => 'clear') });
}

test('a scored trip records its device, its midpoint and the analysis that scored it', async () => {
  const trip = await anEndedTrip({ deviceModel: 'Pixel 9', deviceOs: 'Android 16' });

  expect(await trip.scored()).toMatchObject({
    deviceModel: 'Pixel 9',
    deviceOs: 'Android 16',
    analysisVersion: ANALYSIS_VERSION,
    midpointAt: expect.stringContaining('2027-01-05T11:03'),
    midpointLat: expect.closeTo(52.4, 0),
  });
});

test('a passing fault is retried', async () => {
  backend.setContext({ weather: vi.fn().mockImplementationOnce(outage).mockResolvedValue('fog') });
  const trip = await anEndedTrip();

  expect(await trip.scored()).toMatchObject({ status: 'scored', weather: 'fog' });
});

test('a lasting fault fails the trip', async () => {
  backend.setContext({ weather: outage });
  const trip = await anEndedTrip();

  expect(await trip.scored()).toMatchObject({ status: 'failed', safetyScore: null });
});

test('a database that fails on try after try does not fail the trip', async () => {
  const timeOut = () => sql`select pg_cancel_backend(pg_backend_pid()), pg_sleep(10)`.execute(db);
  let tries = 0;
  duringAnalysis(async () => ++tries <= 6 && timeOut());
  const trip = await anEndedTrip();

  expect((await trip.scored()).status).toBe('scored');
});

test('the driver can retry a failed trip', async () => {
  backend.setContext({ weather: outage });
  const trip = await anEndedTrip();
  await trip.scored();
  backend.setContext({});

  expect((await trip.phone.post(`${trip.path}/retry`)).body.status).toBe('analysing');
  expect((await trip.scored()).status).toBe('scored');
});

test('a trip held by a worker that was killed goes to another', async () => {
  const { key } = await anEndedTrip();
  await holdJobs(db, { minutes: 3 });

  await freeStalledJobs(services);
  await runDueJobs(services);

  expect((await readTrip(db, key)).status).toBe('scored');
});

test('a trip whose unmeasured chunks hold more readings than any phone records fails', async () => {
  const trip = await anEndedTrip();

  await db
    .updateTable('tripChunks')
    .set({ packed: crowdedChunk({ screen: 20_000 }), size: null })
    .where('tripId', '=', trip.key.tripId)
    .execute();

  expect((await trip.scored()).status).toBe('failed');
});

test('samples after the end of the trip are not judged', async () => {
  const beforeTheBrake = '2027-01-05T11:02:30Z';
  const trip = await anEndedTrip({ endAt: beforeTheBrake });

  expect(await trip.scored()).toMatchObject({ events: [], safetyScore: 10 });
});

test('a trip marked during its analysis stays excluded', async () => {
  const trip = await anEndedTrip();
  duringAnalysis(() => trip.phone.put(`${trip.path}/exclusion`, { reason: 'passenger' }));

  expect(await trip.scored()).toMatchObject({ status: 'excluded', analysisStatus: 'scored' });
});

test('a trip deleted during its analysis stays deleted', async () => {
  const trip = await anEndedTrip();
  duringAnalysis(() => trip.phone.delete(trip.path));

  await expect(trip.scored()).rejects.toMatchObject({ code: 'trip_deleted' });
});

test('a rescore of the same data gives the same trip, event ids included', async () => {
  const trip = await anEndedTrip();
  const before = await trip.scored();

  expect(await trip.rescored()).toEqual({ ...before, revision: expect.any(Number) });
});

test('a rescore keeps weather that the source no longer knows', async () => {
  const trip = await anEndedTrip();
  await trip.scored();
  backend.setContext({ weather: async () => 'unknown' });

  expect((await trip.rescored()).weather).toBe('clear');
});

test('a rescore that fails leaves the scores', async () => {
  const trip = await anEndedTrip();
  const before = await trip.scored();
  backend.setContext({ weather: outage });

  expect(await trip.rescored()).toEqual(before);
});

test('a trip that has lost a chunk to retention is not rescored on the rest', async () => {
  const trip = await anEndedTrip();
  const before = await trip.scored();
  await db.deleteFrom('tripChunks').where('tripId', '=', before.id).where('seq', '=', 0).execute();

  expect(await trip.rescored()).toEqual(before);
});

test('a rescore keeps to the rules under which the trip was first scored', async () => {
  const trip = await anEndedTrip();
  await backend.changeCompany(trip.driver, { distractionRule: 'hands_only' });
  await trip.scored();

  await backend.changeCompany(trip.driver, { distractionRule: 'any_use', speedingRule: 'off' });

  const { details } = await trip.rescored();
  expect(details.rules).toEqual({ distractionRule: 'hands_only', speedingRule: 'scored' });
});

test('a trip from an iPhone is not charged for its late report of a lock', async () => {
  const driver = await backend.addDriver();
  const asReported = aDrive().cruise({ kmh: 70, minutes: 2 }).unlockPhone({ seconds: 13 }).stop();

  const tripId = await backend.sendDrive(driver, asReported, { deviceOs: 'iOS 26.1' });
  await backend.finishJobs();

  const { events } = await readTrip(db, { userId: driver.id, tripId });
  expect(events).toMatchObject([{ type: 'phone_handling', durationSec: 3 }]);
});

test('a trip on a motorcycle has its cornering judged', async () => {
  const driver = await backend.addDriver();
  const { id: vehicleId } = await backend.addVehicle(driver, { type: 'motorcycle' });
  const ride = aDrive({ leans: true }).cruise({ kmh: 70, minutes: 2 }).turn({ g: 0.4, seconds: 4 });

  const tripId = await backend.sendDrive(driver, ride.stop(), { vehicleId });
  await backend.finishJobs();

  const { events } = await readTrip(db, { userId: driver.id, tripId });
  expect(events).toMatchObject([{ type: 'harsh_turn' }]);
});
