import { MINUTE_MS } from '@fleet/domain';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../../../../test/createTestDatabase.ts';
import { addDriver } from '../../../../test/people.ts';
import { beginSignIn } from '../../../../test/signInOverHttp.ts';
import { startHttpApi } from '../../../../test/startHttpApi.ts';
import { eraseUser } from '../../../account/eraseUser.ts';

const WRONG_CODE = '000000';

let nextCode = 731_001;
const database = await createTestDatabase();
const { db } = database;
const api = await startHttpApi(database, { newSignInCode: () => String(nextCode++) });
afterAll(() => api.stop().then(database.drop));
afterEach(() => vi.useRealTimers());

async function askForCode(address?: string) {
  const email = address ?? (await addDriver(db)).email;
  const attempt = await beginSignIn(api.url);
  const page = await attempt.enterAddress(email);
  return { attempt, email, page, code: api.mailbox.latestCode(email) };
}

function isSignedIn(page) {
  return page.url.searchParams.has('code');
}

test('a wrong code is named as wrong', async () => {
  const { attempt } = await askForCode();

  expect((await attempt.enterCode(WRONG_CODE)).html).toContain('That code is not right');
});

test('the fifth try can still be right', async () => {
  const { attempt, code } = await askForCode();
  for (let tries = 0; tries < 4; tries++) await attempt.enterCode(WRONG_CODE);

  expect(isSignedIn(await attempt.enterCode(code))).toBe(true);
});

test('after five wrong tries the right code is refused', async () => {
  const { attempt, code } = await askForCode();
  for (let tries = 0; tries < 5; tries++) await attempt.enterCode(WRONG_CODE);

  expect((await attempt.enterCode(code)).html).toContain('Too many wrong tries');
});

test('a half-typed code costs no try', async () => {
  const { attempt, code } = await askForCode();
  for (let tries = 0; tries < 5; tries++) await attempt.enterCode('731');

  expect(isSignedIn(await attempt.enterCode(code))).toBe(true);
});

test('a code pasted with spaces works', async () => {
  const { attempt, code } = await askForCode();

  expect(isSignedIn(await attempt.enterCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`))).toBe(true);
});

test('a code works after nine minutes', async () => {
  const { attempt, code } = await askForCode();

  vi.setSystemTime(Date.now() + 9 * MINUTE_MS);

  expect(isSignedIn(await attempt.enterCode(code))).toBe(true);
});

test('a code has expired after ten minutes', async () => {
  const { attempt, code } = await askForCode();

  vi.setSystemTime(Date.now() + 10 * MINUTE_MS);

  expect((await attempt.enterCode(code)).html).toContain('That code has expired');
});

test('going back to send a used code again signs nobody in', async () => {
  const { attempt, code } = await askForCode();
  await attempt.exchange(await attempt.enterCode(code));

  expect((await attempt.enterCode(code)).html).toContain('This sign-in is no longer open');
});

test('a code works only in the attempt that asked for it', async () => {
  const first = await askForCode();
  const second = await askForCode(first.email);

  expect((await second.attempt.enterCode(first.code)).html).toContain('That code is not right');
});

test('a new code replaces the earlier one', async () => {
  const { attempt, email, code } = await askForCode();

  await attempt.enterAddress(email);

  expect(isSignedIn(await attempt.enterCode(code))).toBe(false);
  expect(isSignedIn(await attempt.enterCode(api.mailbox.latestCode(email)))).toBe(true);
});

test('a code for one address does not prove the address entered after it', async () => {
  const { attempt, code } = await askForCode();

  await attempt.enterAddress((await addDriver(db)).email);

  expect(isSignedIn(await attempt.enterCode(code))).toBe(false);
});

test('the page is the same for an address with an account and one without', async () => {
  const withoutNames = ({ page, attempt, email }) =>
    page.html
      .replaceAll(email, '')
      .replaceAll(attempt.firstPage.url.pathname, '')
      .replace(/name="formId" value=".*?"/, '');

  const known = await askForCode();
  const unknown = await askForCode('stranger@elsewhere.example');

  expect(withoutNames(unknown)).toBe(withoutNames(known));
});

test.each([
  'dana',
  'dana@acme',
  'dana@acme.example, sam@acme.example',
  'dana@acme.example\r\nBcc: sam@acme.example',
  `${'d'.repeat(250)}@acme.example`,
])('%j is not taken for an address', async (typed) => {
  const attempt = await beginSignIn(api.url);

  expect((await attempt.enterAddress(typed)).html).toContain('Enter an e-mail address');
});

test('what was typed comes back as text, never as markup', async () => {
  const attempt = await beginSignIn(api.url);

  const page = await attempt.enterAddress('"><b>dana');

  expect(page.html).toContain('value="&quot;&gt;&lt;b&gt;dana"');
});

test('when the mail server is down, the page says so and keeps the address', async () => {
  const withoutMail = await startHttpApi(database);
  onTestFinished(withoutMail.stop);
  await withoutMail.mailbox.stop();
  const attempt = await beginSignIn(withoutMail.url);

  const page = await attempt.enterAddress('dana@acme.example');

  expect(page.html).toContain('The e-mail could not be sent');
  expect(page.html).toContain('value="dana@acme.example"');
});

test('someone who asks too often is told how long to wait, and their last code works', async () => {
  const { attempt, email } = await askForCode();
  for (let resends = 0; resends < 4; resends++) await attempt.enterAddress(email);

  const page = await attempt.enterAddress(email);

  expect(page).toMatchObject({ status: 429, html: expect.stringContaining('in 15 minutes') });
  expect(isSignedIn(await attempt.enterCode(api.mailbox.latestCode(email)))).toBe(true);
});

test('erasing a user removes their address from open attempts', async () => {
  const { id, email } = await addDriver(db);
  await askForCode(email);

  await eraseUser(db, id, new Date());

  expect(await db.selectFrom('signInCodes').select('email').execute()).not.toContainEqual({
    email,
  });
});
