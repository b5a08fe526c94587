import type { ClaimRequest, Month } from '@fleet/domain';
import { ApiError } from '../../api/errors';
import type { LocalDatabase } from '../../data/LocalDatabase';
import type { AccountParts } from '../accountParts';

/** `outdated` if the server has other trips, or a later claim, than the driver saw. */
export type SubmitOutcome = 'submitted' | 'outdated';

/** Never queued: the driver must know at once whether payroll has the total that they saw. */
export async function submitMileage(
  { api, db }: AccountParts,
  sync: () => Promise<void>,
  month: Month,
  request: ClaimRequest,
): Promise<SubmitOutcome> {
  // The total already counts the purposes that are still queued.
  await sync();
  let outcome: SubmitOutcome = 'submitted';
  try {
    await api.submitMileage(month, request);
    await forgetLostClaim(db, month);
  } catch (error) {
    if (!(error instanceof ApiError) || error.reply.code !== 'conflict') throw error;
    outcome = 'outdated';
  }
  await sync();
  return outcome;
}

/** A pull would not, if the driver chose to stay with an earlier claim that the server still has. */
function forgetLostClaim(db: LocalDatabase, month: Month): Promise<void> {
  return db.write(async () => {
    const others = (await db.lostClaims.list()).filter((claim) => claim.month !== month);
    return [await db.lostClaims.prepareReplace(others)];
  });
}
