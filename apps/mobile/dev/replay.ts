import { HOUR_MS, periodOfTrip, type Period, type Samples } from '@fleet/domain';
import { shiftSamples, shiftToFreeTime } from '@fleet/drives';
import { deliveryRound, drivePeriod, type ReplayRecorder } from '@fleet/recorder/dev';
import type { Runtime } from '../src/runtime/startRuntime';
import type { Services } from '../src/services';
import type { ScreenServices } from '../src/ui/screenServices';

/** Times faster than real time: slow enough to see the app recording. */
export const DEFAULT_SPEED = 500;

/** The app forgets a deleted trip, but the server would erase a replay of it at the same time. */
const PLAYED_PERIODS = 'playedPeriods';

export type DevServices = Services & ScreenServices & { recorder: ReplayRecorder };

export interface DevApp {
  services: DevServices;
  runtime: Runtime;
}

/** Plays a drive to the app as a trip, at the latest time that no other has taken. */
export async function replay(app: DevApp, samples: Samples, speed: number): Promise<void> {
  const { recorder, phone } = app.services;
  const shiftMs = await takeFreeTime(app, drivePeriod(samples));
  await recorder.play(shiftSamples(samples, shiftMs), { timeZone: phone.timeZone(), speed });
}

/** It takes an hour, which includes the long stop that ends a round. */
export async function replayRound(app: DevApp, speed: number): Promise<void> {
  const { recorder, phone } = app.services;
  const startAt = await takeFreeTime(app, { startAt: 0, endAt: HOUR_MS });
  await recorder.playScenario(deliveryRound, { startAt, timeZone: phone.timeZone(), speed });
}

/** Gives how much later the period is to be played. */
async function takeFreeTime(
  { services: { recorder, clock, secrets }, runtime }: DevApp,
  period: Period,
): Promise<number> {
  const { account } = runtime.session;
  const { state } = await recorder.getStatus();
  if (!account || state === 'off') {
    throw new Error('Detection is off. Sign in, and see that Home says Idle.');
  }

  const played: Period[] = JSON.parse((await secrets.get(PLAYED_PERIODS)) ?? '[]');
  const taken = [...played, ...(await account.db.trips.list()).map(periodOfTrip)];
  const shiftMs = shiftToFreeTime(period, taken, clock.now());
  const shifted = { startAt: period.startAt + shiftMs, endAt: period.endAt + shiftMs };
  await secrets.set(PLAYED_PERIODS, JSON.stringify([...played, shifted]));
  return shiftMs;
}
