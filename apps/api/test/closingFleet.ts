import { addDays } from '@fleet/domain';
import { readFleetReport } from '../src/progress/fleet/readFleetReport.ts';
import { addTeam } from './teams.ts';

/** The Monday before that of `TEST_NOW`. Its week has ended, and is not yet closed. */
export const LAST_WEEK = '2026-12-28';

export const times = (count: number, fields = {}) => Array(count).fill(fields);

/** A company in London whose weeks a test drives, closes and reads as its manager. */
export async function aClosingFleet(backend) {
  const manager = await backend.addManager();
  const { companyId } = manager;

  /** The trip takes an hour on last week's Wednesday, unless its fields say otherwise. */
  function drive(driver, trip = {}) {
    const startAt = `${addDays(LAST_WEEK, 2)}T10:00:00Z`;
    return backend.addScoredTrip(driver, { startAt, durationMin: 60, ...trip });
  }

  const read = (viewer = manager, query = '') => backend.as(viewer).read(`/fleet/averages${query}`);

  return {
    manager,
    drive,
    read,
    addTeam: (name: string) => addTeam(backend.db, companyId, name),
    addManager: (fields = {}) => backend.addManager({ companyId, ...fields }),
    /** Adds a driver for each trip. */
    addDrivers: (trips, fields = {}) =>
      Array.fromAsync(trips, async (trip) => {
        const driver = await backend.addDriver({ companyId, ...fields });
        return { ...driver, trip: await drive(driver, trip) };
      }),
    /** It lasts two weeks from last Monday. */
    async addChallenge(entrants, fields = {}) {
      const challenge = await backend.addChallenge(manager, { startDate: LAST_WEEK, ...fields });
      for (const driver of entrants) {
        await backend.as(driver).put(`/challenges/${challenge.id}/entry`);
      }
      return challenge;
    },
    /** Moves the clock on to the Thursday after that week, and gives the figures. */
    async close(weekStart = LAST_WEEK) {
      backend.setClock(`${addDays(weekStart, 10)}T00:00:00.000Z`);
      await backend.closeWeeks();
      return read();
    },
    report: (choice = { weeks: 4 }) =>
      readFleetReport(backend.db, manager, choice, backend.services.now()),
  };
}

/** As far as closing a week reads it. It was written early on its Monday. */
export function aTipRow(user, focus: string, weekStart: string) {
  const review = { trips: 5, distanceKm: 100, weakness: null };
  return { userId: user.id, focus, weekStart, review, createdAt: `${weekStart}T03:00:00Z` };
}
