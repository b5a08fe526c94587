import {
  challengeDateProblems,
  challengePeriod,
  localDate,
  type ChallengeForm,
} from '@fleet/domain';
import type { Account } from '../../people/accounts.ts';
import { companyTimeZone } from '../../people/companyTimeZone.ts';
import { listTeams } from '../../people/teams/management.ts';
import type { Db } from '../../platform/db/database.ts';
import type { ChallengeRow } from '../../platform/db/tables/challenges.ts';
import type { LockedChallenge } from './lockChallenge.ts';
import type { Caller } from './readChallenges.ts';
import { notYourTeams, refusal } from './refusal.ts';

export type FormColumns = Pick<
  ChallengeRow,
  Exclude<keyof ChallengeForm, 'isDraft' | 'revision'> | 'state' | 'startsAt' | 'endsAt'
>;

/** What to store for a form, or a refusal. `before` is the challenge that it edits. */
export async function challengeColumns(
  trx: Db,
  { user, now }: Caller,
  form: ChallengeForm,
  before?: LockedChallenge,
): Promise<FormColumns> {
  const { title, metric, startDate, endDate, minDistanceKm, rewardText } = form;
  const { maxSetAsideShare = before?.maxSetAsideShare ?? null } = form;
  const isRunning = before?.status === 'active';
  if (isRunning && (startDate !== before.startDate || metric !== before.metric)) {
    const message = 'The start and the metric of a running challenge cannot change';
    throw refusal('conflict', 'start_and_metric_fixed', message);
  }

  const timeZone = await companyTimeZone(trx, user.companyId);
  const problem = challengeDateProblems(form, localDate(now.getTime(), timeZone), before).at(0);
  if (problem) {
    throw refusal('invalid_request', problem.code, `body/${problem.field} ${problem.code}`);
  }
  const { startsAt, endsAt } = challengePeriod(form, timeZone);
  return {
    title,
    metric,
    startDate,
    endDate,
    minDistanceKm,
    maxSetAsideShare,
    rewardText,
    state: form.isDraft ? 'draft' : 'published',
    teamIds: await chosenTeamIds(trx, user, form, before),
    // The company's time zone may have changed since it began.
    startsAt: isRunning ? before.startsAt : startsAt,
    endsAt: isRunning && endDate === before.endDate ? before.endsAt : endsAt,
  };
}

/** A new challenge that does not say is for all whom its manager manages. */
async function chosenTeamIds(
  trx: Db,
  { companyId, managedTeamIds }: Account,
  form: ChallengeForm,
  before?: LockedChallenge,
): Promise<string[] | null> {
  if (before && form.teamIds === undefined) return before.teamIds;
  const known = (await listTeams(trx, companyId)).map(({ id }) => id);
  const { teamIds = managedTeamIds && managedTeamIds.filter((id) => known.includes(id)) } = form;
  if (managedTeamIds && !(teamIds?.length && teamIds.every((id) => managedTeamIds.includes(id)))) {
    throw notYourTeams();
  }
  if (!teamIds) return null;

  if (!teamIds.every((id) => known.includes(id))) {
    throw refusal('conflict', 'team_gone', 'The company has no such team');
  }
  return [...new Set(teamIds)].sort();
}
