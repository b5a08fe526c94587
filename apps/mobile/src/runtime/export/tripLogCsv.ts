import {
  countsAsMileage,
  KM_PER_MILE,
  localDateAndTime,
  spreadsheetCsv,
  type ExcludedReason,
  type SpreadsheetCell,
} from '@fleet/domain';
import type { TFunction } from 'i18next';
import type { TripRow } from '../../data/rows';
import type { Vehicle } from '../../replies';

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
  'purpose',
  'note',
] as const;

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
  const purposes = t('mileage.purpose', { returnObjects: true });
  const rows = trips.map((trip): Record<(typeof COLUMNS)[number], SpreadsheetCell> => {
    const start = localDateAndTime(Date.parse(trip.startAt), trip.timeZone);
    const end = localDateAndTime(Date.parse(trip.endAt), trip.timeZone);
    const vehicle = vehicles.find(({ id }) => id === trip.vehicleId);
    return {
      date: { dateOrTime: start.date },
      start: { dateOrTime: start.time },
      endDate: { dateOrTime: end.date },
      end: { dateOrTime: end.time },
      timeZone: trip.timeZone,
      vehicle: vehicle?.name ?? '',
      plate: vehicle?.plate ?? '',
      km: { number: trip.distanceKm, decimals: 2 },
      miles: { number: trip.distanceKm / KM_PER_MILE, decimals: 2 },
      drove: words.drove[droveAnswer(trip)],
      // A ride has none, so that the business rows add up to the month's total.
      purpose: trip.purpose && countsAsMileage(trip) ? purposes[trip.purpose] : null,
      note: trip.note ?? null,
    };
  });

  const table = [words.columns, ...rows].map((row) => COLUMNS.map((column) => row[column]));
  return spreadsheetCsv(table, locale);
}

function droveAnswer({ excludedReason }: TripRow): 'yes' | ExcludedReason | 'unknown' {
  return excludedReason === null || excludedReason === 'duplicate' ? 'yes' : excludedReason;
}
