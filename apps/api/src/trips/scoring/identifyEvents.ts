import { randomUUID } from 'node:crypto';
import { isCounted, SECOND_MS, type DrivingEvent } from '@fleet/domain';

/** A newer analysis may place the same event a little earlier or later. */
const SAME_EVENT_MS = 2.5 * SECOND_MS;

type Happening = Pick<DrivingEvent, 'type' | 'at' | 'durationSec'>;
export type KnownEvent = Happening & Pick<DrivingEvent, 'id' | 'dispute'>;

/** Gives each event an id. One that an earlier scoring found too keeps its id and its dispute. */
export function identifyEvents(
  found: Omit<DrivingEvent, 'id' | 'dispute'>[],
  earlier: KnownEvent[],
): DrivingEvent[] {
  const unclaimed = new Set(earlier);
  return found.map((event) => {
    const same = predecessorOf(event, unclaimed);
    if (same) unclaimed.delete(same);
    return { ...event, id: same?.id ?? randomUUID(), dispute: same?.dispute ?? null };
  });
}

/** Where several events have become one, the acceptance of one must not let the others off too. */
function predecessorOf(event: Happening, earlier: Set<KnownEvent>): KnownEvent | undefined {
  const candidates = (): IteratorObject<KnownEvent> =>
    earlier.values().filter((known) => isSameEvent(known, event));
  return (
    candidates().find(
      ({ at, durationSec }) => at === event.at && durationSec === event.durationSec,
    ) ??
    candidates().find(isCounted) ??
    candidates().toArray().at(0)
  );
}

/** New limits or rules can move the start of a long event far, so an overlap is enough too. */
function isSameEvent(one: Happening, other: Happening): boolean {
  if (one.type !== other.type) return false;
  const [first, second] = one.at <= other.at ? [one, other] : [other, one];
  const apartMs = Date.parse(second.at) - Date.parse(first.at);
  return apartMs < Math.max(SAME_EVENT_MS, (first.durationSec ?? 0) * SECOND_MS);
}
