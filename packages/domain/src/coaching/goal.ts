import { z } from 'zod';
import { KM_PER_UNIT, type DistanceUnit } from '../locale/distanceUnits.ts';
import { eventRate, type TripWithEvents } from '../stats/eventRate.ts';
import type { IsoDate } from '../time/calendar.ts';
import { EVENT_TYPES, type EventType } from '../trips/drivingEvent.ts';
import { weekStartSchema } from '../trips/trip.ts';
import { COACHING_MIN_TRIPS } from './coachingWindow.ts';

/** Of the driver's usual rate: enough to take some care, and little enough for one week. */
const GOAL_SHARE = 0.8;
/** From this rate up, a goal is a whole number. */
const WHOLE_GOAL_FROM = 3;

export const goalSchema = z.object({
  weekStart: weekStartSchema,
  /** Null for a driver with no events, whose goal is to have none of any type. */
  eventType: z.enum(EVENT_TYPES).nullable(),
  usualPer100Km: z.number(),
  mostPer100Km: z.number(),
  /** The start of the last trip that gave the usual rate. The week's later trips count. */
  countsAfter: z.iso.datetime(),
  /** What those trips have come to so far. */
  events: z.int(),
  distanceKm: z.number(),
});
export type Goal = z.infer<typeof goalSchema>;

type ScoredTrip = TripWithEvents & { startAt: string; weekStart: IsoDate };

/**
 * The usual rate is that of the weeks before, or of a new driver's first five trips, so that a tip
 * which is written again in mid-week keeps its goal. `trips` are oldest first.
 */
export function setGoal(
  trips: ScoredTrip[],
  eventType: EventType | null,
  weekStart: IsoDate,
): Goal {
  const beforeWeek = trips.filter((trip) => trip.weekStart < weekStart);
  const earlier = trips.slice(0, Math.max(COACHING_MIN_TRIPS, beforeWeek.length));
  const isNewWeakness = eventType !== null && eventRate(earlier, eventType).events === 0;
  const usualTrips = isNewWeakness ? trips : earlier;
  const usualPer100Km = eventRate(usualTrips, eventType).per100Km;
  const countsAfter = usualTrips[usualTrips.length - 1].startAt;
  const mostPer100Km = usualPer100Km * GOAL_SHARE;
  return countTowards({ weekStart, eventType, usualPer100Km, mostPer100Km, countsAfter }, trips);
}

export function countTowards(goal: Omit<Goal, 'events' | 'distanceKm'>, trips: ScoredTrip[]): Goal {
  const counted = trips.filter(
    ({ weekStart, startAt }) => weekStart === goal.weekStart && startAt > goal.countsAfter,
  );
  const { events, distanceKm } = eventRate(counted, goal.eventType);
  return { ...goal, events, distanceKm };
}

/** Rates are for each 100 of the driver's unit. */
export interface GoalStanding {
  most: number;
  /** Null until some driving has counted. */
  rate: number | null;
  verdict: 'within' | 'above' | 'undriven';
}

/** The verdict goes by the rounded figures that the driver reads, so it never contradicts them. */
export function goalStanding(
  { mostPer100Km, events, distanceKm }: Omit<Goal, 'eventType'>,
  unit: DistanceUnit,
): GoalStanding {
  const exactMost = mostPer100Km * KM_PER_UNIT[unit];
  const most = exactMost >= WHOLE_GOAL_FROM ? Math.round(exactMost) : toTenths(exactMost);
  if (distanceKm === 0) return { most, rate: null, verdict: 'undriven' };
  const rate = toTenths((events * 100 * KM_PER_UNIT[unit]) / distanceKm);
  return { most, rate, verdict: rate <= most ? 'within' : 'above' };
}

/** Only none at all reads as zero. */
function toTenths(rate: number): number {
  return rate === 0 ? 0 : Math.max(1, Math.round(rate * 10)) / 10;
}
