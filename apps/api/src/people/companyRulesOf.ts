import type { ScoringRules } from '@fleet/domain';
import type { Db } from '../platform/db/database.ts';
import { accountDeleted } from '../platform/http/ApiError.ts';

export function companyRulesOf(db: Db, userId: string): Promise<ScoringRules> {
  return db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['distractionRule', 'speedingRule'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(accountDeleted);
}
