import { addDays } from '@fleet/domain';
import { aClosingFleet, LAST_WEEK, times } from './closingFleet.ts';
import { anEvent } from './factories.ts';

/**
 * Two teams of five, who each drove for an hour last week and four weeks before it. North's safety
 * score went from 7 to 9 and South's from 5 to 6, and hard stops from two a trip to one.
 */
export async function aReportedFleet(backend) {
  const fleet = await aClosingFleet(backend);

  async function addTeam(name: string, before: number, safetyScore: number) {
    const team = await fleet.addTeam(name);
    const trips = times(5, { safetyScore, events: [anEvent()] });
    const drivers = await fleet.addDrivers(trips, { teamId: team.id });
    for (const driver of drivers) {
      const startAt = `${addDays(LAST_WEEK, -26)}T10:00:00Z`;
      await fleet.drive(driver, { startAt, safetyScore: before, events: [anEvent(), anEvent()] });
    }
    return team;
  }

  const north = await addTeam('North <depot>', 7, 9);
  const south = await addTeam('=South', 5, 6);
  await fleet.close();
  return { ...fleet, north, south };
}
