import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { Services } from '../../platform/services.ts';

/** Writes down the ranks that have moved, so that a sync reads no entry but its driver's own. */
export async function storeRanks({ db }: Services): Promise<void> {
  const moved = await db
    .selectFrom('challenges')
    .select('id')
    .where('state', '!=', 'draft')
    .where('isFinal', '=', false)
    .where(
      sql<boolean>`(
        select bool_or(rank is distinct from stored_rank) or count(*) is distinct from participants
        from challenge_standings where challenge_id = challenges.id
      )`,
    )
    .execute();
  for (const { id } of moved) await db.transaction().execute((trx) => storeRanksOf(trx, id));
}

export async function storeRanksOf(trx: Db, challengeId: string): Promise<void> {
  await trx
    .selectFrom('challenges')
    .select('id')
    .where('id', '=', challengeId)
    .forUpdate()
    .execute();
  await trx
    .updateTable('challengeEntries as entry')
    .from('challengeStandings as standing')
    .set(({ ref }) => ({ rank: ref('standing.rank') }))
    .whereRef('standing.userId', '=', 'entry.userId')
    .whereRef('standing.rank', 'is distinct from', 'standing.storedRank')
    .where('standing.challengeId', '=', challengeId)
    .where('entry.challengeId', '=', challengeId)
    .execute();
  const participants = trx
    .selectFrom('challengeStandings')
    .select(trx.fn.countAll<number>().as('count'))
    .where('challengeId', '=', challengeId);
  await trx.updateTable('challenges').set({ participants }).where('id', '=', challengeId).execute();
}
