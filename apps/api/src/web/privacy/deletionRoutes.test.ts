import { expect, test } from 'vitest';
import { httpBrowser } from '../../../test/httpBrowser.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { checkAccount } from '../../people/accounts.ts';

const backend = await useTestBackend();
const DELETED = { refusal: 'account_deleted' };

async function askForCode(email, language = 'en') {
  const browser = httpBrowser({ 'sec-fetch-site': 'same-origin' });
  const url = `${backend.url}/privacy/deletion/${language}`;
  await browser.submit(url, { email });
  const mail = backend.mailbox.messages.findLast(({ to }) => to === email);
  const [code] = mail.text.match(/\d{6}/);
  return { mail, code, enter: (code) => browser.submit(`${url}/code`, { code }) };
}

test('a driver with no app deletes their data with a mailed code', async () => {
  const driver = await backend.addDriver();
  const { code, enter } = await askForCode(driver.email);

  const page = await enter(code);

  expect(page.html).toContain('Your data is deleted');
  expect(await checkAccount(backend.db, driver.id)).toEqual(DELETED);
});

test('so does one whom their company has deactivated', async () => {
  const driver = await backend.addDriver({ status: 'deactivated' });
  const { code, enter } = await askForCode(driver.email);

  await enter(code);

  expect(await checkAccount(backend.db, driver.id)).toEqual(DELETED);
});

test('so does one whose company is suspended', async () => {
  const driver = await backend.addDriver();
  await backend.changeCompany(driver, { status: 'suspended' });
  const { code, enter } = await askForCode(driver.email);

  await enter(code);

  expect(await checkAccount(backend.db, driver.id)).toEqual(DELETED);
});

test('a wrong code deletes nothing', async () => {
  const driver = await backend.addDriver();
  const { code, enter } = await askForCode(driver.email);

  await enter(code === '000000' ? '111111' : '000000');

  expect(await checkAccount(backend.db, driver.id)).toHaveProperty('account');
});

test('a second tap is told what became of the first', async () => {
  const { code, enter } = await askForCode((await backend.addDriver()).email);
  await enter(code);

  expect((await enter(code)).html).toContain('pressed the button twice, your data is deleted');
});

test('only after its code does an address learn that it has no account', async () => {
  const { code, enter } = await askForCode('stranger@example.com');

  expect((await enter(code)).html).toContain('Nothing was deleted');
});

test('the mail says what its code will do, in the page’s language', async () => {
  const { mail } = await askForCode((await backend.addDriver()).email, 'fr');

  expect(mail.text).toContain('code pour supprimer votre compte');
});

test('a form from another site is refused', async () => {
  const browser = httpBrowser({ 'sec-fetch-site': 'cross-site' });

  const page = await browser.submit(`${backend.url}/privacy/deletion/en`, {
    email: 'a@example.com',
  });

  expect(page.status).toBe(403);
});
