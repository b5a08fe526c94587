import { EVENT_TYPES, SAFETY_EVENT_TYPES, type EventType } from '@fleet/domain';
import type { Sum, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { addSums } from '../sums.ts';
import { firstDrivers } from './pools.ts';
import type { WeekTrip } from './readTrips.ts';

export const TRIP_MEASURES: TripMeasure[] = ['safety', 'distraction', 'smooth', ...EVENT_TYPES];

export function sumTrips(trips: WeekTrip[], measure: TripMeasure): Sum {
  return addSums(trips.map((trip) => sumOfTrip(trip, measure)));
}

/** A trip whose phone did not take a measure hides nobody in it. */
export function isMeasured(trip: WeekTrip, measure: TripMeasure): boolean {
  const [, weight] = sumOfTrip(trip, measure);
  return weight > 0;
}

/** Up to five of the drivers who had a type of event. None for any other measure. */
export function driversWith(measure: TripMeasure, trips: WeekTrip[]): string[] {
  const hasIt = (trip: WeekTrip): boolean =>
    trip.eventTypes.some((type) => type === measure) && isMeasured(trip, measure);
  return firstDrivers(trips.values().filter(hasIt));
}

function sumOfTrip(trip: WeekTrip, measure: TripMeasure): Sum {
  if (measure === 'safety') return scoreSum(trip.safetyScore, trip.distanceKm);
  if (measure === 'distraction') return scoreSum(trip.distractionScore, trip.distanceKm);
  if (measure === 'smooth') return [trip.smoothKm, trip.measuredKm];
  return eventSum(trip, measure);
}

function scoreSum(score: number | null, distanceKm: number): Sum {
  return score === null ? [0, 0] : [score * distanceKm, distanceKm];
}

function eventSum(trip: WeekTrip, type: EventType): Sum {
  const isOfSafety = SAFETY_EVENT_TYPES.some((safetyType) => safetyType === type);
  if ((isOfSafety ? trip.safetyScore : trip.distractionScore) === null) return [0, 0];
  return [trip.eventTypes.filter((found) => found === type).length, trip.durationMin];
}
