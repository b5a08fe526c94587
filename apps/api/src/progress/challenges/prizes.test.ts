import { expect, test } from 'vitest';
import { aContest, AFTER_THE_END } from '../../../test/aContest.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { listResults } from './listResults.ts';

const backend = await useTestBackend();

/** The contest's own driver comes second, behind someone who has opted out. */
async function withAShyWinner() {
  const contest = await aContest(backend);
  await contest.drive({ safetyScore: 5 });
  const winner = await contest.addDriver({ displayName: 'Sam Secret', leaderboardOptOut: true });
  await backend.addScoredTrip(winner);
  await backend.as(winner).put(`${contest.path}/entry`);
  return {
    ...contest,
    claim: () => backend.as(winner).put(`${contest.path}/claim`),
    prizesSeenBy: async (user) => (await backend.as(user).read(contest.path)).prizes,
  };
}

test('a manager learns the winner’s name only from their claim', async () => {
  const { manager, freeze, claim, prizesSeenBy } = await withAShyWinner();
  await freeze();
  expect(await prizesSeenBy(manager)).toEqual([]);

  await Promise.all([claim(), claim()]);

  expect(await prizesSeenBy(manager)).toMatchObject([{ name: 'Sam Secret', givenAt: null }]);
});

test('a claim tells neither a colleague nor a manager who does not run the challenge', async () => {
  const { driver, addDriver, freeze, claim, prizesSeenBy } = await withAShyWinner();
  await freeze();

  await claim();

  expect(await prizesSeenBy(driver)).toEqual([]);
  expect(await prizesSeenBy(await addDriver({ role: 'manager', managedTeamIds: [] }))).toEqual([]);
});

test('the runner-up cannot claim', async () => {
  const { phone, path, freeze } = await withAShyWinner();
  await freeze();

  expect((await phone.put(`${path}/claim`)).body.reason).toBe('not_a_winner');
});

test('the leader cannot claim while the results are provisional', async () => {
  const { claim } = await withAShyWinner();
  backend.setClock(AFTER_THE_END);

  expect((await claim()).body.reason).toBe('not_a_winner');
});

test('the winner sees that a manager has marked the prize given', async () => {
  const { manager, freeze, claim, prizesSeenBy } = await withAShyWinner();
  await freeze();
  await claim();
  const [{ id }] = await prizesSeenBy(manager);

  await backend.as(manager).put(`/prizes/${id}/given`);

  expect((await claim()).body.entry.prize).toBe('given');
});

test('the results keep the leaderboard’s names beside the claim', async () => {
  const { manager, freeze, claim } = await withAShyWinner();
  await freeze();
  await claim();

  const results = await listResults(
    backend.db,
    { user: manager, now: backend.services.now() },
    'en',
  );

  expect(results).toMatchObject([
    {
      podium: [{ name: expect.stringMatching(/^Driver #/) }, { name: 'Dana Driver' }],
      prizes: [{ name: 'Sam Secret' }],
    },
  ]);
});
