import { Q } from '@nozbe/watermelondb';
import { strToU8 } from 'fflate';
import { tripDate } from '../../data/tripDate';
import type { AccountParts } from '../accountParts';
import { tripLogCsv } from './tripLogCsv';

export interface TripLog {
  tripCount: number;
  csv: Uint8Array;
}

/**
 * The trips of one month, such as `2027-01`, or all of them. They are read from the phone, which
 * also has the unsent ones. A second phone's copy of a drive is left out, or it would be claimed twice.
 */
export async function readTripLog(
  { db, t, services }: AccountParts,
  month?: string,
): Promise<TripLog> {
  const ended = await db.trips.list(Q.where('status', Q.notEq('recording')), Q.sortBy('startAt'));
  const trips = ended
    .filter((trip) => !trip.isCopy && trip.excludedReason !== 'duplicate')
    .filter((trip) => !month || tripDate(trip).startsWith(month));
  const csv = tripLogCsv(trips, await db.vehicles.list(), { t, locale: services.phone.locale() });
  return { tripCount: trips.length, csv: strToU8(csv) };
}
