import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { openTab, press, showApp } from '../apps/mobile/test/showApp';
import { aPhoneWithAnUnsentTrip } from '../apps/mobile/test/TestPhone';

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
