import { expect, test } from 'vitest';
import { newAddress, officeBrowser, useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();
const operator = await office.anOperator();

test('a named administrator can sign in, however the address was capitalised', async () => {
  const { path } = await office.aCompany();
  const email = newAddress();

  await operator.post(`${path}/administrators`, { email: email.toUpperCase() });

  expect((await officeBrowser(office).signIn(email)).url.pathname).toBe(`${path}/people`);
});

test('an administrator who is named twice is told once where to sign in', async () => {
  const { path } = await office.aCompany();
  const email = newAddress();

  await operator.post(`${path}/administrators`, { email });
  await operator.post(`${path}/administrators`, { email });

  expect(await office.mailTo(email)).toMatchObject([
    { text: expect.stringContaining(`${office.url}/admin`) },
  ]);
});

test('another company’s driver cannot be named', async () => {
  const { path } = await office.aCompany();
  const { email } = await office.addDriver();

  expect((await operator.post(`${path}/administrators`, { email })).status).toBe(409);
});

test('naming an operator does not demote them', async () => {
  const { path } = await office.aCompany();

  await operator.post(`${path}/administrators`, { email: operator.email });

  expect((await operator.get('/admin/companies')).status).toBe(200);
});

test('a removed administrator is signed out at once', async () => {
  const { admin, path } = await office.aCompany();

  await operator.post(`${path}/administrators/${admin.id}/remove`);

  expect((await admin.get(`${path}/people`)).url.pathname).toBe('/admin/sign-in');
});

test('removing an administrator again does not claim to have done it', async () => {
  const { admin, path } = await office.aCompany();
  const remove = () => operator.post(`${path}/administrators/${admin.id}/remove`);
  await remove();

  expect((await remove()).text).toContain('That administrator had already been removed.');
});

test('a company’s page cannot remove an operator', async () => {
  const { path } = await office.aCompany();
  const other = await office.anOperator();

  await operator.post(`${path}/administrators/${other.id}/remove`);

  expect((await other.get('/admin')).url.pathname).toBe('/admin/companies');
});
