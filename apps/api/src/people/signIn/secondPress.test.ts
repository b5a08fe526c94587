import { MINUTE_MS } from '@fleet/domain';
import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';
import { beginSignIn, refreshOverHttp } from '../../../test/signInOverHttp.ts';
import { TEST_NOW } from '../../../test/useTestBackend.ts';
import { officeBrowser, useTestOffice } from '../../../test/useTestOffice.ts';

const office = await useTestOffice();

const TWO_PRESSES = [
  ['in sequence', async (press) => [await press(), await press()]],
  ['at once', (press) => Promise.all([press(), press()])],
];

describe('in the app', () => {
  async function onCodePage(fields = {}) {
    const { email } = await office.addDriver(fields);
    const attempt = await beginSignIn(office.url);
    await attempt.enterAddress(email);
    return { ...attempt, email, press: () => attempt.enterCode(office.mailbox.latestCode(email)) };
  }

  test.each(TWO_PRESSES)('the second of two presses %s signs in', async (_name, twice) => {
    const { email, press, exchange } = await onCodePage();

    const [first, second] = await twice(press);

    expect(first.url.searchParams.has('code')).toBe(true);
    expect(decodeJwt((await exchange(second)).id_token)).toMatchObject({ email });
  });

  test.each(TWO_PRESSES)('two presses %s make one sign-in', async (_name, twice) => {
    const { press, exchange } = await onCodePage();
    const [first, second] = await twice(press);

    const { refresh_token } = await exchange(first);

    await expect(exchange(second)).rejects.toMatchObject({ error: 'invalid_grant' });
    expect((await refreshOverHttp(office.url, refresh_token)).status).toBe(200);
  });

  test('a second press brings the app the same refusal', async () => {
    const { press } = await onCodePage({ status: 'deactivated' });
    await press();

    expect((await press()).url.searchParams.get('error_description')).toBe('account_inactive');
  });
});

describe('in the back office', () => {
  function post(path, cookie, fields = {}) {
    const headers = { origin: office.url, cookie };
    const body = new URLSearchParams(fields);
    return fetch(office.url + path, { method: 'POST', redirect: 'manual', headers, body });
  }

  const cookieIn = (reply, name) => reply.headers.get('set-cookie')?.match(`${name}=[^;]+`)?.[0];

  /** The browser drops each answer, as on a double click. A press gives its session cookie. */
  async function withAnswersLost() {
    const { email } = await office.anOperator();
    const attempt = cookieIn(await post('/admin/sign-in', '', { email }), 'office-attempt');
    return async (code = office.mailbox.latestCode(email)) =>
      cookieIn(await post('/admin/sign-in/code', attempt, { code }), 'office-session');
  }

  test.each(TWO_PRESSES)('both of two presses %s sign in', async (_name, twice) => {
    const [browser, { email }] = [officeBrowser(office), await office.anOperator()];
    await browser.post('/admin/sign-in', { email });
    const code = office.mailbox.latestCode(email);

    const pages = await twice(() => browser.post('/admin/sign-in/code', { code }));

    expect(pages.map(({ url }) => url.pathname)).toEqual(['/admin/companies', '/admin/companies']);
  });

  test('a second press gets the session that the first began', async () => {
    const press = await withAnswersLost();

    const [first, second] = [await press(), await press()];

    expect(first).toBeDefined();
    expect(second).toBe(first);
  });

  test('a second press needs the right code too', async () => {
    const press = await withAnswersLost();
    await press();
    const { code } = office.mailbox.messages[0];

    expect(await press(code === '000000' ? '111111' : '000000')).toBeUndefined();
  });

  test('a code that was just used in the app begins no session', async () => {
    const { email } = await office.anOperator();
    const inApp = await beginSignIn(office.url);
    await inApp.enterAddress(email);
    const code = office.mailbox.latestCode(email);
    await inApp.enterCode(code);

    const sameAttempt = `office-attempt=${inApp.firstPage.url.pathname.split('/').at(-1)}`;
    const reply = await post('/admin/sign-in/code', sameAttempt, { code });

    expect(cookieIn(reply, 'office-session')).toBeUndefined();
  });

  test('a minute after its use, a code signs nobody in', async () => {
    const press = await withAnswersLost();
    await press();

    office.setClock(new Date(Date.parse(TEST_NOW) + MINUTE_MS).toISOString());

    expect(await press()).toBeUndefined();
  });

  test('after signing out, the code signs nobody in', async () => {
    const press = await withAnswersLost();

    await post('/admin/sign-out', await press());

    expect(await press()).toBeUndefined();
  });
});
