import { latestFinalEnd, uploadDeadline } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeRow } from '../../platform/db/tables/challenges.ts';
import type { Services } from '../../platform/services.ts';
import { rememberWithdrawals } from '../entryPrivacy.ts';
import { forgetHeldTrips } from './holdTrips.ts';
import { storeRanksOf } from './storeRanks.ts';

/**
 * Makes results final once every trip that came in time has been scored. Then nobody moves up when
 * a winner erases their account, and what was kept of deleted trips can go.
 */
export async function freezeResults({ db, now }: Services): Promise<void> {
  const due = await db
    .selectFrom('challenges')
    .select('id')
    .where('state', '!=', 'draft')
    .where('endsAt', '<=', latestFinalEnd(now()))
    .where('isFinal', '=', false)
    .execute();
  for (const { id } of due) await db.transaction().execute((trx) => freeze(trx, id, now()));
  await forgetHeldTrips(db, now());
}

async function freeze(trx: Db, id: string, now: Date): Promise<void> {
  const challenge = await trx
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (challenge.isFinal || (await awaitsScores(trx, challenge))) return;
  await dropLeavers(trx, id, now);
  await storeRanksOf(trx, id);
  await trx.updateTable('challenges').set({ isFinal: true }).where('id', '=', id).execute();
}

async function awaitsScores(trx: Db, challenge: ChallengeRow): Promise<boolean> {
  const waiting = await trx
    .selectFrom('challengeEntries as entry')
    .innerJoin('trips', 'trips.userId', 'entry.userId')
    .select('trips.id')
    .where('challengeId', '=', challenge.id)
    .where('status', '=', 'analysing')
    .where('startAt', '>=', challenge.startsAt)
    .where('startAt', '<', challenge.endsAt)
    .where('receivedAt', '<', uploadDeadline(challenge).toISOString())
    .limit(1)
    .execute();
  return waiting.length > 0;
}

/** So that a later reactivation cannot bring anyone into results that are final. */
async function dropLeavers(trx: Db, challengeId: string, now: Date): Promise<void> {
  const leavers = trx.selectFrom('users').select('id').where('status', '=', 'deactivated');
  const dropped = await trx
    .deleteFrom('challengeEntries')
    .where('challengeId', '=', challengeId)
    .where('userId', 'in', leavers)
    .returning(['userId', 'challengeId', 'isPrivate'])
    .execute();
  const shown = dropped.filter(({ isPrivate }) => !isPrivate);
  await rememberWithdrawals(trx, shown, now);
}
