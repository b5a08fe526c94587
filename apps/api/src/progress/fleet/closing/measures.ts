import { EVENT_TYPES, FLEET_MIN_DRIVERS, SAFETY_EVENT_TYPES, type EventType } from '@fleet/domain';
import type { Sum, TopicSums, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { addSums, SCORE_MEASURES } from '../sums.ts';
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

/** Their ids, if the measure is a type of event. */
export function driversWhoHad(measure: TripMeasure, trips: WeekTrip[]): string[] {
  return trips
    .filter((trip) => trip.eventTypes.some((type) => type === measure) && isMeasured(trip, measure))
    .map(({ driver }) => driver.id);
}

/** An event is rare if some drivers had it, but fewer than five. */
export function isRare(driverIds: string[]): boolean {
  return driverIds.length > 0 && new Set(driverIds).size < FLEET_MIN_DRIVERS;
}

/** A measure that none of its parts has stays absent. */
export function addUp(
  measures: readonly TripMeasure[],
  partsFor: (measure: TripMeasure) => TopicSums[],
): TopicSums {
  const sums: TopicSums = {};
  for (const measure of measures) {
    const parts = partsFor(measure)
      .map((part) => part[measure])
      .filter((sum) => !!sum);
    if (parts.length > 0) sums[measure] = addSums(parts);
  }
  return sums;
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
