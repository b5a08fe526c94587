import { screen, within } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../../../test/backend';
import { press, showApp } from '../../../test/showApp';
import { aPhoneSignedInAs } from '../../../test/TestPhone';

async function showOnboarding(permissions = {}) {
  const driver = await aDriverReadyToDrive({ onboardedAt: null });
  const phone = await aPhoneSignedInAs(driver, { permissions });
  await showApp(phone);
  await screen.findByTestId('permission-location');
  return { driver, phone };
}

const locationStep = () => within(screen.getByTestId('permission-location'));

test('background location is disclosed before the system asks for it', async () => {
  const { phone } = await showOnboarding({ location: 'not_asked' });

  expect(locationStep().getByText(/even when the app is closed/)).toBeOnTheScreen();
  expect(phone.permissions.statuses.location).toBe('not_asked');
});

test('the three permissions are asked for in turn', async () => {
  await showOnboarding({ location: 'not_asked', motion: 'not_asked', notifications: 'not_asked' });

  await press('Allow location');
  await press('Allow motion and activity');
  await press('Allow notifications');

  await screen.findByRole('button', { name: 'Continue' });
  expect(screen.getAllByText('Allowed')).toHaveLength(3);
});

test.each(['refused', 'while_using', 'approximate'])(
  'location that is %s brings a warning, with a link to the settings',
  async (answer) => {
    const { phone } = await showOnboarding({ location: 'not_asked' });
    phone.permissions.answers.location = answer;

    await press('Allow location');
    await press('Open settings');

    expect(screen.getByText('Trips cannot be detected')).toBeOnTheScreen();
    expect(phone.permissions.openSettings).toHaveBeenCalled();
  },
);

test('a permission can be put off without the system asking', async () => {
  const { phone } = await showOnboarding({ motion: 'not_asked' });

  await press('Not now');

  expect(await screen.findByText('Trips cannot be detected')).toBeOnTheScreen();
  expect(phone.permissions.statuses.motion).toBe('not_asked');
});

test('a change in the settings shows on return to the app', async () => {
  const { phone } = await showOnboarding({ location: 'refused' });

  phone.permissions.statuses.location = 'granted';
  phone.handset.bringAppToFront();

  expect(await locationStep().findByText('Allowed')).toBeOnTheScreen();
});

test('a driver who has a vehicle goes on to Home, and is onboarded', async () => {
  const { driver, phone } = await showOnboarding();

  await press('Continue');
  await screen.findByText('Idle');
  await phone.sync();

  const { profile } = await backend.as(driver).read('/me/overview');
  expect(profile.onboardedAt).not.toBeNull();
});

test('on a new phone, Home leads to the permissions and back', async () => {
  const permissions = { location: 'not_asked' };
  await showApp(await aPhoneSignedInAs(await aDriverReadyToDrive(), { permissions }));
  await screen.findByText('Permission missing');

  await press('Fix');
  await press('Allow location');
  await press('Continue');

  expect(await screen.findByText('Idle')).toBeOnTheScreen();
});
