import { isKnown, spansWhere, timeOfStep, type Forces } from '@fleet/analysis';
import { SECOND_MS, type Period } from '@fleet/domain';

/** Every trip opens and closes with a moment that has no fix on both sides. */
const WORTH_TELLING_MS = 3 * SECOND_MS;

/** When neither sensor could see harsh driving. */
export function unmeasuredPeriods({ along }: Forces, trip: Period): Period[] {
  return spansWhere(along.length, (step) => !isKnown(along[step]))
    .map(({ start, end }) => ({ startAt: timeOfStep(trip, start), endAt: timeOfStep(trip, end) }))
    .filter(({ startAt, endAt }) => endAt - startAt >= WORTH_TELLING_MS);
}
