import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { exportedFiles } from '../../../test/exportedFiles.ts';
import { anEvent } from '../../../test/factories.ts';
import { addTeam } from '../../../test/teams.ts';
import { TEST_NOW, useTestBackend } from '../../../test/useTestBackend.ts';
import { addJob } from '../../platform/jobs/addJob.ts';

const JUST_BEFORE_CLOSING = '2027-01-13T23:59:00.000Z';
const WEEK_CLOSED = '2027-01-14T00:00:00.000Z';

const backend = await useTestBackend();

/** A driver of the north depot, who braked hard last week and has a tip about it. */
async function aCoachedDriver() {
  const manager = await backend.addManager();
  const { companyId } = manager;
  const north = await addTeam(backend.db, companyId);
  const driver = await backend.addDriver({ companyId, teamId: north.id });
  const phone = backend.as(driver);
  async function drive(count, fields = {}) {
    const trip = { startAt: '2027-01-05T09:00:00Z', events: [anEvent()], ...fields };
    for (let done = 0; done < count; done++) await backend.addScoredTrip(driver, trip);
  }
  await drive(5, { startAt: '2026-12-30T09:00:00Z' });
  await backend.finishJobs();
  const [tip] = await phone.read('/coaching/tips');
  const id = randomUUID();
  const topic = { tipId: tip.id, focus: tip.focus, context: tip.context };
  const seenBy = async (user = manager) =>
    (await backend.as(user).read('/me/overview')).helpRequests;

  return {
    manager,
    driver,
    tip,
    id,
    drive,
    seenBy,
    ask: ({ timeZone = 'Europe/London', requestId = id } = {}) =>
      phone.put(`/help-requests/${requestId}`, { ...topic, timeZone }),
    stop: () => phone.delete(`/help-requests/${id}`),
    answer: (text, user = manager) => backend.as(user).post(`/help-requests/${id}/notes`, { text }),
    readOwn: async () => (await phone.read('/me/overview')).ownHelpRequests,
    async weeksAt(instant) {
      backend.setClock(instant);
      await addJob(backend.db, 'share_closed_weeks', {});
      await backend.finishJobs();
      return (await seenBy())[0].weeks;
    },
  };
}

async function aRequest() {
  const coached = await aCoachedDriver();
  await coached.ask();
  return coached;
}

const changeUser = ({ id }, changes) =>
  backend.db.updateTable('users').set(changes).where('id', '=', id).execute();

test('a manager is given the name, the topic and the advice, and nothing else of the tip', async () => {
  const { id, tip, seenBy } = await aRequest();

  expect(await seenBy()).toEqual([
    {
      id,
      driverName: 'Dana Driver',
      teamName: 'North depot',
      askedAt: TEST_NOW,
      firstWeek: '2027-01-04',
      focus: 'braking',
      context: null,
      advice: tip.text.split('\n\n').at(-1),
      notes: [],
      weeks: [],
    },
  ]);
});

test('a week is shared when it closes, and no earlier week with it', async () => {
  const { drive, weeksAt } = await aRequest();
  await drive(3, { safetyScore: 7.46, smoothKm: 15 });

  expect(await weeksAt(JUST_BEFORE_CLOSING)).toEqual([]);
  expect(await weeksAt(WEEK_CLOSED)).toEqual([
    {
      weekStart: '2027-01-04',
      safetyScore: 7.5,
      distractionScore: 10,
      smoothShare: 0.75,
      eventsPer100Km: 5,
    },
  ]);
});

test('a week is not shared while a trip that arrived in time awaits its scores', async () => {
  const { driver, drive, weeksAt } = await aRequest();
  await drive(3);
  const trips = backend.db.updateTable('trips').where('userId', '=', driver.id);

  await trips.set({ analysisStatus: 'analysing' }).execute();

  expect(await weeksAt(WEEK_CLOSED)).toEqual([]);
});

test('a late trip does not move a shared week', async () => {
  const { drive, weeksAt } = await aRequest();
  await drive(3);
  const before = await weeksAt(WEEK_CLOSED);

  await drive(1, { safetyScore: 0 });

  expect(await weeksAt(WEEK_CLOSED)).toEqual(before);
});

test('a figure that fewer than three trips measured is withheld', async () => {
  const { drive, weeksAt } = await aRequest();
  await drive(2);
  await drive(1, { distractionScore: null });

  expect(await weeksAt(WEEK_CLOSED)).toMatchObject([{ safetyScore: 10, distractionScore: null }]);
});

test('a week of two trips has no figure at all', async () => {
  const { drive, weeksAt } = await aRequest();
  await drive(2);

  const [week] = await weeksAt(WEEK_CLOSED);

  expect(Object.values(week).filter((value) => value !== null)).toEqual(['2027-01-04']);
});

test('“this week” is the driver’s, though it is still Sunday for the company', async () => {
  const { ask, seenBy } = await aCoachedDriver();
  backend.setClock('2027-01-10T23:30:00.000Z');

  await ask({ timeZone: 'Europe/Paris' });

  expect(await seenBy()).toMatchObject([{ firstWeek: '2027-01-11' }]);
});

test('a new request does not bring back the weeks of a stopped one', async () => {
  const { ask, stop, weeksAt } = await aRequest();
  await weeksAt(WEEK_CLOSED);

  await stop();
  await ask({ requestId: randomUUID() });

  expect(await weeksAt(WEEK_CLOSED)).toEqual([]);
});

test('after stopping, the manager has nothing and the driver keeps the notes', async () => {
  const { answer, stop, seenBy, readOwn } = await aRequest();
  await answer('Leave a longer gap.');

  await stop();

  expect(await seenBy()).toEqual([]);
  expect((await answer('And look ahead.')).status).toBe(404);
  expect(await readOwn()).toMatchObject([{ notes: [{ text: 'Leave a longer gap.' }] }]);
});

test('a request that arrives after its own stopping shares nothing', async () => {
  const { ask, stop, seenBy } = await aCoachedDriver();

  await stop();
  await ask();

  expect(await seenBy()).toEqual([]);
});

test('a second request is refused while one is open', async () => {
  const { ask } = await aRequest();

  expect((await ask()).status).toBe(200);
  expect((await ask({ requestId: randomUUID() })).status).toBe(409);
});

test('a colleague cannot stop a request', async () => {
  const { id, manager, seenBy } = await aRequest();

  await backend.as(manager).delete(`/help-requests/${id}`);

  expect(await seenBy()).toHaveLength(1);
});

test('a note sent twice at once is one note, on one line', async () => {
  const { answer, readOwn } = await aRequest();

  await Promise.all([answer('Look ahead.\r\nThanks'), answer('Look ahead.\r\nThanks')]);

  expect((await readOwn())[0].notes).toMatchObject([
    { text: 'Look ahead. Thanks', authorName: 'Morgan Manager', createdAt: TEST_NOW },
  ]);
});

test('a limited manager has a request only while its driver is in their team', async () => {
  const { manager, driver, seenBy, answer } = await aRequest();
  await changeUser(manager, { managedTeamIds: [driver.teamId] });
  expect(await seenBy()).toHaveLength(1);

  await changeUser(driver, { teamId: null });

  expect(await seenBy()).toEqual([]);
  expect((await answer('Hello')).status).toBe(404);
});

test('a manager is not given their own request', async () => {
  const { driver, seenBy } = await aRequest();

  await changeUser(driver, { role: 'manager' });

  expect(await seenBy(driver)).toEqual([]);
});

test('a deactivated driver, who cannot stop it, shares nothing', async () => {
  const { driver, seenBy } = await aRequest();

  await changeUser(driver, { status: 'deactivated' });

  expect(await seenBy()).toEqual([]);
});

test('erasing the driver erases the request', async () => {
  const { driver, answer, weeksAt, seenBy } = await aRequest();
  await answer('Hello');
  await weeksAt(WEEK_CLOSED);

  await backend.as(driver).post('/me/deletion');

  expect(await seenBy()).toEqual([]);
});

test('erasing a manager erases their notes, and leaves the request', async () => {
  const { manager, answer, readOwn } = await aRequest();
  await answer('Hello');

  await backend.as(manager).post('/me/deletion');

  expect(await readOwn()).toMatchObject([{ stoppedAt: null, notes: [] }]);
});

test('a note is in both exports, and neither names the other person', async () => {
  const { manager, driver, answer } = await aRequest();
  await answer('Leave a longer gap.');

  for (const [user, other] of [
    [manager, driver],
    [driver, manager],
  ]) {
    const files = await exportedFiles(backend.as(user));
    const account = String(files.find(({ name }) => name === 'account.json').bytes);
    expect(account).toContain('Leave a longer gap.');
    expect(account).not.toContain(other.id);
  }
});
