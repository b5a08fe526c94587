import { localDate, type IsoDate } from '@fleet/domain';
import type { TripRow } from './rows';

/** The day on which a trip began, where it began. */
export function tripDate({ startAt, timeZone }: TripRow): IsoDate {
  return localDate(Date.parse(startAt), timeZone);
}
