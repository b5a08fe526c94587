import {
  COACHING_FOCUSES,
  DAY_MS,
  EVENT_TYPES,
  FOCUS_OF_EVENT,
  type IsoDate,
  type TripContext,
} from '@fleet/domain';
import type { TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import {
  CHALLENGE_PHASES,
  challengeTopic,
  DAYS_AROUND_CHALLENGE,
  tipTopic,
} from '../topicNames.ts';
import type { Entry } from './entries.ts';
import { TRIP_MEASURES } from './measures.ts';
import type { Driver } from './readDrivers.ts';
import type { WeekTrip } from './readTrips.ts';

/** A kind of driving that has figures of its own. */
export interface Topic {
  name: string;
  measures: readonly TripMeasure[];
  covers: (trip: WeekTrip) => boolean;
  /** The share of those trips that its figures must hold, to speak for them all. */
  leastShare: number;
}

export const ALL_DRIVING: Topic = {
  name: 'all',
  measures: TRIP_MEASURES,
  leastShare: 0,
  covers: () => true,
};

const OPPOSED_CONTEXTS: TripContext[][] = [
  ['day', 'night'],
  ['weekday', 'weekend'],
  ['clear', 'rain', 'snow', 'fog'],
  ['fluid', 'dense'],
];

/** Lists of topics that share no trip. Only challenges that these drivers entered are among them. */
export function opposedTopics(drivers: Driver[], weekStart: IsoDate): Topic[][] {
  const entries = [...new Set(drivers.flatMap((driver) => driver.entries))].filter(
    ({ state, withdrawnAt }) => state === 'published' && withdrawnAt === null,
  );
  return [
    ...entries.map(challengeTopics),
    ...OPPOSED_CONTEXTS.map((contexts) => contexts.map(contextTopic)),
    tipTopics('before', (tip) => tip.weekStart > weekStart),
    tipTopics('after', (tip, trip) => tip.weekStart === weekStart && tip.createdAt <= trip.startAt),
  ];
}

function contextTopic(name: TripContext): Topic {
  return {
    name,
    measures: EVENT_TYPES,
    leastShare: 0.5,
    covers: (trip) => trip.contexts.includes(name),
  };
}

function challengeTopics(entry: Entry): Topic[] {
  const { challengeId, startsAt, endsAt } = entry;
  const later = (instant: string, days: number): string =>
    new Date(Date.parse(instant) + days * DAY_MS).toISOString();
  const periods = {
    before: [later(startsAt, -DAYS_AROUND_CHALLENGE), startsAt],
    during: [startsAt, endsAt],
    after: [endsAt, later(endsAt, DAYS_AROUND_CHALLENGE)],
  };
  return CHALLENGE_PHASES.map((phase) => {
    const [from, until] = periods[phase];
    return {
      name: challengeTopic(challengeId, phase),
      measures: EVENT_TYPES,
      leastShare: 0.5,
      covers: ({ driver, startAt }) =>
        from <= startAt && startAt < until && driver.entries.includes(entry),
    };
  });
}

function tipTopics(
  phase: 'before' | 'after',
  isInPhase: (tip: Driver['tips'][number], trip: WeekTrip) => boolean,
): Topic[] {
  return COACHING_FOCUSES.map((focus) => ({
    name: tipTopic(focus, phase),
    measures: EVENT_TYPES.filter((type) => FOCUS_OF_EVENT[type] === focus),
    // Pools are divided by tips last, so these are always a sample.
    leastShare: 0,
    covers: (trip) => trip.driver.tips.some((tip) => tip.focus === focus && isInPhase(tip, trip)),
  }));
}
