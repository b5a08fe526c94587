import { periodOfTrip, type Period, type Samples } from '@fleet/domain';
import { shiftSamples, shiftToFreeTime } from '@fleet/drives';
import { drivePeriod, type ReplayRecorder } from '@fleet/recorder/dev';
import type { AppServices } from '../src/app/AppServices';
import type { Runtime } from '../src/runtime/startRuntime';

/** Times faster than real time: slow enough to see the app recording. */
export const DEFAULT_SPEED = 500;

/** The app forgets a deleted trip, but the server would erase a replay of it at the same time. */
const PLAYED_PERIODS = 'playedPeriods';

export type DevServices = AppServices & { recorder: ReplayRecorder };

export interface DevApp {
  services: DevServices;
  runtime: Runtime;
}

/** Plays a drive to the app as a trip, at the latest time that no other has taken. */
export async function replay(
  { services: { recorder, clock, phone, secrets }, runtime }: DevApp,
  samples: Samples,
  speed: number,
): Promise<void> {
  const { account } = runtime.session;
  const { state } = await recorder.getStatus();
  if (!account || state === 'off') {
    throw new Error('Detection is off. Sign in, and see that Home says Idle.');
  }

  const played: Period[] = JSON.parse((await secrets.get(PLAYED_PERIODS)) ?? '[]');
  const taken = [...played, ...(await account.db.trips.list()).map(periodOfTrip)];
  const shifted = shiftSamples(samples, shiftToFreeTime(drivePeriod(samples), taken, clock.now()));
  await secrets.set(PLAYED_PERIODS, JSON.stringify([...played, drivePeriod(shifted)]));
  await recorder.play(shifted, { timeZone: phone.timeZone(), speed });
}
