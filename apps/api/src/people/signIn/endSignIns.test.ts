import { describe, expect, test } from 'vitest';
import { apiClient } from '../../../test/apiClient.ts';
import { beginSignIn, refreshOverHttp } from '../../../test/signInOverHttp.ts';
import { officeBrowser, useTestOffice } from '../../../test/useTestOffice.ts';

// oidc-provider dates its tokens by the system's clock.
const office = await useTestOffice({ now: () => new Date() });
const operator = await office.anOperator();

async function press({ id, companyId }, ...buttons) {
  for (const button of buttons) {
    await operator.post(`/admin/companies/${companyId}/people/${id}/${button}`);
  }
}

const refresh = ({ refresh_token }) => refreshOverHttp(office.url, refresh_token);
const getProfile = ({ access_token }) => apiClient(office.url, async () => access_token).get('/me');

describe('after a deactivation and a reactivation', () => {
  test('an earlier refresh token is dead', async () => {
    const driver = await office.addDriver();
    const lostPhone = await office.signIn(driver.email);

    await press(driver, 'deactivate', 'reactivate');

    expect(await refresh(lostPhone)).toMatchObject({ status: 400, error: 'invalid_grant' });
  });

  test('an earlier access token is dead', async () => {
    const driver = await office.addDriver();
    const lostPhone = await office.signIn(driver.email);

    await press(driver, 'deactivate', 'reactivate');

    expect((await getProfile(lostPhone)).status).toBe(401);
  });

  test('an earlier e-mailed code is dead', async () => {
    const driver = await office.addDriver();
    const attempt = await beginSignIn(office.url);
    await attempt.enterAddress(driver.email);

    await press(driver, 'deactivate', 'reactivate');

    const page = await attempt.enterCode(office.mailbox.latestCode(driver.email));
    expect(page.url.href).toBe(attempt.firstPage.url.href);
  });

  test('an earlier authorisation code is dead', async () => {
    const driver = await office.addDriver();
    const attempt = await beginSignIn(office.url);
    await attempt.enterAddress(driver.email);
    const redirect = await attempt.enterCode(office.mailbox.latestCode(driver.email));

    await press(driver, 'deactivate', 'reactivate');

    await expect(attempt.exchange(redirect)).rejects.toMatchObject({ error: 'invalid_grant' });
  });

  test('an earlier back-office cookie is dead', async () => {
    const { admin, companyId } = await office.aCompany();
    const driver = await office.addDriver({ companyId, email: admin.email });

    await press(driver, 'deactivate', 'reactivate');

    expect((await admin.get('/admin')).url.pathname).toBe('/admin/sign-in');
  });

  test('a new phone signs in and stays signed in', async () => {
    const driver = await office.addDriver();
    await office.signIn(driver.email);
    await press(driver, 'deactivate', 'reactivate');

    const newPhone = await office.signIn(driver.email);

    expect((await getProfile(newPhone)).status).toBe(200);
    expect((await getProfile(await refresh(newPhone))).status).toBe(200);
  });

  test('an administrator signs in to the back office anew', async () => {
    const { admin, companyId, path } = await office.aCompany();
    const driver = await office.addDriver({ companyId, email: admin.email });

    await press(driver, 'deactivate', 'reactivate');

    expect((await officeBrowser(office).signIn(admin.email)).url.pathname).toBe(`${path}/people`);
  });
});

test('a dead refresh token still learns of a later erasure', async () => {
  const driver = await office.addDriver();
  const phone = await office.signIn(driver.email);
  await press(driver, 'deactivate');
  await refresh(phone);

  await press(driver, 'erase');

  expect(await refresh(phone)).toMatchObject({ error_description: 'account_deleted' });
});
