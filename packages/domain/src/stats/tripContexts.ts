import type { Trip } from '../trips/trip.ts';

export const TRIP_CONTEXTS = [
  'day',
  'night',
  'weekday',
  'weekend',
  'clear',
  'rain',
  'snow',
  'fog',
  'fluid',
  'dense',
] as const;
export type TripContext = (typeof TRIP_CONTEXTS)[number];

export type TripConditions = Pick<Trip, 'isNight' | 'isWeekend' | 'weather' | 'traffic'>;

/** The known conditions of a trip. */
export function tripContexts(trip: TripConditions): TripContext[] {
  const conditions = [
    trip.isNight ? 'night' : 'day',
    trip.isWeekend ? 'weekend' : 'weekday',
    trip.weather,
    trip.traffic,
  ] as const;
  return conditions.filter((condition) => condition !== 'unknown');
}
