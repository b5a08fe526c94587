import type { PHONE_EVENT_TYPES, ScreenState } from '@fleet/domain';
import type { HandSensor } from '../forces/handSensor.ts';

export type PhoneEventType = (typeof PHONE_EVENT_TYPES)[number];

/** Whether a step in this state counts as each type of use. Null where that cannot be known. */
export type PhoneRule = Record<
  PhoneEventType,
  (state: ScreenState, step: number) => boolean | null
>;

export const ANY_USE: PhoneRule = {
  phone_handling: ({ unlocked }) => unlocked === true,
  call: ({ inCall }) => inCall,
};

export function handsOnly(isInHand: HandSensor): PhoneRule {
  return {
    // A locked phone that moves may only be in a pocket or a bag.
    phone_handling: ({ unlocked }, step) => unlocked === true && isInHand(step),
    call({ inCall, audioRoute }, step) {
      if (!inCall || audioRoute === 'hands_free') return false;
      // The earpiece can be heard only when it is held to the ear.
      return audioRoute === 'earpiece' || isInHand(step);
    },
  };
}
