import { EVENT_WEIGHTS, isCounted, recurringPlace } from '@fleet/domain';
import type { EventfulTrip } from '../../data/progressQueries';
import type { DrivingEvent, EventType } from '../../replies';

const MOST_EXAMPLES = 3;

export type OwnEvent = DrivingEvent & { tripId: string; timeZone: string };

interface EventsBehind {
  /** Those at the one place where they keep recurring, newest first. */
  atPlace: OwnEvent[];
  /** The strongest of the others. */
  examples: OwnEvent[];
}

/** Found in the trips each time and stored nowhere, so a place cannot outlive its trips' routes. */
export function eventsBehind(type: EventType, trips: EventfulTrip[]): EventsBehind {
  const events = trips
    .flatMap(({ id: tripId, timeZone, events: all }) =>
      all
        .filter((event) => event.type === type && isCounted(event))
        .map((event) => ({ ...event, tripId, timeZone })),
    )
    .sort((first, second) => (first.at < second.at ? 1 : -1));
  const atPlace: OwnEvent[] = recurringPlace(events.filter(hasPlace));
  const others = events.filter((event) => !atPlace.includes(event));
  const strongestFirst = others.sort((first, second) => weightOf(second) - weightOf(first));
  return { atPlace, examples: strongestFirst.slice(0, MOST_EXAMPLES) };
}

function hasPlace(event: OwnEvent): event is OwnEvent & { lat: number; lon: number } {
  return event.lat !== null && event.lon !== null;
}

function weightOf({ intensity }: OwnEvent): number {
  return intensity === 'unknown' ? 0 : EVENT_WEIGHTS[intensity];
}
