import { DAY_MS } from '@fleet/domain';
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { aDriverReadyToDrive, backend, setCompanyStatus } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { captivePortal, serverError } from '../../apps/mobile/test/replies';
import { openTab, press, showApp } from '../../apps/mobile/test/showApp';
import {
  aPhoneSignedInAs,
  aPhoneWithAnUnsentTrip,
  TestPhone,
} from '../../apps/mobile/test/TestPhone';

const setStatus = ({ id }, status) =>
  backend.db.updateTable('users').set({ status }).where('id', '=', id).execute();
const deactivate = (driver) => setStatus(driver, 'deactivated');
const suspend = (driver) => setCompanyStatus(driver, 'suspended');
const expireSignIns = ({ id }) =>
  backend.db.deleteFrom('oauthRecords').where('userId', '=', id).execute();
const hasAccount = async (driver) => (await backend.as(driver).get('/me')).status === 200;

async function erase(driver) {
  await setStatus(driver, 'active');
  await backend.as(driver).post('/me/deletion');
}

async function aPhoneWithAWaitingDeletion() {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  await phone.stayOfflineUntilTokenExpires();
  await phone.account.edit({ type: 'requestDeletion' });
  await phone.sync();
  return { driver, phone };
}

describe('promise: a deletion request is never hidden or carried out unasked', () => {
  test.each([
    ['a deactivation', deactivate],
    ['a suspension', suspend],
    ['an expired sign-in', expireSignIns],
  ])('after %s the driver is told, and led to the web page', async (_cause, endSignIn) => {
    const { driver, phone } = await aPhoneWithAWaitingDeletion();
    await endSignIn(driver);
    await phone.goOnline();
    await phone.relaunch();

    await showApp(phone);

    expect(phone.notifications.shown).toMatchObject([{ title: 'Your data has not been deleted' }]);
    await press('Delete on the web');
    expect(phone.handset.openedUrls).toEqual([`${backend.url}/privacy?lang=en#deletion`]);
  });

  test('it is not carried out at the sign-in after a reactivation', async () => {
    const { driver, phone } = await aPhoneWithAWaitingDeletion();
    await deactivate(driver);
    await phone.goOnline();
    await setStatus(driver, 'active');

    await phone.signIn(driver);

    expect(await hasAccount(driver)).toBe(true);
    await showApp(phone);
    expect(await screen.findByText(/deletion was not carried out/)).toBeOnTheScreen();
  });

  test('it does not outlive a sign-out', async () => {
    const { driver, phone } = await aPhoneWithAWaitingDeletion();
    await phone.runtime.session.signOut();
    await phone.goOnline();

    await phone.signIn(driver);

    expect(await hasAccount(driver)).toBe(true);
  });

  test('one that the first release left behind is not carried out, and detection resumes', async () => {
    const { driver, phone } = await aPhoneWithAWaitingDeletion();
    const { profiles } = phone.db;
    await phone.db.write(async () => [
      await profiles.prepareUpdate(driver.id, (profile) => ({ ...profile, autoDetect: false })),
    ]);
    await phone.relaunch(() => phone.secrets.remove('tokens'));
    await phone.goOnline();

    await phone.signIn(driver);

    expect(await hasAccount(driver)).toBe(true);
    expect((await phone.recorder.getStatus()).state).toBe('idle');
  });

  test('a waiting one can be cancelled offline, and detection resumes at once', async () => {
    const { driver, phone } = await aPhoneWithAWaitingDeletion();
    await showApp(phone);
    await openTab('Profile');

    await press('Cancel the request');

    await screen.findByText('Idle');
    await act(() => phone.goOnline());
    expect(await hasAccount(driver)).toBe(true);
  });
});

describe('promise: a signed-out phone wipes an erased driver', () => {
  async function aDeactivatedDriversPhone() {
    const { driver, phone } = await aPhoneWithAnUnsentTrip();
    await deactivate(driver);
    await phone.goOnline();
    return { driver, phone };
  }

  test('their database, key and journal go, also after their tokens have expired', async () => {
    const { driver, phone } = await aPhoneWithAnUnsentTrip();
    await phone.relaunch(async () => {
      await phone.drive(aShortDrive());
      phone.storage.disk.isFull = true;
    });
    await deactivate(driver);
    await phone.goOnline();
    expect(await phone.recorder.readOutbox(driver.id)).not.toEqual([]);
    await expireSignIns(driver);
    await erase(driver);

    await phone.relaunch();

    expect(readdirSync(phone.folder)).toEqual([]);
    expect([...phone.secrets.values.keys()].join()).not.toContain(driver.id);
    expect(await phone.recorder.readOutbox(driver.id)).toEqual([]);
    expect(phone.state.session).toEqual({ phase: 'signed_out', reason: 'account_deleted' });
  });

  test('only theirs go while a colleague is signed in', async () => {
    const { driver, phone } = await aDeactivatedDriversPhone();
    const colleague = await aDriverReadyToDrive();
    await phone.signIn(colleague);
    await erase(driver);

    phone.clock.skip(DAY_MS);
    await phone.sync();

    expect(readdirSync(phone.folder)).toEqual([`fleet-${colleague.id}.db`]);
    expect(phone.state.session.phase).toBe('signed_in');
  });

  test('a request that was not carried out is no longer shown once it has been', async () => {
    const { driver, phone } = await aPhoneWithAWaitingDeletion();
    await deactivate(driver);
    await phone.goOnline();
    await showApp(phone);
    await erase(driver);

    await act(() => phone.sync());

    expect(screen.getByText('Your data has been deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Your data has not been deleted')).toBeNull();
  });

  test.each([
    ['a driver who is only deactivated', (send) => send()],
    ['a server error', serverError],
    ['a captive portal', captivePortal],
    ['a proxy’s "gone"', () => new Response('Gone', { status: 410 })],
    ['an answer about someone else', () => Response.json({ id: randomUUID(), isErased: true })],
  ])('nothing goes for %s', async (_name, answer) => {
    const { driver, phone } = await aDeactivatedDriversPhone();
    phone.network.meddle(/./, answer);
    phone.network.requests.length = 0;

    await phone.sync();

    expect(phone.network.requests).toHaveLength(1);
    expect(readdirSync(phone.folder)).toEqual([`fleet-${driver.id}.db`]);
  });
});

describe('promise: nothing of one driver is left for the next', () => {
  test.each([
    ['signing out', (phone) => phone.runtime.session.signOut()],
    ['deleting the account', (phone) => phone.account.edit({ type: 'requestDeletion' })],
  ])('%s takes their notifications from the tray', async (_way, leave) => {
    const { phone } = await aPhoneWithAnUnsentTrip();
    await phone.goOnline();
    const [scored] = phone.notifications.shown;

    await leave(phone);
    await phone.settle();

    expect(scored.title).toBe('Your trip is scored');
    expect(phone.notifications.shown).not.toContain(scored);
  });

  test('the next driver does not meet the last one’s failed sync', async () => {
    const phone = new TestPhone();
    phone.network.meddle(/overview/, serverError);
    await phone.signIn(await aDriverReadyToDrive());
    await phone.runtime.session.signOut();
    const newPhone = new TestPhone();
    await newPhone.sync();

    expect(phone.state).toEqual(newPhone.state);
  });
});

test('promise: signing out warns of edits that have not been sent', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  phone.network.setAirplaneMode(true);
  await phone.account.edit({ type: 'changeProfile', changes: { leaderboardOptOut: true } });
  const dialogs = await showApp(phone);
  await openTab('Profile');

  await press('Sign out');

  expect((await dialogs.answer(false)).message).toContain(
    '1 change has not been sent yet. It stays on this phone',
  );
});
