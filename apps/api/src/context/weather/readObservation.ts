import { z } from 'zod';
import { metarWeather, type ObservedWeather } from './metarWeather.ts';

export const COLUMNS = {
  required: ['station_id', 'observation_time', 'latitude', 'longitude', 'wx_string'],
  optional: ['raw_text'],
};

const DECIMAL = /^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?$/i;
const ENDS_WITH_ZONE = /(Z|[-+]\d\d:\d\d)$/;
const ZONE_WITHOUT_COLON = /([-+]\d\d)(\d\d)$/;
const isoTimeSchema = z.iso.datetime({ local: true, offset: true });

export interface Observation {
  stationId: string;
  lat: number;
  lon: number;
  /** Unix milliseconds. */
  t: number;
  weather: ObservedWeather;
}

export class BadCellError extends Error {}

/** Null for a row that is sound but of no use: its station has no place, or cannot see weather. */
export function readObservation(
  row: Partial<Record<string, string>>,
  line: number,
): Observation | null {
  function read<Value>(
    column: string,
    parse: (cell: string) => Value | null,
    expected: string,
  ): Value {
    const cell = row[column]?.trim() ?? '';
    const value = parse(cell);
    if (value !== null) return value;
    const shown = JSON.stringify(cell.slice(0, 40));
    throw new BadCellError(`Line ${line}: ${column} is ${shown}, which is not ${expected}.`);
  }

  if (!row.latitude || !row.longitude || meansUnknown(row.latitude)) return null;
  const place = {
    stationId: read('station_id', parseStationId, 'a station code'),
    lat: read('latitude', (cell) => parseDegrees(cell, 90), 'a number from -90 to 90'),
    lon: read('longitude', (cell) => parseDegrees(cell, 180), 'a number from -180 to 180'),
    t: read('observation_time', parseTime, 'a time such as 2027-01-31T15:20:00Z'),
  };
  const weather = metarWeather(row.wx_string ?? '', row.raw_text ?? '');
  return weather && { ...place, weather };
}

/** NOAA's latitude for a station whose place it does not know is -99.99 or -99.999. */
function meansUnknown(latitude: string): boolean {
  return Math.round(parseDecimal(latitude)) === -100;
}

function parseStationId(cell: string): string | null {
  return /^\w{1,16}$/.test(cell) ? cell.toUpperCase() : null;
}

function parseDecimal(cell: string): number {
  return DECIMAL.test(cell) ? Number(cell.replace(',', '.')) : NaN;
}

function parseDegrees(cell: string, max: number): number | null {
  const degrees = parseDecimal(cell);
  return Math.abs(degrees) <= max ? degrees : null;
}

/** A METAR's time is UTC, also where a spreadsheet has dropped the `Z`. */
function parseTime(cell: string): number | null {
  const time = cell.toUpperCase().replace(' ', 'T').replace(ZONE_WITHOUT_COLON, '$1:$2');
  if (!isoTimeSchema.safeParse(time).success) return null;
  return Date.parse(ENDS_WITH_ZONE.test(time) ? time : `${time}Z`);
}
