import { pickRows } from './pickRows.ts';
import { byTime, isWithin, type AccelSeries, type Period, type Samples } from './samples.ts';

/** The samples of a period. The screen state and activity in force at its start are carried in. */
export function sliceSamples(samples: Samples, period: Period): Samples {
  return {
    gps: samples.gps.filter((fix) => isWithin(period, fix.t)),
    accel: sliceAccel(samples.accel, period),
    screen: sliceStates(samples.screen, period),
    activity: sliceStates(samples.activity, period),
  };
}

function sliceAccel(accel: AccelSeries, period: Period): AccelSeries {
  if (accel.t.every((t) => isWithin(period, t))) return accel;
  const rows = [...accel.t.keys()].filter((row) => isWithin(period, accel.t[row]));
  return pickRows(accel, rows);
}

/** The state in force at the period's start, then its changes, in time order. */
export function sliceStates<State extends { t: number }>(states: State[], period: Period): State[] {
  const inOrder = states.filter((state) => state.t < period.endAt).sort(byTime);
  const opening = inOrder.filter((state) => state.t <= period.startAt).at(-1);
  const changes = inOrder.filter((state) => state.t > period.startAt);
  return opening ? [{ ...opening, t: period.startAt }, ...changes] : changes;
}
