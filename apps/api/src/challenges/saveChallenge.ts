import {
  challengeDateProblems,
  challengePeriod,
  localDate,
  type ChallengeForm,
} from '@fleet/domain';
import type { Db } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { companyTimeZone } from '../people/companyTimeZone.ts';
import { withUserLock } from '../people/withUserLock.ts';
import { lockChallenge, requireStatus, type LockedChallenge } from './lockChallenge.ts';
import type { Caller } from './readChallenges.ts';
import { recountEntriesOfChallenge } from './recountEntries.ts';
import type { ChallengeRow } from './tables.ts';

type FormColumns = Omit<ChallengeForm, 'isDraft'> &
  Pick<ChallengeRow, 'state' | 'startsAt' | 'endsAt'>;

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

async function applyEdit(trx: Db, caller: Caller, id: string, form: ChallengeForm): Promise<void> {
  const before = await lockChallenge(trx, caller, id);
  requireStatus(before, ['draft', 'upcoming', 'active'], 'edited');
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
  const earliestStart = before?.status === 'active' ? before.startDate : today;
  const problem = challengeDateProblems(form, earliestStart).at(0);
  if (problem) throw new ApiError('invalid_request', `body/${problem.field} ${problem.code}`);
  // A manager who could end a challenge in the past could choose its winner.
  if (form.endDate < today) throw new ApiError('invalid_request', 'body/endDate end_in_past');
  return { ...form, ...challengePeriod(form, timeZone), state: isDraft ? 'draft' : 'published' };
}
