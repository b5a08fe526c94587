import { addDays, type Team } from '@fleet/domain';
import type { Account } from '../../people/accounts.ts';
import { companyTimeZone } from '../../people/companyTimeZone.ts';
import { listManagedTeams, managesWholeCompany } from '../../people/teams/management.ts';
import type { Db } from '../../platform/db/database.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { latestDueWeek, weekClosesAt } from '../weekClosing.ts';
import { latestClosedWeek, readClosedWeeks, type ClosedWeek } from './readClosedWeeks.ts';

export interface FleetChoice {
  weeks: number;
  /** Without it, all that the manager manages. */
  teamId?: string;
}

/** The latest closed weeks that a manager chose, and the teams to set side by side. */
export async function readFleetWeeks(
  db: Db,
  manager: Account,
  { weeks: count, teamId }: FleetChoice,
  now: Date,
): Promise<{ weeks: ClosedWeek[]; teams: Team[]; nextClosingAt: string }> {
  const managed = await listManagedTeams(db, manager);
  const chosen = managed.filter(({ id }) => !teamId || id === teamId);
  if (teamId && chosen.length === 0) throw new ApiError('not_found', 'Team not found');
  const isWholeCompany = !teamId && managesWholeCompany(manager);
  const compared = isWholeCompany || chosen.length > 1 ? chosen : [];

  const zone = await companyTimeZone(db, manager.companyId);
  const last = (await latestClosedWeek(db, manager.companyId)) ?? latestDueWeek(now, zone);
  const weeks = await readClosedWeeks(db, manager, {
    teamIds: isWholeCompany ? null : chosen.map(({ id }) => id),
    comparedTeamIds: compared.map(({ id }) => id),
    weekStarts: Array.from({ length: count }, (_, place) => addDays(last, (place + 1 - count) * 7)),
  });
  const nextClosingAt = weekClosesAt(addDays(last, 7), zone).toISOString();
  return { weeks, teams: compared, nextClosingAt };
}
