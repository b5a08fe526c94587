import { EVENT_TYPES, SAFETY_EVENT_TYPES, type EventType } from '@fleet/domain';
import type { Sum, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { addSums } from '../sums.ts';
import { isCrowdOrNobody } from './pools.ts';
import type { PoolTrip, WeekTrip } from './readTrips.ts';

export const TRIP_MEASURES: TripMeasure[] = ['safety', 'distraction', 'smooth', ...EVENT_TYPES];

export function sumTrips(trips: WeekTrip[], measure: TripMeasure): Sum {
  return addSums(trips.map((trip) => sumOfTrip(trip, measure)));
}

/** The trips whose phone measured this. The others hide nobody. */
export function measuring<Trip extends WeekTrip>(trips: Trip[], measure: TripMeasure): Trip[] {
  return trips.filter((trip) => {
    const [, weight] = sumOfTrip(trip, measure);
    return weight > 0;
  });
}

/** Whether this is a type of event that some of these drivers had, but fewer than five. */
export function isRareEvent(trips: PoolTrip[], measure: TripMeasure): boolean {
  const withIt = trips.filter(({ eventTypes }) => eventTypes.some((type) => type === measure));
  return !isCrowdOrNobody(measuring(withIt, measure));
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
