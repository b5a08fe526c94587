import { LEADERBOARD_ROWS } from '@fleet/domain';
import { expect, test } from 'vitest';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { freezeResults } from './freezeResults.ts';
import { storeRanks } from './storeRanks.ts';

const backend = await useTestBackend();

async function aContest(manager = undefined) {
  manager ??= await backend.addManager();
  const path = `/challenges/${(await backend.addChallenge(manager, { minDistanceKm: 10 })).id}`;
  const join = (driver) => backend.as(driver).put(`${path}/entry`);
  return {
    manager,
    path,
    join,
    async enter(profile, trip = undefined) {
      const driver = await backend.addDriver({ companyId: manager.companyId, ...profile });
      await join(driver);
      if (trip) await backend.addScoredTrip(driver, trip);
      return driver;
    },
    rows: async (viewer = manager) => (await backend.as(viewer).read(`${path}/leaderboard`)).rows,
  };
}

function setStatus({ id }, status) {
  return backend.db.updateTable('users').set({ status }).where('id', '=', id).execute();
}

async function freeze() {
  backend.setClock('2027-02-01T00:00:00Z');
  await freezeResults(backend.services);
}

async function aContestWithALeader() {
  const contest = await aContest();
  await contest.enter({ displayName: 'Second' }, { safetyScore: 8 });
  return { ...contest, leader: await contest.enter({ displayName: 'Leader' }, { safetyScore: 9 }) };
}

test('entries rank by score, then by distance, and the unqualified come last', async () => {
  const contest = await aContest();
  await contest.enter({ displayName: 'Too short' }, { safetyScore: 10, distanceKm: 5 });
  await contest.enter({ displayName: 'Near' }, { safetyScore: 8.1, distanceKm: 13.7 });
  await contest.enter({ displayName: 'Far' }, { safetyScore: 8.1, distanceKm: 91.3 });
  await contest.enter({ displayName: 'Best' }, { safetyScore: 9, distanceKm: 10 });

  expect(await contest.rows()).toMatchObject([
    { name: 'Best', rank: 1 },
    { name: 'Far', rank: 2 },
    { name: 'Near', rank: 3 },
    { name: 'Too short', rank: null },
  ]);
});

test('entries with the same score and distance share a rank', async () => {
  const contest = await aContest();
  for (const safetyScore of [9, 9, 8]) await contest.enter({}, { safetyScore });

  expect(await contest.rows()).toMatchObject([{ rank: 1 }, { rank: 1 }, { rank: 3 }]);
});

test('my entry has the rank of my row', async () => {
  const contest = await aContest();
  const me = await contest.enter({}, { safetyScore: 7 });
  await contest.enter({}, { safetyScore: 9 });

  expect((await contest.rows(me)).find(({ isMe }) => isMe).rank).toBe(2);
  expect((await backend.as(me).read(contest.path)).entry.rank).toBe(2);
});

test('being overtaken shows in the challenge at once, and in the list once ranks are stored', async () => {
  const { leader, enter, path } = await aContestWithALeader();
  await storeRanks(backend.services);
  const second = { participants: 3, entry: { rank: 2 } };

  await enter({}, { safetyScore: 10 });
  expect(await backend.as(leader).read(path)).toMatchObject(second);

  await storeRanks(backend.services);
  expect(await backend.as(leader).read('/challenges')).toMatchObject([second]);
});

test('a new minimum moves the ranks in the list at once', async () => {
  const { manager, path, enter } = await aContestWithALeader();
  const farthest = await enter({}, { safetyScore: 5, distanceKm: 90 });
  await storeRanks(backend.services);
  const form = { ...(await backend.as(manager).read(path)), isDraft: false };

  await backend.as(manager).put(path, { ...form, minDistanceKm: 50 });

  expect(await backend.as(farthest).read('/challenges')).toMatchObject([{ entry: { rank: 1 } }]);
});

test('even a manager gets no name or id of a driver who opted out', async () => {
  const contest = await aContest();
  await contest.enter({ leaderboardOptOut: true }, {});

  expect(await contest.rows()).toEqual([
    {
      name: expect.stringMatching(/^Driver #\d+$/),
      isMe: false,
      score: 10,
      distanceKm: 20,
      qualified: true,
      rank: 1,
      setAsideShare: 0,
    },
  ]);
});

test('"Driver #n" stays the same through a change of rank', async () => {
  const contest = await aContest();
  await contest.enter({ leaderboardOptOut: true }, { safetyScore: 5 });
  const [{ name }] = await contest.rows();

  await contest.enter({}, { safetyScore: 9 });

  expect((await contest.rows())[1]).toMatchObject({ name, rank: 2 });
});

test('"Driver #n" stays the same through leaving and joining again', async () => {
  const contest = await aContest();
  const shy = await contest.enter({ leaderboardOptOut: true });
  const [{ name }] = await contest.rows();

  await backend.as(shy).delete(`${contest.path}/entry`);
  await contest.join(shy);

  expect(await contest.rows()).toMatchObject([{ name }]);
});

test('"Driver #n" differs between challenges', async () => {
  const shy = await backend.addManager({ leaderboardOptOut: true });
  const names = new Set();

  for (let count = 0; count < 4; count++) {
    const contest = await aContest(shy);
    await contest.join(shy);
    names.add((await contest.rows())[0].name);
  }

  expect(names.size).toBeGreaterThan(1);
});

test('a long leaderboard is cut short, and ends with my own row', async () => {
  const contest = await aContest();
  const me = await contest.enter({});
  await Promise.all(Array.from({ length: LEADERBOARD_ROWS + 1 }, () => contest.enter({}, {})));

  const { rows, participants } = await backend.as(me).read(`${contest.path}/leaderboard`);

  expect(rows.slice(LEADERBOARD_ROWS)).toMatchObject([{ isMe: true }]);
  expect(participants).toBe(LEADERBOARD_ROWS + 2);
});

test('frozen results do not move when the winner erases their account', async () => {
  const contest = await aContest();
  const winner = await contest.enter({}, { safetyScore: 9 });
  const runnerUp = await contest.enter({}, { safetyScore: 8 });
  await freeze();

  await backend.as(winner).post('/me/deletion');

  expect(await contest.rows()).toMatchObject([{ rank: 2 }]);
  expect(await backend.as(runnerUp).read(contest.path)).toMatchObject({
    participants: 2,
    entry: { rank: 2 },
  });
});

test('a deactivated person does not count, and the others move up', async () => {
  const { leader, manager, path } = await aContestWithALeader();

  await setStatus(leader, 'deactivated');

  expect(await backend.as(manager).read(`${path}/leaderboard`)).toMatchObject({
    participants: 1,
    rows: [{ name: 'Second', rank: 1 }],
  });
});

test('a reactivated person has their place back', async () => {
  const { leader, rows } = await aContestWithALeader();
  await setStatus(leader, 'deactivated');

  await setStatus(leader, 'active');

  expect((await rows())[0]).toMatchObject({ name: 'Leader', rank: 1 });
});

test('frozen results keep a winner who is deactivated afterwards', async () => {
  const { leader, rows } = await aContestWithALeader();
  await freeze();

  await setStatus(leader, 'deactivated');

  expect((await rows())[0]).toMatchObject({ name: 'Leader', rank: 1 });
});

test('frozen results do not take in a person who is reactivated afterwards', async () => {
  const { leader, rows } = await aContestWithALeader();
  await setStatus(leader, 'deactivated');
  await freeze();

  await setStatus(leader, 'active');

  expect(await rows()).toMatchObject([{ name: 'Second', rank: 1 }]);
});
