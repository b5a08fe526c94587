import type { IsoDate } from '@fleet/domain';
import { sql } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';
import type { Sums, TopicSums } from '../../platform/db/tables/closedWeeks.ts';

/** A closed week, as far as one manager may see it. */
export interface ClosedWeek {
  weekStart: IsoDate;
  /** They are in its figures, from before they were a manager. They then see nothing of it. */
  isOwn: boolean;
  /** The company's sums, or those of each chosen team that has any. */
  sums: Sums[];
  /** By the id of each team that is compared. */
  teamScores: Partial<Record<string, TopicSums>>;
}

interface Scope {
  /** Null for the whole company. */
  teamIds: string[] | null;
  comparedTeamIds: string[];
  weekStarts: IsoDate[];
}

const SCORES_BY_TEAM = sql<ClosedWeek['teamScores']>`json_object_agg(
  team_id, json_build_object('safety', safety, 'distraction', distraction, 'smooth', smooth)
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
    .select(SCORES_BY_TEAM.as('teamScores'))
    .where(sql<boolean>`team_id = any(${comparedTeamIds})`)
    .groupBy('weekStart')
    .execute();
  const own = await db
    .selectFrom('pooledWeeks')
    .select('weekStart')
    .where('userId', '=', manager.id)
    .where('weekStart', 'in', weekStarts)
    .execute();

  const chosenIn = Map.groupBy(chosen, (row) => row.weekStart);
  return weekStarts.map((weekStart) => {
    const isOfWeek = (row: { weekStart: IsoDate }): boolean => row.weekStart === weekStart;
    if (own.some(isOfWeek)) return { weekStart, isOwn: true, sums: [], teamScores: {} };
    return {
      weekStart,
      isOwn: false,
      sums: chosenIn.get(weekStart)?.map(({ sums }) => sums) ?? [],
      teamScores: compared.find(isOfWeek)?.teamScores ?? {},
    };
  });
}

/** All that these weeks hold on a topic. */
export function partsOf(weeks: ClosedWeek[], topic: string): TopicSums[] {
  return weeks.flatMap((week) => week.sums.flatMap((sums) => sums[topic] ?? []));
}
