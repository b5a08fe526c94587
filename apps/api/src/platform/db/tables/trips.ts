import type { LeftOutStretch } from '@fleet/analysis';
import type {
  DrivingEvent,
  ExcludedReason,
  IsoDate,
  Position,
  Purpose,
  ScoreDetails,
  SpeedChart,
  Traffic,
  TransitReason,
  Trip,
  Unmeasured,
  Weather,
} from '@fleet/domain';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Instant, Json, JsonList } from './columns.ts';

type AnalysisStatus = 'analysing' | 'scored' | 'failed';

export type StoredEvent = Omit<DrivingEvent, 'dispute'>;

/** A mark, or `driving` once the driver has undone an exclusion. */
export type DriversChoice = ExcludedReason | 'driving';

/** How far a recording had come at a moment, and where, if that is known. */
export interface Waypoint {
  t: number;
  metres: number;
  place?: Position;
}

/** A chunk's readings of each kind, and its bytes, packed or unpacked, whichever are more. */
export type ChunkSize = Record<'gps' | 'accel' | 'screen' | 'activity' | 'bytes', number>;

export interface TripTables {
  /** A row exists from the trip's `end`. Update it through `changeTrip`, or no phone will know. */
  trips: {
    userId: string;
    id: string;
    revision: number;
    /** Gives the order of arrival. */
    firstRevision: Generated<number>;
    /** By the server's clock, unlike the trip's own times. Retention counts from it. */
    receivedAt: Instant;
    vehicleId: string | null;
    vehicleRevision: Generated<number>;
    purpose: Purpose | null;
    purposeRevision: Generated<number>;
    note: string | null;
    noteRevision: Generated<number>;
    startAt: Instant;
    endAt: Instant;
    timeZone: string;
    weekStart: IsoDate;
    chunkCount: number;
    deviceModel: string;
    deviceOs: string;
    /** Its phone had later trips yet to send. */
    hasTripsBehind: Generated<boolean>;
    /** As the phone sent it. It holds places, so it is erased with the route. */
    unmeasured: Json<Unmeasured> | null;
    /** Kept apart from the driver's mark, so that neither can overwrite the other. */
    analysisStatus: Generated<AnalysisStatus>;
    /** What the driver last said of this very recording. */
    choice: DriversChoice | null;
    choiceRevision: Generated<number>;
    /** The driver says that they drove the stretches that the analysis takes for rides. */
    isAllDriven: Generated<boolean>;
    /** Why the analysis takes it for a ride, whatever the driver says. */
    foundTransit: TransitReason | null;
    /** `settleDrive` works out these four, from all the recordings of the drive. */
    excludedReason: Trip['excludedReason'];
    transitReason: TransitReason | null;
    isCopy: Generated<boolean>;
    leftToCopies: JsonList<LeftOutStretch>;
    status: GeneratedAlways<AnalysisStatus | 'excluded'>;
    analysisVersion: number | null;
    distanceKm: number;
    durationMin: number;
    safetyScore: number | null;
    distractionScore: number | null;
    smoothKm: Generated<number>;
    measuredKm: Generated<number>;
    isNight: Generated<boolean>;
    isWeekend: Generated<boolean>;
    weather: Generated<Weather>;
    traffic: Generated<Traffic>;
    /** Where the weather is looked up. */
    midpointAt: Instant | null;
    midpointLat: number | null;
    midpointLon: number | null;
    details: Json<ScoreDetails> | null;
    /** Held in the trip's row, because they are always read and written with it. */
    events: JsonList<StoredEvent>;
    routePolyline: Generated<string>;
    /** Speeds and limits can betray a road, so it is erased with the route. */
    speedChart: Json<SpeedChart> | null;
    /** By which another phone's recording of the drive is known. Empty until an analysis. */
    waypoints: JsonList<Waypoint>;
  };
  tripChunks: TripKey & {
    seq: number;
    receivedAt: Instant;
    packed: Uint8Array;
    size: ChunkSize | null;
  };
  /** Tells the user's other phones, and keeps a late upload from bringing the trip back. */
  deletedTrips: TripKey & { revision: number };
  /** Keeps another phone's recording from bringing a deleted drive back. It holds no place. */
  deletedDrives: TripKey & {
    receivedAt: Instant;
    startAt: Instant;
    endAt: Instant;
    odometer: Json<Omit<Waypoint, 'place'>[]>;
    unrelatedTripIds: string[];
  };
}

/** Phones make the ids, so a trip is known only together with its user. */
export interface TripKey {
  userId: string;
  tripId: string;
}

export type TripRow = Selectable<TripTables['trips']>;
