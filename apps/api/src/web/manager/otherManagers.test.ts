import { expect, test } from 'vitest';
import { anEvent } from '../../../test/factories.ts';
import { addHelpRequest } from '../../../test/helpRequests.ts';
import { addTeam } from '../../../test/teams.ts';
import { useTestDesk } from '../../../test/useTestDesk.ts';
import { aWonChallenge } from '../../../test/wonChallenge.ts';

const desk = await useTestDesk();

/** Sam Okafor, of the north depot, has shared all that a driver can. */
async function aDriverWhoSharedEverything() {
  const { manager, winner: sam } = await aWonChallenge(desk, await desk.addManager());
  const north = await addTeam(desk.db, sam.companyId);
  await desk.db.updateTable('users').set({ teamId: north.id }).where('id', '=', sam.id).execute();
  const trip = await desk.addScoredTrip(sam, { events: [anEvent()] });
  const dispute = { eventId: trip.events[0].id, reason: 'avoided_hazard' };
  await desk.as(sam).post(`/trips/${trip.id}/disputes`, dispute);
  const line = { vehicleId: null, recordedKm: 0, correctionKm: 5, reason: 'Flat battery' };
  await desk.as(sam).put('/mileage/2026-12', { replaces: 0, lines: [line] });
  const help = await addHelpRequest(desk.db, sam, '2027-01-04');

  const pages = ['', '/disputes', '/help', `/help/${help.id}`, '/payroll/2026-12.csv'];
  const calls = ['/me/overview', '/disputes', '/challenges'];

  async function placesNamingSam(viewer) {
    const browser = await desk.atDesk(viewer);
    const shown = {};
    for (const page of pages)
      shown[`/manager${page}`] = (await browser.get(`/manager${page}`)).html;
    for (const call of calls) shown[call] = JSON.stringify(await desk.as(viewer).read(call));
    return Object.keys(shown).filter((place) => shown[place].includes('Okafor'));
  }
  return { manager, placesNamingSam, placeCount: pages.length + calls.length };
}

test('a manager of the whole company sees all that a driver has shared', async () => {
  const { manager, placesNamingSam, placeCount } = await aDriverWhoSharedEverything();

  expect(await placesNamingSam(manager)).toHaveLength(placeCount);
});

test('a manager who is limited to another team sees none of it', async () => {
  const { manager, placesNamingSam } = await aDriverWhoSharedEverything();
  const { companyId } = manager;
  const south = await addTeam(desk.db, companyId, 'South depot');

  const limited = await desk.addManager({ companyId, managedTeamIds: [south.id] });

  expect(await placesNamingSam(limited)).toEqual([]);
});

test('another company’s manager sees none of it', async () => {
  const { placesNamingSam } = await aDriverWhoSharedEverything();

  expect(await placesNamingSam(await desk.addManager())).toEqual([]);
});
