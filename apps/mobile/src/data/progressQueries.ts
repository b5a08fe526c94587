import { NO_RECORDS, type IsoDate, type PersonalRecords } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { DrivingEvent } from '../replies';
import { readHeldFrom } from './history';
import type { LocalDatabase } from './LocalDatabase';
import type { TripRow } from './rows';

export interface EventfulTrip extends TripRow {
  events: DrivingEvent[];
}

export function observeRecords(db: LocalDatabase): Observable<PersonalRecords> {
  return db.observe([db.records], async () => (await db.records.find('own')) ?? NO_RECORDS);
}

/** None, if some of them may be on the server alone. */
export function observeScoredTrips(
  db: LocalDatabase,
  from: string,
  before: string,
): Observable<TripRow[]> {
  return db.observe([db.trips, db.bookmarks], async () => {
    const heldFrom = await readHeldFrom(db);
    const isHeld = heldFrom !== null && heldFrom <= from;
    return isHeld ? readScoredTrips(db, ...startedBetween(from, before)) : [];
  });
}

/** The scored trips of that time whose events this phone holds. */
export function observeEventfulTrips(
  db: LocalDatabase,
  from: string,
  before: string,
): Observable<EventfulTrip[]> {
  return db.observe([db.trips, db.routes], async () =>
    withEvents(db, await readScoredTrips(db, ...startedBetween(from, before))),
  );
}

/** A week's scored trips, or none if the events of any were dropped for room. */
export function observeEventfulWeek(
  db: LocalDatabase,
  weekStart: IsoDate,
): Observable<EventfulTrip[]> {
  return db.observe([db.trips, db.routes], async () => {
    const trips = await readScoredTrips(db, Q.where('weekStart', weekStart));
    const eventful = await withEvents(db, trips);
    return eventful.length === trips.length ? eventful : [];
  });
}

/** Given the status too, SQLite might search by that, through the whole history. */
async function readScoredTrips(db: LocalDatabase, ...when: Q.Clause[]): Promise<TripRow[]> {
  return (await db.trips.list(...when)).filter(({ status }) => status === 'scored');
}

function startedBetween(from: string, before: string): Q.Clause[] {
  return [Q.where('startAt', Q.gte(from)), Q.where('startAt', Q.lt(before))];
}

async function withEvents(db: LocalDatabase, trips: TripRow[]): Promise<EventfulTrip[]> {
  const routes = await db.routes.list(Q.where('id', Q.oneOf(trips.map(({ id }) => id))));
  const eventsById = new Map(routes.map(({ id, events }) => [id, events]));
  return trips.flatMap((trip) => {
    const events = eventsById.get(trip.id);
    return events ? { ...trip, events } : [];
  });
}
