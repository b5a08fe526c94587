import { expect, test } from 'vitest';
import { newAddress, useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();

/** One driver has set the app up, one has left, and one was invited an hour ago. */
async function aCompanyGettingStarted() {
  const { companyId, admin, path } = await office.aCompany({ name: 'Acme' });
  const setUp = await office.addDriver({ companyId });
  const leaver = await office.addDriver({ companyId, onboardedAt: null, status: 'deactivated' });
  const email = newAddress();
  await admin.post(`${path}/people`, { email, displayName: 'Zoë', role: 'driver' });
  await office.finishJobs();
  office.setClock('2027-01-06T13:00:00Z');
  const remind = () => admin.post(`${path}/people/reminders`);
  return { admin, path, setUp, leaver, email, remind };
}

test('the people page counts who is invited and who has set the app up', async () => {
  const { admin, path } = await aCompanyGettingStarted();

  const { text } = await admin.get(`${path}/people`);

  expect(text).toMatch(/Invited 2 Have set the app up 1 .*Remind 1 person/);
});

test('once all have set it up, no reminder is offered', async () => {
  const { companyId, admin, path } = await office.aCompany();
  await office.addDriver({ companyId });

  expect((await admin.get(`${path}/people`)).text).not.toContain('Remind');
});

test('a double click reminds a person once', async () => {
  const { email, remind } = await aCompanyGettingStarted();

  await Promise.all([remind(), remind()]);

  expect((await office.mailTo(email)).map(({ subject }) => subject)).toEqual([
    'Reminder: Acme invites you to Fleet Driving Analysis',
    'Acme invites you to Fleet Driving Analysis',
  ]);
});

test('nobody who has set the app up, or has left, is reminded', async () => {
  const { setUp, leaver, remind } = await aCompanyGettingStarted();

  await remind();

  expect(await office.mailTo(setUp.email)).toEqual([]);
  expect(await office.mailTo(leaver.email)).toEqual([]);
});

test('a second request says that nothing was sent', async () => {
  const { remind } = await aCompanyGettingStarted();
  await remind();

  expect((await remind()).text).toContain('No reminder was sent');
});

test('the audit log counts those who were reminded', async () => {
  const { admin, path, remind } = await aCompanyGettingStarted();

  await remind();

  expect((await admin.get(`${path}/audit`)).rows[0]).toMatch(/Reminded people.*1 person/);
});
