import { expect, test } from 'vitest';
import { newAddress, officeBrowser, useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();
const operator = await office.anOperator();

/** `fellow` was named, changed a setting, and then got a driver's record at `page`. */
async function twoAdministrators() {
  const { admin, companyId, path } = await office.aCompany();
  const email = newAddress();
  await operator.post(`${path}/administrators`, { email });
  const fellow = officeBrowser(office);
  await fellow.signIn(email);
  await fellow.post(`${path}/settings`, { routeRetentionMonths: '24' });
  const driver = await office.addDriver({ companyId, email });
  const administrator = office.db.selectFrom('administrators').where('email', '=', email);
  const { id } = await administrator.select('id').executeTakeFirstOrThrow();

  return {
    admin,
    page: `${path}/people/${driver.id}`,
    removeFellow: () => operator.post(`${path}/administrators/${id}/remove`),
    fellowHasAccess: async () => (await fellow.get('/admin')).url.pathname === `${path}/people`,
    entriesNamingFellow: async () =>
      (await admin.get(`${path}/audit`)).rows.filter((row) => row.includes(email)),
  };
}

test.each(['deactivate', 'erase'])('an administrator cannot %s a fellow one', async (action) => {
  const { admin, page, fellowHasAccess, entriesNamingFellow } = await twoAdministrators();

  const { status } = await admin.post(`${page}/${action}`);

  expect(await fellowHasAccess()).toBe(true);
  expect(await entriesNamingFellow()).toHaveLength(2);
  expect(status).toBe(403);
});

test('an administrator cannot let a fellow one back in', async () => {
  const { admin, page } = await twoAdministrators();
  await operator.post(`${page}/deactivate`);

  expect((await admin.post(`${page}/reactivate`)).status).toBe(403);
});

test('a fellow administrator’s page says whom to ask, in place of the buttons', async () => {
  const { admin, page } = await twoAdministrators();

  const { text, html } = await admin.get(page);

  expect(text).toContain('only an operator');
  expect(html).not.toMatch(/\/(deactivate|erase)"/);
});

test('an operator must remove an administrator before erasing them', async () => {
  const { page, fellowHasAccess } = await twoAdministrators();

  const { text } = await operator.post(`${page}/erase`);

  expect(await fellowHasAccess()).toBe(true);
  expect(text).toContain('must first remove them');
});

test('erasing a former administrator as a driver leaves their part in the audit log', async () => {
  const { admin, page, removeFellow, entriesNamingFellow } = await twoAdministrators();
  await removeFellow();
  const entries = await entriesNamingFellow();

  await admin.post(`${page}/erase`);

  expect((await admin.get(page)).status).toBe(404);
  expect(await entriesNamingFellow()).toEqual(entries);
});
