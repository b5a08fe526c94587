import { screen, waitFor } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../../../test/backend';
import {
  goOffline,
  goOnline,
  openTab,
  press,
  setSwitch,
  showApp,
  typeInto,
} from '../../../test/showApp';
import { aPhoneSignedInAs, aPhoneWithAnUnsentTrip } from '../../../test/TestPhone';

async function openProfile(fields = {}, phoneOptions = {}) {
  const driver = await aDriverReadyToDrive(fields);
  const phone = await aPhoneSignedInAs(driver, phoneOptions);
  const dialogs = await showApp(phone);
  await openTab('Profile');
  const expectOnServer = (profile) =>
    waitFor(async () =>
      expect(await backend.as(driver).read('/me/overview')).toMatchObject({ profile }),
    );
  return { phone, dialogs, expectOnServer };
}

test('the profile shows the driver’s name and company', async () => {
  await openProfile();

  expect(await screen.findByText('Dana Driver')).toBeOnTheScreen();
  expect(screen.getByText('Acme Deliveries')).toBeOnTheScreen();
});

test('a new address that the company asks for is confirmed in the browser', async () => {
  const newEmailToken = crypto.randomUUID();
  const { phone } = await openProfile({ newEmail: 'dana@new.example', newEmailToken });

  await press(/Confirm your new address.*dana@new\.example/, 'link');

  expect(phone.handset.openedUrls).toEqual([
    expect.stringContaining(`/new-address/${newEmailToken}`),
  ]);
});

test.each([
  ['Auto-detection', 'autoDetect', false],
  ['Notifications', 'notificationsOn', false],
  ['Leaderboard opt-out', 'leaderboardOptOut', true],
])('the switch “%s” reaches the server', async (name, setting, isOn) => {
  const { expectOnServer } = await openProfile();

  await setSwitch(name, isOn);

  await expectOnServer({ [setting]: isOn });
});

test('switching auto-detection off pauses detection', async () => {
  await openProfile();

  await setSwitch('Auto-detection', false);

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

test('notifications that the phone blocks are not shown as working', async () => {
  await openProfile({}, { permissions: { notifications: 'refused' } });

  expect(await screen.findByText(/does not allow them/)).toBeOnTheScreen();
});

test('a new name and alias reach the server', async () => {
  const { expectOnServer } = await openProfile();

  await press(/^Display alias/);
  await typeInto('Name', 'Dana Jones');
  await typeInto('Display alias', 'Night Owl');
  await press('Save');

  await expectOnServer({ displayName: 'Dana Jones', alias: 'Night Owl' });
});

test('an emptied alias is removed', async () => {
  const { expectOnServer } = await openProfile({ alias: 'Night Owl' });

  await press(/^Display alias/);
  await typeInto('Display alias', ' ');
  await press('Save');

  await expectOnServer({ alias: null });
});

test.each([
  ['“Dana Driver”', { alias: 'Night Owl' }],
  ['“Night Owl”', { alias: 'Night Owl', leaderboardOptOut: true }],
  ['“Driver #” and a number', { leaderboardOptOut: true }],
])('the driver is told when others see them as %s', async (name, fields) => {
  await openProfile(fields);

  expect(await screen.findByText(new RegExp(`others see you as ${name}`))).toBeOnTheScreen();
});

test.each(['Vehicles', 'Permissions'])('%s opens from the profile', async (name) => {
  await openProfile();

  await press(new RegExp(`^${name}`));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

describe('signing out', () => {
  test('leads to the sign-in screen', async () => {
    const { dialogs } = await openProfile();

    await press('Sign out');
    await dialogs.answer(true);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('says what becomes of an unsent trip', async () => {
    const dialogs = await showApp((await aPhoneWithAnUnsentTrip()).phone);
    await openTab('Profile');

    await press('Sign out');

    expect((await dialogs.answer(false)).message).toContain(
      '1 trip has not been sent yet. It stays on this phone',
    );
  });
});

describe('data deletion', () => {
  async function requestOffline() {
    const { phone, dialogs } = await openProfile();
    await goOffline(phone);
    await press('Request data deletion');
    await dialogs.answer(true);
    await screen.findByText('Data deletion requested');
    return { phone, dialogs };
  }

  test('does nothing unless it is confirmed', async () => {
    const { phone, dialogs } = await openProfile();

    await press('Request data deletion');
    await dialogs.answer(false);

    expect(await phone.db.profiles.list()).toMatchObject([{ deletionRequestedAt: null }]);
  });

  test('says what it is waiting for while offline', async () => {
    await requestOffline();

    expect(screen.getByText(/sent as soon as you are online/)).toBeOnTheScreen();
  });

  test('finishes by itself when the network returns', async () => {
    const { phone } = await requestOffline();

    await goOnline(phone);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('is not left unsent by a sign-out without a warning', async () => {
    const { dialogs } = await requestOffline();

    await press('Sign out');

    expect((await dialogs.answer(false)).message).toContain('has not confirmed your deletion');
  });
});

test.each([
  ['driver #7', /is kept for drivers who hide their name/],
  ['NIGHT\u200B OWL', /could be taken for a colleague’s/],
])('the alias %j is turned down, with the cause', async (alias, cause) => {
  const { companyId } = await backend.addDriver({ alias: 'Night Owl' });
  const { expectOnServer } = await openProfile({ companyId });
  await press(/^Display alias/);

  await typeInto('Display alias', alias);
  await press('Save');

  expect(await screen.findByText(cause)).toBeOnTheScreen();
  await expectOnServer({ alias: null });
});
