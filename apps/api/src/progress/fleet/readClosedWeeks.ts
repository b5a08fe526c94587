import type { IsoDate } from '@fleet/domain';
import { sql } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';
import type { Sums, TopicSums } from '../../platform/db/tables/closedWeeks.ts';

/** A closed week, as far as one manager may see it. */
export interface ClosedWeek {
  weekStart: IsoDate;
  /** Their own trips, from before they were a manager, are in it. They then see nothing of it. */
  isOwn: boolean;
  /** The company's sums, or those of each chosen team that has any. */
  sums: Sums[];
  /** By the id of each team that is compared. */
  teamScores: Map<string | null, TopicSums>;
}

interface Scope {
  /** Null for the whole company. */
  teamIds: string[] | null;
  comparedTeamIds: string[];
  weekStarts: IsoDate[];
}

const SCORES_ALONE = sql<TopicSums>`(
  select jsonb_strip_nulls(to_jsonb(scores))
  from jsonb_to_record(sums -> 'all') as scores (safety jsonb, distraction jsonb, smooth jsonb)
)`;

export async function latestClosedWeek(db: Db, companyId: string): Promise<IsoDate | undefined> {
  const latest = await db
    .selectFrom('closedWeeks')
    .select('weekStart')
    .where('companyId', '=', companyId)
    .where('teamId', 'is', null)
    .orderBy('weekStart', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.weekStart;
}

export async function readClosedWeeks(
  db: Db,
  manager: Account,
  { teamIds, comparedTeamIds, weekStarts }: Scope,
): Promise<ClosedWeek[]> {
  const closed = db
    .selectFrom('closedWeeks')
    .select('weekStart')
    .where('companyId', '=', manager.companyId)
    .where('weekStart', 'in', weekStarts);
  const chosen = await closed
    .select('sums')
    .where(teamIds ? sql<boolean>`team_id = any(${teamIds})` : sql<boolean>`team_id is null`)
    .execute();
  const compared = await closed
    .select(['teamId', SCORES_ALONE.as('scores')])
    .where(sql<boolean>`team_id = any(${comparedTeamIds})`)
    .execute();
  const own = await db
    .selectFrom('pooledWeeks')
    .select('weekStart')
    .where('userId', '=', manager.id)
    .where('weekStart', 'in', weekStarts)
    .execute();

  return weekStarts.map((weekStart) => {
    const isOwn = own.some((row) => row.weekStart === weekStart);
    const isShown = (row: { weekStart: IsoDate }): boolean => !isOwn && row.weekStart === weekStart;
    return {
      weekStart,
      isOwn,
      sums: chosen.filter(isShown).map(({ sums }) => sums),
      teamScores: new Map(compared.filter(isShown).map(({ teamId, scores }) => [teamId, scores])),
    };
  });
}

/** All that these weeks hold on a topic. */
export function partsOf(weeks: ClosedWeek[], topic: string): TopicSums[] {
  return weeks.flatMap((week) => week.sums.flatMap((sums) => sums[topic] ?? []));
}
