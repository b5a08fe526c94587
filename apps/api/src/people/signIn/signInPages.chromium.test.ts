import { AxeBuilder } from '@axe-core/playwright';
import { SIGN_IN_CLIENT } from '@fleet/domain';
import { decodeJwt } from 'jose';
import type { Page } from 'playwright-core';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../../../../tools/chromium.ts';
import { prepareSignIn } from '../../../test/signInOverHttp.ts';
import { newAddress, useTestOffice } from '../../../test/useTestOffice.ts';

const SMALL_PHONE = { width: 320, height: 568 };
const WEAK_SIGNAL = { offline: false, latency: 700, downloadThroughput: -1, uploadThroughput: -1 };

const office = await useTestOffice();
const browser = await launchChromium();
afterAll(() => browser.close());

async function openSignIn(colorScheme = 'light') {
  const context = await browser.newContext({ viewport: SMALL_PHONE, colorScheme });
  onTestFinished(() => context.close());
  const page = await context.newPage();
  const { authorizeUrl, exchange } = await prepareSignIn(office.url);
  await page.goto(authorizeUrl.href);
  return { page, exchange };
}

async function enterAddress(page: Page, email: string) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.waitForURL('**/code');
}

async function enterCode(page: Page, code: string) {
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function redirectToApp(page: Page) {
  const request = await page.waitForRequest((sent) =>
    sent.url().startsWith(SIGN_IN_CLIENT.redirectUrl),
  );
  return { url: new URL(request.url()) };
}

async function typeMailedCode(page: Page, email: string) {
  await enterAddress(page, email);
  await page.getByLabel('Code').fill(office.mailbox.latestCode(email));
}

/** The second press comes once `query` finds a row, with the server's answer still on the way. */
async function pressTwice(page: Page, query) {
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', WEAK_SIGNAL);

  await page.keyboard.press('Enter');
  await expect.poll(() => query.selectAll().execute(), { timeout: 30_000 }).not.toEqual([]);
  await page.keyboard.press('Enter');
}

async function accessibilityFaults(page: Page) {
  await page.waitForLoadState();
  return (await new AxeBuilder({ page }).analyze()).violations;
}

test('the e-mailed code takes a driver back to the app, signed in', async () => {
  const driver = await office.addDriver();
  const { page, exchange } = await openSignIn();
  await enterAddress(page, driver.email);

  const redirect = redirectToApp(page);
  await enterCode(page, office.mailbox.latestCode(driver.email));

  const tokens = await exchange(await redirect);
  expect(decodeJwt(tokens.id_token).sub).toBe(driver.id);
  // Chromium reports here whatever the content security policy blocked.
  expect((await page.consoleMessages()).map((message) => message.text())).toEqual([]);
});

test('“Change address” offers the mistyped address for correction', async () => {
  const { page } = await openSignIn();
  await enterAddress(page, 'dana@acne.example');

  await page.getByRole('link', { name: 'Change address' }).click();

  expect(await page.getByLabel('Work e-mail').inputValue()).toBe('dana@acne.example');
});

test('“Send a new code” mails another and says so', async () => {
  const { page } = await openSignIn();
  await enterAddress(page, 'sam@acme.example');

  await page.getByRole('button', { name: 'Send a new code' }).click();

  expect(await page.getByRole('status').textContent()).toContain('A new code is on its way');
  expect(office.mailbox.messages.filter(({ to }) => to === 'sam@acme.example')).toHaveLength(2);
});

test('the browser sends an international domain as it was typed', async () => {
  const { page } = await openSignIn();

  await enterAddress(page, 'dana@straße.example');

  expect(office.mailbox.messages[0].to).toBe('dana@straße.example');
});

test('a long address does not widen the page of a small phone', async () => {
  const { page } = await openSignIn();

  await enterAddress(page, `${'maximiliana'.repeat(5)}@acme.example`);

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(SMALL_PHONE.width);
});

test.each(['light', 'dark'])('both pages pass axe in %s mode', async (colorScheme) => {
  const { page } = await openSignIn(colorScheme);
  expect(await accessibilityFaults(page)).toEqual([]);

  await enterAddress(page, 'alex@acme.example');
  await enterCode(page, '12');
  await page.getByRole('alert').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
});

test.each(['Grant', 'AuthorizationCode'])(
  'a second press signs a driver in to the app, once the first has made its %s',
  async (kind) => {
    const { id: userId, email } = await office.addDriver();
    const { page, exchange } = await openSignIn();
    await typeMailedCode(page, email);
    const toApp = redirectToApp(page);

    await pressTwice(
      page,
      office.db.selectFrom('oauthRecords').where((eb) => eb.and({ userId, kind })),
    );

    const tokens = await exchange(await toApp);
    expect(decodeJwt(tokens.id_token).sub).toBe(userId);
  },
);

test('a second press opens the app again, when the first did not get there', async () => {
  const { id, email } = await office.addDriver();
  const { page, exchange } = await openSignIn();
  await typeMailedCode(page, email);
  await Promise.all([redirectToApp(page), page.keyboard.press('Enter')]);

  const [redirect] = await Promise.all([
    redirectToApp(page),
    page.evaluate('document.forms[0].requestSubmit()'),
  ]);

  expect(decodeJwt((await exchange(redirect)).id_token).sub).toBe(id);
});

test('a second press signs an operator in to the back office', async () => {
  const email = newAddress();
  await office.db.insertInto('administrators').values({ email }).execute();
  const { page } = await openSignIn();
  await page.goto(`${office.url}/admin`);
  await typeMailedCode(page, email);
  const nextPage = page.waitForEvent('framenavigated');

  await pressTwice(
    page,
    office.db.selectFrom('signInCodes').where((eb) => eb.and({ email, used: true })),
  );

  expect((await nextPage).url()).toBe(`${office.url}/admin/companies`);
});
