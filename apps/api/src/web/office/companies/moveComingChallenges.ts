import { challengePeriod } from '@fleet/domain';
import type { Db } from '../../../platform/db/database.ts';
import { recountEntriesOfChallenge } from '../../../progress/challenges/recountEntries.ts';

/** A challenge stores the instants that its dates meant in the company's zone. */
export async function moveComingChallenges(
  trx: Db,
  company: { id: string; timeZone: string },
  now: Date,
): Promise<void> {
  const coming = await trx
    .selectFrom('challenges')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('state', '<>', 'cancelled')
    .where('startsAt', '>', now.toISOString())
    .forUpdate()
    .execute();
  for (const challenge of coming) {
    const period = challengePeriod(challenge, company.timeZone);
    await trx.updateTable('challenges').set(period).where('id', '=', challenge.id).execute();
    await recountEntriesOfChallenge(trx, { ...challenge, ...period });
  }
}
