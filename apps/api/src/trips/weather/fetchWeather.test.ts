import { gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { importMetarFile, metarCsv } from '../../../test/madeUpWeather.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { SCHEDULE } from '../../app/jobs/tasks.ts';
import { addJob } from '../../platform/jobs/addJob.ts';
import { fetchWeather } from './fetchWeather.ts';

const feed = Fastify()
  .get('/metars.csv.gz', async () => gzipSync(metarCsv([{ station_id: 'FED' }])))
  .get('/portal', async () => '<html>Please sign in</html>');
const feedUrl = await feed.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => feed.close());

const { db, services, finishJobs } = await useTestBackend({
  weatherFeedUrl: `${feedUrl}/metars.csv.gz`,
});
beforeEach(() => db.deleteFrom('weatherObservations').execute());

const OLD_REPORT = { station_id: 'OLD', observation_time: '2026-12-01T12:00:00Z' };

async function stationsHeard() {
  const rows = await db.selectFrom('weatherObservations').select('stationId').execute();
  return rows.map((row) => row.stationId).sort();
}

test('the worker fetches the feed on a schedule', async () => {
  await addJob(db, 'fetch_weather', {});
  await finishJobs();

  expect(await stationsHeard()).toEqual(['FED']);
  expect(SCHEDULE.map((item) => item.task)).toContain('fetch_weather');
});

test('a fetch drops observations that are over 35 days old', async () => {
  const recent = { station_id: 'RECENT', observation_time: '2026-12-03T12:00:00Z' };
  await importMetarFile(db, metarCsv([OLD_REPORT, recent]));

  await fetchWeather(services);

  expect(await stationsHeard()).toEqual(['FED', 'RECENT']);
});

test('with no feed address, nothing is fetched or dropped', async () => {
  await importMetarFile(db, metarCsv([OLD_REPORT]));

  await fetchWeather({ ...services, weatherFeedUrl: undefined });

  expect(await stationsHeard()).toEqual(['OLD']);
});

test.each([
  ['/missing', 'answered 404'],
  ['/portal', 'not a METAR CSV'],
])('a fetch of %s fails with its cause', async (path, message) => {
  await expect(fetchWeather({ ...services, weatherFeedUrl: feedUrl + path })).rejects.toThrow(
    message,
  );
});
