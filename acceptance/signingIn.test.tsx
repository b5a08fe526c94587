import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../apps/mobile/test/backend';
import { press, showApp, typeInto } from '../apps/mobile/test/showApp';
import { TestPhone } from '../apps/mobile/test/TestPhone';

test('acceptance 1: an account without a company sees the access-reserved message and no Home', async () => {
  const phone = new TestPhone();
  phone.emailToType = 'stranger@nowhere.example';
  await showApp(phone);

  await press('Sign in');

  expect(await screen.findByText(/Access is reserved for registered fleets/)).toBeVisible();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('acceptance 2: onboarding leads to Vehicles, and detection stays off until one is saved', async () => {
  const phone = new TestPhone({
    permissions: { location: 'not_asked', motion: 'not_asked', notifications: 'not_asked' },
  });
  const recorderState = async () => (await phone.recorder.getStatus()).state;
  phone.emailToType = (await backend.addDriver({ onboardedAt: null })).email;
  await showApp(phone);
  await press('Sign in');

  await press(/^Continue, Location/);
  await press(/^Continue, Motion/);
  await press(/^Continue, Notifications/);
  await press('Continue');

  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
  expect(await recorderState()).toBe('off');

  await press('Add vehicle');
  await typeInto('Name', 'Blue van');
  await press('Save');

  await waitFor(async () => expect(await recorderState()).toBe('idle'));
  await press('Done');
  expect(await screen.findByTestId('detection-status')).toHaveTextContent('Idle');
});
