import { analyseTrip, feltBy, findRides, limitsOffRails } from '@fleet/analysis';
import {
  cleanTrack,
  isWithin,
  periodOfTrip,
  type Samples,
  type ScoringRules,
  type VehicleType,
} from '@fleet/domain';
import type { Job } from 'graphile-worker';
import { z } from 'zod';
import { companyRulesOf } from '../../people/companyRulesOf.ts';
import { isDatabaseOutage } from '../../platform/db/isDatabaseOutage.ts';
import type { TripKey, TripRow } from '../../platform/db/tables/trips.ts';
import type { Task } from '../../platform/jobs/Task.ts';
import type { Services } from '../../platform/services.ts';
import { waypointsOf } from '../copies/waypoints.ts';
import { selectTrip } from '../readTrip.ts';
import { fillInWeather } from '../weather/fillInWeather.ts';
import { loadSamples } from './loadSamples.ts';
import { storeFailure, storeScoring, type Scoring } from './storeScoring.ts';
import { vehicleTypeOfTrip } from './vehicleTypeOfTrip.ts';

/** The queue waits 3, 7 and 20 seconds after each failed try. */
export const SCORING_TRIES = 3;

/** Begins the error that the queue keeps for the next try. */
const OUTAGE = 'The database was unavailable';

const payloadSchema = z.object({ userId: z.uuid(), tripId: z.uuid() });

export const scoreTrip: Task = async (services, payload, { job }) => {
  try {
    await tryScoring(services, payloadSchema.parse(payload), job);
  } catch (cause) {
    throw isDatabaseOutage(cause) ? new Error(`${OUTAGE}: ${cause.message}`, { cause }) : cause;
  }
};

/** An outage says nothing about the trip, so after one it is tried for as long as the queue tries. */
export function isGivenUp({ attempts, max_attempts, last_error }: Job): boolean {
  return last_error?.startsWith(OUTAGE) ? attempts >= max_attempts : attempts > SCORING_TRIES;
}

async function tryScoring(services: Services, key: TripKey, job: Job): Promise<void> {
  const { db, now } = services;
  const trip = await selectTrip(db, key)
    .select([vehicleTypeOfTrip, companyRulesOf(key.userId)])
    .executeTakeFirst();
  if (!trip) return;
  // Giving up is an attempt of its own, so it happens even if the analysis kills the process.
  if (isGivenUp(job)) return storeFailure(db, key, now());
  const samples = await loadSamples(db, trip);
  if (!samples) return storeFailure(db, key, now());
  const scoring = await analyse(services, trip, samples);
  await storeScoring(db, trip, scoring, now());
  if (scoring.weather === 'unknown') await askWeatherAgain(services, key, scoring);
}

/** An import that ran just before the scores were stored did not find this trip to fill in. */
async function askWeatherAgain(
  { db, contextSource }: Services,
  key: TripKey,
  { analysis: { midpoint } }: Scoring,
): Promise<void> {
  if (!midpoint) return;
  const weather = await contextSource.weather(midpoint);
  if (weather !== 'unknown') await fillInWeather(db, key, weather);
}

async function analyse(
  { contextSource }: Services,
  trip: TripRow & { vehicleType: VehicleType; companyRules: ScoringRules },
  samples: Samples,
): Promise<Scoring> {
  const { vehicleType, timeZone, deviceOs, leftToCopies, isAllDriven } = trip;
  const period = periodOfTrip(trip);
  const fixes = samples.gps.filter(({ t }) => isWithin(period, t));
  const track = cleanTrack(fixes, feltBy(samples.accel, period));
  const { speedLimits: roadLimits, ways } = await contextSource.roadsAlong(track, vehicleType);
  const rides = findRides(track, ways, roadLimits);
  const speedLimits = limitsOffRails(roadLimits, ways);
  const rules = trip.details?.rules ?? trip.companyRules;
  const leftOut = isAllDriven ? leftToCopies : [...rides.leftOut, ...leftToCopies];
  const settings = { timeZone, rules, vehicleType, deviceOs };
  const times = { period, leftOut, unmeasured: trip.unmeasured ?? undefined };
  const analysis = analyseTrip({ samples, track, speedLimits, ...times, ...settings });
  const weather = analysis.midpoint ? await contextSource.weather(analysis.midpoint) : 'unknown';
  return {
    analysis,
    foundTransit: rides.transitReason,
    weather,
    vehicleType,
    isAllDriven,
    leftToCopies,
    waypoints: waypointsOf(track, leftToCopies),
  };
}
