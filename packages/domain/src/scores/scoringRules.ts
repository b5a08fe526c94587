import { z } from 'zod';

/** What a company chooses about how its trips are scored. */
export const scoringRulesSchema = z.object({
  /** Under `hands_only`, a phone that rests in its mount and a hands-free call cost nothing. */
  distractionRule: z.enum(['any_use', 'hands_only']),
  speedingRule: z.enum(['scored', 'off']),
});
export type ScoringRules = z.infer<typeof scoringRulesSchema>;

export const STANDARD_RULES: ScoringRules = { distractionRule: 'any_use', speedingRule: 'scored' };
