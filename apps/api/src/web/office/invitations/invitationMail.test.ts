import { expect, test } from 'vitest';
import { newAddress, useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice({ appLinks: { android: 'https://store.example/fleet' } });

async function invitationOf({ company = {}, role = 'driver', isFromOperator = false } = {}) {
  const { admin, path } = await office.aCompany({ name: 'Acme', ...company });
  const sender = isFromOperator ? await office.anOperator() : admin;
  const email = newAddress();
  await sender.post(`${path}/people`, { email, displayName: 'Zoë', role });
  const [mail] = await office.mailTo(email);
  return { ...mail, sender };
}

test('an invitation names the company and the administrator who sent it', async () => {
  const { text, sender } = await invitationOf();

  expect(text).toContain('Acme has invited you');
  expect(text).toContain(`This invitation is from ${sender.email}`);
});

test('it does not give out an operator’s address', async () => {
  const { text, sender } = await invitationOf({ isFromOperator: true });

  expect(text).not.toContain(sender.email);
});

test('it says what the company can and cannot see', async () => {
  expect((await invitationOf()).text).toMatch(/cannot see where you go.*at least 5 drivers/s);
});

test('it links to each store that the operator has set, and to no other', async () => {
  const { text } = await invitationOf();

  expect(text).toContain('Get it for Android: https://store.example/fleet');
  expect(text).not.toContain('iPhone');
});

test('each of our addresses in a manager’s invitation opens a page', async () => {
  const { text } = await invitationOf({ role: 'manager' });
  const addresses = text.split(/\s/).filter((word) => word.startsWith(office.url));

  const replies = await Promise.all(addresses.map((address) => fetch(address)));

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('it is in the company’s language', async () => {
  const { subject } = await invitationOf({ company: { language: 'fr' } });

  expect(subject).toBe('Acme vous invite sur Fleet Driving Analysis');
});

test('a person’s own language comes before the company’s', async () => {
  const { companyId, admin, path } = await office.aCompany();
  const { email } = await office.addDriver({ companyId, onboardedAt: null, language: 'fr' });

  await admin.post(`${path}/people/reminders`);

  expect((await office.mailTo(email))[0].text).toMatch(/^Bonjour/);
});
