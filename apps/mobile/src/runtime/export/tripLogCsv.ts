import { KM_PER_MILE, localDateAndTime, type ExcludedReason } from '@fleet/domain';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { TripRow } from '../../data/rows';
import type { Vehicle } from '../../replies';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

const COLUMNS = [
  'date',
  'start',
  'endDate',
  'end',
  'timeZone',
  'vehicle',
  'plate',
  'km',
  'miles',
  'drove',
] as const;

/** What a spreadsheet would run as a formula, or turn into a number or a date: 007, 12E3, MAR 24. */
const NOT_READ_AS_TEXT = [
  /^\s*[=+\-@＝＋－＠]/,
  /^[\d\s.,:/%e-]+$/i,
  /^[\d\s./-]*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[\d\s./-]*$/i,
];

interface TripLogStyle {
  t: TFunction;
  locale: string;
}

export function tripLogCsv(
  trips: TripRow[],
  vehicles: Vehicle[],
  { t, locale }: TripLogStyle,
): string {
  const words = t('dataExport.tripLog', { returnObjects: true });
  // Where decimals follow a comma, Excel expects semicolons between the columns.
  const hasDecimalComma = (0.5).toLocaleString(locale).includes(',');
  const decimal = (value: number): string =>
    value.toFixed(2).replace('.', hasDecimalComma ? ',' : '.');

  const rows = trips.map((trip): Record<(typeof COLUMNS)[number], string> => {
    const start = localDateAndTime(Date.parse(trip.startAt), trip.timeZone);
    const end = localDateAndTime(Date.parse(trip.endAt), trip.timeZone);
    const vehicle = vehicles.find(({ id }) => id === trip.vehicleId);
    return {
      date: start.date,
      start: start.time,
      endDate: end.date,
      end: end.time,
      timeZone: asText(trip.timeZone),
      vehicle: asText(vehicle?.name ?? ''),
      plate: asText(vehicle?.plate ?? ''),
      km: decimal(trip.distanceKm),
      miles: decimal(trip.distanceKm / KM_PER_MILE),
      drove: words.drove[droveAnswer(trip)],
    };
  });

  const table = [words.columns, ...rows].map((row) => COLUMNS.map((column) => row[column]));
  // All cells are quoted, so that none is split by a spreadsheet that accepts both separators.
  const csv = Papa.unparse(table, { delimiter: hasDecimalComma ? ';' : ',', quotes: true });
  return BYTE_ORDER_MARK + csv;
}

function droveAnswer({ excludedReason }: TripRow): 'yes' | ExcludedReason | 'unknown' {
  return excludedReason === null || excludedReason === 'duplicate' ? 'yes' : excludedReason;
}

function asText(text: string): string {
  return NOT_READ_AS_TEXT.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}
