import { MAX_TRIP_MS, type TripExtent } from '@fleet/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { TripRow, Waypoint } from '../../platform/db/tables/trips.ts';
import { hasAllChunks } from '../hasAllChunks.ts';
import type { Recording } from './recording.ts';

export type Span = Pick<TripRow, 'userId' | 'startAt' | 'endAt'>;

export interface Drive {
  /** In order of arrival. */
  rows: TripRow[];
  /** Those of them that can be compared yet, or that the driver has made a choice for. */
  trips: (Recording & { row: TripRow })[];
  deleted: Recording[];
}

/** A user's recordings that overlap this time, those that overlap them, and so on. */
export async function readDrive(db: Db, span: Span): Promise<Drive> {
  const rows = await db
    .selectFrom('trips')
    .selectAll()
    .select(hasAllChunks.as('hasSamples'))
    .where(overlaps(span))
    .orderBy('firstRevision')
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  const times = [span, ...rows].flatMap(({ startAt, endAt }) => [startAt, endAt]).sort();
  const wider = { userId: span.userId, startAt: times[0], endAt: times[times.length - 1] };
  if (wider.startAt < span.startAt || wider.endAt > span.endAt) return readDrive(db, wider);

  const trips = rows
    .filter((row) => row.choice || !awaitsItsPlaces(row))
    .map((row) => ({
      row,
      id: row.id,
      waypoints: knownWaypoints(row),
      choice: row.choice,
      choiceRank: row.choiceRevision,
      canCount: row.analysisStatus !== 'failed' && !awaitsItsPlaces(row),
      fixedLeftOut: row.hasSamples ? undefined : row.leftToCopies,
    }));
  return { rows, trips, deleted: await readDeleted(db, span) };
}

/** Whether a stored trip shares its time with no other, and with no deleted drive. */
export function isOnlyRecording(trip: Span): RawBuilder<boolean> {
  return sql`(select count(*) = 1 from trips where ${overlaps(trip)})
    and not exists (select from deleted_drives where ${overlaps(trip)})`;
}

/** With no track to go by, a trip's times and distance. */
export function knownWaypoints({
  waypoints,
  startAt,
  endAt,
  distanceKm,
}: TripExtent & Pick<TripRow, 'waypoints'>): Waypoint[] {
  if (waypoints.length > 0) return waypoints;
  return [
    { t: Date.parse(startAt), metres: 0 },
    { t: Date.parse(endAt), metres: Math.round(distanceKm * 1000) },
  ];
}

function awaitsItsPlaces({ analysisStatus, waypoints }: TripRow): boolean {
  return analysisStatus === 'analysing' && waypoints.length === 0;
}

async function readDeleted(db: Db, span: Span): Promise<Recording[]> {
  const rows = await db
    .selectFrom('deletedDrives')
    .select(['tripId as id', 'odometer as waypoints', 'unrelatedTripIds as unrelatedIds'])
    .where(overlaps(span))
    .orderBy('tripId')
    .execute();
  return rows.map((row) => ({
    ...row,
    choice: 'deleted',
    choiceRank: Number.MAX_SAFE_INTEGER,
    canCount: false,
  }));
}

/** The earliest start lets an index bound the search. */
function overlaps({ userId, startAt, endAt }: Span): Expression<boolean> {
  const earliestStart = new Date(Date.parse(startAt) - MAX_TRIP_MS);
  return sql`user_id = ${userId}
    and start_at >= ${earliestStart} and start_at < ${endAt} and end_at > ${startAt}`;
}
