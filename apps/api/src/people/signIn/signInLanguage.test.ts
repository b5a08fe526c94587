import { SIGN_IN_PATHS } from '@fleet/domain';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../../test/createTestDatabase.ts';
import { httpBrowser } from '../../../test/httpBrowser.ts';
import { addDriver } from '../../../test/people.ts';
import { beginSignIn } from '../../../test/signInOverHttp.ts';
import { startHttpApi } from '../../../test/startHttpApi.ts';
import { newAddress, officeBrowser } from '../../../test/useTestOffice.ts';
import { addOperator } from '../../web/office/administrators/changeAdministrators.ts';
import { ATTEMPTS_PATH } from './oauth/createProvider.ts';

const database = await createTestDatabase();
const api = await startHttpApi(database);
afterAll(() => api.stop().then(database.drop));

const aBrowser = (languages = 'fr-FR') => httpBrowser({ 'accept-language': languages });

async function askForCodeInFrench() {
  const { email } = await addDriver(database.db);
  const attempt = await beginSignIn(api.url, aBrowser());
  await attempt.enterAddress(email);
  return { attempt, email };
}

test.each([
  ['fr-CA', 'fr', 'Envoyer le code'],
  ['ar,fr;q=0.8,en;q=0.5', 'fr', 'Envoyer le code'],
  ['en-GB,fr;q=0.8', 'en', 'Send code'],
  ['de-DE', 'en', 'Send code'],
  [';;q=', 'en', 'Send code'],
])('a browser that asks for "%s" signs in in %s', async (languages, language, button) => {
  const { firstPage } = await beginSignIn(api.url, aBrowser(languages));

  expect(firstPage.html).toContain(`<html lang="${language}">`);
  expect(firstPage.html).toContain(button);
});

test('a French browser is mailed its code in French', async () => {
  const { email } = await askForCodeInFrench();

  const { text } = api.mailbox.messages.find(({ to }) => to === email);

  expect(text).toContain(`Votre code de connexion est ${api.mailbox.latestCode(email)}`);
});

test('a problem with the code is told in French', async () => {
  const { attempt } = await askForCodeInFrench();

  expect((await attempt.enterCode('12')).html).toMatch(/Saisissez les 6\schiffres/);
});

test('the wait after too many codes is told in French', async () => {
  const { attempt, email } = await askForCodeInFrench();
  for (let codes = 1; codes < 5; codes++) await attempt.enterAddress(email);

  expect((await attempt.enterAddress(email)).html).toMatch(/Réessayez dans \d+\sminute/);
});

test.each([`${ATTEMPTS_PATH}/gone`, SIGN_IN_PATHS.authorize])(
  'a dead end at %s is told in French',
  async (path) => {
    expect((await aBrowser().open(api.url + path)).html).toContain('Fermez cette page');
  },
);

test('the back office stays in English after a sign-in in French', async () => {
  const email = newAddress();
  await addOperator(database.db, email);
  const browser = officeBrowser(api, { origin: api.url, 'accept-language': 'fr-FR' });

  const { url, html } = await browser.signIn(email);

  expect(url.pathname).toBe('/admin/companies');
  expect(html).toContain('<html lang="en">');
});
