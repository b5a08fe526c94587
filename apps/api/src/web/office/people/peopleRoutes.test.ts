import { describe, expect, test } from 'vitest';
import { newAddress, useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();

function invite({ admin, path }, fields) {
  return admin.post(`${path}/people`, { displayName: 'Sam Okafor', role: 'driver', ...fields });
}

describe('inviting', () => {
  test('an invited person can sign in to the app', async () => {
    const email = newAddress();

    await invite(await office.aCompany(), { email: ` ${email.toUpperCase()} ` });

    expect(await office.signIn(email)).toHaveProperty('access_token');
  });

  test('the list says that the invitation is on its way', async () => {
    const page = await invite(await office.aCompany(), { email: newAddress() });

    expect(page.text).toContain('The invitation is on its way.');
  });

  test('a form that is sent twice mails one invitation', async () => {
    const company = await office.aCompany();
    const email = newAddress();

    await Promise.all([invite(company, { email }), invite(company, { email })]);

    expect(await office.mailTo(email)).toMatchObject([
      { subject: 'Acme Deliveries invites you to Fleet Driving Analysis' },
    ]);
  });

  test('the invitation is in the language that was chosen', async () => {
    const email = newAddress();

    await invite(await office.aCompany(), { email, language: 'fr' });

    expect(await office.mailTo(email)).toMatchObject([
      { text: expect.stringContaining('Bonjour') },
    ]);
  });

  test('a colleague’s employee number is refused', async () => {
    const company = await office.aCompany();
    await invite(company, { email: newAddress(), employeeNumber: '007' });

    const page = await invite(company, { email: newAddress(), employeeNumber: '007' });

    expect(page.text).toContain('Sam Okafor has this number.');
  });

  test('every wrong field is named, and what was typed stays', async () => {
    const page = await invite(await office.aCompany(), { displayName: ' ', email: 'sam@acme' });

    expect(page.text).toMatch(/Enter a name.*Enter one e-mail address/);
    expect(page.html).toContain('value="sam@acme"');
  });

  test.each([
    ['driver', ({ companyId }) => office.addDriver({ companyId })],
    ['administrator', ({ admin }) => admin],
  ])('another company’s %s is refused, and that company is not named', async (_kind, personOf) => {
    const { email } = await personOf(await office.aCompany({ name: 'Rival Haulage' }));

    const page = await invite(await office.aCompany(), { email });

    expect(page.text).toContain('in use outside this company');
    expect(page.html).not.toContain('Rival');
  });
});

test.each([
  ['Niamh O’Brien', ["o'brien", 'OBrien', 'o brien', 'O`Brien', 'O’BRIEN']],
  ['Niamh O Brien', ["O'Brien", 'obrien']],
  ['Łukasz Żak', ['lukasz zak', 'ŁUKASZ', 'łukasz']],
  ['Lukasz Zak', ['Łukasz']],
  ['Søren Ærø', ['soren', 'SØREN', 'Soeren', 'Sören', 'aero']],
  ['Soeren Mueller', ['Søren', 'Müller']],
  ['Jean Luc Weiß', ['jean-luc', 'weiss']],
])('%s is found as %j', async (displayName, searches) => {
  const { admin, companyId, path } = await office.aCompany();
  await office.addDriver({ companyId, displayName });
  await office.addDriver({ companyId });

  for (const search of searches) {
    const { rows } = await admin.get(`${path}/people?${new URLSearchParams({ search })}`);
    expect(rows, search).toEqual([expect.stringContaining(displayName)]);
  }
});

describe('the list', async () => {
  const { admin, companyId, path } = await office.aCompany();
  await office.addDriver({ companyId, displayName: 'Tomasz Wójcik', email: 'tw@depot.example' });
  await office.addDriver({ companyId, displayName: 'Élodie Roy', status: 'deactivated' });
  await office.addDriver({ companyId, displayName: 'de Vries', onboardedAt: null });
  await office.addDriver({ displayName: 'Tomasz Elsewhere' });

  async function firstNames(query) {
    const { rows } = await admin.get(`${path}/people?${new URLSearchParams(query)}`);
    return rows.map((row) => row.split(' ')[0]);
  }

  test('holds the company’s own people, in order whatever their case and accents', async () => {
    expect(await firstNames({})).toEqual(['de', 'Élodie', 'Tomasz']);
  });

  test.each(['tomasz', 'WOJCIK', 'wójcik tom', 'tw@depot'])(
    'finds Tomasz Wójcik by “%s”',
    async (search) => {
      expect(await firstNames({ search })).toEqual(['Tomasz']);
    },
  );

  test('takes a wildcard as text', async () => {
    expect(await firstNames({ search: '%' })).toEqual([]);
  });

  test.each([
    ['active', 'Tomasz'],
    ['deactivated', 'Élodie'],
    ['sent', 'de'],
  ])('can be narrowed to the status %s', async (status, name) => {
    expect(await firstNames({ status })).toEqual([name]);
  });
});

describe('with 51 namesakes', async () => {
  const { admin, companyId, path } = await office.aCompany();
  for (let count = 0; count < 51; count++) await office.addDriver({ companyId });

  test('two pages show each of them once', async () => {
    const first = await admin.get(`${path}/people`);
    const second = await admin.get(`${path}/people?page=2`);

    expect([first.rows.length, second.rows.length]).toEqual([50, 1]);
    expect(first.rows).not.toContain(second.rows[0]);
  });

  test('“Next” keeps the search', async () => {
    const { html } = await admin.get(`${path}/people?search=dana`);

    expect(html).toContain('href="?page=2&amp;search=dana&amp;status=any&amp;team=any"');
  });

  test('a page past the end shows the last one', async () => {
    expect((await admin.get(`${path}/people?page=9`)).text).toContain('51–51 of 51');
  });
});
