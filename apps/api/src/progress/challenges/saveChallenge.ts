import {
  challengeDateProblems,
  challengePeriod,
  localDate,
  STATUSES_ALLOWING,
  type ChallengeForm,
} from '@fleet/domain';
import { companyTimeZone } from '../../people/companyTimeZone.ts';
import { spendQuotaOnRow } from '../../people/quota.ts';
import { withUserLock } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeRow } from '../../platform/db/tables/challenges.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { lockChallenge, requireStatus, type LockedChallenge } from './lockChallenge.ts';
import { listChallenges, type Caller } from './readChallenges.ts';
import { recountEntriesOfChallenge } from './recountEntries.ts';

type FormColumns = Omit<ChallengeForm, 'isDraft'> &
  Pick<ChallengeRow, 'state' | 'startsAt' | 'endsAt'>;

/** Every sync reads them all. */
export const MAX_CURRENT_CHALLENGES = 50;

const RULES_OF_COUNTING = ['metric', 'minDistanceKm', 'startsAt', 'endsAt'] as const;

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
    const columns = await checkedColumns(trx, caller, form);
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

async function requireRoomForAnother(trx: Db, caller: Caller): Promise<void> {
  const listed = await listChallenges(trx, caller);
  const current = listed.filter(({ status }) => status !== 'finished' && status !== 'cancelled');
  if (current.length < MAX_CURRENT_CHALLENGES) return;
  throw new ApiError(
    'conflict',
    `A company can have at most ${MAX_CURRENT_CHALLENGES} unfinished challenges`,
  );
}

async function applyEdit(trx: Db, caller: Caller, id: string, form: ChallengeForm): Promise<void> {
  const before = await lockChallenge(trx, caller, id);
  requireStatus(before, STATUSES_ALLOWING.edit, 'edited');
  if (form.isDraft) requireStatus(before, ['draft'], 'made a draft again');

  const columns = await checkedColumns(trx, caller, form, before);
  await trx.updateTable('challenges').set(columns).where('id', '=', id).execute();
  if (RULES_OF_COUNTING.some((rule) => columns[rule] !== before[rule])) {
    await recountEntriesOfChallenge(trx, { ...before, ...columns });
  }
}

async function checkedColumns(
  trx: Db,
  { user, now }: Caller,
  { isDraft, ...form }: ChallengeForm,
  before?: LockedChallenge,
): Promise<FormColumns> {
  const timeZone = await companyTimeZone(trx, user.companyId);
  const today = localDate(now.getTime(), timeZone);
  const problem = challengeDateProblems(form, today, before).at(0);
  if (problem) throw new ApiError('invalid_request', `body/${problem.field} ${problem.code}`);
  return { ...form, ...challengePeriod(form, timeZone), state: isDraft ? 'draft' : 'published' };
}
