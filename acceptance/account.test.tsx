import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { backend } from '../apps/mobile/test/backend';
import { openTab, press, showApp, typeInto } from '../apps/mobile/test/showApp';
import { aPhoneWithAnUnsentTrip, TestPhone } from '../apps/mobile/test/TestPhone';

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

test('acceptance 12: a deletion request stops detection, and its confirmation clears the phone and signs out', async () => {
  const { phone } = await aPhoneWithAnUnsentTrip();
  await phone.goOnline();
  const slowNetwork = Promise.withResolvers();
  phone.network.meddle(/deletion/, (send) => slowNetwork.promise.then(() => send()));
  const dialogs = await showApp(phone);
  await openTab('Profile');

  await press(/^Request data deletion/);
  await dialogs.answer(true);

  await waitFor(async () => expect((await phone.recorder.getStatus()).state).toBe('off'));
  expect(await phone.tripStatuses()).toEqual(['scored']);

  slowNetwork.resolve();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(readdirSync(phone.folder)).toEqual([]);
});
