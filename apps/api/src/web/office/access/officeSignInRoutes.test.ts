import { expect, test } from 'vitest';
import { officeBrowser, useTestOffice } from '../../../../test/useTestOffice.ts';
import { dropSpentSignIns } from '../../../people/signIn/dropSpentSignIns.ts';

const office = await useTestOffice();

function sessionsOf({ id }) {
  return office.db
    .selectFrom('officeSessions')
    .selectAll()
    .where('administratorId', '=', id)
    .execute();
}

test('an operator starts on the list of companies', async () => {
  const operator = await office.anOperator();

  expect((await operator.get('/admin')).url.pathname).toBe('/admin/companies');
});

test('an administrator starts on their company’s people', async () => {
  const { admin, path } = await office.aCompany();

  expect((await admin.get('/admin')).url.pathname).toBe(`${path}/people`);
});

test('a driver who enters their code is told to use the app', async () => {
  const driver = await office.addDriver();

  expect((await officeBrowser(office).signIn(driver.email)).text).toContain('sign in from the app');
});

test('a sign-in that cannot be read says so in the browser’s language', async () => {
  const browser = officeBrowser(office, { origin: office.url, 'accept-language': 'fr' });

  expect((await browser.upload('/admin/sign-in', '')).text).toContain('Cela n’a pas fonctionné');
});

test('a code works only in the browser that asked for it', async () => {
  const { email } = await office.anOperator();
  await officeBrowser(office).post('/admin/sign-in', { email });

  const code = office.mailbox.latestCode(email);
  const page = await officeBrowser(office).post('/admin/sign-in/code', { code });

  expect(page.url.pathname).toBe('/admin/sign-in');
});

test('signing out ends the session on the server', async () => {
  const operator = await office.anOperator();

  await operator.post('/admin/sign-out');

  expect(await sessionsOf(operator)).toEqual([]);
});

test('a session ends after twelve hours', async () => {
  const operator = await office.anOperator();

  office.setClock('2027-01-07T00:00:00Z');

  expect((await operator.get('/admin')).url.pathname).toBe('/admin/sign-in');
});

test('an ended session is dropped from the database', async () => {
  const operator = await office.anOperator();
  office.setClock('2027-01-07T00:00:01Z');

  await dropSpentSignIns(office.services);

  expect(await sessionsOf(operator)).toEqual([]);
});
