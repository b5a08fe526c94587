import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { aChallengeForm } from '../../../test/factories.ts';
import { addTeam } from '../../../test/teams.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();
const { db } = backend;

const FORM = aChallengeForm('2027-01-06');

const create = (phone, teamIds) =>
  phone.post('/challenges', { ...FORM, id: randomUUID(), teamIds });

async function twoDepots() {
  const chief = await backend.addManager();
  const { companyId } = chief;
  const { id: north } = await addTeam(db, companyId, 'North');
  const { id: south } = await addTeam(db, companyId, 'South');
  const driver = await backend.addDriver({ companyId, teamId: north });
  return {
    north,
    south,
    chief: backend.as(chief),
    northManager: backend.as(await backend.addManager({ companyId, managedTeamIds: [north] })),
    northDriver: backend.as(driver),
    moveDriverTo: (teamId) =>
      db.updateTable('users').set({ teamId }).where('id', '=', driver.id).execute(),
    challengeFor: async (teamIds) =>
      `/challenges/${(await create(backend.as(chief), teamIds)).body.id}`,
  };
}

const deleteTeam = (id) => db.deleteFrom('teams').where('id', '=', id).execute();

test('a driver can join a challenge for their team, which names it', async () => {
  const { north, northDriver, challengeFor } = await twoDepots();

  const { body } = await northDriver.put(`${await challengeFor([north])}/entry`);

  expect(body).toMatchObject({ participants: 1, teams: [{ name: 'North' }] });
});

test('a driver neither sees nor joins another team’s', async () => {
  const { south, northDriver, challengeFor } = await twoDepots();
  const path = await challengeFor([south]);

  expect(await northDriver.read('/challenges')).toEqual([]);
  expect((await northDriver.get(`${path}/leaderboard`)).status).toBe(404);
  expect((await northDriver.put(`${path}/entry`)).status).toBe(404);
});

test('a driver in no team sees only the company’s', async () => {
  const { north, northDriver, challengeFor, moveDriverTo } = await twoDepots();
  await challengeFor([north]);
  await challengeFor(null);

  await moveDriverTo(null);

  expect(await northDriver.read('/challenges')).toMatchObject([{ teams: null }]);
});

test('a manager cannot join for a team that they are not in', async () => {
  const { north, chief, challengeFor } = await twoDepots();

  expect((await chief.put(`${await challengeFor([north])}/entry`)).body.reason).toBe('not_in_team');
});

test('someone who moves team keeps their entry, and can leave but not return', async () => {
  const { north, south, northDriver, challengeFor, moveDriverTo } = await twoDepots();
  const path = await challengeFor([north]);
  await northDriver.put(`${path}/entry`);

  await moveDriverTo(south);

  expect((await northDriver.read(path)).entry).not.toBeNull();
  expect((await northDriver.delete(`${path}/entry`)).body.entry).toBeNull();
  expect((await northDriver.put(`${path}/entry`)).status).toBe(404);
});

test('deleting its team does not open a challenge to the company', async () => {
  const { south, chief, northDriver, challengeFor } = await twoDepots();
  const path = await challengeFor([south]);

  await deleteTeam(south);

  expect(await northDriver.read('/challenges')).toEqual([]);
  expect((await chief.read(path)).teams).toEqual([]);
});

test('another company’s team is refused', async () => {
  const [{ chief }, { north }] = [await twoDepots(), await twoDepots()];

  expect((await create(chief, [north])).body.reason).toBe('team_gone');
});

test('an edit by the first release’s app keeps the teams and the limit', async () => {
  const { north, chief, challengeFor } = await twoDepots();
  const path = await challengeFor([north]);
  await chief.put(path, { ...FORM, maxSetAsideShare: 0.2 });

  const { body } = await chief.put(path, { ...FORM, title: 'Renamed' });

  expect(body).toMatchObject({ title: 'Renamed', teams: [{ id: north }], maxSetAsideShare: 0.2 });
});

describe('a manager who is limited to a team', () => {
  test('makes a challenge for it, unless they say otherwise', async () => {
    const { north, northManager } = await twoDepots();

    expect((await create(northManager, undefined)).body.teams).toMatchObject([{ id: north }]);
  });

  test('makes none for the company or for another team', async () => {
    const { north, south, northManager } = await twoDepots();

    const replies = [await create(northManager, null), await create(northManager, [north, south])];

    expect(replies).toMatchObject([{ status: 403 }, { status: 403 }]);
  });

  test('follows one that is also for others, but cannot change it', async () => {
    const { north, south, northManager, challengeFor } = await twoDepots();

    for (const path of [await challengeFor(null), await challengeFor([north, south])]) {
      expect((await northManager.read(path)).isManagedByMe).toBe(false);
      expect((await northManager.put(path, { ...FORM, teamIds: [north] })).status).toBe(403);
      expect((await northManager.post(`${path}/end`)).status).toBe(403);
      expect((await northManager.post(`${path}/cancel`)).status).toBe(403);
    }
  });

  test('does not see another team’s', async () => {
    const { south, northManager, challengeFor } = await twoDepots();

    await challengeFor([south]);

    expect(await northManager.read('/challenges')).toEqual([]);
  });

  test('does not come to manage one when its other team is deleted', async () => {
    const { north, south, northManager, challengeFor } = await twoDepots();
    const path = await challengeFor([north, south]);

    await deleteTeam(south);

    expect((await northManager.post(`${path}/end`)).status).toBe(403);
  });
});
