import { DAY_MS, HOUR_MS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { toUpload } from '../../dev/uploadDrive.ts';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { TEST_NOW, useTestBackend } from '../../test/useTestBackend.ts';
import { addJob } from '../platform/jobs/addJob.ts';
import { queueScoring } from '../trips/scoring/queueScoring.ts';
import { holdsPlaces, TRIPS_A_TRANSACTION } from './applyRetention.ts';

const backend = await useTestBackend();
const { db } = backend;
const upload = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period());

const DAYS_TO_FEBRUARY = (Date.parse('2027-02-01') - Date.parse(TEST_NOW)) / DAY_MS;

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

test('after twelve months a trip loses its route, speed chart and positions, and nothing else', async () => {
  const { driver, trip } = await driverWithTrip();

  await runRetentionAfter({ days: 366 });

  expect(await tripOf(driver)).toEqual({
    ...trip,
    revision: expect.any(Number),
    routePolyline: '',
    speedChart: null,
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

test('rescoring does not bring back a route whose month was shorter than 30 days', async () => {
  letDaysPass(DAYS_TO_FEBRUARY);
  const { driver, trip } = await driverWithTrip({ routeRetentionMonths: 1 });
  await runRetentionAfter({ days: DAYS_TO_FEBRUARY + 29 });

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

test.each([
  ['slow', '2019-03-04T09:00:00Z'],
  ['fast', '2040-03-04T09:00:00Z'],
])('a phone whose clock is years %s moves no period', async (_way, phoneTime) => {
  const driver = await backend.addDriver();
  const drive = (hours) =>
    aDrive({ startAt: Date.parse(phoneTime) + hours * HOUR_MS }).cruise({ kmh: 50, minutes: 6 });
  const { id } = await backend.addDrive(driver, drive(0));
  const deleted = await backend.addDrive(driver, drive(1));
  await backend.as(driver).delete(`/trips/${deleted.id}`);
  const rowsIn = (table) =>
    db.selectFrom(table).selectAll().where('userId', '=', driver.id).execute();
  async function keptAfter(days) {
    await runRetentionAfter({ days });
    const trip = (await rowsIn('trips')).find((row) => row.id === id);
    const kept = {
      chunks: (await chunksOf(driver)).length > 0,
      route: trip.routePolyline !== '',
      waypoints: trip.waypoints.some(({ place }) => place),
      deletedDrive: (await rowsIn('deletedDrives')).length > 0,
    };
    return Object.keys(kept).filter((name) => kept[name]);
  }

  expect(await keptAfter(29)).toEqual(['chunks', 'route', 'waypoints', 'deletedDrive']);
  expect(await keptAfter(364)).toEqual(['route', 'waypoints', 'deletedDrive']);
  expect(await keptAfter(366)).toEqual([]);
});

test('waypoints lose their places even where the trip has no route', async () => {
  const { id } = await backend.addScoredTrip(await backend.addDriver());

  await runRetentionAfter({ days: 366 });

  const row = db.selectFrom('trips').select('waypoints').where('id', '=', id);
  expect((await row.executeTakeFirstOrThrow()).waypoints.filter(({ place }) => place)).toEqual([]);
});

test('one run erases more trips than one transaction takes', async () => {
  const driver = await backend.addDriver();
  for (let count = 0; count <= TRIPS_A_TRANSACTION; count++) await backend.addScoredTrip(driver);

  await runRetentionAfter({ days: 366 });

  const trips = db.selectFrom('trips').select('id').where('userId', '=', driver.id);
  expect(await trips.where(holdsPlaces).execute()).toEqual([]);
});

test('the index of trips with places has the very condition that retention asks for', async () => {
  await sql`create index asked_for on trips (user_id) where ${holdsPlaces}`.execute(db);

  const { rows } = await sql`
    select pg_get_expr(indpred, indrelid) from pg_index
    where indexrelid in ('trips_with_places'::regclass, 'asked_for'::regclass)`.execute(db);

  expect(rows[0]).toEqual(rows[1]);
});
