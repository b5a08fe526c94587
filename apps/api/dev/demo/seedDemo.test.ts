import {
  CHALLENGE_STATUSES,
  EVENT_TYPES,
  goalStanding,
  recurringPlace,
  TRIP_CONTEXTS,
} from '@fleet/domain';
import { beforeAll, expect, test } from 'vitest';
import { readFleetReport } from '../../src/progress/fleet/readFleetReport.ts';
import { readPayroll } from '../../src/trips/mileage/readPayroll.ts';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { DEMO_COMPANY, DEMO_EMAILS } from './demoPeople.ts';
import { seedDemo, UNFINISHED_NAME } from './seedDemo.ts';
import { sendDemoDrive } from './sendDemoDrive.ts';

const CONTEXTS = TRIP_CONTEXTS.filter((context) => context !== 'snow');

const backend = await useTestBackend();

beforeAll(async () => {
  // As an interrupted first start would have left it.
  await backend.addCompany({ ...DEMO_COMPANY, name: UNFINISHED_NAME });
  await backend.addDriver({ companyId: DEMO_COMPANY.id, email: DEMO_EMAILS.driver });
  await seedDemo(backend.services);
});

function userOf(person: keyof typeof DEMO_EMAILS) {
  const users = backend.db.selectFrom('users').selectAll();
  return users.where('email', '=', DEMO_EMAILS[person]).executeTakeFirstOrThrow();
}

async function readAs(person: keyof typeof DEMO_EMAILS, path: string) {
  return backend.as(await userOf(person)).read(path);
}

async function reportOf(person: keyof typeof DEMO_EMAILS) {
  return readFleetReport(backend.db, await userOf(person), { weeks: 13 }, backend.services.now());
}

test('as in real driving, about half of the trips score 0.0 and a quarter score 10.0', async () => {
  const trips = await backend.db
    .selectFrom('trips')
    .select(['safetyScore', 'smoothKm', 'measuredKm'])
    .execute();

  const shareWith = (holds) => trips.filter(holds).length / trips.length;
  expect(shareWith(({ safetyScore }) => safetyScore === 0)).toBeGreaterThan(0.45);
  expect(shareWith(({ safetyScore }) => safetyScore === 10)).toBeGreaterThan(0.2);
  expect(shareWith((trip) => trip.smoothKm / trip.measuredKm < 0.83)).toBeCloseTo(0.5, 1);
});

test('every week of the report, and of the period before it, has every figure', async () => {
  const { before, period } = await reportOf('manager');

  for (const { rates, ...figures } of [...before.weeks, ...period.weeks]) {
    expect(Object.keys(rates)).toEqual(EVENT_TYPES);
    expect(Object.values(figures)).not.toContain(null);
  }
});

test('the company is getting safer, and its three teams differ', async () => {
  const { before, period } = await reportOf('manager');

  const [last, second, first] = period.teams.rows.map(({ safetyScore }) => safetyScore).sort();
  expect(period.safetyScore - before.safetyScore).toBeGreaterThan(0.2);
  expect(Math.min(first - second, second - last)).toBeGreaterThan(0.2);
});

test.each(['manager', 'teamManager'] as const)(
  'the %s’s report compares contexts, a tip and a final challenge',
  async (person) => {
    const { period, tips, challenges } = await reportOf(person);

    expect(period.contexts.rows.map(({ name }) => name).sort()).toEqual(CONTEXTS.toSorted());
    expect(tips.map(({ focus }) => focus)).toContain('braking');
    expect(challenges.filter(({ before, after }) => before && after)).toHaveLength(2);
  },
);

test('the demo driver has trips in every week and every context', async () => {
  const { weeks, contexts } = await readAs('driver', '/stats/weekly');

  expect(weeks.filter(({ trips }) => trips === 0)).toEqual([]);
  expect(contexts.map(({ context }) => context)).toEqual(CONTEXTS);
});

test('the demo driver has one unread tip, above one whose goal they kept', async () => {
  const [latest, earlier] = await readAs('driver', '/coaching/tips');

  expect([latest.readAt, earlier.readAt]).toEqual([null, expect.any(String)]);
  expect(goalStanding(earlier.goal, 'km').verdict).toBe('within');
});

test('the demo driver keeps braking hard at one place', async () => {
  const trips = await backend.db
    .selectFrom('trips')
    .select(['id', 'events'])
    .where('userId', '=', (await userOf('driver')).id)
    .where('weekStart', '>=', '2026-12-14')
    .execute();

  const stops = trips
    .flatMap(({ id, events }) => events.map((event) => ({ ...event, tripId: id })))
    .filter(({ type }) => type === 'harsh_brake');
  expect(recurringPlace(stops)).not.toEqual([]);
});

test('the manager has a challenge in each status, and one prize to give', async () => {
  const challenges = await readAs('manager', '/challenges');

  expect(new Set(challenges.map(({ status }) => status))).toEqual(new Set(CHALLENGE_STATUSES));
  expect(challenges.flatMap(({ prizes }) => prizes)).toMatchObject([{ givenAt: null }]);
});

test('the demo driver has a win to claim', async () => {
  const challenges = await readAs('driver', '/challenges');

  expect(challenges.find(({ title }) => title === 'Eyes on the road')).toMatchObject({
    resultsFinal: true,
    entry: { rank: 1, prize: null },
  });
});

test('one entrant has set too much aside to be ranked', async () => {
  const entries = backend.db.selectFrom('challengeEntries').select('rank');

  expect(await entries.where('setAsideShare', '>', 0.2).execute()).toEqual([{ rank: null }]);
});

test('the team’s manager has two of the three waiting disputes to decide', async () => {
  expect(await readAs('manager', '/disputes')).toHaveLength(3);
  expect(await readAs('teamManager', '/disputes')).toHaveLength(2);
});

test('a request for help has a note, and the weeks that followed', async () => {
  const [request] = (await readAs('teamManager', '/me/overview')).helpRequests;

  expect([request.notes.length, request.weeks.length]).toEqual([1, 4]);
});

test('last month’s payroll has a corrected claim and a resubmitted one', async () => {
  const claims = await readPayroll(backend.db, await userOf('manager'), '2026-12');

  const corrected = claims.filter(({ lines }) => lines[0].reason !== null);
  expect(corrected.map(({ number }) => number)).toEqual([1, 2]);
});

test('the newcomer has yet to onboard', async () => {
  expect(await readAs('newcomer', '/me/overview')).toMatchObject({
    profile: { onboardedAt: null },
    vehicles: [],
  });
});

test('a second start changes nothing', async () => {
  const before = await readAs('driver', '/me/overview');

  await seedDemo(backend.services);

  expect(await readAs('driver', '/me/overview')).toEqual(before);
});

test('a recorded drive becomes a trip that the demo driver has just ended', async () => {
  const tripId = await sendDemoDrive(backend.services, SHORT_DRIVE.samples());
  await backend.finishJobs();

  const trip = await readAs('driver', `/trips/${tripId}`);
  expect(trip).toMatchObject({ status: 'scored', events: [{ type: 'harsh_brake' }] });
  expect(backend.services.now() - Date.parse(trip.endAt)).toBeLessThan(1000);
});
