import { expect, test } from 'vitest';
import { useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();
const { admin, companyId, path } = await office.aCompany();

async function aPerson(fields = {}) {
  const user = await office.addDriver({ companyId, ...fields });
  return { email: user.email, phone: office.as(user), page: `${path}/people/${user.id}` };
}

test('an edited name reaches the phone, and the audit log does not keep it', async () => {
  const { email, page, phone } = await aPerson();

  await admin.post(`${page}/details`, { email, displayName: 'Dana Voss' });

  const { text } = await admin.get(`${path}/audit`);
  expect((await phone.read('/me')).displayName).toBe('Dana Voss');
  expect(text).toContain(`Changed the details of ${email} (name)`);
  expect(text).not.toContain('Voss');
});

test('two tabs that edit different details keep both', async () => {
  const { email, page } = await aPerson();
  const save = await admin.openForm(page, `${page}/details`);
  await save({ email, displayName: 'Dana Driver', employeeNumber: '0042' });

  const { html } = await save({ email, displayName: 'Dana Voss', employeeNumber: '' });

  expect(html).toMatch(/value="Dana Voss".*value="0042"/s);
});

test('a manager who is made a driver loses a manager’s rights at their next call', async () => {
  const { page, phone } = await aPerson({ role: 'manager' });

  await admin.post(`${page}/role`, { role: 'driver' });

  expect((await phone.get('/fleet/averages')).status).toBe(403);
});

test('a leaver whose employee number has gone to a colleague is not reactivated', async () => {
  const { page, phone } = await aPerson({ displayName: 'Otto Pike', employeeNumber: '7' });
  await admin.post(`${page}/deactivate`);
  await aPerson({ displayName: 'Ivo Roy', employeeNumber: '7' });

  const { text } = await admin.post(`${page}/reactivate`);

  expect(text).toContain('Ivo Roy and Otto Pike would share the employee number “7”');
  expect((await phone.get('/me')).body.code).toBe('account_inactive');
});

test('a deactivated person is refused at their next call', async () => {
  const { page, phone } = await aPerson();

  await admin.post(`${page}/deactivate`);

  expect((await phone.get('/me')).body.code).toBe('account_inactive');
});

test('a deactivated person who administers the company loses the back office too', async () => {
  const leaver = await office.anAdministrator({ companyId });
  const operator = await office.anOperator();
  const { page } = await aPerson({ email: leaver.email });

  await operator.post(`${page}/deactivate`);

  expect((await leaver.get(page)).url.pathname).toBe('/admin/sign-in');
  expect((await leaver.signIn(leaver.email)).url.pathname).toBe('/admin/no-access');
});

test('pressing “Resend” twice mails once, and says so', async () => {
  const { email, page } = await aPerson();
  await admin.post(`${page}/resend`);
  await office.finishJobs();

  const { text } = await admin.post(`${page}/resend`);

  expect(text).toContain('no second one was sent');
  expect(await office.mailTo(email)).toHaveLength(1);
});

test('an invitation can be resent after five minutes', async () => {
  const { email, page } = await aPerson();
  await admin.post(`${page}/resend`);
  await office.finishJobs();
  office.setClock('2027-01-06T12:05:00Z');

  await admin.post(`${page}/resend`);

  expect(await office.mailTo(email)).toHaveLength(2);
});

test('the page that asks about an erasure erases nothing', async () => {
  const { page, phone } = await aPerson();

  expect((await admin.get(`${page}/erase`)).text).toContain('This cannot be undone');
  expect((await phone.get('/me')).status).toBe(200);
});

test('an erased person’s phone is told to wipe itself', async () => {
  const { page, phone } = await aPerson();

  await admin.post(`${page}/erase`);

  expect((await phone.get('/me')).body.code).toBe('account_deleted');
});

test.each(['deactivate', 'erase'])(
  'an operator who also drives stays an operator after “%s”',
  async (action) => {
    const operator = await office.anOperator();
    const { page } = await aPerson({ email: operator.email });

    await admin.post(`${page}/${action}`);

    expect((await operator.get('/admin')).url.pathname).toBe('/admin/companies');
  },
);
