import type { ScoringRules } from '@fleet/domain';
import { sql, type AliasedRawBuilder } from 'kysely';

/** A column with the rules that the user's company has now. */
export function companyRulesOf(userId: string): AliasedRawBuilder<ScoringRules, 'companyRules'> {
  return sql<ScoringRules>`(
    select json_build_object('distractionRule', distraction_rule, 'speedingRule', speeding_rule)
    from companies where id = (select company_id from users where id = ${userId})
  )`.as('companyRules');
}
