import { CONTEXT_MIN_TRIPS } from '../stats/contextStats.ts';
import {
  TRIP_CONTEXTS,
  tripContexts,
  type TripConditions,
  type TripContext,
} from '../stats/tripContexts.ts';
import { DAY_MS } from '../time/units.ts';
import { EVENT_TYPES, type EventType } from '../trips/drivingEvent.ts';
import { isCounted } from '../trips/eventDispute.ts';
import type { Trip } from '../trips/trip.ts';
import { COACHING_MIN_TRIPS, type CoachingFocus } from './coachingTip.ts';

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

type ReviewedTrip = TripConditions & Pick<Trip, 'status' | 'startAt' | 'distanceKm' | 'events'>;

interface EventRate {
  events: number;
  trips: number;
  per100Km: number;
}

export interface Weakness {
  eventType: EventType;
  overall: EventRate;
  /** Null where no condition is worse than the driver's trips as a whole. */
  worstContext: (EventRate & { context: TripContext }) | null;
  /** The last seven days, if they were clearly better than those before. */
  improvement: EventRate | null;
}

export interface DrivingReview {
  trips: number;
  distanceKm: number;
  /** Null for a driver with no events. */
  weakness: Weakness | null;
}

/** What a tip should be about, or null while too few trips were scored. */
export function reviewDriving(recentTrips: ReviewedTrip[], now: Date): DrivingReview | null {
  const trips = recentTrips.filter((trip) => trip.status === 'scored');
  if (trips.length < COACHING_MIN_TRIPS) return null;
  return { trips: trips.length, distanceKm: totalKm(trips), weakness: findWeakness(trips, now) };
}

function findWeakness(trips: ReviewedTrip[], now: Date): Weakness | null {
  const rates = EVENT_TYPES.map((eventType) => ({ eventType, ...eventRate(trips, eventType) }));
  const [{ eventType, ...overall }] = rates.sort(highestRateFirst);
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
  overall: EventRate,
): Weakness['worstContext'] {
  const rates = TRIP_CONTEXTS.map((context) => {
    const inContext = trips.filter((trip) => tripContexts(trip).includes(context));
    return { context, ...eventRate(inContext, type) };
  });
  const worse = rates.filter(
    (rate) => rate.trips >= CONTEXT_MIN_TRIPS && rate.per100Km > overall.per100Km,
  );
  return worse.sort(highestRateFirst).at(0) ?? null;
}

function findImprovement(trips: ReviewedTrip[], type: EventType, now: Date): EventRate | null {
  const weekAgo = now.getTime() - 7 * DAY_MS;
  const lastWeeksTrips = trips.filter((trip) => Date.parse(trip.startAt) >= weekAgo);
  const earlierTrips = trips.filter((trip) => Date.parse(trip.startAt) < weekAgo);
  const lately = eventRate(lastWeeksTrips, type);
  const before = eventRate(earlierTrips, type);
  const isComparable = Math.min(lately.trips, before.trips) >= CONTEXT_MIN_TRIPS;
  return isComparable && lately.per100Km < before.per100Km * IMPROVED_RATE_SHARE ? lately : null;
}

function eventRate(trips: ReviewedTrip[], type: EventType): EventRate {
  const events = trips
    .flatMap((trip) => trip.events)
    .filter((event) => event.type === type && isCounted(event)).length;
  const distanceKm = totalKm(trips);
  return {
    events,
    trips: trips.length,
    per100Km: distanceKm > 0 ? (events * 100) / distanceKm : 0,
  };
}

function totalKm(trips: ReviewedTrip[]): number {
  return trips.reduce((sum, trip) => sum + trip.distanceKm, 0);
}

function highestRateFirst(first: EventRate, second: EventRate): number {
  return second.per100Km - first.per100Km;
}
