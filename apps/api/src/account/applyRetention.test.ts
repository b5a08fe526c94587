import { DAY_MS } from '@fleet/domain';
import { expect, test } from 'vitest';
import { toUpload } from '../../dev/uploadDrive.ts';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { TEST_NOW, useTestBackend } from '../../test/useTestBackend.ts';
import { addJob } from '../platform/jobs/addJob.ts';
import { queueScoring } from '../trips/scoring/queueScoring.ts';

const backend = await useTestBackend();
const { db } = backend;
const upload = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period());

function letDaysPass(days: number) {
  backend.setClock(new Date(Date.parse(TEST_NOW) + days * DAY_MS).toISOString());
}

async function runRetentionAfter({ days }) {
  letDaysPass(days);
  await addJob(db, 'apply_retention', {}, { priority: -1 });
  await backend.finishJobs();
}

async function driverWithTrip(companyFields = {}) {
  const company = await backend.addCompany(companyFields);
  const driver = await backend.addDriver({ companyId: company.id });
  await backend.addDrive(driver, SHORT_DRIVE);
  return { driver, trip: await tripOf(driver) };
}

async function tripOf(driver) {
  return (await backend.as(driver).read('/trips')).trips[0];
}

function chunksOf({ id }) {
  return db.selectFrom('tripChunks').select('seq').where('userId', '=', id).execute();
}

test('raw chunks are kept for 30 days', async () => {
  const { driver } = await driverWithTrip();

  await runRetentionAfter({ days: 29 });
  expect(await chunksOf(driver)).toHaveLength(2);

  await runRetentionAfter({ days: 31 });
  expect(await chunksOf(driver)).toEqual([]);
});

test('a trip is untouched for twelve months', async () => {
  const { driver, trip } = await driverWithTrip();

  await runRetentionAfter({ days: 360 });

  expect(await tripOf(driver)).toEqual(trip);
});

test('after twelve months a trip loses its route and positions, and nothing else', async () => {
  const { driver, trip } = await driverWithTrip();

  await runRetentionAfter({ days: 366 });

  expect(await tripOf(driver)).toEqual({
    ...trip,
    routePolyline: '',
    events: [{ ...trip.events[0], lat: null, lon: null }],
  });
});

test('the place where the weather was looked up goes with the route', async () => {
  const { trip } = await driverWithTrip();

  await runRetentionAfter({ days: 366 });

  const row = db.selectFrom('trips').selectAll().where('id', '=', trip.id);
  expect(await row.executeTakeFirst()).toMatchObject({ midpointLat: null, midpointLon: null });
});

test('the places by which copies are found go with the route', async () => {
  const { trip } = await driverWithTrip();

  await runRetentionAfter({ days: 366 });

  const row = db.selectFrom('trips').select('waypoints').where('id', '=', trip.id);
  const { waypoints } = await row.executeTakeFirstOrThrow();
  expect(new Set(waypoints.flatMap(Object.keys))).toEqual(new Set(['t', 'metres']));
});

test('a deleted drive is forgotten when its route would have gone', async () => {
  const { driver, trip } = await driverWithTrip();
  await backend.as(driver).delete(`/trips/${trip.id}`);
  const remembered = db.selectFrom('deletedDrives').selectAll().where('userId', '=', driver.id);

  await runRetentionAfter({ days: 360 });
  expect(await remembered.execute()).toHaveLength(1);

  await runRetentionAfter({ days: 366 });
  expect(await remembered.execute()).toEqual([]);
});

test('the parking place of an estimated leg goes with the route', async () => {
  const { startAt } = SHORT_DRIVE.period();
  const place = { lat: 52.4, lon: -1.5 };
  const estimatedLegs = [{ startAt, endAt: startAt + 5000, from: place, to: place }];
  const trip = await backend.addDrive(await backend.addDriver(), SHORT_DRIVE, {
    unmeasured: { stops: [], estimatedLegs },
  });
  expect(trip.unmeasured.estimatedLegs).toEqual(estimatedLegs);

  await runRetentionAfter({ days: 366 });

  const row = db.selectFrom('trips').select('unmeasured').where('id', '=', trip.id);
  expect(await row.executeTakeFirst()).toEqual({ unmeasured: null });
});

test('a phone hears of an erased route through sync, once', async () => {
  const { driver } = await driverWithTrip();
  const syncAfter = ({ cursor }) => backend.as(driver).read(`/trips?since=${cursor}`);
  const before = await backend.as(driver).read('/trips');

  await runRetentionAfter({ days: 366 });
  const changes = await syncAfter(before);
  await runRetentionAfter({ days: 367 });

  expect(changes.trips).toMatchObject([{ routePolyline: '' }]);
  expect((await syncAfter(changes)).trips).toEqual([]);
});

test('each company has its own period', async () => {
  const brief = await driverWithTrip({ routeRetentionMonths: 3 });
  const usual = await driverWithTrip();

  await runRetentionAfter({ days: 100 });

  expect(await tripOf(brief.driver)).toMatchObject({ routePolyline: '' });
  expect(await tripOf(usual.driver)).toEqual(usual.trip);
});

test('rescoring a late upload does not bring its erased route back', async () => {
  letDaysPass(20);
  const { driver, trip } = await driverWithTrip({ routeRetentionMonths: 1 });
  await runRetentionAfter({ days: 35 });

  await queueScoring(db, { userId: driver.id, tripId: trip.id });
  await backend.finishJobs();

  expect(await tripOf(driver)).toMatchObject({ status: 'scored', routePolyline: '' });
});

test('a trip that waited over a month for a worker is still scored', async () => {
  const driver = await backend.addDriver();
  await backend.sendDrive(driver, SHORT_DRIVE);

  await runRetentionAfter({ days: 40 });

  expect(await tripOf(driver)).toMatchObject({ status: 'scored' });
});

test.each([
  { days: 6, missing: [1] },
  { days: 8, missing: [0, 1] },
])('an upload left unfinished for $days days is asked for $missing', async ({ days, missing }) => {
  const phone = backend.as(await backend.addDriver());
  const tripPath = `/trips/${crypto.randomUUID()}`;
  await phone.post(`${tripPath}/chunks?seq=0`, upload.chunks[0]);

  await runRetentionAfter({ days });

  expect((await phone.post(`${tripPath}/end`, upload.end)).body).toMatchObject({ missing });
});
