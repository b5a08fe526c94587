import { localDate, STATUSES_ALLOWING } from '@fleet/domain';
import { companyTimeZone } from '../../people/companyTimeZone.ts';
import type { Db } from '../../platform/db/database.ts';
import { lockManagedChallenge, requireStatus } from './lockChallenge.ts';
import type { Caller } from './readChallenges.ts';

/** Finishes a running challenge now. Trips that began before this moment still count. */
export function endChallenge(db: Db, caller: Caller, id: string): Promise<void> {
  const { user, now } = caller;
  return db.transaction().execute(async (trx) => {
    const challenge = await lockManagedChallenge(trx, caller, id);
    if (challenge.status === 'finished') return;
    requireStatus(challenge, STATUSES_ALLOWING.end, 'ended');
    const endDate = localDate(now.getTime(), await companyTimeZone(trx, user.companyId));
    await trx
      .updateTable('challenges')
      .set({ endDate, endsAt: now })
      .where('id', '=', id)
      .execute();
  });
}

export function cancelChallenge(db: Db, caller: Caller, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const challenge = await lockManagedChallenge(trx, caller, id);
    if (challenge.status === 'cancelled') return;
    requireStatus(challenge, STATUSES_ALLOWING.cancel, 'cancelled');
    await trx
      .updateTable('challenges')
      .set({ state: 'cancelled', endsAt: caller.now })
      .where('id', '=', id)
      .execute();
  });
}

export function deleteDraft(db: Db, caller: Caller, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    requireStatus(await lockManagedChallenge(trx, caller, id), ['draft'], 'deleted');
    await trx.deleteFrom('challenges').where('id', '=', id).execute();
  });
}
