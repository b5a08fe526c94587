import { DAY_MS, type Samples } from '@fleet/domain';
import { aCommute, type Random } from '@fleet/drives';
import { pick, shuffled } from './chance.ts';

export const TRIPS_PER_PHONE = 22;

/** Bad enough for most short trips to have events, and scores of their own. */
const HABITS = { brakes: 8, accelerations: 4, turns: 4, speedings: 4, unlocks: 8, calls: 4 };

export interface PlannedTrip {
  driver: { id: string; email: string };
  samples: Samples;
  /** What its driver does with it afterwards. */
  fate: 'kept' | 'excluded' | 'excluded by mistake' | 'deleted';
}

/** One a day, of one or two chunks. Half are in the server's future, as by a wrong phone clock. */
export function makeDrives(random: Random, count: number): Samples[] {
  const firstDay = Math.floor(Date.now() / DAY_MS) - count / 2;
  return Array.from({ length: count }, (_, index) =>
    aCommute({
      seed: Math.floor(random.between(0, 2 ** 30)),
      startAt: (firstDay + index + 0.5) * DAY_MS,
      minutes: random.between(4, 7),
      style: HABITS,
    }).samples(),
  );
}

/** One phone's trips. Its drivers take turns, exclude some trips, undo some of that, and delete one. */
export function planTrips(random: Random, drivers, drives: Samples[]): PlannedTrip[] {
  const deleted = pick(random, drives);
  let turn = 0;
  return shuffled(random, drives).map((samples) => {
    if (random.chance(0.12)) turn += 1;
    const fate = random.chance(0.4) ? pick(random, ['excluded', 'excluded by mistake']) : 'kept';
    const driver = drivers[turn % drivers.length];
    return { driver, samples, fate: samples === deleted ? 'deleted' : fate };
  });
}
