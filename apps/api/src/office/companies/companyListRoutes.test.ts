import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestOffice } from '../../../test/useTestOffice.ts';

const office = await useTestOffice();
const operator = await office.anOperator();

test('a registration that is sent twice makes one company', async () => {
  const action = `/admin/companies?id=${randomUUID()}`;
  const details = { name: 'Borough Couriers', timeZone: 'Europe/Paris' };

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
