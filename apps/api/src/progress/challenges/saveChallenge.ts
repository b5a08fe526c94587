import { isDeepStrictEqual } from 'node:util';
import { CHALLENGE_CHANGES, STATUSES_ALLOWING, type ChallengeForm } from '@fleet/domain';
import { spendQuotaOnRow } from '../../people/quota.ts';
import { withUserLock } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import { challengeColumns, type FormColumns } from './challengeColumns.ts';
import { lockManagedChallenge, requireStatus } from './lockChallenge.ts';
import { withChanges } from './noteChanges.ts';
import type { Caller } from './readChallenges.ts';
import { recountEntriesOfChallenge } from './recountEntries.ts';
import { refusal } from './refusal.ts';
import { storeRanksOf } from './storeRanks.ts';

/** Every sync reads them all. */
export const MAX_CURRENT_CHALLENGES = 50;

const FIELDS = CHALLENGE_CHANGES.filter((change) => change !== 'scoringRules');
const RULES_OF_COUNTING = [
  'metric',
  'minDistanceKm',
  'maxSetAsideShare',
  'startsAt',
  'endsAt',
] as const;

/** Sent again with the same id, as after a lost reply, it edits that challenge. */
export function createChallenge(
  db: Db,
  caller: Caller,
  id: string,
  form: ChallengeForm,
): Promise<void> {
  const { id: createdBy, companyId } = caller.user;
  return withUserLock(db, createdBy, async (trx) => {
    const existing = await trx.selectFrom('challenges').select('id').where('id', '=', id).execute();
    if (existing.length > 0) return applyEdit(trx, caller, id, form);
    await requireRoomForAnother(trx, caller);
    await spendQuotaOnRow(trx, createdBy);
    const columns = await challengeColumns(trx, caller, form);
    await trx
      .insertInto('challenges')
      .values({ ...columns, id, companyId, createdBy })
      .execute();
  });
}

export function editChallenge(
  db: Db,
  caller: Caller,
  id: string,
  form: ChallengeForm,
): Promise<void> {
  return db.transaction().execute((trx) => applyEdit(trx, caller, id, form));
}

async function requireRoomForAnother(trx: Db, { user, now }: Caller): Promise<void> {
  const current = await trx
    .selectFrom('challenges')
    .select('id')
    .where('companyId', '=', user.companyId)
    .where((eb) => eb('state', '=', 'draft').or('endsAt', '>', now.toISOString()))
    .execute();
  if (current.length < MAX_CURRENT_CHALLENGES) return;
  const message = `A company can have at most ${MAX_CURRENT_CHALLENGES} unfinished challenges`;
  throw refusal('conflict', 'challenge_limit', message);
}

async function applyEdit(trx: Db, caller: Caller, id: string, form: ChallengeForm): Promise<void> {
  const before = await lockManagedChallenge(trx, caller, id);
  requireStatus(before, STATUSES_ALLOWING.edit, 'edited');
  if (form.isDraft) requireStatus(before, ['draft'], 'made a draft again');

  const columns = await challengeColumns(trx, caller, form, before);
  const differs = (name: keyof FormColumns): boolean =>
    !isDeepStrictEqual(columns[name], before[name]);
  const changed = FIELDS.filter(differs);
  // As after a lost reply, which is no conflict with another manager.
  if (changed.length === 0 && !differs('state')) return;
  if (form.revision !== undefined && form.revision !== before.revision) {
    throw refusal('conflict', 'challenge_changed', 'This challenge was changed since you read it');
  }

  const changes = withChanges(before.status === 'draft' ? [] : changed, caller.now);
  await trx
    .updateTable('challenges')
    .set({ ...columns, changes, revision: before.revision + 1 })
    .where('id', '=', id)
    .execute();
  if (RULES_OF_COUNTING.some(differs)) {
    await recountEntriesOfChallenge(trx, { ...before, ...columns });
    await storeRanksOf(trx, id);
  }
}
