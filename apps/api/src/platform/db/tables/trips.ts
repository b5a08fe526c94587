import type {
  DrivingEvent,
  IsoDate,
  ScoreDetails,
  Traffic,
  TransitReason,
  Trip,
  Weather,
} from '@fleet/domain';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Instant, Json } from './columns.ts';

type AnalysisStatus = 'analysing' | 'scored' | 'failed';

export type StoredEvent = Omit<DrivingEvent, 'dispute'>;

export interface TripTables {
  /** A row exists from the trip's `end`. Update it through `changeTrip`, or no phone will know. */
  trips: {
    userId: string;
    id: string;
    revision: number;
    vehicleId: string | null;
    startAt: Instant;
    endAt: Instant;
    timeZone: string;
    weekStart: IsoDate;
    chunkCount: number;
    deviceModel: string;
    deviceOs: string;
    /** Kept apart from the driver's mark, so that neither can overwrite the other. */
    analysisStatus: Generated<AnalysisStatus>;
    excludedReason: Trip['excludedReason'];
    /** Set while the mark is one that a scoring made, and so may lift. */
    transitReason: TransitReason | null;
    /** The driver has taken a mark off, so no scoring sets the trip aside. */
    isDrivingConfirmed: Generated<boolean>;
    status: GeneratedAlways<AnalysisStatus | 'excluded'>;
    analysisVersion: number | null;
    distanceKm: number;
    durationMin: number;
    safetyScore: number | null;
    distractionScore: number | null;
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
    events: ColumnType<StoredEvent[], string | undefined, string>;
    routePolyline: Generated<string>;
  };
  tripChunks: TripKey & { seq: number; receivedAt: Instant; packed: Uint8Array };
  /** Tells the user's other phones, and keeps a late upload from bringing the trip back. */
  deletedTrips: TripKey & { revision: number };
}

/** Phones make the ids, so a trip is known only together with its user. */
export interface TripKey {
  userId: string;
  tripId: string;
}

export type TripRow = Selectable<TripTables['trips']>;
