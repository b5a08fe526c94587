import { addDays, type IsoDate, type Team } from '@fleet/domain';
import type { Account } from '../../../people/accounts.ts';
import { listManagedTeams, managesWholeCompany } from '../../../people/teams/management.ts';
import type { Services } from '../../../platform/services.ts';
import { type ChallengeResult, listResults } from '../../../progress/challenges/listResults.ts';
import type { FleetPeriod, FleetReport } from '../../../progress/fleet/FleetReport.ts';
import { readFleetReport } from '../../../progress/fleet/readFleetReport.ts';
import { countHelpRequests } from '../../../progress/help/listHelpRequests.ts';
import { countWaitingDisputes } from '../../../trips/disputes/listWaitingDisputes.ts';
import type { Reader } from '../pages/reader.ts';

export interface ReportChoice {
  weeks: number;
  team?: string;
}

/** All that the page, its CSV and the weekly e-mail show to one manager. */
export interface Report extends FleetReport {
  managedTeams: Team[];
  /** Whom it is about. Null for the whole company. */
  shownTeams: Team[] | null;
  /** Of the challenges that ended since the period began, or whose prize is yet to be given. */
  results: ChallengeResult[];
  /** What the manager has yet to do. */
  waiting: { kind: 'disputes' | 'help' | 'prizes'; total: number }[];
}

export async function readReport(
  { db, now }: Services,
  { manager, reader }: { manager: Account; reader: Reader },
  { weeks, team: teamId }: ReportChoice,
): Promise<Report> {
  const figures = await readFleetReport(db, manager, { weeks, teamId }, now());
  const managedTeams = await listManagedTeams(db, manager);
  const isShown = ({ id }: Team): boolean => !teamId || id === teamId;
  const [firstDay] = daysOf(figures.period);
  const latest = await listResults(db, { user: manager, now: now() }, reader.language, teamId);
  const results = latest.filter(
    (result) => result.endDate >= firstDay || prizesToGive(result).length > 0,
  );
  const waiting: Report['waiting'] = [
    { kind: 'disputes', total: await countWaitingDisputes(db, { manager }) },
    { kind: 'help', total: (await countHelpRequests(db, manager)).unanswered },
    { kind: 'prizes', total: results.flatMap(prizesToGive).length },
  ];
  return {
    ...figures,
    managedTeams,
    shownTeams: !teamId && managesWholeCompany(manager) ? null : managedTeams.filter(isShown),
    results,
    waiting: waiting.filter(({ total }) => total > 0),
  };
}

export function daysOf({ weeks }: FleetPeriod): [first: IsoDate, last: IsoDate] {
  return [weeks[0].weekStart, addDays(weeks[weeks.length - 1].weekStart, 6)];
}

export function hasScores({ safetyScore, distractionScore }: FleetPeriod): boolean {
  return safetyScore !== null || distractionScore !== null;
}

function prizesToGive({ prizes }: ChallengeResult): ChallengeResult['prizes'] {
  return prizes.filter(({ givenAt }) => givenAt === null);
}
