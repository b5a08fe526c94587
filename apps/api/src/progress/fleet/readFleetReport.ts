import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';
import { readChallengeChanges, tipChanges } from './changes.ts';
import type { FleetReport } from './FleetReport.ts';
import { readFleetWeeks, type FleetChoice } from './readFleetWeeks.ts';
import { summarisePeriod } from './summarisePeriod.ts';

/** It reads closed weeks alone, so its cost grows with the teams, and not with the drivers. */
export async function readFleetReport(
  db: Db,
  manager: Account,
  choice: FleetChoice,
  now: Date,
): Promise<FleetReport> {
  const bothPeriods = { ...choice, weeks: 2 * choice.weeks };
  const { weeks, teams, nextClosingAt } = await readFleetWeeks(db, manager, bothPeriods, now);
  const [before, period] = [weeks.slice(0, choice.weeks), weeks.slice(choice.weeks)];
  return {
    period: summarisePeriod(period, teams),
    before: summarisePeriod(before, teams),
    tips: tipChanges(before, period),
    challenges: await readChallengeChanges(db, manager.companyId, before, period),
    nextClosingAt,
  };
}
