import type { EventType } from '../trips/drivingEvent.ts';

/** Several for each weakness, and for having none, so that no two weeks in a row read alike. */
export const GENERAL_ADVICE = {
  harsh_brake: ['three_second_gap', 'look_far_ahead', 'stale_green_light'],
  harsh_accel: ['full_cup', 'wait_for_gap', 'next_reason_to_slow'],
  harsh_turn: ['brake_before_bend', 'slower_roundabouts', 'look_through_bend'],
  speeding: ['check_at_signs', 'set_limiter', 'leave_earlier'],
  phone_handling: ['set_up_first', 'driving_mode', 'out_of_reach'],
  call: ['voicemail', 'ring_ahead', 'automatic_reply'],
  clean: ['name_hazards', 'take_breaks', 'check_tyres'],
} as const satisfies Record<EventType | 'clean', string[]>;

export type GeneralAdvice = (typeof GENERAL_ADVICE)[keyof typeof GENERAL_ADVICE][number];
