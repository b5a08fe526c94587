import { FLEET_MIN_DRIVERS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { beforeEach, expect, test } from 'vitest';
import { aRoad, extractOf, ORIGIN, type Spot } from '../../test/madeUpRoads.ts';
import { importMetarFile, metarCsv } from '../../test/madeUpWeather.ts';
import { scratchFile } from '../../test/scratchFile.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { queueRescoring } from '../trips/scoring/queueRescoring.ts';
import { createRealContextSource } from './realContextSource.ts';
import { importRoads } from './roadImport/importRoads.ts';

const backend = await useTestBackend();
const { db } = backend;
const driver = await backend.addDriver();

beforeEach(async () => {
  backend.setContext(createRealContextSource(db));
  for (const table of ['trips', 'roadRegions', 'weatherObservations'] as const) {
    await db.deleteFrom(table).execute();
  }
});

function driveEastAt(kmh: number) {
  const drive = aDrive({ from: ORIGIN, headingDeg: 90, hasBends: false });
  return backend.addDrive(driver, drive.cruise({ kmh, minutes: 4 }).stop());
}

async function importRoadEast(maxspeed: string | null, tags = {}) {
  const spots: Spot[] = [-100, 10_000].map((eastM) => [eastM, 0]);
  const extract = extractOf([aRoad('primary', maxspeed, spots, tags)]);
  await importRoads(db, scratchFile('city.osm.pbf', extract));
}

async function rescore() {
  await queueRescoring(db);
  await backend.finishJobs();
}

/** The trips that a phone, which was up to date before the change, gets from its next sync. */
async function syncedAfter(change: () => Promise<unknown>) {
  const { cursor } = await backend.as(driver).read('/trips');
  await change();
  return (await backend.as(driver).read(`/trips?since=${cursor}`)).trips;
}

test('with no data at all, a trip is still scored', async () => {
  expect(await driveEastAt(80)).toMatchObject({ status: 'scored', weather: 'unknown', events: [] });
});

test('with no data at all, the worst speeding is still caught', async () => {
  expect((await driveEastAt(160)).events).toMatchObject([{ type: 'speeding', limitKmh: 130 }]);
});

test("a speeding event carries the road's limit", async () => {
  await importRoadEast('50');

  expect((await driveEastAt(80)).events).toMatchObject([
    { type: 'speeding', limitKmh: 50, limitSource: 'road' },
  ]);
});

test('speeding in a lit street with no mapped limit says that its limit was the legal one', async () => {
  await importRoadEast(null, { highway: 'residential', lit: 'yes' });

  expect((await driveEastAt(80)).events).toMatchObject([
    { type: 'speeding', limitKmh: 50, limitSource: 'legal' },
  ]);
});

test('a slow drive on a road that may be in a town says nothing about traffic', async () => {
  await importRoadEast(null);

  expect((await driveEastAt(25)).traffic).toBe('unknown');
});

test('crawling along a fast road is dense traffic', async () => {
  await importRoadEast('90');

  expect((await driveEastAt(25)).traffic).toBe('dense');
});

test('a trip gets the weather that was observed', async () => {
  await importMetarFile(db, metarCsv([{ wx_string: 'FG' }]));

  expect((await driveEastAt(50)).weather).toBe('fog');
});

test("late weather fills in a trip's unknown, and reaches the phone", async () => {
  await driveEastAt(50);

  const synced = await syncedAfter(() => importMetarFile(db, metarCsv([{ wx_string: 'SN' }])));

  expect(synced).toMatchObject([{ weather: 'snow' }]);
});

test("late weather reaches the fleet's rate of events in that weather", async () => {
  const lastWeek = '2026-12-30T10:00:00.000Z';
  const manager = await backend.addManager();
  for (let count = 0; count < FLEET_MIN_DRIVERS; count++) {
    await backend.addScoredTrip(await backend.addDriver({ companyId: manager.companyId }), {
      startAt: lastWeek,
      weather: 'unknown',
      midpointAt: lastWeek,
      midpointLat: ORIGIN.lat,
      midpointLon: ORIGIN.lon,
    });
  }

  await importMetarFile(db, metarCsv([{ observation_time: lastWeek, wx_string: 'SN' }]));

  await backend.closeWeeks('2027-01-07T00:00:00Z');
  const { contexts } = await backend.as(manager).read('/fleet/averages');
  expect(contexts).toContainEqual({ name: 'snow', eventsPer100Hours: 0 });
});

test('weather that arrives while a trip is being scored is not missed', async () => {
  const source = createRealContextSource(db);
  backend.setContext({
    async weather(place) {
      const answer = await source.weather(place);
      await importMetarFile(db, metarCsv([{ wx_string: 'SN' }]));
      backend.setContext(source);
      return answer;
    },
  });

  expect((await driveEastAt(50)).weather).toBe('snow');
});

test('late weather from far away changes no trip', async () => {
  await driveEastAt(50);

  expect(await syncedAfter(() => importMetarFile(db, metarCsv([{ latitude: '48' }])))).toEqual([]);
});

test('late weather leaves a known weather alone', async () => {
  await importMetarFile(db, metarCsv([{ wx_string: 'FG' }]));
  await driveEastAt(50);

  expect(await syncedAfter(() => importMetarFile(db, metarCsv([{ wx_string: 'SN' }])))).toEqual([]);
});

test('a rescore applies new roads to a past trip, and reaches the phone', async () => {
  await driveEastAt(80);
  await importRoadEast('50');

  expect(await syncedAfter(rescore)).toMatchObject([{ events: [{ type: 'speeding' }] }]);
});

test('a rescore keeps what the driver marked', async () => {
  await driveEastAt(80);
  await db.updateTable('trips').set({ choice: 'passenger', excludedReason: 'passenger' }).execute();

  expect(await syncedAfter(rescore)).toMatchObject([
    { status: 'excluded', excludedReason: 'passenger' },
  ]);
});

test('a rescore passes over a trip whose chunks are gone', async () => {
  await driveEastAt(80);
  await db.deleteFrom('tripChunks').execute();

  expect(await queueRescoring(db)).toBe(0);
});
