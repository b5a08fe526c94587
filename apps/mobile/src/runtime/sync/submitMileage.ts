import type { ClaimRequest, Month } from '@fleet/domain';
import { ApiError } from '../../api/errors';
import type { AccountParts } from '../accountParts';

/** `outdated` if the server has other trips, or a later claim, than the driver saw. */
export type SubmitOutcome = 'submitted' | 'outdated';

/** Never queued: the driver must know at once whether payroll has the total that they saw. */
export async function submitMileage(
  { api }: AccountParts,
  sync: () => Promise<void>,
  month: Month,
  request: ClaimRequest,
): Promise<SubmitOutcome> {
  // The total already counts the purposes that are still queued.
  await sync();
  let outcome: SubmitOutcome = 'submitted';
  try {
    await api.submitMileage(month, request);
  } catch (error) {
    if (!(error instanceof ApiError) || error.reply.code !== 'conflict') throw error;
    outcome = 'outdated';
  }
  await sync();
  return outcome;
}
