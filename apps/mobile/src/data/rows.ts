import type {
  IsoDate,
  LastFix,
  Leaderboard,
  PersonalRecords,
  SpeedChart,
  TripExtent,
  Unmeasured,
} from '@fleet/domain';
import type { DrivingEvent, FleetAverages, TripSummary } from '../replies';
import type { LocalNotification } from '../services';
import type { Edit } from './edits';

export interface TripRow extends TripSummary {
  /** `done` once the server has acknowledged the trip's end. Until then only this phone has it. */
  upload: 'recording' | 'waiting' | 'refused' | 'done';
  /** Kept until the upload is done. */
  recordedWith: { deviceModel: string; deviceOs: string } | null;
  /** Kept while it is being recorded. */
  parkedAt?: LastFix;
  /** Kept from then until the upload is done. */
  unmeasured?: Unmeasured;
  /** Its `routeOutline`, so that the list reads no routes. */
  outline?: string;
}

/** The bulky part of a trip, under the trip's id. It may be dropped for room and fetched again. */
export interface RouteRow {
  id: string;
  startAt: string;
  polyline: string;
  speedChart?: SpeedChart | null;
  events: DrivingEvent[];
}

export interface ChunkRow {
  id: string;
  tripId: string;
  tripStartAt: string;
  seq: number;
  packedBase64: string;
  uploaded: boolean;
  /** On a trip's first chunk: what else it would take to send the trip again. */
  sentWith?: Pick<TripRow, 'recordedWith' | 'unmeasured'>;
}

/** The id of a deleted trip, so that restoring the server cannot bring it back. */
export interface DeletionRow {
  id: string;
  revision: number;
  /** As this phone sent it with the deletion. */
  extent?: TripExtent;
}

/** A trip that the server has lost and this phone cannot send, kept until the driver has seen that. */
export interface LostTripRow {
  id: string;
  date: IsoDate;
}

/** A change that the server has yet to hear of. Edits are sent in order of `position`. */
export interface EditRow {
  id: string;
  position: number;
  madeAt: string;
  edit: Edit;
}

/** A change that the server turned down, kept until the driver has seen that. */
export interface RefusedEditRow {
  id: string;
  edit: Edit;
  errorCode: string;
}

/** Under the id of its challenge. */
export interface LeaderboardRow extends Leaderboard {
  id: string;
}

export const ALL_TEAMS = 'all';

export interface FleetAveragesRow extends FleetAverages {
  /** A team's, or `ALL_TEAMS`. */
  id: string;
}

export interface RecordsRow extends PersonalRecords {
  id: 'own';
}

/** A notification that waits for the drive to end. */
export interface NotificationRow extends LocalNotification {
  id: string;
}

/** Where sync left off, and what else only this phone needs to remember. */
export interface BookmarkRow {
  id:
    | 'tripsCursor'
    | 'latestTripsCursor'
    | 'heldFrom'
    | 'firstTripWeek'
    | 'overviewEtag'
    | 'pulledByVersion'
    | 'refusedVersion'
    | 'healthReport'
    | 'storageWarnedAt'
    | 'recappedWeek'
    | 'syncedAt'
    | 'openRound'
    | 'lastDriveEnd'
    | 'pausedUntil';
  value: string;
}
