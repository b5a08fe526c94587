import { endOfPause, recordedShifts } from '@fleet/domain';
import { readProfile } from '../../data/overview';
import { useAccount, useRuntime } from '../../runtime/hooks';
import { NOT_PAUSED, savePausedUntil } from '../../runtime/recording/pausedUntil';
import { useAction, type Action } from '../../ui/useAction';

/** Pauses recording for the rest of the driver's day, or resumes it. */
export function useSetPaused(): Action<[isPaused: boolean]> {
  const { clock, phone } = useRuntime().services;
  const { db, steerRecorder } = useAccount();
  return useAction(async (isPaused) => {
    const shifts = recordedShifts((await readProfile(db))?.workingHours ?? null);
    const until = isPaused ? endOfPause(clock.now(), shifts, phone.timeZone()) : NOT_PAUSED;
    await savePausedUntil(db, until);
    await steerRecorder();
  });
}
