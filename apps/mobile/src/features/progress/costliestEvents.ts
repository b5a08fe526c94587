import { EVENT_TYPES, isCounted, type EventType } from '@fleet/domain';
import type { DrivingEvent } from '../../replies';
import { scoreLoweredBy, type ScoreName } from '../../ui/score/scoreNames';

interface EventsOfType {
  type: EventType;
  /** The costliest first. */
  events: DrivingEvent[];
  /** Of all that the score lost. */
  share: number;
}

/** The type of event that took most from a score. */
export function costliestEvents(all: DrivingEvent[], score: ScoreName): EventsOfType | null {
  const counted = all
    .filter((event) => isCounted(event) && scoreLoweredBy(event.type) === score)
    .sort((first, second) => second.cost - first.cost);
  if (costOf(counted) === 0) return null;
  const byType = EVENT_TYPES.map((type) => {
    const events = counted.filter((event) => event.type === type);
    return { type, events, share: costOf(events) / costOf(counted) };
  });
  return byType.sort((first, second) => second.share - first.share)[0];
}

function costOf(events: DrivingEvent[]): number {
  return events.reduce((sum, { cost }) => sum + cost, 0);
}
