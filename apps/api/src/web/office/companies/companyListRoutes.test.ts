import { randomUUID } from 'node:crypto';
import { STANDARD_RULES } from '@fleet/domain';
import { expect, test } from 'vitest';
import { useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();
const operator = await office.anOperator();

test('a registration that is sent twice makes one company', async () => {
  const action = `/admin/companies?id=${randomUUID()}`;
  const details = { name: 'Borough Couriers', timeZone: 'Europe/Paris', ...STANDARD_RULES };

  await Promise.all([operator.post(action, details), operator.post(action, details)]);

  expect((await operator.get('/admin/companies?search=borough')).rows).toEqual([
    'Borough Couriers Europe/Paris 0 people Active',
  ]);
});

test('an unknown time zone is refused, and the typed name stays', async () => {
  const details = { name: 'Red Planet Freight', timeZone: 'Mars/Olympus' };

  const page = await operator.post(`/admin/companies?id=${randomUUID()}`, details);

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

    const page = await operator.post(`/admin/companies?id=${randomUUID()}`, details);

    expect(page.status).toBe(400);
    expect(page.html).toMatch(/id="distractionRule-problem"[^>]*>Choose a distraction rule\./);
  },
);

test('the rules chosen at registration reach the company’s drivers', async () => {
  const companyId = randomUUID();
  const rules = { distractionRule: 'hands_only', speedingRule: 'off' };

  await operator.post(`/admin/companies?id=${companyId}`, {
    name: 'Vale',
    timeZone: 'UTC',
    ...rules,
  });

  const { company } = await office.as(await office.addDriver({ companyId })).read('/me');
  expect(company.rules).toEqual(rules);
});
