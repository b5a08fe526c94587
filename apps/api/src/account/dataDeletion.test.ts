import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { toUpload } from '../../dev/uploadDrive.ts';
import { countStalledQueries } from '../../test/countStalledQueries.ts';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { addHelpRequest } from '../../test/helpRequests.ts';
import { TEST_NOW } from '../../test/useTestBackend.ts';
import { officeBrowser, useTestOffice } from '../../test/useTestOffice.ts';
import { coachBatch } from '../progress/coaching/coachAllDrivers.ts';
import { applyRetention } from './applyRetention.ts';
import { eraseUser } from './eraseUser.ts';
import { forgetEverywhere } from './forgetAddress.ts';

const backend = await useTestOffice();
const { db } = backend;
const { chunks } = toUpload(SHORT_DRIVE.samples(), SHORT_DRIVE.period());

/** Starts `work` before the erasure is committed, and commits once `work` is waiting for it. */
async function whileErasing(user, work) {
  const deletion = await db.startTransaction().execute();
  await eraseUser(deletion, user.id, new Date());
  const result = work();
  await expect.poll(() => countStalledQueries(db), { timeout: 30_000 }).toBe(1);
  await deletion.commit().execute();
  return result;
}

/** Searches the text of every row of every table, the job queue's included. */
async function tablesMentioning(...traces: string[]) {
  const tables = await sql`
    select format('%I.%I', schemaname, tablename)::regclass::text as name
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema') order by name
  `.execute(db);
  const found = [];
  for (const { name } of tables.rows) {
    const matches = sql`select from ${sql.table(name)} as t where (t.*)::text ~ ${traces.join('|')}`;
    if ((await matches.execute(db)).rows.length > 0) found.push(name);
  }
  return found;
}

async function aUserOfEveryFeature() {
  const user = await backend.addManager({ displayName: 'Zenobia Quill', alias: 'Zephyr' });
  const phone = backend.as(user);
  await backend.signIn(user.email);
  await backend.addVehicle(user, { plate: 'ZQ70 ZEN' });
  await phone.put(`/challenges/${(await backend.addChallenge(user)).id}/entry`);
  for (let count = 0; count < 5; count++) await backend.addScoredTrip(user);
  const trip = await backend.addDrive(user, SHORT_DRIVE);
  const dispute = { eventId: trip.events[0].id, reason: 'avoided_hazard' };
  await phone.post(`/trips/${trip.id}/disputes`, dispute);
  await phone.delete(`/trips/${(await backend.addScoredTrip(user)).id}`);
  const line = { vehicleId: null, recordedKm: 0, correctionKm: 5, reason: 'Flat battery' };
  await phone.put('/mileage/2026-12', { replaces: 0, lines: [line] });
  await phone.put('/me/recording-health', { isHealthy: true });
  const won = await backend.addChallenge(user);
  const prize = { userId: user.id, challengeId: won.id, claimedAt: won.endsAt };
  await db.insertInto('prizes').values(prize).execute();
  const week = { userId: user.id, weekStart: '2027-01-04' };
  await addHelpRequest(db, user, week.weekStart);
  await db.insertInto('sharedWeeks').values(week).execute();
  await db
    .insertInto('pooledWeeks')
    .values({ ...week, lastTripAt: TEST_NOW })
    .execute();
  await db
    .insertInto('withdrawnEntries')
    .values({ userId: user.id, challengeId: won.id, withdrawnAt: TEST_NOW })
    .execute();
  await db
    .insertInto('weeklyMails')
    .values({ userId: user.id, isOn: true, locale: 'en' })
    .execute();
  const office = await appearInBackOffice(user);
  return {
    phone,
    ...office,
    traces: [user.id, user.email, 'Zenobia', 'Zephyr', 'ZQ70 ZEN', trip.id],
  };
}

/** The user administers their company, is in a previewed file, and has mail waiting. */
async function appearInBackOffice({ id, companyId, email, displayName }) {
  const company = `/admin/companies/${companyId}`;
  const page = `${company}/people/${id}`;
  const operator = await backend.anOperator();
  await operator.post(`${company}/administrators`, { email });
  const ownBrowser = officeBrowser(backend);
  await ownBrowser.signIn(email);
  await ownBrowser.upload(`${company}/import`, `Name,Email\n${displayName},${email}`);
  await ownBrowser.post(`${page}/resend`);
  await ownBrowser.post(`${page}/role`, { role: 'driver' });
  return { operator, email, page };
}

async function eraseAsOperator({ operator, email, page }) {
  await forgetEverywhere(db, email);
  await operator.post(`${page}/erase`);
}

test.each([
  ['from the app', ({ phone }) => phone.post('/me/deletion')],
  ['by an operator, after `remove-admin --erase`', eraseAsOperator],
])('a deletion %s leaves nothing in any table but the dated marker', async (_way, erase) => {
  const { traces, ...ways } = await aUserOfEveryFeature();
  const withUserColumn = (await db.introspection.getTables())
    .filter(({ isView, columns }) => !isView && columns.some(({ name }) => name === 'user_id'))
    .map(({ name }) => name);
  expect(await tablesMentioning(...traces)).toEqual(
    expect.arrayContaining([...withUserColumn, 'administrators', 'audit_entries']),
  );

  await erase(ways);

  expect(await tablesMentioning(...traces)).toEqual(['erased_refresh_tokens', 'erased_users']);
});

test('an operator who asks for deletion is erased as an operator too', async () => {
  const operator = await backend.anOperator();
  await operator.post(`${(await backend.aCompany()).path}/settings/suspend`);
  const driver = await backend.addDriver({ email: operator.email });

  await backend.as(driver).post('/me/deletion');

  expect(await tablesMentioning(driver.email)).toEqual([]);
});

test('someone who asks for deletion is erased from a company that they once administered', async () => {
  const { admin, path } = await backend.aCompany();
  await admin.post(`${path}/settings`, { routeRetentionMonths: '24' });
  await (await backend.anOperator()).post(`${path}/administrators/${admin.id}/remove`);
  const driver = await backend.addDriver({ email: admin.email });

  await backend.as(driver).post('/me/deletion');

  expect(await tablesMentioning(driver.email)).toEqual([]);
});

test('a deletion is confirmed with its time', async () => {
  const phone = backend.as(await backend.addDriver());

  expect((await phone.post('/me/deletion')).body).toEqual({ deletionRequestedAt: TEST_NOW });
});

test('a deletion whose reply was lost is confirmed by the next call', async () => {
  const phone = backend.as(await backend.addDriver());
  await phone.post('/me/deletion');

  expect(await phone.post('/me/deletion')).toMatchObject({
    status: 410,
    body: { code: 'account_deleted' },
  });
});

test.each([
  ['POST', `/trips/${randomUUID()}/chunks?seq=0`, chunks[0]],
  ['DELETE', `/trips/${randomUUID()}`, undefined],
  ['PUT', '/me/recording-health', { isHealthy: true }],
])(
  'a %s that was let in just before the deletion brings nothing back',
  async (method, path, body) => {
    const driver = await backend.addDriver();

    const reply = await whileErasing(driver, () => backend.as(driver).call(method, path, body));

    expect(reply.body.code).toBe('account_deleted');
    expect(await tablesMentioning(driver.id)).toEqual(['erased_users']);
  },
);

test.each([
  ['retention', applyRetention],
  ['coaching', coachBatch],
])('the %s job passes over a driver who is erased while it runs', async (_name, task) => {
  const driver = await backend.addDriver();
  const helpers = { abortSignal: new AbortController().signal };

  const run = whileErasing(driver, () => task(backend.services, { userIds: [driver.id] }, helpers));

  await expect(run).resolves.toBeUndefined();
});

test('an analysis that is under way during the deletion brings nothing back', async () => {
  const driver = await backend.addDriver();
  backend.setContext({ weather: () => eraseUser(db, driver.id, new Date()).then(() => 'clear') });

  await backend.sendDrive(driver, SHORT_DRIVE);
  await backend.finishJobs();

  expect(await tablesMentioning(driver.id)).toEqual(['erased_users']);
});

test('a challenge outlives the manager who made it', async () => {
  const manager = await backend.addManager();
  const colleague = await backend.addDriver({ companyId: manager.companyId });
  const { id } = await backend.addChallenge(manager);

  await backend.as(manager).post('/me/deletion');

  expect(await backend.as(colleague).read('/challenges')).toMatchObject([{ id }]);
});
