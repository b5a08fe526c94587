import { expect, test } from 'vitest';
import { newAddress, useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();
const operator = await office.anOperator();

const find = (email) => operator.post('/admin/addresses', { email });
const release = ({ url, html }) =>
  operator.post(`${url.pathname}/release`, {
    shown: html.match(/name="shown" value="(.*?)"/)?.[1],
  });

async function aCompanyThatWants({ email }) {
  const { admin, path } = await office.aCompany();
  const invite = () => admin.post(`${path}/people`, { email, displayName: 'Sam', role: 'driver' });
  return { admin, path, invite };
}

const accountOf = ({ email }) =>
  office.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

test('a blocked administrator is told whom to ask, and not which company has the address', async () => {
  const { id: companyId } = await office.addCompany({ name: 'Vale Freight' });
  const { admin, path, invite } = await aCompanyThatWants(await office.addDriver({ companyId }));

  const { text } = await invite();

  expect(text).toContain('Ask an operator, listed under Administrators, to release it.');
  expect(text).not.toContain('Vale Freight');
  expect((await admin.get(`${path}/administrators`)).text).toContain(operator.email);
});

test('an operator finds the company that has an address, however it is capitalised', async () => {
  const { id: companyId } = await office.addCompany({ name: 'Vale Freight' });
  const { email } = await office.addDriver({ companyId });

  expect((await find(email.toUpperCase())).text).toContain('Vale Freight has this address');
});

test('an address that no company has is not written to the audit log', async () => {
  const email = newAddress();

  expect((await find(email)).text).toContain('No company has that address');

  const [entry] = (await operator.get('/admin/audit')).rows;
  expect(entry).toContain('an address that no company has');
  expect(entry).not.toContain(email);
});

test('a released driver starts at the next company with no trips', async () => {
  const driver = await office.addDriver();
  const trip = await office.addScoredTrip(driver);
  const { invite } = await aCompanyThatWants(driver);

  await release(await find(driver.email));
  await invite();

  const account = await accountOf(driver);
  expect(account.companyId).not.toBe(driver.companyId);
  expect((await office.as(account).get(`/trips/${trip.id}`)).status).toBe(404);
});

test('a released administrator is signed out, and can be invited elsewhere', async () => {
  const { admin } = await office.aCompany();
  const { invite } = await aCompanyThatWants(admin);

  await release(await find(admin.email));

  expect((await admin.get('/admin')).url.pathname).toBe('/admin/sign-in');
  expect((await invite()).status).toBe(200);
});

test('the company that had the address sees both steps in its log, without the address', async () => {
  const { admin, companyId, path } = await office.aCompany();

  await release(await find((await office.addDriver({ companyId })).email));

  expect((await admin.get(`${path}/audit`)).rows).toEqual([
    expect.stringContaining(`(its account was erased) ${operator.email}`),
    expect.stringContaining('Looked up which company has an erased person'),
  ]);
});

test('an old tab cannot release the address from the company that has it now', async () => {
  const driver = await office.addDriver();
  const oldTab = await find(driver.email);
  await release(oldTab);
  await (await aCompanyThatWants(driver)).invite();

  expect((await release(oldTab)).text).toContain('nothing was changed');
  expect(await accountOf(driver)).toBeDefined();
});

test('an old tab cannot erase someone who has since moved to another address', async () => {
  const { admin, companyId, path } = await office.aCompany();
  const { id, email, displayName } = await office.addDriver({ companyId, onboardedAt: null });
  const oldTab = await find(email);
  const corrected = { displayName, email: newAddress() };
  await admin.post(`${path}/people/${id}/details`, corrected);

  expect((await release(oldTab)).text).toContain('nothing was changed');
  expect(await accountOf(corrected)).toMatchObject({ id });
});

test('a page that warned of no erasure erases no account', async () => {
  const { admin, companyId } = await office.aCompany();
  const oldTab = await find(admin.email);
  await office.addDriver({ companyId, email: admin.email });

  expect((await release(oldTab)).text).toContain('nothing was changed');
  expect(await accountOf(admin)).toBeDefined();
});

test('an operator whose driver’s account is released stays an operator', async () => {
  const other = await office.anOperator();
  await office.addDriver({ email: other.email });

  await release(await find(other.email));

  expect((await other.get('/admin')).url.pathname).toBe('/admin/companies');
});
