import { DAY_MS, type IsoDate } from '@fleet/domain';
import { readQueuedEdits } from '../data/editQueue';
import type { TripRow } from '../data/rows';
import { tripRow } from '../data/trips';
import type { AccountParts } from './accountParts';

export interface Days {
  first: IsoDate;
  last: IsoDate;
}

/** The server's trips of some days and the hours around them, or all. They are not stored. */
export async function fetchTrips({ db, api }: AccountParts, days?: Days): Promise<TripRow[]> {
  const range = days ? inAnyZone(days) : {};
  let page = await api.getSummaries(range);
  const summaries = [...page.trips];
  while (page.next) {
    page = await api.getSummaries({ ...range, before: page.next });
    summaries.push(...page.trips);
  }
  const queuedEdits = await readQueuedEdits(db);
  return summaries.flatMap((summary) => tripRow(summary, queuedEdits) ?? []);
}

/** The instants between which those days fall, wherever a trip was made. */
export function inAnyZone({ first, last }: Days): { from: string; before: string } {
  return {
    from: new Date(Math.max(0, Date.parse(first) - DAY_MS)).toISOString(),
    before: new Date(Date.parse(last) + 2 * DAY_MS).toISOString(),
  };
}
