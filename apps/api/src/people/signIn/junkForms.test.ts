import { randomUUID } from 'node:crypto';
import { SIGN_IN_CLIENT, SIGN_IN_PATHS } from '@fleet/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { httpBrowser } from '../../../test/httpBrowser.ts';
import { asText, junk } from '../../../test/junk.ts';
import { beginSignIn } from '../../../test/signInOverHttp.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();
const { url } = backend;

/** Posts the form again and again, with junk in one of its fields. */
function expectJunkToBeSurvived(browser, address, fields) {
  const field = fc.constantFrom(...Object.keys(fields));
  const holds = fc.asyncProperty(field, junk, async (name, value) => {
    const page = await browser.submit(address, { ...fields, [name]: asText(value) });
    expect(page.status).toBeLessThan(500);
  });
  return fc.assert(holds);
}

const SIGN_INS = [
  ['the app', async (browser) => (await beginSignIn(url, browser)).firstPage],
  ['the back office', (browser) => browser.open(`${url}/admin/sign-in`)],
];

test.each(SIGN_INS)('the address form of %s survives junk', async (_name, openFirstPage) => {
  const browser = httpBrowser({ origin: url });
  const addressPage = await openFirstPage(browser);

  await expectJunkToBeSurvived(browser, addressPage.url, { email: 'dana@acme.example' });
});

test.each(SIGN_INS)('the code form of %s survives junk', async (_name, openFirstPage) => {
  const browser = httpBrowser({ origin: url });
  const addressPage = await openFirstPage(browser);
  const codePage = await browser.submit(addressPage.url, { email: `${randomUUID()}@acme.example` });

  expect(codePage.url.pathname).toMatch(/\/code$/);
  await expectJunkToBeSurvived(browser, codePage.url, { code: '123456' });
});

test.each([
  ['a refresh', 'token', (token) => ({ grant_type: 'refresh_token', refresh_token: token })],
  ['a sign-out', 'logout', (token) => ({ token, token_type_hint: 'refresh_token' })],
  [
    'the exchange of a code',
    'token',
    (token) => ({
      grant_type: 'authorization_code',
      code: token,
      code_verifier: token,
      redirect_uri: SIGN_IN_CLIENT.redirectUrl,
    }),
  ],
])('%s survives junk', async (_name, path, fieldsWith) => {
  const { refresh_token } = await backend.signIn((await backend.addDriver()).email);
  const fields = { client_id: SIGN_IN_CLIENT.clientId, ...fieldsWith(refresh_token) };

  await expectJunkToBeSurvived(httpBrowser(), url + SIGN_IN_PATHS[path], fields);
});
