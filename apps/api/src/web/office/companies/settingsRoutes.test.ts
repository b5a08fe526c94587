import { expect, test } from 'vitest';
import { useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();
const operator = await office.anOperator();
const IN_TOKYO = { name: 'Acme Japan', timeZone: 'Asia/Tokyo' };

function stored(table, id) {
  return office.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
}

test('a new name and time zone reach a driver’s next call', async () => {
  const { companyId, path } = await office.aCompany();
  const phone = office.as(await office.addDriver({ companyId }));

  await operator.post(`${path}/settings`, IN_TOKYO);

  expect((await phone.read('/me')).company).toMatchObject(IN_TOKYO);
});

test.each([
  ['a coming challenge moves to its midnight', '2027-01-10', '2027-01-09T15:00:00.000Z'],
  ['a running challenge keeps its times', '2027-01-05', '2027-01-05T00:00:00.000Z'],
])('with a new time zone, %s', async (_outcome, startDate, startsAt) => {
  const { companyId, path } = await office.aCompany();
  const manager = await office.addManager({ companyId });
  const { id } = await office.addChallenge(manager, { startDate, endDate: '2027-01-20' });

  await operator.post(`${path}/settings`, IN_TOKYO);

  expect(await stored('challenges', id)).toMatchObject({ startsAt });
});

test('an administrator’s change of a scoring rule is in the audit log', async () => {
  const { admin, path } = await office.aCompany();

  await admin.post(`${path}/settings`, {
    distractionRule: 'hands_only',
    speedingRule: 'scored',
  });

  expect((await admin.get(`${path}/audit`)).rows).toEqual([
    expect.stringContaining('distraction rule: Any phone use → Hands only'),
  ]);
});

test('a new scoring rule is noted on a running challenge, for its entrants', async () => {
  const { companyId, admin, path } = await office.aCompany();
  const manager = await office.addManager({ companyId });
  const { id } = await office.addChallenge(manager);

  await admin.post(`${path}/settings`, { distractionRule: 'any_use', speedingRule: 'off' });

  expect((await office.as(manager).read(`/challenges/${id}`)).changes).toHaveProperty(
    'scoringRules',
  );
});

test('an unknown scoring rule is refused', async () => {
  const { admin, path } = await office.aCompany();

  const page = await admin.post(`${path}/settings`, {
    distractionRule: 'none',
    speedingRule: 'off',
  });

  expect(page).toMatchObject({
    status: 400,
    text: expect.stringContaining('Choose a distraction rule.'),
  });
});

test('an administrator sets the retention period, and nothing else with it', async () => {
  const { admin, companyId, path } = await office.aCompany();

  await admin.post(`${path}/settings`, { routeRetentionMonths: '24', name: 'Mine' });

  expect(await stored('companies', companyId)).toMatchObject({
    routeRetentionMonths: 24,
    name: 'Acme Deliveries',
  });
});

test.each(['', '0', '121', '1.5'])('a retention period of “%s” is refused', async (months) => {
  const { admin, path } = await office.aCompany();

  const page = await admin.post(`${path}/settings`, { routeRetentionMonths: months });

  expect(page.text).toContain('Enter a whole number from 1 to 120.');
});

test('a save from an older tab keeps what the other tab saved', async () => {
  const { companyId, path } = await office.aCompany();
  const olderTab = await operator.openForm(`${path}/settings`);
  await operator.post(`${path}/settings`, { name: 'Vale' });

  await olderTab({ name: 'Acme Deliveries', language: 'fr' });

  expect(await stored('companies', companyId)).toMatchObject({ name: 'Vale', language: 'fr' });
});

test('the second of two tabs that change one setting is told, and keeps what it typed', async () => {
  const { path } = await office.aCompany();
  const olderTab = await operator.openForm(`${path}/settings`);
  await operator.post(`${path}/settings`, { name: 'Vale' });

  const { text, html } = await olderTab({ name: 'Dale' });

  expect(text).toMatch(/Nothing was saved.* It is now “Vale”/);
  expect(html).toContain('value="Dale"');
});

test('a shorter retention period first says which routes will go, and saves nothing', async () => {
  const { admin, companyId, path } = await office.aCompany();

  const { text } = await admin.post(`${path}/settings`, { routeRetentionMonths: '3' });

  expect(text).toMatch(/every trip uploaded before \d+ October 2026 loses its route/);
  expect((await stored('companies', companyId)).routeRetentionMonths).toBe(12);
});

test('a zone is chosen by today’s name, and phones get the name that older ones know', async () => {
  const { companyId, path } = await office.aCompany();
  const phone = office.as(await office.addDriver({ companyId }));

  await operator.post(`${path}/settings`, { timeZone: 'Europe/Kyiv' });

  expect((await phone.read('/me')).company.timeZone).toBe('Europe/Kiev');
});

test('a zone that was stored under its old name is shown by today’s', async () => {
  const { path } = await office.aCompany({ timeZone: 'Asia/Calcutta' });

  const { html } = await operator.get(`${path}/settings`);

  expect(html).toContain('selected>Asia/Kolkata');
  expect(html).not.toMatch(/Calcutta|Kiev/);
});

test.each([
  ['settings', 'There was no change to save.'],
  ['settings/reactivate', 'The company was already active.'],
])('%s says so when it changes nothing', async (form, notice) => {
  const { path } = await office.aCompany();

  expect((await operator.post(`${path}/${form}`, { language: 'en' })).text).toContain(notice);
});

test('a suspension shuts the company’s administrators out', async () => {
  const { admin, path } = await office.aCompany();

  await operator.post(`${path}/settings/suspend`);

  expect(await admin.get(`${path}/people`)).toMatchObject({
    status: 403,
    text: expect.stringContaining('Your company is suspended'),
  });
});

test('a suspended company’s administrator can change nothing', async () => {
  const { admin, companyId, path } = await office.aCompany({ status: 'suspended' });

  await admin.post(`${path}/settings`, { routeRetentionMonths: '24' });

  expect((await stored('companies', companyId)).routeRetentionMonths).toBe(12);
});

test('a reactivation lets the drivers back in', async () => {
  const { companyId, path } = await office.aCompany({ status: 'suspended' });
  const phone = office.as(await office.addDriver({ companyId }));

  await operator.post(`${path}/settings/reactivate`);

  expect((await phone.get('/me')).status).toBe(200);
});
