import { PHONE_EVENT_TYPES } from '@fleet/domain';
import type { EventType } from '../../replies';

/** The two scores, in the order in which every screen shows them. */
export const SCORE_NAMES = ['safety', 'distraction'] as const;
export type ScoreName = (typeof SCORE_NAMES)[number];

export function scoreLoweredBy(type: EventType): ScoreName | 'unknown' {
  if (type === 'unknown') return type;
  return PHONE_EVENT_TYPES.some((phoneType) => phoneType === type) ? 'distraction' : 'safety';
}
