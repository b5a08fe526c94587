import { DAY_MS } from '@fleet/domain';
import { decodeJwt } from 'jose';
import { refreshTokenGrant } from 'openid-client';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../../../../test/createTestDatabase.ts';
import { addDriver } from '../../../../test/people.ts';
import {
  prepareSignIn,
  refreshOverHttp,
  signOutOverHttp,
} from '../../../../test/signInOverHttp.ts';
import { aSigningKey } from '../../../../test/signInStandIn.ts';
import { startHttpApi } from '../../../../test/startHttpApi.ts';
import { eraseUser } from '../../../account/eraseUser.ts';
import { dropSpentSignIns } from '../dropSpentSignIns.ts';
import { REFRESHES_AN_HOUR } from './countRefresh.ts';

const database = await createTestDatabase();
const { db, pool } = database;
const api = await startHttpApi(database);
afterAll(() => api.stop().then(database.drop));
afterEach(() => vi.useRealTimers());
// A test that moved the clock leaves counts from the future.
afterEach(() => db.deleteFrom('rateLimits').execute());

const REFUSED = { status: 400, error: 'invalid_grant' };

async function signedInDriver() {
  const driver = await addDriver(db);
  return { driver, tokens: await api.signIn(driver.email) };
}

function refresh({ refresh_token }) {
  return refreshOverHttp(api.url, refresh_token);
}

async function letDaysPass(days: number) {
  vi.setSystemTime(Date.now() + days * DAY_MS);
  await dropSpentSignIns(api.services);
}

function recordsOf({ id }) {
  return db.selectFrom('oauthRecords').selectAll().where('userId', '=', id).execute();
}

test('a standard client can refresh, and gets a new refresh token', async () => {
  const { driver, tokens } = await signedInDriver();
  const { client } = await prepareSignIn(api.url);

  const renewed = await refreshTokenGrant(client, tokens.refresh_token);

  expect(renewed.claims()).toMatchObject({ sub: driver.id });
  expect(renewed.refresh_token).not.toBe(tokens.refresh_token);
});

test('a refresh carries a change of role', async () => {
  const { driver, tokens } = await signedInDriver();
  await db.updateTable('users').set({ role: 'manager' }).where('id', '=', driver.id).execute();

  const renewed = await refresh(tokens);

  expect(decodeJwt(renewed.access_token).roles).toEqual(['manager']);
});

test('a phone that lost two replies in a row stays signed in', async () => {
  const { tokens } = await signedInDriver();
  await refresh(tokens);
  await refresh(tokens);

  const renewed = await refresh(tokens);

  expect(await refresh(renewed)).toMatchObject({ status: 200 });
});

test('a phone that lost a reply and then stayed offline for a month stays signed in', async () => {
  const { tokens } = await signedInDriver();
  await refresh(tokens);

  await letDaysPass(30);

  expect(await refresh(tokens)).toMatchObject({ status: 200 });
});

test('replaying a token whose successor was used ends that sign-in', async () => {
  const { tokens } = await signedInDriver();
  const newest = await refresh(await refresh(tokens));

  expect(await refresh(tokens)).toMatchObject(REFUSED);
  expect(await refresh(newest)).toMatchObject(REFUSED);
});

test('two holders of one token cannot both carry on', async () => {
  const { tokens } = await signedInDriver();
  const first = await refresh(tokens);
  const second = await refresh(tokens);

  await refresh(first);

  expect(await refresh(second)).toMatchObject(REFUSED);
});

test('a sign-in that is used every 89 days lasts for years', async () => {
  let { tokens } = await signedInDriver();

  for (let quarter = 0; quarter < 8; quarter++) {
    await letDaysPass(89);
    tokens = await refresh(tokens);
  }

  expect(tokens).toMatchObject({ status: 200 });
});

test('a sign-in that was unused for over 90 days has ended', async () => {
  const { tokens } = await signedInDriver();

  vi.setSystemTime(Date.now() + 91 * DAY_MS);

  expect(await refresh(tokens)).toMatchObject(REFUSED);
});

test('nothing is kept of a sign-in that has run out', async () => {
  const { driver } = await signedInDriver();

  await letDaysPass(91);

  expect(await recordsOf(driver)).toEqual([]);
  expect(await db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
  expect(await db.selectFrom('rateLimits').selectAll().execute()).toEqual([]);
});

test('superseded tokens are dropped after a week', async () => {
  const { driver, tokens } = await signedInDriver();
  await refresh(await refresh(await refresh(tokens)));

  await letDaysPass(8);

  const kept = (await recordsOf(driver)).filter(({ kind }) => kind === 'RefreshToken');
  expect(kept.map(({ rotations }) => rotations).sort()).toEqual([2, 3]);
});

test('signing out ends the sign-in', async () => {
  const { tokens } = await signedInDriver();

  await signOutOverHttp(api.url, tokens.refresh_token);

  expect(await refresh(tokens)).toMatchObject(REFUSED);
});

test('signing out on one phone leaves the other signed in', async () => {
  const { driver, tokens } = await signedInDriver();
  const otherPhone = await api.signIn(driver.email);

  await signOutOverHttp(api.url, tokens.refresh_token);

  expect(await refresh(otherPhone)).toMatchObject({ status: 200 });
});

test('a refresh says that the company is suspended', async () => {
  const { driver, tokens } = await signedInDriver();

  await pool.query(`update companies set status = 'suspended' where id = $1`, [driver.companyId]);

  expect(await refresh(tokens)).toEqual({ ...REFUSED, error_description: 'company_suspended' });
});

test('a refresh says that the driver was deactivated', async () => {
  const { driver, tokens } = await signedInDriver();

  await pool.query(`update users set status = 'deactivated' where id = $1`, [driver.id]);

  expect(await refresh(tokens)).toEqual({ ...REFUSED, error_description: 'account_inactive' });
});

test('a refresh says that the account was deleted, even a year later', async () => {
  const { driver, tokens } = await signedInDriver();
  await eraseUser(db, driver.id, new Date());

  await letDaysPass(365);

  expect(await refresh(tokens)).toEqual({ ...REFUSED, error_description: 'account_deleted' });
});

test.each(['oauth_records', 'users'])('a failure to read %s signs nobody out', async (table) => {
  const { tokens } = await signedInDriver();

  await pool.query(`alter table ${table} rename to out_of_reach`);
  const duringFailure = await refresh(tokens);
  await pool.query(`alter table out_of_reach rename to ${table}`);

  expect(duringFailure).toMatchObject({ status: 500, error: 'server_error' });
  expect(await refresh(tokens)).toMatchObject({ status: 200 });
});

test('refreshes without end are slowed, and sign nobody out', async () => {
  let { tokens } = await signedInDriver();
  for (let count = 0; count < REFRESHES_AN_HOUR; count++) tokens = await refresh(tokens);

  expect(await refresh(tokens)).toMatchObject({ status: 429, error: 'slow_down' });
  await letDaysPass(1);
  expect(await refresh(tokens)).toMatchObject({ status: 200 });
});

test('replacing every signing key signs nobody out', async () => {
  const { tokens } = await signedInDriver();

  const rekeyed = await startHttpApi(database, { signingKeys: [aSigningKey()] });
  onTestFinished(rekeyed.stop);

  expect(await refreshOverHttp(rekeyed.url, tokens.refresh_token)).toMatchObject({ status: 200 });
});

test('the database holds no refresh token', async () => {
  const { driver, tokens } = await signedInDriver();

  expect(JSON.stringify(await recordsOf(driver))).not.toContain(tokens.refresh_token);
});
