import {
  distanceWeightedMean,
  EVENT_TYPES,
  TRIP_CONTEXTS,
  tripContexts,
  type EventType,
  type Trip,
  type TripConditions,
} from '@fleet/domain';
import type { WeekFigures } from '../../platform/db/tables/weeks.ts';

type Score = 'safetyScore' | 'distractionScore';
type ScoredTrip = TripConditions &
  Pick<Trip, 'distanceKm' | 'durationMin' | Score> & { eventTypes: EventType[] };

/** What fleet averages need to know of one driver's scored trips in a week. */
export function weekFigures(trips: ScoredTrip[]): WeekFigures {
  const tripsByContext = TRIP_CONTEXTS.map((context) =>
    trips.filter((trip) => tripContexts(trip).includes(context)),
  );
  return {
    safetyScore: distanceWeightedMean(trips, (trip) => trip.safetyScore),
    safetyKm: kmWith('safetyScore', trips),
    distractionScore: distanceWeightedMean(trips, (trip) => trip.distractionScore),
    distractionKm: kmWith('distractionScore', trips),
    drivingMin: minutesOf(trips),
    eventsByType: EVENT_TYPES.map((type) => eventsOf(trips).filter((one) => one === type).length),
    eventsByContext: tripsByContext.map((some) => eventsOf(some).length),
    drivingMinByContext: tripsByContext.map(minutesOf),
  };
}

function kmWith(score: Score, trips: ScoredTrip[]): number {
  return trips.reduce((sum, trip) => sum + (trip[score] === null ? 0 : trip.distanceKm), 0);
}

function minutesOf(trips: ScoredTrip[]): number {
  return trips.reduce((sum, trip) => sum + trip.durationMin, 0);
}

function eventsOf(trips: ScoredTrip[]): EventType[] {
  return trips.flatMap((trip) => trip.eventTypes);
}
