import type { AccelSeries, Period, Samples } from './samples.ts';

/** The samples of a period. The screen state and activity in force at its start are carried in. */
export function sliceSamples(samples: Samples, period: Period): Samples {
  return {
    gps: samples.gps.filter((fix) => isWithin(period, fix.t)),
    accel: sliceAccel(samples.accel, period),
    screen: sliceStates(samples.screen, period),
    activity: sliceStates(samples.activity, period),
  };
}

function isWithin({ startAt, endAt }: Period, t: number): boolean {
  return t >= startAt && t < endAt;
}

function sliceAccel({ t, x, y, z }: AccelSeries, period: Period): AccelSeries {
  const isKept = (_value: number, index: number): boolean => isWithin(period, t[index]);
  return { t: t.filter(isKept), x: x.filter(isKept), y: y.filter(isKept), z: z.filter(isKept) };
}

function sliceStates<State extends { t: number }>(states: State[], period: Period): State[] {
  const opening = states.filter((state) => state.t <= period.startAt).at(-1);
  const changes = states.filter((state) => state.t > period.startAt && state.t < period.endAt);
  return opening ? [{ ...opening, t: period.startAt }, ...changes] : changes;
}
