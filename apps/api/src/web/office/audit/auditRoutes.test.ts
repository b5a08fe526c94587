import { expect, test } from 'vitest';
import { useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();
const operator = await office.anOperator();

async function changesOn(browser, path) {
  const { rows } = await browser.get(path);
  return rows.map((row) => row.replace(/^.*? \d\d:\d\d /, ''));
}

test('the log says who changed what, newest first', async () => {
  const { admin, companyId, path } = await office.aCompany();
  const driver = await office.addDriver({ companyId });

  await admin.post(`${path}/people/${driver.id}/role`, { role: 'manager' });
  await admin.post(`${path}/people/${driver.id}/deactivate`);
  await operator.post(`${path}/settings`, { name: 'Acme', timeZone: 'Europe/London' });

  expect(await changesOn(admin, `${path}/audit`)).toEqual([
    `Changed a setting (name: Acme Deliveries → Acme) ${operator.email}`,
    `Deactivated ${driver.email} ${admin.email}`,
    `Changed the role of ${driver.email} (driver → manager) ${admin.email}`,
  ]);
});

test('a form that changes nothing is not logged', async () => {
  const { admin, companyId, path } = await office.aCompany();
  const driver = await office.addDriver({ companyId });

  await admin.post(`${path}/people/${driver.id}/role`, { role: 'driver' });
  await admin.post(`${path}/people/${driver.id}/reactivate`);
  await admin.post(`${path}/settings`, { routeRetentionMonths: '12' });
  await operator.post(`${path}/settings/reactivate`);

  expect(await changesOn(admin, `${path}/audit`)).toEqual([]);
});

test('a removed administrator is still named for what they did', async () => {
  const { admin, path } = await office.aCompany();
  await admin.post(`${path}/settings`, { routeRetentionMonths: '24' });

  await operator.post(`${path}/administrators/${admin.id}/remove`);

  expect(await changesOn(operator, `${path}/audit`)).toContain(
    `Changed a setting (months to keep routes: 12 → 24) ${admin.email}`,
  );
});

test('an erased person’s entries stay, without their address', async () => {
  const { admin, companyId, path } = await office.aCompany();
  const driver = await office.addDriver({ companyId });
  await admin.post(`${path}/people/${driver.id}/deactivate`);

  await admin.post(`${path}/people/${driver.id}/erase`);

  expect(await changesOn(admin, `${path}/audit`)).toEqual([
    `Erased a person and all their data ${admin.email}`,
    `Deactivated an erased person ${admin.email}`,
  ]);
});

test('a company that erases a person cannot take them out of another company’s log', async () => {
  const former = await office.aCompany();
  const { admin, companyId, path } = await office.aCompany();
  const driver = await office.addDriver({ companyId });
  await office.db
    .insertInto('auditEntries')
    .values({ companyId: former.companyId, actor: driver.email, action: 'company_changed' })
    .execute();

  await admin.post(`${path}/people/${driver.id}/erase`);

  expect(await changesOn(former.admin, `${former.path}/audit`)).toEqual([
    `Changed a setting ${driver.email}`,
  ]);
});

test('the oldest of 51 entries is on the second page, in the company’s time', async () => {
  const { admin, companyId, path } = await office.aCompany({ timeZone: 'Asia/Tokyo' });
  const entry = { companyId, actor: 'kim@acme.example', at: '2027-01-06T20:00:00Z' };
  const later = Array(50).fill({ ...entry, action: 'company_changed' });
  await office.db
    .insertInto('auditEntries')
    .values([{ ...entry, action: 'company_registered' }, ...later])
    .execute();

  expect((await admin.get(`${path}/audit?page=2`)).rows).toEqual([
    '7 Jan 2027, 05:00 Registered the company kim@acme.example',
  ]);
});

test('an operator’s log of all changes names each company', async () => {
  const { path } = await office.aCompany({ name: 'Borough Couriers' });

  await operator.post(`${path}/settings/suspend`);

  expect(await changesOn(operator, '/admin/audit')).toContain(
    `Borough Couriers Suspended the company ${operator.email}`,
  );
});
