import { screen, within } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../../../test/backend';
import { press, showApp } from '../../../test/showApp';
import { aPhoneSignedInAs } from '../../../test/TestPhone';

async function showOnboarding(permissions = {}, restrictions = {}) {
  const driver = await aDriverReadyToDrive({ onboardedAt: null });
  const phone = await aPhoneSignedInAs(driver, { permissions });
  phone.recorder.setRestrictions(restrictions);
  await phone.sync();
  await showApp(phone);
  await screen.findByText('Let trips record themselves');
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

  await press(/^Continue, Location/);
  await press(/^Continue, Motion/);
  await press(/^Continue, Notifications/);

  await screen.findByRole('button', { name: 'Continue' });
  expect(screen.getAllByText('Allowed')).toHaveLength(3);
});

test.each(['refused', 'while_using', 'approximate'])(
  'location that is %s brings a warning, with a link to the settings',
  async (answer) => {
    const { phone } = await showOnboarding({ location: 'not_asked' });
    phone.permissions.answers.location = answer;

    await press(/^Continue, Location/);
    await press('Open settings');

    expect(screen.getByText('Trips cannot be detected')).toBeOnTheScreen();
    expect(phone.permissions.openSettings).toHaveBeenCalled();
  },
);

test('the button before a prompt says "Continue", and there is no way round', async () => {
  await showOnboarding({ motion: 'not_asked' });

  expect(screen.getByRole('button', { name: /Motion/ })).toHaveTextContent('Continue');
  expect(screen.getAllByRole('button', { name: /^(?!Who sees what|Sign out)./ })).toHaveLength(1);
});

test('a driver who refuses every prompt still reaches Home', async () => {
  const { phone } = await showOnboarding({ location: 'not_asked', motion: 'not_asked' });
  Object.assign(phone.permissions.answers, { location: 'refused', motion: 'refused' });

  await press(/^Continue, Location/);
  await press(/^Continue, Motion/);
  await screen.findByText('Trips cannot be detected');
  await press('Continue');

  expect(await screen.findByText('Permission missing')).toBeOnTheScreen();
});

test('a prompt that fails does not hold the driver up', async () => {
  const { phone } = await showOnboarding({ motion: 'not_asked' });
  phone.permissions.request = () => Promise.reject(new Error('No activity to show it in'));

  await press(/^Continue, Motion/);

  expect(await screen.findByText('Trips cannot be detected')).toBeOnTheScreen();
});

test('a restricted permission is not asked for', async () => {
  await showOnboarding({ location: 'restricted' });

  expect(screen.getByText(/whoever manages it/)).toBeOnTheScreen();
  expect(screen.queryByText('Open settings')).toBeNull();
});

test('a phone that optimises the app’s battery use is offered the exemption', async () => {
  const { phone } = await showOnboarding({}, { battery_optimised: true });

  await press(/^Open settings, Battery/);

  expect(phone.permissions.openSettings).toHaveBeenCalledWith('app');
});

test('the battery exemption can be put off', async () => {
  await showOnboarding({}, { battery_optimised: true });

  await press('Not now');
  await press('Continue');

  expect(await screen.findByText('May miss trips')).toBeOnTheScreen();
});

test('a phone with no battery optimisation has no such step', async () => {
  await showOnboarding();

  expect(screen.queryByTestId('permission-battery')).toBeNull();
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
  await press(/^Continue, Location/);
  await press('Continue');

  expect(await screen.findByText('Idle')).toBeOnTheScreen();
});
