import {
  byTime,
  countLeading,
  MINUTE_MS,
  periodsAround,
  totalMs,
  type Period,
  type ScreenState,
  type TrackPoint,
} from '@fleet/domain';
import { stepAt } from '../signals/signal.ts';
import type { Span } from '../signals/spans.ts';

const UNSEEN_SCREEN = { unlocked: null, inCall: false, audioRoute: 'unknown' } as const;

/** A trip's time without the stretches that are left out of it, and what falls within that time. */
export class CountedTime {
  readonly #trip: Period;
  readonly #uncounted: Period[];
  readonly #counted: Period[];

  /** The stretches lie within the trip, in any order, and may overlap. */
  constructor(trip: Period, uncounted: Period[]) {
    this.#trip = trip;
    this.#uncounted = uncounted;
    this.#counted = periodsAround(uncounted, trip);
  }

  get durationMin(): number {
    return totalMs(this.#counted) / MINUTE_MS;
  }

  /** The points of each counted period. No step is to be taken from one period to the next. */
  parts<Item extends { point: TrackPoint }>(items: Item[]): Item[][] {
    const indexAt = (t: number): number => countLeading(items, ({ point }) => point.t < t);
    return this.#counted.map(({ startAt, endAt }) => items.slice(indexAt(startAt), indexAt(endAt)));
  }

  /** The steps of each counted period. */
  get spans(): Span[] {
    return this.#counted.map(({ startAt, endAt }) => ({
      start: stepAt(this.#trip, startAt),
      end: stepAt(this.#trip, endAt),
    }));
  }

  /** Unknown while left out, so a phone that is still unlocked afterwards shows no new unlock. */
  screen(states: ScreenState[]): ScreenState[] {
    const edges = this.#uncounted.flatMap(({ startAt, endAt }) => [{ t: startAt }, { t: endAt }]);
    let inForce: Omit<ScreenState, 't'> = UNSEEN_SCREEN;
    return [...states, ...edges].sort(byTime).map((change) => {
      inForce = { ...inForce, ...change };
      return { ...(this.#counts(change.t) ? inForce : UNSEEN_SCREEN), t: change.t };
    });
  }

  #counts(t: number): boolean {
    const begun = countLeading(this.#counted, ({ startAt }) => startAt <= t);
    return begun > 0 && t < this.#counted[begun - 1].endAt;
  }
}
