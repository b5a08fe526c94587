import { randomUUID } from 'node:crypto';
import { SECOND_MS, type DrivingEvent } from '@fleet/domain';

/** A newer analysis may place the same event a little earlier or later. */
const SAME_EVENT_MS = 2 * SECOND_MS;

/** Gives each event an id: the one that it had before, if an earlier scoring found it too. */
export function identifyEvents(
  found: Omit<DrivingEvent, 'id'>[],
  earlier: DrivingEvent[],
): DrivingEvent[] {
  const unclaimed = new Set(earlier);
  return found.map((event) => {
    const same = unclaimed
      .values()
      .find(
        ({ type, at }) =>
          type === event.type && Math.abs(Date.parse(at) - Date.parse(event.at)) < SAME_EVENT_MS,
      );
    if (same) unclaimed.delete(same);
    return { ...event, id: same?.id ?? randomUUID() };
  });
}
