import { CHALLENGE_STATUSES, TRIP_CONTEXTS } from '@fleet/domain';
import { beforeAll, expect, test } from 'vitest';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { DEMO_COMPANY, DEMO_EMAILS } from './demoPeople.ts';
import { seedDemo, UNFINISHED_NAME } from './seedDemo.ts';
import { sendDemoDrive } from './sendDemoDrive.ts';

const backend = await useTestBackend();

beforeAll(async () => {
  // As an interrupted first start would have left it.
  await backend.addCompany({ ...DEMO_COMPANY, name: UNFINISHED_NAME });
  await backend.addDriver({ companyId: DEMO_COMPANY.id, email: DEMO_EMAILS.driver });
  await seedDemo(backend.services);
});

async function readAs(person: keyof typeof DEMO_EMAILS, path: string) {
  const users = await backend.db.selectFrom('users').selectAll().execute();
  return backend.as(users.find(({ email }) => email === DEMO_EMAILS[person])).read(path);
}

test('the demo driver has trips in every week and every context', async () => {
  const { weeks, contexts } = await readAs('driver', '/stats/weekly');

  expect(weeks.filter(({ trips }) => trips === 0)).toEqual([]);
  expect(contexts.map(({ context }) => context)).toEqual(TRIP_CONTEXTS);
});

test('the demo driver has one unread tip, above older ones', async () => {
  const [latest, earlier] = await readAs('driver', '/coaching/tips');

  expect([latest.readAt, earlier.readAt]).toEqual([null, expect.any(String)]);
});

test('the manager has a challenge in each status', async () => {
  const challenges = await readAs('manager', '/challenges');

  expect(new Set(challenges.map(({ status }) => status))).toEqual(new Set(CHALLENGE_STATUSES));
});

test('there are enough drivers for a fleet average', async () => {
  const { weeks } = await readAs('manager', '/fleet/averages');

  expect(weeks.at(-1).safetyScore).toBeGreaterThan(5);
});

test('enough drivers share each kind of light for the Fleet view to compare them', async () => {
  const { contexts } = await readAs('manager', '/fleet/averages');

  expect(contexts.map(({ name }) => name)).toEqual(expect.arrayContaining(['day', 'night']));
});

test('the manager has disputes of three kinds to decide', async () => {
  const disputes = await readAs('manager', '/disputes');

  expect(disputes.map(({ event }) => event.type).sort()).toEqual([
    'harsh_brake',
    'phone_handling',
    'speeding',
  ]);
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
