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
import { knownCount, stepAt, type Signal } from '../signals/signal.ts';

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

  /** Unknown at each step that is left out. */
  signal(signal: Signal): Signal {
    const counted = signal.slice();
    for (const part of this.#uncounted) counted.fill(NaN, ...this.#stepsOf(part));
    return counted;
  }

  /** Of the steps that are not left out. */
  knownShare(signal: Signal): number {
    let known = 0;
    let steps = 0;
    for (const period of this.#counted) {
      const values = signal.subarray(...this.#stepsOf(period));
      known += knownCount(values);
      steps += values.length;
    }
    return steps === 0 ? 0 : known / steps;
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

  #stepsOf({ startAt, endAt }: Period): [start: number, end: number] {
    return [stepAt(this.#trip, startAt), stepAt(this.#trip, endAt)];
  }

  #counts(t: number): boolean {
    const begun = countLeading(this.#counted, ({ startAt }) => startAt <= t);
    return begun > 0 && t < this.#counted[begun - 1].endAt;
  }
}
