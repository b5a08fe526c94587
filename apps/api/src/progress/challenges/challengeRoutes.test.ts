import { addDays, APP_VERSION, APP_VERSION_HEADER } from '@fleet/domain';
import { expect, test } from 'vitest';
import { SHORT_DRIVE } from '../../../test/drives.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { freezeResults } from './freezeResults.ts';
import { PAST_CHALLENGES_LISTED } from './readChallenges.ts';

const backend = await useTestBackend();

const DATES = { startDate: '2027-01-01', endDate: '2027-01-10' };

async function aChallenge(fields = {}, company = {}) {
  const { id: companyId } = await backend.addCompany(company);
  const manager = await backend.addManager({ companyId });
  const driver = await backend.addDriver({ companyId });
  const path = `/challenges/${(await backend.addChallenge(manager, { ...DATES, ...fields })).id}`;
  const phone = backend.as(driver);
  return {
    driver,
    phone,
    path,
    drive: (trip = {}) => backend.addScoredTrip(driver, trip),
    entry: async () => (await phone.read(path)).entry,
  };
}

async function aJoinedChallenge(fields = {}, company = {}) {
  const challenge = await aChallenge(fields, company);
  await challenge.phone.put(`${challenge.path}/entry`);
  return challenge;
}

test('a driver cannot see a draft', async () => {
  const { phone, path } = await aChallenge({ state: 'draft' });

  const replies = [
    await phone.get(path),
    await phone.get(`${path}/leaderboard`),
    await phone.put(`${path}/entry`),
  ];

  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await phone.read('/challenges')).toEqual([]);
});

test('a finished challenge is listed only for the drivers who entered it', async () => {
  const [entered, missed] = [await aJoinedChallenge(), await aChallenge()];

  backend.setClock('2027-01-11T00:00:00Z');

  expect(await entered.phone.read('/challenges')).toMatchObject([{ status: 'finished' }]);
  expect(await missed.phone.read('/challenges')).toEqual([]);
});

test('the list drops the oldest of many past challenges', async () => {
  const manager = await backend.addManager();
  for (let day = 0; day <= PAST_CHALLENGES_LISTED; day++) {
    await backend.addChallenge(manager, { startDate: addDays('2026-03-01', day) });
  }

  const listed = await backend.as(manager).read('/challenges');

  expect(listed).toHaveLength(PAST_CHALLENGES_LISTED);
  expect(listed.at(-1).startDate).toBe('2026-03-02');
});

test('cancelled challenges do not push a result off the list', async () => {
  const manager = await backend.addManager();
  const { id } = await backend.addChallenge(manager, { startDate: '2026-03-01' });
  for (let count = 0; count < PAST_CHALLENGES_LISTED; count++) {
    await backend.addChallenge(manager, { startDate: '2026-06-01', state: 'cancelled' });
  }

  expect((await backend.as(manager).read('/challenges')).at(-1).id).toBe(id);
});

test('a smooth distance challenge is listed for every app but the first release’s', async () => {
  const { phone } = await aJoinedChallenge({ metric: 'smooth' });

  const current = await phone.call('GET', '/challenges', undefined, {
    [APP_VERSION_HEADER]: APP_VERSION,
  });

  expect(current.body).toHaveLength(1);
  expect(await phone.read('/challenges')).toEqual([]);
  expect((await phone.read('/me/overview')).challenges).toEqual([]);
});

test('smooth distance is a percentage of the measured distance', async () => {
  const { drive, entry } = await aJoinedChallenge({ metric: 'smooth' });

  await drive({ distanceKm: 12, measuredKm: 10, smoothKm: 4 });
  await drive({ distanceKm: 30, measuredKm: 30, smoothKm: 30 });

  expect(await entry()).toMatchObject({ score: 85, distanceKm: 42 });
});

test('trips made before joining count', async () => {
  const { phone, path, drive } = await aChallenge();
  await drive({ safetyScore: 7, distanceKm: 20 });

  expect((await phone.put(`${path}/entry`)).body.entry).toMatchObject({
    score: 7,
    distanceKm: 20,
    qualified: true,
    rank: 1,
  });
});

test('joining twice makes one entry', async () => {
  const { phone, path } = await aJoinedChallenge();

  expect((await phone.put(`${path}/entry`)).body.participants).toBe(1);
});

test('leaving removes the entry', async () => {
  const { phone, path } = await aJoinedChallenge();

  expect((await phone.delete(`${path}/entry`)).body).toMatchObject({
    entry: null,
    participants: 0,
  });
});

test('a finished challenge cannot be left', async () => {
  const { phone, path } = await aJoinedChallenge();
  backend.setClock('2027-01-11T00:00:00Z');

  expect((await phone.delete(`${path}/entry`)).status).toBe(409);
});

test('an uploaded drive counts as soon as it is scored', async () => {
  const { driver, entry } = await aJoinedChallenge();

  const { distanceKm } = await backend.addDrive(driver, SHORT_DRIVE);

  expect(await entry()).toMatchObject({ distanceKm });
});

test('an entry qualifies on reaching the minimum distance', async () => {
  const { drive, entry } = await aJoinedChallenge({ minDistanceKm: 50 });

  await drive({ distanceKm: 49 });
  expect(await entry()).toMatchObject({ qualified: false, rank: null });

  await drive({ distanceKm: 1 });
  expect(await entry()).toMatchObject({ qualified: true, rank: 1 });
});

test('an entry with no trip does not qualify, even with no minimum', async () => {
  const { entry } = await aJoinedChallenge({ minDistanceKm: 0 });

  expect(await entry()).toMatchObject({ score: null, distanceKm: 0, qualified: false, rank: null });
});

test.each([
  ['safety', { score: 9, distanceKm: 40 }],
  ['distraction', { score: 2, distanceKm: 10 }],
  ['combined', { score: 4, distanceKm: 10, unmeasured: { trips: 1, distanceKm: 30 } }],
])('%s counts only the trips that have its score', async (metric, expected) => {
  const { drive, entry } = await aJoinedChallenge({ metric });

  await drive({ distanceKm: 10, safetyScore: 6, distractionScore: 2 });
  await drive({ distanceKm: 30, safetyScore: 10, distractionScore: null });

  expect(await entry()).toMatchObject(expected);
});

test.each([
  ['2027-01-01T04:59:59Z', 0],
  ['2027-01-01T05:00:00Z', 20],
  ['2027-01-11T04:59:59Z', 20],
  ['2027-01-11T05:00:00Z', 0],
])('in New York, 1 to 10 January counts a trip at %s as %i km', async (startAt, distanceKm) => {
  const { drive, entry } = await aJoinedChallenge({}, { timeZone: 'America/New_York' });

  await drive({ startAt, distanceKm: 20 });

  expect(await entry()).toMatchObject({ distanceKm });
});

test('a trip that is marked "not a driver" stops counting', async () => {
  const { phone, drive, entry } = await aJoinedChallenge();
  const trip = await drive();

  await phone.put(`/trips/${trip.id}/exclusion`, { reason: 'passenger' });

  expect(await entry()).toMatchObject({ score: null, distanceKm: 0, qualified: false });
});

test.each([
  ['2027-01-13T23:59:59Z', { resultsFinal: false, entry: { distanceKm: 20 } }],
  ['2027-01-14T00:00:00Z', { resultsFinal: true, entry: { distanceKm: 0 } }],
])('a late upload at %s gives %j', async (now, expected) => {
  const { phone, path, drive } = await aJoinedChallenge();
  backend.setClock(now);

  await drive({ startAt: '2027-01-10T20:00:00Z', distanceKm: 20 });
  await freezeResults(backend.services);

  expect(await phone.read(path)).toMatchObject(expected);
});
