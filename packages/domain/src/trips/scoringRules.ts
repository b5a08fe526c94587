import { z } from 'zod';
import type { EventType } from './drivingEvent.ts';

/** What a company chooses about how its trips are scored. */
export const scoringRulesSchema = z.object({
  /** Under `hands_only`, a phone that rests in its mount and a hands-free call cost nothing. */
  distractionRule: z.enum(['any_use', 'hands_only']),
  speedingRule: z.enum(['scored', 'off']),
});
export type ScoringRules = z.infer<typeof scoringRulesSchema>;

export const STANDARD_RULES: ScoringRules = { distractionRule: 'any_use', speedingRule: 'scored' };

/** Whether an event that was found under `foundUnder` would surely be one under `rules` too. */
export function standsUnder(
  rules: ScoringRules,
  type: EventType,
  foundUnder: ScoringRules,
): boolean {
  if (type === 'speeding') return rules.speedingRule === 'scored';
  if (type !== 'phone_handling' && type !== 'call') return true;
  return rules.distractionRule === 'any_use' || foundUnder.distractionRule === 'hands_only';
}
