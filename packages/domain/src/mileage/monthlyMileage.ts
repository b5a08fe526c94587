import { localDate, mondayOf, type IsoDate } from '../time/calendar.ts';
import { daysOfMonth, monthOf, type Month } from '../time/months.ts';
import type { Trip } from '../trips/trip.ts';

type MileageTrip = Pick<
  Trip,
  'startAt' | 'timeZone' | 'vehicleId' | 'distanceKm' | 'purpose' | 'isCopy'
> & { status: string };

/** The month in which a trip began, where it began. */
export function monthOfTrip({ startAt, timeZone }: MileageTrip): Month {
  return monthOf(localDate(Date.parse(startAt), timeZone));
}

/** Every trip of the month has a `weekStart` from the one to the other. */
export function weeksOfMonth(month: Month): [first: IsoDate, last: IsoDate] {
  const { first, last } = daysOfMonth(month);
  return [mondayOf(first), mondayOf(last)];
}

/** A ride or a second phone's copy does not count. A drive that could not be scored does. */
export function countsAsMileage({ status, isCopy }: MileageTrip): boolean {
  return status !== 'recording' && status !== 'excluded' && !isCopy;
}

/** The analysis may change its distance, or find it to be a copy or a ride. */
export function holdsUpClaim({ status, purpose }: MileageTrip): boolean {
  return purpose === 'business' && (status === 'pending_upload' || status === 'analysing');
}

/** Whole metres add up the same in any order, so that phone and server agree exactly. */
export function mileageKm(trips: MileageTrip[]): number {
  return trips.reduce((metres, trip) => metres + Math.round(trip.distanceKm * 1000), 0) / 1000;
}

export function businessKm(trips: MileageTrip[], vehicleId: string | null): number {
  return mileageKm(
    trips.filter((trip) => trip.purpose === 'business' && trip.vehicleId === vehicleId),
  );
}
