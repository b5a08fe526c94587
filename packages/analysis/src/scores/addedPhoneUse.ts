import type { DrivingEvent, PhoneUse } from '@fleet/domain';
import { STEPS_PER_SECOND } from '../signals/signal.ts';

const STEPS_PER_MINUTE = 60 * STEPS_PER_SECOND;

type WithPhoneUse = Partial<Pick<DrivingEvent, 'phoneUse'>>;

/** What each event adds to those before it in the list, so that an overlap is counted once. */
export function addedPhoneUse(events: WithPhoneUse[]): PhoneUse[] {
  const countedSteps = new Set<number>();
  return events.map(({ phoneUse }) => {
    const countedBefore = countedSteps.size;
    for (const [start, end] of phoneUse?.spans ?? []) {
      for (let step = start; step < end; step++) countedSteps.add(step);
    }
    return {
      phoneUseMin: (countedSteps.size - countedBefore) / STEPS_PER_MINUTE,
      unlocks: phoneUse?.unlocks ?? 0,
    };
  });
}

export function totalPhoneUse(events: WithPhoneUse[]): PhoneUse {
  const uses = addedPhoneUse(events);
  return {
    phoneUseMin: uses.reduce((sum, use) => sum + use.phoneUseMin, 0),
    unlocks: uses.reduce((sum, use) => sum + use.unlocks, 0),
  };
}
