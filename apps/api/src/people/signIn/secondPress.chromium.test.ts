import { SIGN_IN_CLIENT } from '@fleet/domain';
import { decodeJwt } from 'jose';
import type { Page } from 'playwright-core';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../../../../tools/chromium.ts';
import { prepareSignIn } from '../../../test/signInOverHttp.ts';
import { newAddress, useTestOffice } from '../../../test/useTestOffice.ts';

const WEAK_SIGNAL = { offline: false, latency: 700, downloadThroughput: -1, uploadThroughput: -1 };

const office = await useTestOffice();
const browser = await launchChromium();
afterAll(() => browser.close());

async function typeCode(url: string, email: string) {
  const page = await browser.newPage();
  onTestFinished(() => page.close());
  await page.goto(url);
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').fill(office.mailbox.latestCode(email));
  return page;
}

async function redirectToApp(page: Page) {
  const request = await page.waitForRequest((sent) =>
    sent.url().startsWith(SIGN_IN_CLIENT.redirectUrl),
  );
  return { url: new URL(request.url()) };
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

test.each(['Grant', 'AuthorizationCode'])(
  'a second press signs a driver in to the app, once the first has made its %s',
  async (kind) => {
    const { id: userId, email } = await office.addDriver();
    const { authorizeUrl, exchange } = await prepareSignIn(office.url);
    const page = await typeCode(authorizeUrl.href, email);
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
  const { authorizeUrl, exchange } = await prepareSignIn(office.url);
  const page = await typeCode(authorizeUrl.href, email);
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
  const page = await typeCode(`${office.url}/admin`, email);
  const nextPage = page.waitForEvent('framenavigated');

  await pressTwice(
    page,
    office.db.selectFrom('signInCodes').where((eb) => eb.and({ email, used: true })),
  );

  expect((await nextPage).url()).toBe(`${office.url}/admin/companies`);
});
