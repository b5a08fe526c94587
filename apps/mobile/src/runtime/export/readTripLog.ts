import { daysOfMonth, weeksOfMonth } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import { strToU8 } from 'fflate';
import { joinTrips } from '../../data/history';
import type { TripRow } from '../../data/rows';
import { tripDate } from '../../data/tripDate';
import type { AccountParts } from '../accountParts';
import { fetchTrips } from '../fetchTrips';
import { tripLogCsv } from './tripLogCsv';

export interface TripLog {
  tripCount: number;
  csv: Uint8Array;
}

/** The trips of one month, such as `2027-01`, or all of them: the server's, and the unsent ones. */
export async function readTripLog(account: AccountParts, month?: string): Promise<TripLog> {
  // Read first: a trip that is sent meanwhile is then in both lists, and not in neither.
  const onPhone = await readHeldTrips(account, month);
  const days = month ? daysOfMonth(month) : undefined;
  const onServer = await fetchTrips(account, days);
  return logOf(account, joinTrips(onServer, onPhone), month);
}

/** For when the server cannot be reached. */
export async function readPhonesTripLog(account: AccountParts, month?: string): Promise<TripLog> {
  return logOf(account, await readHeldTrips(account, month), month);
}

/** Those of the month's weeks, or all. */
function readHeldTrips({ db }: AccountParts, month?: string): Promise<TripRow[]> {
  if (!month) return db.trips.list();
  const [firstWeek, lastWeek] = weeksOfMonth(month);
  return db.trips.list(
    Q.where('weekStart', Q.gte(firstWeek)),
    Q.where('weekStart', Q.lte(lastWeek)),
  );
}

/** A second phone's copy of a drive is left out, or it would be claimed twice. */
async function logOf(
  { db, t, services }: AccountParts,
  known: TripRow[],
  month?: string,
): Promise<TripLog> {
  const trips = known
    .filter((trip) => trip.status !== 'recording')
    .filter((trip) => !trip.isCopy && trip.excludedReason !== 'duplicate')
    .filter((trip) => !month || tripDate(trip).startsWith(month))
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
  const csv = tripLogCsv(trips, await db.vehicles.list(), { t, locale: services.phone.locale() });
  return { tripCount: trips.length, csv: strToU8(csv) };
}
