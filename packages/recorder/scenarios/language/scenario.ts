import { MINUTE_MS, SECOND_MS, type Period } from '@fleet/domain';
import type { Step } from './step.ts';

/** A Tuesday, in London. */
export const START = Date.parse('2027-01-05T11:00:00Z');

/** Minutes and seconds since the scenario began. */
export type Moment = `${number}:${number}`;

/** It begins on an idle phone, with every permission, where Ada has switched detection on. */
export interface Scenario {
  name: string;
  steps: Step[];
  /** Each is a `tripStarted` at `noticed`, a `chunkReady` every five minutes, and a `tripEnded`. */
  recordings: {
    from: Moment;
    noticed: Moment;
    to: Moment;
    /** The time of the fix that is given as the parking place. Null if none may be given. */
    parked?: Moment | null;
  }[];
  /** The trips that the app keeps of them, to a tenth of a kilometre. */
  tripsKm: number[];
}

export function momentMs(moment: Moment): number {
  const [minutes, seconds] = moment.split(':').map(Number);
  return minutes * MINUTE_MS + seconds * SECOND_MS;
}

export function recordedPeriods(scenario: Scenario, startAt: number): Period[] {
  return scenario.recordings.map(({ from, to }) => ({
    startAt: startAt + momentMs(from),
    endAt: startAt + momentMs(to),
  }));
}
