import { isDeepStrictEqual } from 'node:util';
import { ANALYSIS_VERSION, type LeftOutStretch, type TripAnalysis } from '@fleet/analysis';
import { tripSchema, type TransitReason, type VehicleType, type Weather } from '@fleet/domain';
import type { Updateable } from 'kysely';
import { withUserLock } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import type { TripKey, TripRow, TripTables, Waypoint } from '../../platform/db/tables/trips.ts';
import { eventsColumn } from '../../platform/db/withDisputes.ts';
import { changeTrip } from '../changeTrip.ts';
import { isOnlyRecording } from '../copies/readDrive.ts';
import { selectTrip } from '../readTrip.ts';
import { recountTrips } from '../recountTrips.ts';
import { settleDrive } from '../settleDrive.ts';
import { keepDisputes, type IdentifiedAnalysis } from './keepDisputes.ts';
import { queueScoring } from './queueScoring.ts';
import { vehicleTypeOfTrip } from './vehicleTypeOfTrip.ts';

export interface Scoring {
  analysis: TripAnalysis;
  foundTransit: TransitReason | null;
  weather: Weather;
  /** The type whose speed limits were used. */
  vehicleType: VehicleType;
  isAllDriven: boolean;
  /** The stretches that were left to other recordings of the drive. */
  leftToCopies: LeftOutStretch[];
  waypoints: Waypoint[];
}

type TripColumns = Updateable<TripTables['trips']>;

/** The trip is read afresh, since its driver may have changed or deleted it during the analysis. */
export function storeScoring(
  db: Db,
  analysed: TripRow,
  scoring: Scoring,
  now: Date,
): Promise<void> {
  const key = { userId: analysed.userId, tripId: analysed.id };
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await selectTrip(trx, key)
      .select([vehicleTypeOfTrip, isOnlyRecording(analysed).as('isOnlyRecording')])
      .executeTakeFirst();
    if (!trip) return;
    if (scoring.vehicleType !== trip.vehicleType) return queueScoring(trx, key);
    if (scoring.isAllDriven !== trip.isAllDriven) return queueScoring(trx, key);

    // Only another recording or a ride can change what a trip counts for, and most have neither.
    const standsAlone = trip.isOnlyRecording && !trip.isCopy;
    if (standsAlone && scoring.foundTransit === trip.foundTransit) {
      await storeResults(trx, trip, scoring);
      return recountTrips(trx, [trip], now);
    }

    await changeTrip(trx, key, { ...settlingColumns(scoring), analysisStatus: 'analysing' });
    const changed = await settleDrive(trx, trip, now);
    // Settling the drive may have erased the trip, or given it other stretches than were analysed.
    const settled = await selectTrip(trx, key).executeTakeFirst();
    if (settled) await storeResults(trx, settled, scoring);
    await recountTrips(trx, [trip, ...changed], now);
  });
}

/** A trip whose scores still stand keeps them. Another leaves its drive to any other recording. */
export function storeFailure(db: Db, key: TripKey, now: Date): Promise<void> {
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await selectTrip(trx, key).executeTakeFirst();
    if (!trip) return;
    if (trip.analysisStatus === 'analysing') {
      await changeTrip(trx, key, { analysisStatus: 'failed' });
    }
    await recountTrips(trx, [trip, ...(await settleDrive(trx, trip, now))], now);
  });
}

async function storeResults(trx: Db, trip: TripRow, scoring: Scoring): Promise<void> {
  const key = { userId: trip.userId, tripId: trip.id };
  if (!isDeepStrictEqual(scoring.leftToCopies, trip.leftToCopies)) return queueScoring(trx, key);
  const analysis = await keepDisputes(trx, trip, scoring.analysis);
  await changeTrip(trx, key, {
    ...settlingColumns(scoring),
    ...scoredColumns(trip, analysis, scoring.weather),
  });
}

/** What `settleDrive` needs to know of an analysis. */
function settlingColumns({ waypoints, foundTransit }: Scoring): TripColumns {
  return { waypoints: JSON.stringify(waypoints), foundTransit };
}

function scoredColumns(trip: TripRow, analysis: IdentifiedAnalysis, weather: Weather): TripColumns {
  const { midpoint, ...results } = analysis;
  // A result that no reply can carry, such as NaN, would block the sync of all later trips.
  tripSchema.parse({ ...trip, ...results });
  return {
    ...results,
    events: eventsColumn(results.events),
    details: JSON.stringify(results.details),
    speedChart: results.speedChart && JSON.stringify(results.speedChart),
    // Observations are dropped sooner than chunks, so a rescore may no longer find the weather.
    weather: weather === 'unknown' ? trip.weather : weather,
    midpointAt: midpoint && new Date(midpoint.t),
    midpointLat: midpoint && midpoint.lat,
    midpointLon: midpoint && midpoint.lon,
    analysisStatus: 'scored',
    analysisVersion: ANALYSIS_VERSION,
  };
}
