import { TREND_WEEKS, type FleetAverages } from '@fleet/domain';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';
import { readFleetWeeks } from './readFleetWeeks.ts';
import { summarisePeriod } from './summarisePeriod.ts';

export async function readFleetAverages(
  db: Db,
  manager: Account,
  teamId: string | undefined,
  now: Date,
): Promise<FleetAverages> {
  const closed = await readFleetWeeks(db, manager, { weeks: TREND_WEEKS, teamId }, now);
  const { weeks, ownWeeks, eventTypes, contexts, teams } = summarisePeriod(
    closed.weeks,
    closed.teams,
  );
  return {
    weeks,
    ownWeeks,
    eventTypes: eventTypes.rows,
    contexts: contexts.rows,
    teams: teams.rows,
    weeksCompared: { eventTypes: eventTypes.weeks, contexts: contexts.weeks, teams: teams.weeks },
    recordingBand: weeks[weeks.length - 1].recordingBand,
    recording: null,
  };
}
