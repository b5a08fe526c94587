import {
  byStart,
  byTime,
  isWithin,
  MINUTE_MS,
  periodsAround,
  totalMs,
  trackDistanceKm,
  type LeftOut,
  type LeftOutReason,
  type Period,
  type ScreenState,
  type TrackPoint,
} from '@fleet/domain';
import { knownCount, stepAt, stepCount, type Signal } from '../signals/signal.ts';

export interface LeftOutStretch extends Period {
  reason: LeftOutReason;
}

/** Whether the driver deleted another phone's recording of this moment. No place is kept of it. */
export function isDeletedAt(leftOut: LeftOutStretch[], t: number): boolean {
  return leftOut.some((stretch) => stretch.reason === 'deleted' && isWithin(stretch, t));
}

/** One with no reason counts. */
type Part = Period & { reason?: LeftOutReason | 'estimated' };

const UNSEEN_SCREEN = { unlocked: null, inCall: false, audioRoute: 'unknown' } as const;

/** A trip's time without the stretches that are left out of it, and what falls within that time. */
export class CountedTime {
  readonly #trip: Period;
  readonly #leftOut: LeftOutStretch[];
  readonly #uncounted: Part[];
  readonly #counted: Period[];
  readonly #partOfStep: Part[];

  /** The stretches lie within the trip, in any order, and may overlap. Estimated legs are not judged either. */
  constructor(trip: Period, leftOut: LeftOutStretch[], estimatedLegs: Period[] = []) {
    this.#trip = trip;
    this.#leftOut = leftOut.toSorted(byStart);
    const legs = estimatedLegs.map((leg): Part => ({ ...leg, reason: 'estimated' }));
    this.#uncounted = [...leftOut, ...legs];
    this.#counted = periodsAround(this.#uncounted, trip);
    this.#partOfStep = Array<Part>(stepCount(trip) + 1);
    for (const part of [...this.#counted, ...this.#uncounted]) {
      this.#partOfStep.fill(part, ...this.#stepsOf(part));
    }
  }

  get durationMin(): number {
    return totalMs(this.#counted) / MINUTE_MS;
  }

  /** The points of each counted period. No step is to be taken from one period to the next. */
  parts<Item extends { point: TrackPoint }>(items: Item[]): Item[][] {
    const byPart = Map.groupBy(items, ({ point }) => this.#partAt(point.t));
    return this.#counted.map((period) => byPart.get(period) ?? []);
  }

  /** Unknown at each step that is left out. */
  signal(signal: Signal): Signal {
    const counted = signal.slice();
    for (const part of this.#uncounted) counted.fill(NaN, ...this.#stepsOf(part));
    return counted;
  }

  /** Of the steps that are not left out. */
  knownShare(signal: Signal): number {
    const alwaysKnown = new Float64Array(signal.length);
    const countedSteps = knownCount(this.signal(alwaysKnown));
    return countedSteps === 0 ? 0 : knownCount(this.signal(signal)) / countedSteps;
  }

  /** Unknown while left out, so a phone that is still unlocked afterwards shows no new unlock. */
  screen(states: ScreenState[]): ScreenState[] {
    const edges = this.#uncounted.flatMap(({ startAt, endAt }) => [{ t: startAt }, { t: endAt }]);
    let inForce: Omit<ScreenState, 't'> = UNSEEN_SCREEN;
    return [...states, ...edges].sort(byTime).map((change) => {
      inForce = { ...inForce, ...change };
      return { ...(this.#partAt(change.t).reason ? UNSEEN_SCREEN : inForce), t: change.t };
    });
  }

  /** The stretches as they are stored and synced. */
  describeLeftOut(track: TrackPoint[]): LeftOut[] {
    const byPart = Map.groupBy(track.keys(), (index) => this.#partAt(track[index].t));
    return this.#leftOut.map((stretch) => {
      const within = byPart.get(stretch) ?? [];
      const upToNextPoint =
        within.length > 0 ? track.slice(within[0], within[0] + within.length + 1) : [];
      return {
        reason: stretch.reason,
        startAt: new Date(stretch.startAt).toISOString(),
        endAt: new Date(stretch.endAt).toISOString(),
        distanceKm: trackDistanceKm(upToNextPoint),
      };
    });
  }

  #stepsOf({ startAt, endAt }: Part): [start: number, end: number] {
    const end = endAt === this.#trip.endAt ? Infinity : stepAt(this.#trip, endAt);
    return [stepAt(this.#trip, startAt), end];
  }

  #partAt(t: number): Part {
    return this.#partOfStep[stepAt(this.#trip, t)];
  }
}
