import {
  addDays,
  COACHING_FOCUSES,
  EVENT_TYPES,
  PHONE_EVENT_TYPES,
  SAFETY_EVENT_TYPES,
  type ChallengeMetric,
  type EventType,
} from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeChange, FleetReport } from './FleetReport.ts';
import { partsOf, type ClosedWeek } from './readClosedWeeks.ts';
import { rateOf, ratesOfSameTypes } from './sums.ts';
import { CHALLENGE_PHASES, challengeTopic, tipTopic } from './topicNames.ts';

/** A week's tips count only if both the week before them and their own have a figure. */
export function tipChanges(before: ClosedWeek[], period: ClosedWeek[]): FleetReport['tips'] {
  const weeksBefore = [...before.slice(-1), ...period];
  return COACHING_FOCUSES.flatMap((focus) => {
    const pairs = period
      .map((week, place) => [
        partsOf([weeksBefore[place]], tipTopic(focus, 'before')),
        partsOf([week], tipTopic(focus, 'after')),
      ])
      .filter((pair) => pair.every((parts) => rateOf(parts, EVENT_TYPES) !== null));
    const sides = [pairs.flatMap(([earlier]) => earlier), pairs.flatMap(([, later]) => later)];
    const [earlier, later] = ratesOfSameTypes(sides, EVENT_TYPES);
    return earlier === null || later === null ? [] : { focus, before: earlier, after: later };
  });
}

export async function readChallengeChanges(
  db: Db,
  companyId: string,
  before: ClosedWeek[],
  period: ClosedWeek[],
): Promise<ChallengeChange[]> {
  const challenges = await db
    .selectFrom('challenges')
    .select(['id', 'title', 'metric', 'startDate', 'endDate'])
    .where((eb) => eb.and({ companyId, state: 'published' }))
    .where('endDate', '>=', period[0].weekStart)
    .where('startDate', '<', addDays(period[0].weekStart, 7 * period.length))
    .orderBy('endsAt', 'desc')
    .orderBy('id')
    .execute();
  const weeks = [...before, ...period];
  return challenges
    .map((challenge) => ({ ...challenge, ...ratesAround(challenge, weeks) }))
    .filter(({ during }) => during !== null);
}

function ratesAround(
  { id, metric }: Pick<ChallengeChange, 'id' | 'metric'>,
  weeks: ClosedWeek[],
): Pick<ChallengeChange, 'before' | 'during' | 'after'> {
  const sides = CHALLENGE_PHASES.map((phase) => partsOf(weeks, challengeTopic(id, phase)));
  const [before, during, after] = ratesOfSameTypes(sides, eventsJudgedBy(metric));
  return { before, during, after };
}

function eventsJudgedBy(metric: ChallengeMetric): readonly EventType[] {
  if (metric === 'combined') return EVENT_TYPES;
  return metric === 'distraction' ? PHONE_EVENT_TYPES : SAFETY_EVENT_TYPES;
}
