import { expect, test } from 'vitest';
import { beginSignIn } from '../../../test/signInOverHttp.ts';
import { useTestOffice } from '../../../test/useTestOffice.ts';

const office = await useTestOffice();
const { admin, path } = await office.aCompany();

const invite = (email) =>
  admin.post(`${path}/people`, { email, displayName: 'Dana', role: 'driver' });

test('someone who is invited under one spelling of a domain signs in under another', async () => {
  await invite('dana@xn--mller-kva.example');
  const attempt = await beginSignIn(office.url);

  const codePage = await attempt.enterAddress('Dana@MÜLLER.example');
  const redirect = await attempt.enterCode(office.mailbox.latestCode('dana@müller.example'));

  expect(codePage.html).toContain('<strong>dana@müller.example</strong>');
  expect(redirect.url.searchParams.has('code')).toBe(true);
});

test('the invitation spells the address as its owner does', async () => {
  await invite('sam@müller.example');

  expect(await office.mailTo('sam@müller.example')).toMatchObject([
    { text: expect.stringContaining('give this address: sam@müller.example') },
  ]);
});

test('so does the audit log', async () => {
  await invite('ivo@müller.example');

  expect((await admin.get(`${path}/audit`)).text).toContain('Invited ivo@müller.example');
});

test('a staff file with two spellings has one person', async () => {
  const { admin, path } = await office.aCompany();
  const file = 'Email\nkim@müller.example\nkim@xn--mller-kva.example';

  expect((await admin.upload(`${path}/import`, file)).rows).toEqual([
    'Line 3 kim@müller.example is already on line 2.',
    'kim kim@müller.example Driver',
  ]);
});

test.each(['lee@bücher.example', 'bücher', 'lee@xn--bcher-kva.example'])(
  'a search for %s finds the person',
  async (search) => {
    await invite('lee@bücher.example');

    const { rows } = await admin.get(`${path}/people?search=${search}`);

    expect(rows).toEqual([expect.stringContaining('lee@bücher.example')]);
  },
);
