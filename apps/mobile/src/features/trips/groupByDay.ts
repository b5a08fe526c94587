import type { IsoDate } from '@fleet/domain';
import type { ShownTrip } from '../../data/queries';
import { tripDate } from '../../data/tripDate';

export type TripListItem =
  | { type: 'day'; key: string; date: IsoDate }
  | { type: 'trip'; key: string; trip: ShownTrip; isFirst: boolean; isLast: boolean };

/** One flat list, in the order given, with a heading before each day's trips. */
export function groupByDay(trips: ShownTrip[]): TripListItem[] {
  const dates = trips.map(tripDate);
  return trips.flatMap((trip, index): TripListItem[] => {
    const date = dates[index];
    const isFirst = date !== dates[index - 1];
    const row: TripListItem = {
      type: 'trip',
      key: trip.id,
      trip,
      isFirst,
      isLast: date !== dates[index + 1],
    };
    // Keyed by its trip, because a date can come twice for a driver who crosses time zones.
    return isFirst ? [{ type: 'day', key: `day-${trip.id}`, date }, row] : [row];
  });
}
