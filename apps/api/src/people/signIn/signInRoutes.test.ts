import { ACCESS_RESERVED } from '@fleet/domain';
import * as fc from 'fast-check';
import { decodeJwt } from 'jose';
import { randomPKCECodeVerifier } from 'openid-client';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../test/createTestDatabase.ts';
import { httpBrowser } from '../../../test/httpBrowser.ts';
import { addCompany, addDriver, addManager } from '../../../test/people.ts';
import { beginSignIn, prepareSignIn } from '../../../test/signInOverHttp.ts';
import { startHttpApi } from '../../../test/startHttpApi.ts';

const database = await createTestDatabase();
const { db } = database;
const api = await startHttpApi(database);
afterAll(() => api.stop().then(database.drop));

async function enterMailedCode(browser = httpBrowser()) {
  const { email } = await addDriver(db);
  const attempt = await beginSignIn(api.url, browser);
  await attempt.enterAddress(email);
  return { attempt, redirect: await attempt.enterCode(api.mailbox.latestCode(email)) };
}

async function openAuthorizeWith(params: Record<string, string>, browser = httpBrowser()) {
  const { authorizeUrl } = await prepareSignIn(api.url);
  for (const [name, value] of Object.entries(params)) authorizeUrl.searchParams.set(name, value);
  return browser.open(authorizeUrl);
}

function fetchProfile(token: string) {
  return fetch(`${api.url}/me`, { headers: { authorization: `Bearer ${token}` } });
}

test.each(['id_token', 'access_token'])('the %s names user, company and role', async (token) => {
  const { id, email, companyId } = await addManager(db);

  const tokens = await api.signIn(email);

  expect(decodeJwt(tokens[token])).toMatchObject({ sub: id, email, companyId, roles: ['manager'] });
});

test('no cookie of an attempt has a date that a fast clock could have passed', async () => {
  const { authorizeUrl } = await prepareSignIn(api.url);

  const cookies = (await fetch(authorizeUrl, { redirect: 'manual' })).headers.getSetCookie();

  expect(cookies).not.toEqual([]);
  expect(cookies.filter((cookie) => /expires/i.test(cookie))).toEqual([]);
});

test('the access token opens the Fleet API', async () => {
  const tokens = await api.signIn((await addDriver(db)).email);

  expect((await fetchProfile(tokens.access_token)).status).toBe(200);
});

test('the ID token does not open the Fleet API', async () => {
  const tokens = await api.signIn((await addDriver(db)).email);

  expect((await fetchProfile(tokens.id_token)).status).toBe(401);
});

test('an address typed with capitals finds its account', async () => {
  const driver = await addDriver(db, { email: "sean.o'neill@acme.example" });

  const tokens = await api.signIn("Sean.O'Neill@ACME.example");

  expect(decodeJwt(tokens.id_token).sub).toBe(driver.id);
});

test('an address with no company hears that access is reserved', async () => {
  expect(await api.signIn('stranger@elsewhere.example')).toEqual({
    error: 'access_denied',
    error_description: ACCESS_RESERVED,
  });
});

test('a driver of a suspended company is denied', async () => {
  const company = await addCompany(db, { status: 'suspended' });
  const driver = await addDriver(db, { companyId: company.id });

  expect(await api.signIn(driver.email)).toEqual({
    error: 'access_denied',
    error_description: 'company_suspended',
  });
});

test('a deactivated driver is denied', async () => {
  const driver = await addDriver(db, { status: 'deactivated' });

  expect(await api.signIn(driver.email)).toEqual({
    error: 'access_denied',
    error_description: 'account_inactive',
  });
});

test('the next person on the same phone is asked for their own address', async () => {
  const browser = httpBrowser();
  await enterMailedCode(browser);

  const { firstPage } = await beginSignIn(api.url, browser);

  expect(firstPage.html).toContain('Work e-mail');
});

test('an attempt cannot be continued in another browser', async () => {
  const { firstPage } = await beginSignIn(api.url);

  const page = await httpBrowser().submit(firstPage.url, { email: 'dana@acme.example' });

  expect(page.html).toContain('start again from the app');
});

test('a second tap on “Sign in” works when the answer to the first was lost', async () => {
  const [browser, { email }] = [httpBrowser(), await addDriver(db)];
  const attempt = await beginSignIn(api.url, browser);
  const codePage = await attempt.enterAddress(email);
  const code = api.mailbox.latestCode(email);
  await browser.request(codePage.url, { method: 'POST', body: new URLSearchParams({ code }) });

  const tokens = await attempt.exchange(await attempt.enterCode(code));

  expect(decodeJwt(tokens.id_token)).toMatchObject({ email });
});

test('a network that has opened a thousand attempts is asked to wait', async () => {
  await beginSignIn(api.url);
  await db.updateTable('rateLimits').set({ hits: 1000 }).execute();
  onTestFinished(() => db.deleteFrom('rateLimits').execute());

  const { firstPage } = await beginSignIn(api.url);

  expect(firstPage).toMatchObject({ status: 429, html: expect.stringContaining('Try again in') });
});

test('an authorisation code is useless without its PKCE verifier', async () => {
  const { attempt, redirect } = await enterMailedCode();

  const exchange = attempt.exchange(redirect, { pkceCodeVerifier: randomPKCECodeVerifier() });

  await expect(exchange).rejects.toMatchObject({ error: 'invalid_grant' });
});

test('an authorisation code sent five times at once gives tokens once', async () => {
  const { attempt, redirect } = await enterMailedCode();

  const exchanges = await Promise.allSettled([1, 2, 3, 4, 5].map(() => attempt.exchange(redirect)));

  expect(exchanges.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('sign-in does not begin without PKCE', async () => {
  const page = await openAuthorizeWith({ code_challenge: '', code_challenge_method: '' });

  expect(page.url.searchParams.get('error')).toBe('invalid_request');
});

test('sign-in never returns to an address that is not the app’s', async () => {
  const page = await openAuthorizeWith({ redirect_uri: 'https://elsewhere.example/' });

  expect(page.status).toBe(400);
  expect(page.url.origin).toBe(api.url);
});

test('a forwarding header does not change the addresses that sign-in gives out', async () => {
  const headers = { 'x-forwarded-host': 'elsewhere.example' };

  const reply = await fetch(`${api.url}/.well-known/openid-configuration`, { headers });

  expect(await reply.json()).toMatchObject({ token_endpoint: `${api.url}/auth/token` });
});

test('junk in any parameter is never a server error', async () => {
  const name = fc.constantFrom('state', 'nonce', 'scope', 'client_id', 'prompt', 'resource');
  const junk = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('\0'));

  await fc.assert(
    fc.asyncProperty(name, junk, async (name, junk) => {
      const page = await openAuthorizeWith({ [name]: junk });

      expect(page.status).toBeOneOf([200, 303, 400]);
      expect(page.url.searchParams.get('error')).not.toBe('server_error');
    }),
    { numRuns: 40 },
  );
});
