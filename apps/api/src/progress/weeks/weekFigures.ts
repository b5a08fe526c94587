import {
  distanceWeightedMean,
  EVENT_TYPES,
  isCounted,
  totalSmoothDistance,
  TRIP_CONTEXTS,
  tripContexts,
  type EventType,
  type SmoothDistance,
  type Trip,
  type TripConditions,
  type TripContext,
} from '@fleet/domain';
import type { WeekFigures } from '../../platform/db/tables/weeks.ts';

type Score = 'safetyScore' | 'distractionScore';
type ScoredTrip = TripConditions &
  SmoothDistance &
  Pick<Trip, 'distanceKm' | 'durationMin' | 'events' | Score>;

/** What fleet averages need to know of one driver's scored trips in a week. */
export function weekFigures(trips: ScoredTrip[]): WeekFigures {
  const tripsIn = (context: TripContext): ScoredTrip[] =>
    trips.filter((trip) => tripContexts(trip).includes(context));
  return {
    safetyScore: distanceWeightedMean(trips, (trip) => trip.safetyScore),
    safetyKm: kmWith('safetyScore', trips),
    distractionScore: distanceWeightedMean(trips, (trip) => trip.distractionScore),
    distractionKm: kmWith('distractionScore', trips),
    ...totalSmoothDistance(trips),
    drivingMin: minutesOf(trips),
    eventsByType: tally(
      EVENT_TYPES,
      (type) => eventsOf(trips).filter((one) => one === type).length,
    ),
    eventsByContext: tally(TRIP_CONTEXTS, (context) => eventsOf(tripsIn(context)).length),
    drivingMinByContext: tally(TRIP_CONTEXTS, (context) => minutesOf(tripsIn(context))),
  };
}

function tally<Kind extends string>(
  kinds: readonly Kind[],
  figureOf: (kind: Kind) => number,
): Record<string, number> {
  return Object.fromEntries(kinds.map((kind) => [kind, figureOf(kind)]));
}

function kmWith(score: Score, trips: ScoredTrip[]): number {
  return trips.reduce((sum, trip) => sum + (trip[score] === null ? 0 : trip.distanceKm), 0);
}

function minutesOf(trips: ScoredTrip[]): number {
  return trips.reduce((sum, trip) => sum + trip.durationMin, 0);
}

function eventsOf(trips: ScoredTrip[]): EventType[] {
  return trips.flatMap((trip) => trip.events.filter(isCounted).map(({ type }) => type));
}
