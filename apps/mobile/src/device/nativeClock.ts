import type { Recorder } from '@fleet/recorder';
import type { Clock } from '../services';

/** JavaScript's own timers can stall in the background, which is when most trips are sent. */
export function nativeClock(recorder: Recorder): Clock {
  return {
    now: Date.now,
    after(milliseconds, callback) {
      let isCancelled = false;
      recorder.delay(milliseconds).then(() => {
        if (!isCancelled) callback();
      });
      return () => {
        isCancelled = true;
      };
    },
  };
}
