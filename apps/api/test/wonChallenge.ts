import { freezeResults } from '../src/progress/challenges/freezeResults.ts';

/** Sam Okafor wins as "Night Owl", and claims. It leaves the clock at 7 January 2027. */
export async function aWonChallenge(backend, manager) {
  backend.setClock('2026-12-30T12:00:00Z');
  const dates = { startDate: '2026-12-21', endDate: '2027-01-02' };
  const { id } = await backend.addChallenge(manager, dates);
  const winner = await backend.addDriver({
    companyId: manager.companyId,
    displayName: 'Sam Okafor',
    alias: 'Night Owl',
    leaderboardOptOut: true,
  });
  await backend.as(winner).put(`/challenges/${id}/entry`);
  await backend.addScoredTrip(winner, { distanceKm: 161 });

  backend.setClock('2027-01-07T00:00:00Z');
  await freezeResults(backend.services);
  await backend.as(winner).put(`/challenges/${id}/claim`);
  return { manager, winner };
}
