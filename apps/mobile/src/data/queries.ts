import {
  isLongEnough,
  joinDrives,
  type IsoDate,
  type Leaderboard,
  type RecordedTrip,
} from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { Challenge, CoachingTip, Dispute, FleetAverages, Profile, Vehicle } from '../replies';
import { isTripEdit } from './edits';
import { lacksNewestTrips, readHeldFrom } from './history';
import type { LocalDatabase } from './LocalDatabase';
import { readOpenRound } from './openRound';
import { readProfile } from './overview';
import type { LostTripRow, RefusedEditRow, RouteRow, TripRow } from './rows';
import { IS_UNSENT } from './trips';

export interface ShownTrip extends TripRow {
  /** False while the trip, or a change to it, has not reached the server. */
  isSynced: boolean;
}

export function observeProfile(db: LocalDatabase): Observable<Profile | null> {
  return db.observe([db.profiles], () => readProfile(db));
}

/** Oldest first, deleted ones included. */
export function observeVehicles(db: LocalDatabase): Observable<Vehicle[]> {
  return db.observe([db.vehicles], () => db.vehicles.list(Q.sortBy('createdAt')));
}

export function observeNewestTrips(db: LocalDatabase, count: number): Observable<ShownTrip[]> {
  return db.observe([db.trips, db.edits], () =>
    readShownTrips(db, Q.sortBy('startAt', Q.desc), Q.take(count)),
  );
}

export function observeTrip(db: LocalDatabase, tripId: string): Observable<ShownTrip | null> {
  return db.observe([db.trips, db.edits], async () => {
    const [trip] = await readShownTrips(db, Q.where('id', tripId));
    return trip ?? null;
  });
}

/** Null before the upload, and when the route was dropped for room. */
export function observeRoute(db: LocalDatabase, tripId: string): Observable<RouteRow | null> {
  return db.observe([db.routes], () => db.routes.find(tripId));
}

export function observeTripsOfWeeks(
  db: LocalDatabase,
  firstWeek: IsoDate,
  lastWeek: IsoDate,
): Observable<TripRow[]> {
  return db.observe([db.trips], () =>
    db.trips.list(Q.where('weekStart', Q.gte(firstWeek)), Q.where('weekStart', Q.lte(lastWeek))),
  );
}

export function observeFirstWeek(db: LocalDatabase): Observable<IsoDate | null> {
  return db.observe([db.trips, db.bookmarks], async () => {
    const [oldest] = await db.trips.list(Q.sortBy('weekStart'), Q.take(1));
    const isPartlyHeld = Boolean(await readHeldFrom(db));
    const onServer = isPartlyHeld ? await db.bookmarks.find('firstTripWeek') : null;
    return onServer?.value || (oldest?.weekStart ?? null);
  });
}

export function observeHeldFrom(db: LocalDatabase): Observable<string | null> {
  return db.observe([db.bookmarks], () => readHeldFrom(db));
}

export function observeLacksNewestTrips(db: LocalDatabase, count: number): Observable<boolean> {
  return db.observe([db.trips, db.bookmarks], () => lacksNewestTrips(db, count));
}

export function observeScoredTripCount(db: LocalDatabase, since: string): Observable<number> {
  return db.observe([db.trips], () =>
    db.trips.count(Q.where('status', 'scored'), Q.where('startAt', Q.gte(since))),
  );
}

export function observeUnsentTripCount(db: LocalDatabase): Observable<number> {
  return db.observe([db.trips, db.bookmarks], async () => {
    const count = await db.trips.count(IS_UNSENT);
    return (await readRoundSoFar(db)) ? count + 1 : count;
  });
}

/** Null until a round has gone far enough to be sure of becoming a trip. */
export function observeOpenRound(db: LocalDatabase): Observable<RecordedTrip | null> {
  return db.observe([db.bookmarks], () => readRoundSoFar(db));
}

/** Whether a trip, or the open round, holds any of what was recorded between two moments. */
export function observeIsKept(
  db: LocalDatabase,
  startAt: number,
  endAt: number,
): Observable<boolean> {
  return db.observe([db.trips, db.bookmarks], async () => {
    const latest = await db.trips.list(
      Q.where('startAt', Q.lt(new Date(endAt).toISOString())),
      Q.sortBy('startAt', Q.desc),
      Q.take(1),
    );
    if (latest.some((trip) => Date.parse(trip.endAt) >= startAt)) return true;
    return (await readOpenRound(db)).some(
      (drive) => drive.startAt < endAt && drive.endAt > startAt,
    );
  });
}

/** Reading a tip is not a change that the driver would know of. */
export function observeUnsentEditCount(db: LocalDatabase): Observable<number> {
  return db.observe(
    [db.edits],
    async () => (await db.edits.list()).filter(({ edit }) => edit.type !== 'markTipRead').length,
  );
}

/** False on a new phone, where an empty list does not yet mean that there are no trips. */
export function observeHasPulledTrips(db: LocalDatabase): Observable<boolean> {
  return db.observe([db.bookmarks], async () => (await db.bookmarks.find('tripsCursor')) !== null);
}

/** Latest start first. */
export function observeChallenges(db: LocalDatabase): Observable<Challenge[]> {
  return db.observe([db.challenges], () => db.challenges.list(Q.sortBy('startDate', Q.desc)));
}

/** Null until it has been fetched once. */
export function observeLeaderboard(
  db: LocalDatabase,
  challengeId: string,
): Observable<Leaderboard | null> {
  return db.observe([db.leaderboards], () => db.leaderboards.find(challengeId));
}

export function observeFleetAverages(
  db: LocalDatabase,
  id: string,
): Observable<FleetAverages | null> {
  return db.observe([db.fleetAverages], () => db.fleetAverages.find(id));
}

/** Newest first. */
export function observeTips(db: LocalDatabase): Observable<CoachingTip[]> {
  return db.observe([db.tips], () => db.tips.list(Q.sortBy('createdAt', Q.desc)));
}

/** Those that wait for this manager, oldest first. */
export function observeDisputes(db: LocalDatabase): Observable<Dispute[]> {
  return db.observe([db.disputes], () => db.disputes.list(Q.sortBy('createdAt')));
}

export function observeLostTrips(db: LocalDatabase): Observable<LostTripRow[]> {
  return db.observe([db.lostTrips], () => db.lostTrips.list());
}

export function observeRefusedEdits(db: LocalDatabase): Observable<RefusedEditRow[]> {
  return db.observe([db.refusedEdits], () => db.refusedEdits.list());
}

async function readRoundSoFar(db: LocalDatabase): Promise<RecordedTrip | null> {
  const drives = await readOpenRound(db);
  const round = drives.length > 0 ? joinDrives(drives) : null;
  return round && isLongEnough(round) ? round : null;
}

async function readShownTrips(db: LocalDatabase, ...clauses: Q.Clause[]): Promise<ShownTrip[]> {
  const trips = await db.trips.list(...clauses);
  const edits = (await db.edits.list()).map((row) => row.edit);
  const editedIds = new Set(edits.filter(isTripEdit).map((edit) => edit.tripId));
  return trips.map((trip) => ({
    ...trip,
    isSynced: trip.upload === 'done' && !editedIds.has(trip.id),
  }));
}
