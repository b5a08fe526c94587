import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aChallengeForm } from '../../../test/factories.ts';
import { TEST_NOW, useTestBackend } from '../../../test/useTestBackend.ts';
import { MAX_CURRENT_CHALLENGES } from './saveChallenge.ts';

const backend = await useTestBackend();

const TODAY = '2027-01-06';
const CHALLENGES = {
  draft: { startDate: '2027-01-11', state: 'draft' },
  upcoming: { startDate: '2027-01-11' },
  active: { startDate: '2027-01-01' },
  finished: { startDate: '2026-12-01' },
  cancelled: { startDate: '2027-01-11', state: 'cancelled' },
};

async function create(form, company = {}) {
  const manager = await backend.addManager({ companyId: (await backend.addCompany(company)).id });
  return backend.as(manager).post('/challenges', { ...form, id: randomUUID() });
}

async function aChallenge(status) {
  const manager = await backend.addManager();
  const { id, startDate } = await backend.addChallenge(manager, CHALLENGES[status]);
  const phone = backend.as(manager);
  const path = `/challenges/${id}`;
  return {
    id,
    manager,
    join: () => phone.put(`${path}/entry`),
    edit: (fields = {}) => phone.put(path, aChallengeForm(startDate, fields)),
    end: () => phone.post(`${path}/end`),
    cancel: () => phone.post(`${path}/cancel`),
    delete: () => phone.delete(path),
    read: () => phone.get(path),
  };
}

test.each([
  [{ startDate: TODAY }, 'active'],
  [{ startDate: '2027-01-07' }, 'upcoming'],
  [{ isDraft: true }, 'draft'],
])('a challenge made with %j is %s', async (fields, status) => {
  const { body } = await create(aChallengeForm(TODAY, fields));

  expect(body).toMatchObject({ status, participants: 0, entry: null });
});

test.each([
  [{ startDate: '2027-01-05' }, 'body/startDate start_in_past'],
  [{ endDate: '2027-01-05' }, 'body/endDate end_not_after_start'],
  [{ endDate: '2027-06-01' }, 'body/endDate too_many_days'],
])('a challenge with %j is refused', async (fields, message) => {
  expect(await create(aChallengeForm(TODAY, fields))).toMatchObject({
    status: 400,
    body: { message },
  });
});

test('"today" is the date in the time zone of the company', async () => {
  const { body } = await create(aChallengeForm(TODAY), { timeZone: 'Pacific/Auckland' });

  expect(body.message).toContain('start_in_past');
});

test('a challenge sent twice is made once', async () => {
  const phone = backend.as(await backend.addManager());
  const challenge = { ...aChallengeForm(TODAY), id: randomUUID() };

  const replies = await Promise.all([1, 2].map(() => phone.post('/challenges', challenge)));

  expect(replies).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect(await phone.read('/challenges')).toHaveLength(1);
});

test('a company cannot pile up unfinished challenges without end', async () => {
  const manager = await backend.addManager();
  for (let count = 0; count < MAX_CURRENT_CHALLENGES; count++) await backend.addChallenge(manager);

  const reply = await backend
    .as(manager)
    .post('/challenges', { ...aChallengeForm(TODAY), id: randomUUID() });

  expect(reply).toMatchObject({ status: 409, body: { reason: 'challenge_limit' } });
});

test('reusing the id of a challenge of another company does not overwrite it', async () => {
  const theirs = await aChallenge('upcoming');
  const stranger = backend.as(await backend.addManager());

  await stranger.post('/challenges', aChallengeForm(TODAY, { id: theirs.id, title: 'Mine now' }));

  expect((await theirs.read()).body.title).toBe('Smooth fortnight');
});

test.each([
  ['edit', ['draft', 'upcoming', 'active']],
  ['end', ['active', 'finished']],
  ['cancel', ['upcoming', 'active', 'cancelled']],
  ['delete', ['draft']],
  ['join', ['upcoming', 'active']],
])('%s succeeds on %j, and is a conflict otherwise', async (action, allowed) => {
  for (const status of Object.keys(CHALLENGES)) {
    const challenge = await aChallenge(status);

    expect((await challenge[action]()).status, status).toBe(allowed.includes(status) ? 200 : 409);
  }
});

test('saving a draft as no longer a draft publishes it', async () => {
  const challenge = await aChallenge('draft');

  expect((await challenge.edit({ isDraft: false })).body.status).toBe('upcoming');
});

test('a draft whose start has passed cannot be published as it is', async () => {
  const challenge = await aChallenge('draft');
  backend.setClock('2027-01-12T09:00:00Z');

  expect((await challenge.edit()).body.message).toContain('start_in_past');
});

test('a published challenge cannot be hidden as a draft', async () => {
  const challenge = await aChallenge('upcoming');

  expect((await challenge.edit({ isDraft: true })).status).toBe(409);
});

test('a running challenge cannot be made to have ended in the past', async () => {
  const challenge = await aChallenge('active');

  expect((await challenge.edit({ endDate: '2027-01-05' })).body.message).toContain('end_in_past');
});

test('changing the minimum of a running challenge recounts its entries', async () => {
  const challenge = await aChallenge('active');
  await challenge.join();
  await backend.addScoredTrip(challenge.manager, { safetyScore: 4, distanceKm: 20 });

  const { body } = await challenge.edit({ minDistanceKm: 50 });

  expect(body.entry).toMatchObject({ score: 4, distanceKm: 20, qualified: false, rank: null });
});

test.each([{ startDate: TODAY }, { metric: 'distraction' }])(
  'a running challenge refuses %j',
  async (fields) => {
    const challenge = await aChallenge('active');

    expect((await challenge.edit(fields)).body.reason).toBe('start_and_metric_fixed');
  },
);

test('editing a running challenge after a change of time zone does not move its start', async () => {
  const challenge = await aChallenge('active');
  await challenge.join();
  await backend.addScoredTrip(challenge.manager, { startAt: '2027-01-01T01:00:00Z' });
  await backend.changeCompany(challenge.manager, { timeZone: 'America/New_York' });

  expect((await challenge.edit({ minDistanceKm: 5 })).body.entry.distanceKm).toBe(20);
});

test.each([
  ['active', { rewardText: TEST_NOW }],
  ['draft', {}],
])('a new reward for a challenge that is %s is noted as %j', async (status, changes) => {
  const challenge = await aChallenge(status);

  expect((await challenge.edit({ rewardText: 'A hat' })).body.changes).toEqual(changes);
});

test('an edit of an older revision is refused, and overwrites nothing', async () => {
  const challenge = await aChallenge('active');
  await challenge.edit({ rewardText: 'A hat', revision: 1 });

  const { body } = await challenge.edit({ title: 'Mine', revision: 1 });

  expect(body.reason).toBe('challenge_changed');
  expect((await challenge.read()).body.rewardText).toBe('A hat');
});

test('an edit that is sent twice is no conflict', async () => {
  const challenge = await aChallenge('active');
  await challenge.edit({ rewardText: 'A hat', revision: 1 });

  expect((await challenge.edit({ rewardText: 'A hat', revision: 1 })).body.revision).toBe(2);
});

test('ending a challenge finishes it today', async () => {
  const challenge = await aChallenge('active');

  expect((await challenge.end()).body).toMatchObject({
    status: 'finished',
    endDate: TODAY,
    resultsFinal: false,
  });
});

test('after an early end, only the trips that began before it count', async () => {
  const challenge = await aChallenge('active');
  await challenge.join();
  await challenge.end();

  await backend.addScoredTrip(challenge.manager, { startAt: `${TODAY}T11:59:00Z`, distanceKm: 7 });
  await backend.addScoredTrip(challenge.manager, { startAt: `${TODAY}T12:01:00Z`, distanceKm: 9 });

  expect((await challenge.read()).body.entry.distanceKm).toBe(7);
});

test('a cancelled challenge says so', async () => {
  const challenge = await aChallenge('active');

  expect((await challenge.cancel()).body.status).toBe('cancelled');
});

test('a deleted draft is gone', async () => {
  const challenge = await aChallenge('draft');

  await challenge.delete();

  expect((await challenge.read()).status).toBe(404);
});
