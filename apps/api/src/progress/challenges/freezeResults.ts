import { latestFinalEnd } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import type { Services } from '../../platform/services.ts';

/**
 * Scores stop changing by the clock alone. This also writes down the ranks, so that nobody moves up
 * when a winner erases their account, and an old challenge costs nothing to read.
 */
export async function freezeResults({ db, now }: Services): Promise<void> {
  const due = await db
    .selectFrom('challenges')
    .select('id')
    .where('state', '!=', 'draft')
    .where('endsAt', '<=', latestFinalEnd(now()))
    .where('finalParticipants', 'is', null)
    .execute();
  for (const { id } of due) await db.transaction().execute((trx) => freeze(trx, id));
}

async function freeze(trx: Db, challengeId: string): Promise<void> {
  await dropLeavers(trx, challengeId);
  const { numUpdatedRows } = await trx
    .updateTable('challengeEntries as entry')
    .from('challengeStandings as standing')
    .set(({ ref }) => ({ finalRank: ref('standing.rank') }))
    .whereRef('standing.userId', '=', 'entry.userId')
    .where('standing.challengeId', '=', challengeId)
    .where('entry.challengeId', '=', challengeId)
    .executeTakeFirst();
  await trx
    .updateTable('challenges')
    .set({ finalParticipants: Number(numUpdatedRows) })
    .where('id', '=', challengeId)
    .execute();
}

/** So that a later reactivation cannot bring anyone into results that are final. */
async function dropLeavers(trx: Db, challengeId: string): Promise<void> {
  const leavers = trx.selectFrom('users').select('id').where('status', '=', 'deactivated');
  await trx
    .deleteFrom('challengeEntries')
    .where('challengeId', '=', challengeId)
    .where('userId', 'in', leavers)
    .execute();
}
