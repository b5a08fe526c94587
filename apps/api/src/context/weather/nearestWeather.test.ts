import { MINUTE_MS } from '@fleet/domain';
import { expect, test } from 'vitest';
import { positionOf, type Spot } from '../../../test/madeUpRoads.ts';
import { A_REPORT, importMetarFile, metarCsv, type Report } from '../../../test/madeUpWeather.ts';
import { useRealContext } from '../../../test/useRealContext.ts';

const { db, source } = await useRealContext();

const t = Date.parse(A_REPORT.observation_time);
const addReports = (...reports: Report[]) => importMetarFile(db, metarCsv(reports));

test.each<[Spot, string]>([
  [[0, 49_000], 'rain'],
  [[0, 51_000], 'unknown'],
  [[-49_000, 0], 'rain'],
  [[-51_000, 0], 'unknown'],
  [[40_000, 40_000], 'unknown'],
])('%j metres from a rainy station, the weather is %s', async (spot, weather) => {
  await addReports({});

  expect(await source.weather({ t, ...positionOf(spot) })).toBe(weather);
});

test.each([
  [90, 'rain'],
  [91, 'unknown'],
  [-90, 'rain'],
  [-91, 'unknown'],
])('%d minutes after a report of rain, the weather is %s', async (minutes, weather) => {
  await addReports({});

  expect(await source.weather({ t: t + minutes * MINUTE_MS, lat: 47, lon: 2 })).toBe(weather);
});

test('the nearest station counts', async () => {
  await addReports(
    { station_id: 'FAR' },
    { station_id: 'NEAR', latitude: '47.3', wx_string: 'FG' },
  );

  expect(await source.weather({ t, lat: 47.2, lon: 2 })).toBe('fog');
});

test('a nearer station with only an old report is passed over', async () => {
  const old = { latitude: '47.2', observation_time: '2027-01-05T08:00:00Z', wx_string: 'FG' };
  await addReports({ station_id: 'FAR' }, { station_id: 'NEAR', ...old });

  expect(await source.weather({ t, lat: 47.2, lon: 2 })).toBe('rain');
});

test("of one station's reports, the nearest in time counts", async () => {
  await addReports({}, { observation_time: '2027-01-05T11:30:00Z', wx_string: 'SN' });

  expect(await source.weather({ t: t + 20 * MINUTE_MS, lat: 47, lon: 2 })).toBe('snow');
});

test('a station across the date line is found', async () => {
  await addReports({ latitude: '-16.8', longitude: '179.9' });

  expect(await source.weather({ t, lat: -16.8, lon: -179.9 })).toBe('rain');
});
