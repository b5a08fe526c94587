import { newAddressPath } from '@fleet/domain';
import { describe, expect, test, vi } from 'vitest';
import { apiClient } from '../../../../test/apiClient.ts';
import { countStalledQueries } from '../../../../test/countStalledQueries.ts';
import { refreshOverHttp } from '../../../../test/signInOverHttp.ts';
import { newAddress, officeBrowser, useTestOffice } from '../../../../test/useTestOffice.ts';
import { ADDRESS_IS_TAKEN } from '../takenAddresses.ts';
import { changeAddresses } from './changeAddresses.ts';

const office = await useTestOffice();
const { admin, companyId, path } = await office.aCompany();

const pageOf = ({ id }) => `${path}/people/${id}`;
const setAddress = (user, email) =>
  admin.post(`${pageOf(user)}/details`, {
    displayName: user.displayName,
    language: user.language,
    email,
  });
const canSignIn = async (email) => 'access_token' in (await office.signIn(email));

/** A driver with a trip, whose company has asked for `email`. `link` is from their old mailbox. */
async function aDriverWhoIsAsked(fields = {}, email = newAddress()) {
  const driver = await office.addDriver({ companyId, ...fields });
  const trip = await office.addScoredTrip(driver);
  await setAddress(driver, email);
  const [mail] = await office.mailTo(driver.email);
  return { driver, trip, email, mail, link: mail.text.match(/\/new-address\/\S+/)[0] };
}

async function enterCodeAt(link, email) {
  const browser = officeBrowser(office);
  await browser.post(link, { email });
  return browser.post(`${link}/code`, { code: office.mailbox.latestCode(email) });
}

describe('until the driver confirms, the new mailbox', () => {
  test('is told nothing and opens nothing, while the old one still does', async () => {
    const { driver, email } = await aDriverWhoIsAsked();

    expect(await office.mailTo(email)).toEqual([]);
    expect([await canSignIn(email), await canSignIn(driver.email)]).toEqual([false, true]);
  });

  test('opens nothing if it is the administrator’s own, and no page of theirs has the link', async () => {
    const { driver, link } = await aDriverWhoIsAsked({ role: 'manager' }, admin.email);

    expect(await canSignIn(admin.email)).toBe(false);
    expect((await admin.get('/manager')).url.pathname).toBe(`${path}/people`);
    expect((await admin.get(pageOf(driver))).html).not.toContain(link.split('/').at(-1));
  });

  test('does not get the link of a second change', async () => {
    const { driver, email } = await aDriverWhoIsAsked();

    await setAddress(driver, newAddress());

    expect(await office.mailTo(email)).toEqual([]);
    expect(await office.mailTo(driver.email)).toHaveLength(2);
  });

  test('cannot erase the driver', async () => {
    const { email } = await aDriverWhoIsAsked();

    const page = await enterCodeAt('/privacy/deletion/en', email);

    expect(page.url.pathname).toBe('/privacy/deletion/en/unknown');
  });

  test('does not open a manager’s pages', async () => {
    const { email } = await aDriverWhoIsAsked({ role: 'manager' });

    expect((await officeBrowser(office).signIn(email)).url.pathname).toBe('/admin/no-access');
  });
});

describe('confirming', () => {
  test('moves the sign-in to the new address, with the trips', async () => {
    const { driver, trip, email, link } = await aDriverWhoIsAsked();

    expect((await enterCodeAt(link, email)).text).toContain('Your address is changed');

    const { access_token } = await office.signIn(email);
    const phone = apiClient(office.url, async () => access_token);
    expect((await phone.get(`/trips/${trip.id}`)).status).toBe(200);
    expect(await canSignIn(driver.email)).toBe(false);
  });

  test('is asked for in the driver’s language', async () => {
    const { mail } = await aDriverWhoIsAsked({ language: 'fr' });

    expect(mail.subject).toContain('Confirmez votre nouvelle adresse');
  });

  test('can start from the phone, when the old mailbox is closed', async () => {
    const { driver, link } = await aDriverWhoIsAsked();

    const { newAddress: asked } = await office.as(driver).read('/me');

    expect(newAddressPath(asked.token)).toBe(link);
  });

  test('signs out whoever came in by the old address', async () => {
    const { driver, email, link } = await aDriverWhoIsAsked();
    const { refresh_token } = await office.signIn(driver.email);

    await enterCodeAt(link, email);

    expect((await refreshOverHttp(office.url, refresh_token)).error).toBe('invalid_grant');
  });

  test('twice at once says both times that it worked', async () => {
    const { email, link } = await aDriverWhoIsAsked();
    const browser = officeBrowser(office);
    await browser.post(link, { email });
    const press = () => browser.post(`${link}/code`, { code: office.mailbox.latestCode(email) });

    for (const { text } of await Promise.all([press(), press()])) {
      expect(text).toContain('Your address is changed');
    }
  });

  test('leaves neither address behind an erasure', async () => {
    const { driver, email, link } = await aDriverWhoIsAsked();
    await enterCodeAt(link, email);

    await admin.post(`${pageOf(driver)}/erase`);

    const { text } = await admin.get(`${path}/audit`);
    expect(text).toContain('Asked an erased person to confirm a new address');
    expect(text).not.toMatch(new RegExp(`${driver.email}|${email}`));
  });

  test('fails with a mailbox that the company did not ask for', async () => {
    const { link } = await aDriverWhoIsAsked();

    expect((await enterCodeAt(link, newAddress())).text).toContain('Your address is unchanged');
  });

  test.each([
    ['someone else has the address', ({ email }) => office.addDriver({ email })],
    [
      'the driver administers the company',
      ({ driver }) => office.anAdministrator({ companyId, email: driver.email }),
    ],
  ])('fails if by then %s', async (_what, happen) => {
    const asked = await aDriverWhoIsAsked();
    await happen(asked);

    expect((await enterCodeAt(asked.link, asked.email)).text).toContain(
      'Your address is unchanged',
    );
  });

  test.each(['withdraw-address', 'deactivate'])(
    'is no longer offered after “%s”',
    async (action) => {
      const { driver, link } = await aDriverWhoIsAsked();

      await admin.post(`${pageOf(driver)}/${action}`);

      expect((await officeBrowser(office).get(link)).text).toContain('This link no longer works');
    },
  );
});

test('a link that was cut short says so in the browser’s language', async () => {
  const { link } = await aDriverWhoIsAsked();

  const page = await officeBrowser(office, { 'accept-language': 'fr' }).get(link.slice(0, -5));

  expect(page.text).toContain('Vérifiez qu’elle a été saisie ou copiée en entier.');
});

test('a mistyped address is corrected at once, and invited', async () => {
  const invitee = await office.addDriver({ companyId, onboardedAt: null });
  const email = newAddress();

  await setAddress(invitee, email);

  expect(await office.mailTo(email)).toMatchObject([
    { subject: expect.stringContaining('invites you') },
  ]);
  expect([await canSignIn(email), await canSignIn(invitee.email)]).toEqual([true, false]);
});

test('someone who has only signed in is asked too, since their phone may hold trips', async () => {
  const invitee = await office.addDriver({ companyId, onboardedAt: null });
  await office.signIn(invitee.email);

  expect((await setAddress(invitee, newAddress())).text).toContain('They are asked to confirm');
});

test('a sign-in that ends just as its address is corrected is refused', async () => {
  const { id, email } = await office.addDriver({ companyId, onboardedAt: null });
  let signingIn;

  await office.db.transaction().execute(async (trx) => {
    await changeAddresses(
      trx,
      admin,
      companyId,
      [{ id, email, newEmail: newAddress() }],
      office.services.now(),
    );
    signingIn = canSignIn(email);
    await vi.waitUntil(() => countStalledQueries(office.db), { timeout: 20_000 });
  });

  expect(await signingIn).toBe(false);
});

test.each([
  ['Someone in this company already has', () => office.addDriver({ companyId })],
  [ADDRESS_IS_TAKEN, () => office.addDriver()],
])('another person’s address is refused: “%s”', async (cause, addOther) => {
  const page = await setAddress(await office.addDriver({ companyId }), (await addOther()).email);

  expect(page.text).toContain(cause);
});

test('an administrator’s record keeps the address by which a deactivation reaches them', async () => {
  const { email } = await office.anAdministrator({ companyId });
  const record = await office.addDriver({ companyId, email, onboardedAt: null });

  expect((await setAddress(record, newAddress())).text).toContain('An operator must first replace');
});
