import { cleanTrack, SECOND_MS, type Samples } from '@fleet/domain';
import { shiftSamples } from '@fleet/drives';
import type { ReplayRecorder } from '@fleet/recorder/dev';
import type { AppServices } from '../src/app/AppServices';

/** Times faster than real time: slow enough to see the app recording. */
export const DEFAULT_SPEED = 500;

export type DevServices = AppServices & { recorder: ReplayRecorder };

/** Plays a drive to the app as a trip that has just ended. */
export async function replay(
  { recorder, clock, phone }: DevServices,
  samples: Samples,
  speed: number,
): Promise<void> {
  const { state } = await recorder.getStatus();
  if (state === 'off') throw new Error('Detection is off. Sign in, and see that Home says Idle.');

  const endAt = cleanTrack(samples.gps).at(-1)?.t ?? clock.now();
  const secondsAgo = Math.floor((clock.now() - endAt) / SECOND_MS);
  await recorder.play(shiftSamples(samples, secondsAgo * SECOND_MS), {
    timeZone: phone.timeZone(),
    speed,
  });
}
