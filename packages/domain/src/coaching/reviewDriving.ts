import { CONTEXT_MIN_TRIPS } from '../stats/contextStats.ts';
import { eventRate, type EventRate, type TripWithEvents } from '../stats/eventRate.ts';
import {
  TRIP_CONTEXTS,
  tripContexts,
  type TripConditions,
  type TripContext,
} from '../stats/tripContexts.ts';
import { DAY_MS } from '../time/units.ts';
import { EVENT_TYPES, type EventType } from '../trips/drivingEvent.ts';
import type { Trip } from '../trips/trip.ts';
import type { CoachingFocus } from './coachingTip.ts';
import { COACHING_MIN_TRIPS } from './coachingWindow.ts';

export const FOCUS_OF_EVENT: Record<EventType, CoachingFocus> = {
  harsh_brake: 'braking',
  harsh_accel: 'acceleration',
  harsh_turn: 'cornering',
  speeding: 'speeding',
  phone_handling: 'phone',
  call: 'phone',
};

/** A smaller fall from one week to the next is likely to be chance. */
const IMPROVED_RATE_SHARE = 0.75;

export type ReviewedTrip = TripConditions & TripWithEvents & Pick<Trip, 'status' | 'startAt'>;

type Rate = Omit<EventRate, 'distanceKm'>;

export interface Weakness {
  eventType: EventType;
  overall: Rate;
  /** Null where no condition is worse than the driver's trips as a whole. */
  worstContext: (Rate & { context: TripContext }) | null;
  /** The last seven days, if they were clearly better than those before. */
  improvement: Rate | null;
}

export interface DrivingReview {
  /** The driving in which the weakness was measured. */
  trips: number;
  distanceKm: number;
  /** Null for a driver with no events. */
  weakness: Weakness | null;
}

/** What a tip should be about, or null while too few trips were scored. */
export function reviewDriving(recentTrips: ReviewedTrip[], now: Date): DrivingReview | null {
  const trips = recentTrips.filter((trip) => trip.status === 'scored');
  if (trips.length < COACHING_MIN_TRIPS) return null;
  const weakness = findWeakness(trips, now);
  const measured = eventRate(trips, weakness?.eventType ?? null);
  // Driving of which nothing was measured is not clean driving.
  if (measured.trips === 0) return null;
  return { trips: measured.trips, distanceKm: measured.distanceKm, weakness };
}

function findWeakness(trips: ReviewedTrip[], now: Date): Weakness | null {
  const rates = EVENT_TYPES.map((eventType) => ({ eventType, ...eventRate(trips, eventType) }));
  // By the rate over all the driving, or one event in the only kilometre that could show it would win.
  const [{ eventType, ...overall }] = rates.sort((first, second) => second.events - first.events);
  if (overall.per100Km === 0) return null;
  return {
    eventType,
    overall,
    worstContext: findWorstContext(trips, eventType, overall),
    improvement: findImprovement(trips, eventType, now),
  };
}

function findWorstContext(
  trips: ReviewedTrip[],
  type: EventType,
  overall: Rate,
): Weakness['worstContext'] {
  const contexts = trips.map(tripContexts);
  const rates = TRIP_CONTEXTS.map((context) => {
    const inContext = trips.filter((_trip, index) => contexts[index].includes(context));
    return { context, ...eventRate(inContext, type) };
  });
  const worse = rates.filter(
    (rate) => rate.trips >= CONTEXT_MIN_TRIPS && rate.per100Km > overall.per100Km,
  );
  return worse.sort((first, second) => second.per100Km - first.per100Km).at(0) ?? null;
}

function findImprovement(trips: ReviewedTrip[], type: EventType, now: Date): Rate | null {
  const weekAgo = now.getTime() - 7 * DAY_MS;
  const lastWeeksTrips = trips.filter((trip) => Date.parse(trip.startAt) >= weekAgo);
  const earlierTrips = trips.filter((trip) => Date.parse(trip.startAt) < weekAgo);
  const lately = eventRate(lastWeeksTrips, type);
  const before = eventRate(earlierTrips, type);
  const isComparable = Math.min(lately.trips, before.trips) >= CONTEXT_MIN_TRIPS;
  return isComparable && lately.per100Km < before.per100Km * IMPROVED_RATE_SHARE ? lately : null;
}
