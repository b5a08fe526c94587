import type { DrivingEvent, PhoneUse } from '@fleet/domain';
import { STEPS_PER_SECOND } from '../signals/signal.ts';

const STEPS_PER_MINUTE = 60 * STEPS_PER_SECOND;

type WithPhoneUse = Partial<Pick<DrivingEvent, 'phoneUse'>>;

/** What each event adds to those before it in the list, so that an overlap is counted once. */
export function addedPhoneUse(events: WithPhoneUse[]): PhoneUse[] {
  const spans = events.flatMap(({ phoneUse }) => phoneUse?.spans ?? []);
  const isCounted = new Uint8Array(spans.reduce((last, [, end]) => Math.max(last, end), 0));
  return events.map(({ phoneUse }) => {
    let addedSteps = 0;
    for (const [start, end] of phoneUse?.spans ?? []) {
      for (let step = start; step < end; step++) if (!isCounted[step]) addedSteps += 1;
      isCounted.fill(1, start, end);
    }
    return { phoneUseMin: addedSteps / STEPS_PER_MINUTE, unlocks: phoneUse?.unlocks ?? 0 };
  });
}

export function totalPhoneUse(events: WithPhoneUse[]): PhoneUse {
  const uses = addedPhoneUse(events);
  return {
    phoneUseMin: uses.reduce((sum, use) => sum + use.phoneUseMin, 0),
    unlocks: uses.reduce((sum, use) => sum + use.unlocks, 0),
  };
}
