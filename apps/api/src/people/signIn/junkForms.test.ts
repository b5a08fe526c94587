import { randomUUID } from 'node:crypto';
import { SIGN_IN_CLIENT, SIGN_IN_PATHS } from '@fleet/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { httpBrowser } from '../../../test/httpBrowser.ts';
import { asText, junk } from '../../../test/junk.ts';
import { beginSignIn } from '../../../test/signInOverHttp.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { en } from '../../platform/pages/words/en.ts';
import { CODE_DIGITS } from './codes/signInCodes.ts';

const backend = await useTestBackend();
const { url } = backend;

/** Posts the form again and again, with junk in one of its fields. Gives all that was answered. */
async function submitJunk(submit, address, fields) {
  let answers = '';
  const field = fc.constantFrom(...Object.keys(fields));
  const holds = fc.asyncProperty(field, junk, async (name, value) => {
    const page = await submit(address, { ...fields, [name]: asText(value) });
    answers += page.html;
    expect(page.status).toBeLessThan(500);
  });
  await fc.assert(holds, { examples: Object.keys(fields).map((name) => [name, '']) });
  return answers;
}

/** A browser would get the same page whatever was wrong. */
async function submitAsApp(address, fields) {
  const reply = await fetch(address, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: reply.status, html: await reply.text() };
}

const SIGN_INS = [
  ['the app', async (browser) => (await beginSignIn(url, browser)).firstPage],
  ['the back office', (browser) => browser.open(`${url}/admin/sign-in`)],
];

test.each(SIGN_INS)('the address form of %s survives junk', async (_name, openFirstPage) => {
  const browser = httpBrowser({ origin: url });
  const addressPage = await openFirstPage(browser);

  const answers = await submitJunk(browser.submit, addressPage.url, { email: 'dana@acme.example' });

  expect(answers).toContain(en.address.malformed);
});

test.each(SIGN_INS)('the code form of %s survives junk', async (_name, openFirstPage) => {
  const browser = httpBrowser({ origin: url });
  const addressPage = await openFirstPage(browser);
  const codePage = await browser.submit(addressPage.url, { email: `${randomUUID()}@acme.example` });

  const answers = await submitJunk(browser.submit, codePage.url, { code: '123456' });

  expect(answers).toContain(en.code.malformed(CODE_DIGITS));
});

test.each([
  [
    'a refresh',
    'token',
    'invalid_grant',
    (token) => ({ grant_type: 'refresh_token', refresh_token: token }),
  ],
  [
    'a sign-out',
    'logout',
    "missing required parameter 'token'",
    (token) => ({ token, token_type_hint: 'refresh_token' }),
  ],
  [
    'the exchange of a code',
    'token',
    'invalid_grant',
    (token) => ({
      grant_type: 'authorization_code',
      code: token,
      code_verifier: token,
      redirect_uri: SIGN_IN_CLIENT.redirectUrl,
    }),
  ],
])('%s survives junk', async (_name, path, refusal, fieldsWith) => {
  const { refresh_token } = await backend.signIn((await backend.addDriver()).email);
  const fields = { client_id: SIGN_IN_CLIENT.clientId, ...fieldsWith(refresh_token) };

  const answers = await submitJunk(submitAsApp, url + SIGN_IN_PATHS[path], fields);

  expect(answers).toContain(refusal);
});
