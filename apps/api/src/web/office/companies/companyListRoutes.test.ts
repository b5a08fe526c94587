import { STANDARD_RULES } from '@fleet/domain';
import { expect, test } from 'vitest';
import { useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();
const operator = await office.anOperator();

test('a registration that is sent twice makes one company', async () => {
  const send = await operator.openForm('/admin/companies/new', '/admin/companies');
  const details = { name: 'Borough Couriers', timeZone: 'Europe/Paris', ...STANDARD_RULES };

  await Promise.all([send(details), send(details)]);

  expect((await operator.get('/admin/companies?search=borough')).rows).toEqual([
    'Borough Couriers Europe/Paris 0 people Active',
  ]);
});

test('the form that Back brings back registers a second company', async () => {
  const send = await operator.openForm('/admin/companies/new', '/admin/companies');
  await send({ name: 'Twin One', timeZone: 'UTC', ...STANDARD_RULES });

  const page = await send({ name: 'Twin Two', timeZone: 'UTC', ...STANDARD_RULES });

  expect(page.text).toMatch(/Twin Two .* The company is registered/);
  expect((await operator.get('/admin/companies?search=twin')).rows).toHaveLength(2);
});

test('an unknown time zone is refused, and the typed name stays', async () => {
  const details = { name: 'Red Planet Freight', timeZone: 'Mars/Olympus' };

  const page = await operator.post('/admin/companies', details);

  expect(page.status).toBe(400);
  expect(page.text).toContain('Choose a time zone.');
  expect(page.html).toContain('value="Red Planet Freight"');
});

test('registering preselects neither distraction rule', async () => {
  const { html } = await operator.get('/admin/companies/new');

  expect(html.match(/(?<=selected>)[^<]+/g)).toEqual([
    'Choose a time zone',
    'Choose a distraction rule',
    'Scored',
  ]);
});

test('registering says what each distraction rule does to a sat-nav', async () => {
  const { text } = await operator.get('/admin/companies/new');

  expect(text).toContain('“Any phone use”: a phone used as a sat-nav scores 0 on every trip');
  expect(text).toContain('“Hands only”: a sat-nav in its mount costs nothing');
});

test.each([{}, { distractionRule: '' }])(
  'a registration with no distraction rule is refused beside that field (%j)',
  async (choice) => {
    const details = { name: 'Undecided', timeZone: 'UTC', speedingRule: 'scored', ...choice };

    const page = await operator.post('/admin/companies', details);

    expect(page.status).toBe(400);
    expect(page.html).toMatch(/id="distractionRule-problem"[^>]*>Choose a distraction rule\./);
  },
);

test('the rules chosen at registration reach the company’s drivers', async () => {
  const rules = { distractionRule: 'hands_only', speedingRule: 'off' };

  const { url } = await operator.post('/admin/companies', {
    name: 'Vale',
    timeZone: 'UTC',
    ...rules,
  });

  const companyId = url.pathname.split('/')[3];
  const { company } = await office.as(await office.addDriver({ companyId })).read('/me');
  expect(company.rules).toEqual(rules);
});
