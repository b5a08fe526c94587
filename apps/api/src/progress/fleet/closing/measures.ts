import { EVENT_TYPES, SAFETY_EVENT_TYPES, type EventType } from '@fleet/domain';
import type { Sum, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { addSums, SCORE_MEASURES } from '../sums.ts';
import { isCrowd } from './pools.ts';
import type { WeekTrip } from './readTrips.ts';

export const TRIP_MEASURES: TripMeasure[] = [...SCORE_MEASURES, ...EVENT_TYPES];

export function sumTrips(trips: WeekTrip[], measure: TripMeasure): Sum {
  return addSums(trips.map((trip) => sumOfTrip(trip, measure)));
}

/** A trip whose phone did not take a measure hides nobody in it. */
export function isMeasured(trip: WeekTrip, measure: TripMeasure): boolean {
  const [, weight] = sumOfTrip(trip, measure);
  return weight > 0;
}

/** Whether the measure is a type of event that some of these drivers had, but fewer than five. */
export function isRareEvent(measure: TripMeasure, pools: WeekTrip[][]): boolean {
  const hasIt = (trip: WeekTrip): boolean =>
    trip.eventTypes.some((type) => type === measure) && isMeasured(trip, measure);
  const withIt = pools.flatMap((pool) => pool.filter(hasIt));
  return withIt.length > 0 && !isCrowd(withIt);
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
