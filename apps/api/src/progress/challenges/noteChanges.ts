import type { ChallengeChange } from '@fleet/domain';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeRow } from '../../platform/db/tables/challenges.ts';

/** The new value of `changes`, from which phones tell the entrants. */
export function withChanges(
  changes: ChallengeChange[],
  now: Date,
): Expression<ChallengeRow['changes']> {
  const dated = Object.fromEntries(changes.map((change) => [change, now]));
  return sql`changes || ${JSON.stringify(dated)}`;
}

export async function noteNewScoringRules(trx: Db, companyId: string, now: Date): Promise<void> {
  await trx
    .updateTable('challenges')
    .set({ changes: withChanges(['scoringRules'], now) })
    .where('companyId', '=', companyId)
    .where('state', '=', 'published')
    .where('endsAt', '>', now.toISOString())
    .execute();
}
