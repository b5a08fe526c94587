import { PHONE_EVENT_TYPES, type EventType } from '@fleet/domain';

/** The two scores, in the order in which every screen shows them. */
export const SCORE_NAMES = ['safety', 'distraction'] as const;
export type ScoreName = (typeof SCORE_NAMES)[number];

export function scoreLoweredBy(type: EventType): ScoreName {
  return PHONE_EVENT_TYPES.some((phoneType) => phoneType === type) ? 'distraction' : 'safety';
}
