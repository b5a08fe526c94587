import { Readable } from 'node:stream';
import type { Db } from '../src/platform/db/database.ts';
import { importWeather } from '../src/trips/weather/importWeather.ts';

export const A_REPORT = {
  raw_text: 'METAR TEST 051100Z 9999 OVC020',
  station_id: 'TEST',
  observation_time: '2027-01-05T11:00:00.000Z',
  latitude: '47.0',
  longitude: '2.0',
  wx_string: '-RA',
  elevation_m: '100',
};
export type Report = Partial<typeof A_REPORT>;

/** A METAR CSV with a row for each report. A report names only what differs from `A_REPORT`. */
export function metarCsv(reports: Report[]) {
  const rows = reports.map((report) => Object.values({ ...A_REPORT, ...report }));
  return [Object.keys(A_REPORT), ...rows].map((row) => `${row.join()}\n`).join('');
}

export function importMetarFile(db: Db, content: string | Buffer) {
  return importWeather(db, 'metars.csv', Readable.from([Buffer.from(content)]));
}
