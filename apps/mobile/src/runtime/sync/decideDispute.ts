import type { Decision } from '@fleet/domain';
import { isLastingRefusal } from '../../api/errors';
import type { AccountParts } from '../accountParts';

/** It is too late once another manager has decided otherwise, or the event is gone. */
export type DecisionOutcome = 'decided' | 'too_late';
const TOO_LATE_CODES = ['conflict', 'not_found'];

/** Not queued, since the manager must learn whether theirs was the decision that stands. */
export async function decideDispute(
  { db, api }: AccountParts,
  id: string,
  decision: Decision,
): Promise<DecisionOutcome> {
  const outcome = await outcomeOf(api.decideDispute(id, decision));
  await db.write(() => [db.disputes.prepareRemove([id])]);
  return outcome;
}

async function outcomeOf(request: Promise<void>): Promise<DecisionOutcome> {
  try {
    await request;
    return 'decided';
  } catch (error) {
    if (isLastingRefusal(error) && TOO_LATE_CODES.includes(error.reply.code)) return 'too_late';
    throw error;
  }
}
